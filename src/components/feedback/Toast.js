import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { OnDark } from '../buttons/OnDark';
import { useFontScale } from '../screen/useFontScale';
import { Icon } from '../text/Icon';
import { LiveText } from './LiveText';

/** With less room than this for the text, Undo drops to a line of its own. */
const TEXT_WIDTH = 100;

/** It takes its own place in the layout, and so never covers a button. A long text scrolls. */
export function Toast({ text, isError, undo, onDismiss }) {
  const room = {
    flexBasis: TEXT_WIDTH * useFontScale(),
    maxHeight: useWindowDimensions().height / 4,
  };
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'error' : 'done'} tone="surface" />
      <ScrollView tabIndex={0} style={room} bounces={false}>
        <LiveText testID="toast" variant="button" tone="surface" style={styles.text}>
          {text}
        </LiveText>
      </ScrollView>
      <OnDark value>
        {undo && (
          <Button testID="toast-undo" variant="plain" label={strings.actions.undo} onPress={undo} />
        )}
        {isError && (
          <IconButton
            testID="toast-dismiss"
            icon="close"
            label={strings.actions.dismiss}
            onPress={onDismiss}
          />
        )}
      </OnDark>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.m,
    marginVertical: space.xs,
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
  error: { backgroundColor: colors.error },
  text: { padding: space.s },
});
