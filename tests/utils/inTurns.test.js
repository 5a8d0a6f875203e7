import { inGroups, inTurns } from '../../src/utils/work/inTurns';

jest.useFakeTimers();

test('short work runs through without a pause', async () => {
  const seen = [];
  await inTurns(inGroups([1, 2, 3, 4, 5], 2), (group) => seen.push(group));
  expect(seen).toEqual([[1, 2], [3, 4], [5]]);
});

test('long work lets a waiting timer in, and tells how far it is', async () => {
  const events = [];
  const slowStep = () => jest.setSystemTime(Date.now() + 15);
  setTimeout(() => events.push('tap'));
  const work = inTurns([1, 2, 3, 4], slowStep, (share) => events.push(share));
  for (let turn = 0; turn < 20; turn += 1) await Promise.resolve();
  await jest.runAllTimersAsync();
  await work;
  expect(events).toEqual([0.25, 0.5, 'tap', 0.75, 1]);
});
