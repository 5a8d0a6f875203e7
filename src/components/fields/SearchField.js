import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space, typography } from '../../utils/look/theme';
import { MAX_SEARCH_LENGTH, isTooLong } from '../../utils/search/search';
import { strings } from '../../utils/words/strings';
import { IconButton } from '../buttons/IconButton';
import { LiveText } from '../feedback/LiveText';
import { useFontScale } from '../screen/useFontScale';
import { Icon } from '../text/Icon';
import { BaseInput } from './BaseInput';
import { controlStyles } from './controlStyles';

/** Above this text size the whole label would not fit in the field. */
const LARGE_TEXT = 1.2;

/** While a slow search has a `progress` to tell, a spinner by that name replaces the magnifier. */
export function SearchField({ label, value, progress, onChangeText, onFocus, testID }) {
  const [focused, setFocused] = useState(false);
  const fontScale = useFontScale();

  return (
    <View style={styles.search}>
      <View style={styles.field}>
        <BaseInput
          testID={testID}
          role="searchbox"
          label={label}
          placeholder={fontScale > LARGE_TEXT ? strings.actions.search : label}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => setFocused(false)}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={[controlStyles.box, styles.input]}
        />
        {/* On a view of its own: on Android a shadow on the input would cost it its padding. */}
        {focused && <View style={[StyleSheet.absoluteFill, styles.ring, controlStyles.focused]} />}
        <View style={styles.icon}>
          {progress ? (
            <ActivityIndicator
              accessible
              role="progressbar"
              aria-label={progress}
              color={colors.action}
            />
          ) : (
            <Icon name="search" tone="muted" />
          )}
        </View>
        {value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="close"
              label={strings.actions.clearSearch}
              onPress={() => onChangeText('')}
            />
          </View>
        )}
      </View>
      {isTooLong(value) && (
        <LiveText variant="label" tone="error">
          {strings.search.tooLong(MAX_SEARCH_LENGTH)}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.xs, marginHorizontal: space.m },
  field: { justifyContent: 'center' },
  input: {
    ...typography.body,
    paddingVertical: space.xs,
    paddingLeft: 44,
    paddingRight: TOUCH_SIZE,
  },
  ring: { borderWidth: 1, borderRadius: radius.control, pointerEvents: 'none' },
  icon: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
