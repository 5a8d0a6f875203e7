let queue = Promise.resolve();

/** Runs `work` once all earlier work has ended. */
export function exclusively(work) {
  const result = queue.then(work);
  // The caller hears of a failure through `result`; the queue only needs to go on.
  queue = result.catch(() => {});
  return result;
}
