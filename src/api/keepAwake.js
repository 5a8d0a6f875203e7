import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Keeps the screen on until the returned function is called. */
export function keepAwake() {
  activateKeepAwake();
  return deactivateKeepAwake;
}
