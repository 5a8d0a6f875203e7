import { useProgress, withProgress } from '../../src/stores/progress';
import { followLoops, inGroups, inTurns, latestInTurns } from '../../src/utils/work/inTurns';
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

test('a later call ends the one before, and only that', async () => {
  const search = latestInTurns();
  const seen = [];
  const step = (item) => {
    seen.push(item);
    busyFor(30);
  };
  const calls = [
    search(['a1', 'a2'], step),
    inTurns(['b1', 'b2'], step),
    search(['c1', 'c2'], step),
  ];
  await jest.runAllTimersAsync();
  expect(await Promise.all(calls)).toEqual([false, true, true]);
  expect(seen.sort()).toEqual(['a1', 'b1', 'b2', 'c1', 'c2']);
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
