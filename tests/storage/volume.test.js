import { storage } from '../../src/api/storage';
import { duplicateMaterial, saveMaterial } from '../../src/stores/materials';
import { addRecord } from '../../src/stores/recordChanges';
import { useToasts } from '../../src/stores/toasts';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, material, record, storedValues, times } from '../support/sampleData';

jest.useFakeTimers();
beforeEach(forgetState);

const toast = () => useToasts.getState().toast.text;
const countStored = async (name) => (await storage.getAll(name)).rows.length;

const JAPANESE = {
  projectName: '屋'.repeat(80),
  colorCode: '灰'.repeat(40),
  notes: '塗'.repeat(1000),
};
const longest = record(
  0,
  JAPANESE,
  material(0, { name: '防'.repeat(60), additiveName: '添'.repeat(40) }),
);
const copyOf = (row) => (index) => ({ ...row, id: idOf(index) });

test('50 saves at once, into one bucket, lose nothing', async () => {
  const saved = await Promise.all(times(50, (index) => addRecord(`aa-${index}`, longest, longest)));
  expect(saved).toEqual(Array(50).fill(true));
  expect(await countStored('records')).toBe(50);
});

test('two saves at once cannot both take a name', async () => {
  const save = (index) => saveMaterial(idOf(index), material(index, { name: 'Primer' }));
  expect(await Promise.all([save(0), save(1)])).toEqual([true, false]);
  expect(toast()).toBe('Could not save material. Another material has this name.');
});

test('10,000 records with full-length Japanese text save and load within Android’s limits', async () => {
  const records = times(10000, copyOf(longest));
  // All but the last 300 go in with one write, which meets the same limits.
  await engine.setMany(storedValues({ records: records.slice(0, -300) }));
  for (const row of records.slice(-300)) await storage.put('records', row);

  const { rows, unreadable } = await storage.getAll('records');
  expect([new Set(rows.map(({ id }) => id)).size, unreadable]).toEqual([10000, 0]);
  expect(rows.every(({ notes }) => notes === JAPANESE.notes)).toBe(true);
});

test('at the limit of 50,000, a bucket a third over the average still fits Android', async () => {
  const rows = times(260, (index) => ({
    ...longest,
    id: `aa${idOf(index).slice(2)}`,
    notes: '🎨'.repeat(1000),
  }));
  await engine.setMany(storedValues({ records: rows.slice(1) }));
  await storage.put('records', rows[0]);
  expect(await countStored('records')).toBe(260);
});

test('a save reads one bucket, however many records there are', async () => {
  engine.reset(storedValues({ records: times(2000, copyOf(record(0))) }));
  await addRecord('aa-new', longest, longest);
  const touched = new Set(engine.calls.flatMap(({ keys }) => keys));
  expect([...touched].sort()).toEqual(['count:records', 'records:aa', 'settings:']);
});

test('the 1,001st material is refused, and editing still works', async () => {
  engine.reset(storedValues({ materials: times(999, material) }));
  expect(await saveMaterial(idOf(999), material(999))).toBe(true);
  expect(await duplicateMaterial(material(0))).toBe(null);
  expect(toast()).toMatch(/up to 1000 materials\. Delete one/);
  expect(await saveMaterial(idOf(0), material(0, { baseParts: 3 }))).toBe(true);
  expect(await countStored('materials')).toBe(1000);
});

test('the 50,001st record is refused until one is deleted', async () => {
  const short = record(0);
  engine.reset(storedValues({ records: times(50000, copyOf(short)) }));
  expect(await addRecord('aa-new', short, short)).toBe(false);
  expect(toast()).toMatch(/up to 50000 records\. Export them as CSV, then delete/);
  await storage.remove('records', idOf(0));
  expect(await addRecord('aa-new', short, short)).toBe(true);
});

test('many rows are put and removed with one read of each bucket, and one write', async () => {
  const rows = times(2000, copyOf(record(0)));
  engine.reset(storedValues({ records: rows.slice(0, 1000) }));
  await storage.transaction(async ({ putMany, removeMany }) => {
    await putMany('records', rows.slice(500));
    await removeMany('records', [idOf(0), idOf(0), idOf(1999), 'never-stored']);
  });
  const read = engine.calls.flatMap(({ method, keys }) => (method === 'getMany' ? keys : []));
  expect(read.filter((key) => key.startsWith('records:')).length).toBeLessThanOrEqual(257);
  expect(engine.calls.filter(({ method }) => method === 'setMany')).toHaveLength(1);
  expect([await countStored('records'), engine.values['count:records']]).toEqual([1998, '1998']);
});

test('a save does not wait for all records to be read', async () => {
  engine.reset(storedValues({ records: times(2000, copyOf(record(0))) }));
  const order = [];
  await Promise.all([
    storage.getAll('records').then(() => order.push('read')),
    storage.put('records', record(2000)).then(() => order.push('saved')),
  ]);
  expect(order).toEqual(['saved', 'read']);
});
