import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { OnDark } from '../buttons/OnDark';
import { Icon } from '../text/Icon';
import { LiveText } from './LiveText';

/** It takes its own place in the layout, and so never covers a button. */
export function Toast({ text, isError, undo, onDismiss }) {
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Icon name={isError ? 'error' : 'done'} tone="surface" />
      <LiveText testID="toast" variant="button" tone="surface" style={styles.text}>
        {text}
      </LiveText>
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
    alignItems: 'center',
    marginHorizontal: space.m,
    marginVertical: space.xs,
    paddingLeft: space.m,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
  error: { backgroundColor: colors.error },
  text: { flex: 1, padding: space.s },
});
