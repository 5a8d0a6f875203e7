import { chooseBackup, openBackup, restore } from '../../src/stores/backup';
import { useMaterials } from '../../src/stores/materials';
import { loadRecords } from '../../src/stores/records';
import { backupOf } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { forgetState } from '../support/restart';
import { material, record, storedValues, times } from '../support/sampleData';

jest.useFakeTimers();

const START = storedValues({
  materials: [material(0)],
  records: times(20, (index) => record(index)),
});

async function startWithListOpen() {
  forgetState();
  engine.reset(START);
  await loadRecords();
  engine.reset(START);
}

async function restoreChosen() {
  const opened = await openBackup(await chooseBackup());
  return opened !== null && restore(opened.backup, []);
}

test.each([
  ['once', false],
  ['for good', true],
])('when the Nth engine call fails %s, a restore is whole or not at all', async (_, forGood) => {
  const data = { materials: times(3, material), records: times(60, (index) => record(index)) };
  phone.chosen = { contents: await backupOf(data, { 'damaged:records:7e:1': '[{"id":' }) };
  await startWithListOpen();
  expect(await restoreChosen()).toBe(true);
  const [after, callCount] = [engine.values, engine.calls.length];
  expect(after['count:records']).toBe('60');

  const outcomes = new Set();
  for (let n = 1; n <= callCount; n += 1) {
    await startWithListOpen();
    engine.failCall(n, forGood);
    const restored = await restoreChosen();
    outcomes.add(restored);
    expect(engine.values).toEqual(restored ? after : START);
    expect(useMaterials.getState().rows).toHaveLength(restored ? 3 : 0);
  }
  // Reading the list afterwards can fail too, when all has been stored.
  expect(outcomes).toEqual(new Set([false, true]));
});
