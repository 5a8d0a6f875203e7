import { create } from 'zustand';

const QUIET_MS = 1000;

/** By action: the percent done, once it has taken a second. Otherwise undefined. */
export const useProgress = create(() => ({}));

/** Runs `work(onProgress)`, where `onProgress` takes the share done, from 0 to 1. */
export async function withProgress(action, work) {
  const start = Date.now();
  let percent = 0;
  const show = (value) => useProgress.setState({ [action]: value });
  // For a step that is still waiting on the device when the second is up.
  const timer = setTimeout(() => show(percent), QUIET_MS);
  try {
    return await work((share) => {
      const reached = Math.min(99, Math.floor(share * 100));
      if (reached === percent) return;
      percent = reached;
      if (Date.now() - start >= QUIET_MS) show(percent);
    });
  } finally {
    clearTimeout(timer);
    show(undefined);
  }
}

/** The `onProgress` of a stage that takes the work from the share `from` to the share `to`. */
export const stage = (onProgress, from, to) => (share) => onProgress(from + share * (to - from));
