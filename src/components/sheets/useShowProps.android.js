import { useEffectEvent, useLayoutEffect } from 'react';
import { AppState } from 'react-native';

/**
 * Android tells of a dialog before its window has the focus, and raises no keyboard for a window
 * without it. That window has it once the app's own has lost it.
 */
export function useShowProps(onShow, visible) {
  const show = useEffectEvent(() => onShow?.());
  useLayoutEffect(() => {
    if (!visible) return undefined;
    const listener = AppState.addEventListener('blur', show);
    return () => listener.remove();
  }, [visible]);
  return {};
}
