/** Calls `run` once there has been no `touch()` for `ms`. `cancel()` tells whether one was due. */
export function afterPause(ms, run) {
  let timer = null;

  function cancel() {
    const wasDue = timer !== null;
    clearTimeout(timer);
    timer = null;
    return wasDue;
  }

  function touch() {
    cancel();
    timer = setTimeout(() => {
      timer = null;
      run();
    }, ms);
  }

  return { touch, cancel };
}
