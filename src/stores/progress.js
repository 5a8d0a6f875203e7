import { create } from 'zustand';
import { followLoops } from '../utils/work/inTurns';

const QUIET_MS = 1000;
const UPDATE_MS = 200;

/** By action: the percent done, once it has proved slow. Otherwise undefined. */
export const useProgress = create(() => ({}));

/** By action: its latest run. One that a later run has overtaken shows nothing more. */
const latestRuns = new Map();

/**
 * Runs `work`, and shows how far its `inTurns` loop has come. Work that has several long loops in a
 * row calls `upTo(share)` before each, with the share of the whole that will be done after it.
 * Nothing shows for the first `quietMs`, unless it takes over from a run that was already showing.
 */
export async function withProgress(action, work, { quietMs = QUIET_MS } = {}) {
  const run = {};
  latestRuns.set(action, run);
  const show = (percent) =>
    latestRuns.get(action) === run && useProgress.setState({ [action]: percent });
  let stage = { from: 0, to: 1, loopShare: followLoops() };
  let done = 0;
  let timer = setTimeout(update, useProgress.getState()[action] === undefined ? quietMs : 0);

  function update() {
    const { from, to, loopShare } = stage;
    done = Math.max(done, from + (loopShare() ?? 0) * (to - from));
    show(Math.min(99, Math.floor(done * 100)));
    timer = setTimeout(update, UPDATE_MS);
  }

  function upTo(to) {
    stage = { from: stage.to < 1 ? stage.to : 0, to, loopShare: followLoops() };
  }

  try {
    return await work(upTo);
  } finally {
    clearTimeout(timer);
    show(undefined);
  }
}
