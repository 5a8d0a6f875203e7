import { useFocusEffect } from '@react-navigation/native';
import { AppState } from 'react-native';
import { keepAwake } from '../../api/keepAwake';

function stayAwake() {
  let release = keepAwake();
  // The system may drop the request while the app is in the background.
  const listener = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    release();
    release = keepAwake();
  });
  return () => {
    listener.remove();
    release();
  };
}

/** Keeps the screen on while this page is in view. Tabs stay mounted, so it follows focus. */
export const useStayAwake = () => useFocusEffect(stayAwake);
