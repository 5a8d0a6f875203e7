import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

// The library has one switch for the whole app, so it stays on until every holder has let go.
const holders = new Set();

/** Keeps the screen on until the returned function is called. */
export function keepAwake() {
  function release() {
    holders.delete(release);
    if (holders.size === 0) deactivateKeepAwake();
  }
  holders.add(release);
  activateKeepAwake();
  return release;
}
