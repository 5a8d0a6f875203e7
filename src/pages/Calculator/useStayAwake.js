import { useFocusEffect } from '@react-navigation/native';
import { watchAppState } from '../../api/appState';
import { keepAwake } from '../../api/keepAwake';

function stayAwake() {
  let release = keepAwake();
  // The system may drop the request while the app is in the background.
  const stopWatching = watchAppState({
    onReturn() {
      release();
      release = keepAwake();
    },
  });
  return () => {
    stopWatching();
    release();
  };
}

/** Keeps the screen on while this page is in view. Tabs stay mounted, so it follows focus. */
export const useStayAwake = () => useFocusEffect(stayAwake);
