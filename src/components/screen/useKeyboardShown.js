import { useEffect } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useFontScale } from './useFontScale';

/** The height of the on-screen keyboard, or null while it is down. A browser does not tell. */
const useKeyboard = create(() => ({ height: null }));

// The events that KeyboardAvoidingView follows, so that the layout changes once.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${tense}Show`, ({ endCoordinates: { height } }) =>
  useKeyboard.setState({ height }),
);
Keyboard.addListener(`keyboard${tense}Hide`, () => useKeyboard.setState({ height: null }));

// Android's Back closes the keyboard but leaves the field focused, and a field that has the focus
// cannot be given it again to raise the keyboard.
if (Platform.OS === 'android') Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());

export const useKeyboardShown = () => useKeyboard(({ height }) => height !== null);

/**
 * Calls `scrollAgain` once the keyboard is up. iOS reports a scroll view's new height at once, but
 * shrinks it only as the keyboard rises, and cuts a scroll short until then.
 */
export function useKeyboardRisen(scrollAgain) {
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', scrollAgain);
    return () => listener.remove();
  }, [scrollAgain]);
}

/** The height of a header, a field with its message and a row of buttons. */
const roomForForm = (fontScale) => 110 + 140 * fontScale;

/** Whether the keyboard leaves room for the field being typed in, and little else. */
export function useCramped() {
  const needed = roomForForm(useFontScale());
  const room = useWindowDimensions().height - useSafeAreaInsets().top;
  return useKeyboard(({ height }) => height !== null && room - height < needed);
}
