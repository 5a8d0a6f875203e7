import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether the on-screen keyboard is up. Always false in a browser, which does not tell. */
export const useKeyboardShown = () => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
