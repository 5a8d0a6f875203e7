import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { loadRecords, useRecords } from '../../src/stores/records';
import { useToasts } from '../../src/stores/toasts';
import { DeviceFault } from '../support/deviceFault';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, record, storedValues, times } from '../support/sampleData';

const records = times(3, (index) => record(index));
const listed = () => useRecords.getState().entries.map((entry) => entry.record.projectName);

/** Starts a read of all records, and holds its answer back until `release` or `fail` is called. */
async function heldRead() {
  const { getMany } = engine;
  const held = await new Promise((arrived) => {
    engine.getMany = async (keys) => {
      const values = await getMany(keys);
      if (keys.length < records.length) return values;
      engine.getMany = getMany;
      await new Promise((release, fail) => arrived({ release, fail, reading }));
      return values;
    };
    const reading = loadRecords();
  });
  return held;
}

beforeEach(() => {
  jest.useFakeTimers();
  forgetState();
  engine.reset(storedValues({ records }));
});

test('a save, an edit and a delete that end during a read are not undone by it', async () => {
  const { release, reading } = await heldRead();
  await addRecord(idOf(9), { ...records[0], projectName: 'New' }, records[0]);
  await editRecord(records[1], { ...records[1], projectName: 'Edited' });
  await deleteRecords([records[2].id]);
  release();
  await reading;
  expect([useRecords.getState().status, listed()]).toEqual([
    'ready',
    ['New', 'Edited', 'Project 0'],
  ]);
});

test.each(['release', 'fail'])('a read that was overtaken changes nothing: %s', async (end) => {
  const first = await heldRead();
  engine.reset(storedValues({ records: [record(7)] }));
  await loadRecords();
  first[end](new DeviceFault('too late'));
  await first.reading;
  expect([useRecords.getState().status, listed()]).toEqual(['ready', ['Project 7']]);
  expect(useToasts.getState().toast).toBeNull();
});
