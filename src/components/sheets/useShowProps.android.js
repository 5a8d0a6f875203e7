import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useKeyboardShown } from '../screen/useKeyboardShown';

/**
 * Android tells of a dialog before its window has the focus, and raises no keyboard for a window
 * without it. That window has it once the app's own has lost it. The page's keyboard must have gone
 * too, as its going takes the focus from any field.
 */
export function useShowProps(onShow) {
  const [hasFocus, setHasFocus] = useState(false);
  const keyboardShown = useKeyboardShown();
  const shown = useRef(false);
  const show = useEffectEvent(() => onShow?.());

  useLayoutEffect(() => {
    const listener = AppState.addEventListener('blur', () => setHasFocus(true));
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (!hasFocus || keyboardShown || shown.current) return;
    shown.current = true;
    show();
  }, [hasFocus, keyboardShown]);
  return {};
}
