export function keepAwake() {
  // A browser may decline, as on low battery. The screen then just dims as usual.
  const lock = navigator.wakeLock?.request('screen').catch(() => null);
  return async () => (await lock)?.release();
}
