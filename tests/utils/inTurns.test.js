import { useProgress, withProgress } from '../../src/stores/progress';
import { followLoops, inGroups, inTurns } from '../../src/utils/work/inTurns';
import { times } from '../support/sampleData';

jest.useFakeTimers();

const busyFor = (ms) => jest.setSystemTime(Date.now() + ms);
const waitFor = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test('short work runs through without a pause', async () => {
  const seen = [];
  await inTurns(inGroups([1, 2, 3, 4, 5], 2), (group) => seen.push(group));
  expect(seen).toEqual([[1, 2], [3, 4], [5]]);
});

test('long work lets a waiting timer in, and tells how far it is', async () => {
  const events = [];
  const share = followLoops();
  setTimeout(() => events.push('tap'));
  const work = inTurns([1, 2, 3, 4], () => {
    events.push(share());
    busyFor(15);
  });
  await jest.runAllTimersAsync();
  await work;
  expect([events, share()]).toEqual([[0, 0.25, 'tap', 0.5, 0.75], undefined]);
});

test('work that is no longer wanted ends early, and says so', async () => {
  const seen = [];
  const run = (limit) =>
    inTurns([1, 2, 3], (item) => seen.push(item), { isWanted: () => seen.length < limit });
  expect([await run(2), await run(9), seen]).toEqual([false, true, [1, 2, 1, 2, 3]]);
});

test('progress follows each work’s own outer loop, stage by stage, and ends with it', async () => {
  const tenSeconds = () => inTurns(times(10, String), () => inTurns([1, 2], () => waitFor(500)));
  const after = async (ms) => {
    await jest.advanceTimersByTimeAsync(ms);
    return useProgress.getState();
  };
  withProgress('first', async (upTo) => {
    upTo(0.5);
    await tenSeconds();
    upTo(1);
    await tenSeconds();
  });
  expect(await after(900)).toEqual({});
  expect(await after(3600)).toEqual({ first: 20 });
  expect(await after(8000)).toEqual({ first: 60 });
  withProgress('second', tenSeconds);
  expect(await after(3500)).toMatchObject({ second: 30 });
  expect(await after(7000)).toEqual({});
});
