import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, colors, radius, space } from '../../utils/look/theme';
import { unlessDoubleTap } from '../buttons/doubleTap';
import { DoubleTapShield } from '../buttons/DoubleTapShield';
import { useCramped, useKeyboardShown } from '../screen/useKeyboardShown';
import { Text } from '../text/Text';
import { countOpenSheet } from './openSheets';
import { useShowProps } from './useShowProps';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

export function SheetTitle({ children }) {
  return (
    <Text role="heading" variant="title" style={styles.title}>
      {children}
    </Text>
  );
}

/**
 * A bottom sheet named `title`. `onClose` asks to close it: a tap outside, hardware back or Escape.
 * `onGone` is called once it has left the screen, on iOS. `footer` gives way to a keyboard that
 * leaves little room, and a tap outside then closes only the keyboard.
 */
export function Sheet({ visible = true, title, onClose, onShow, onGone, footer, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const cramped = useCramped();
  const showProps = useShowProps(onShow);

  useLayoutEffect(() => {
    if (!visible) return undefined;
    // A keyboard that is already up would cover the sheet, which has not heard it open.
    Keyboard.dismiss();
    return countOpenSheet();
  }, [visible]);

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      onDismiss={onGone}
      {...showProps}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.outside, { minHeight: top + space.s }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={unlessDoubleTap(cramped ? Keyboard.dismiss : onClose)}
        />
        <View
          // Flattened, it would not be its children's parent, and the gesture would pass it by.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: keyboardShown ? 0 : bottom, paddingLeft: left, paddingRight: right },
          ]}
        >
          {children}
          {!cramped && footer}
        </View>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    paddingTop: space.s,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.page,
  },
  title: { paddingHorizontal: space.m, paddingVertical: space.s },
});
