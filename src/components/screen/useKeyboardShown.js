import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether the on-screen keyboard is up. Always false in a browser, which does not tell. */
export const useKeyboardShown = create(() => false);

// The events that KeyboardAvoidingView follows, so that the layout changes once.
const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${tense}Show`, () => useKeyboardShown.setState(true));
Keyboard.addListener(`keyboard${tense}Hide`, () => useKeyboardShown.setState(false));
