import { useId, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';
import { Text } from '../text/Text';

const ANDROID = Platform.OS === 'android';

/** What every input is made of: a TextInput, or a wrapper of one given `as`, spoken as `label`. */
export function BaseInput({ as: Input = TextInput, ref, label, ...props }) {
  const input = useRef(null);
  const labelId = useId();
  useImperativeHandle(ref, () => input.current, []);

  // When a focused input goes away, Android hands the focus, and the next digits, to another.
  useLayoutEffect(() => {
    const mounted = input.current;
    return () => {
      if (mounted.isFocused()) Keyboard.dismiss();
    };
  }, []);

  return (
    <>
      {/* TalkBack drops an input's own label once it has text, but reads one that it points to. */}
      {ANDROID && (
        <Text nativeID={labelId} style={styles.unseen}>
          {label}
        </Text>
      )}
      <Input
        ref={input}
        aria-label={label}
        aria-labelledby={ANDROID ? labelId : undefined}
        autoComplete="off"
        disableFullscreenUI
        {...props}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
