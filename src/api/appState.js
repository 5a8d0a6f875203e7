import { AppState } from 'react-native';

/** Calls `onLeave` when the user turns to something else, and `onReturn` when they come back. */
export function watchAppState({ onLeave, onReturn }) {
  let inFront = true;
  const listener = AppState.addEventListener('change', (state) => {
    // iOS leaves in two steps, "inactive" and then "background".
    if (inFront === (state === 'active')) return;
    inFront = !inFront;
    (inFront ? onReturn : onLeave)?.();
  });
  return () => listener.remove();
}
