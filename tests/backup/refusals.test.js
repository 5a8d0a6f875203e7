import { storage } from '../../src/api/storage';
import { exportRecords } from '../../src/stores/sharing';
import { backupOf, open, restoreFrom, toast } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { idOf, material, record, storedValues, times } from '../support/sampleData';

jest.useFakeTimers();

const START = storedValues({ materials: [material(5000)], records: [record(60000)] });
const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x4a, 0x46, 0x49, 0x46, 0]);

let file;
beforeEach(async () => {
  file = await backupOf({ materials: [material(0)], records: [record(1, { notes: '塗]}🎨' })] });
  engine.reset(START);
});

async function expectRefused(contents, cause, size) {
  expect(await open(contents, size)).toBeNull();
  expect(toast()).toMatch(/^Could not restore\. /);
  expect(toast()).toMatch(cause);
  expect(engine.values).toEqual(START);
}

const edited = (changes) => JSON.stringify({ ...JSON.parse(file), ...changes });

test('a file that is cut off, at any byte', async () => {
  // Its last byte is a line end.
  for (let length = 1; length < file.length - 1; length += 1) {
    await expectRefused(file.subarray(0, length), /cut off/);
  }
});

test('a CSV export', async () => {
  await exportRecords([record(1)]);
  await expectRefused(phone.shares[0].contents, /is a CSV export/);
});

test.each([
  ['a photo', PHOTO, /not a backup/],
  ['some other JSON', '{"version":1,"materials":[]}', /not a backup/],
  ['a letter', 'Dear customer,', /not a backup/],
  ['an empty file', '', /is empty/],
])('%s', (_, contents, cause) => expectRefused(contents, cause));

test('a backup saved again in another encoding', () =>
  expectRefused(Buffer.from(String(file), 'latin1'), /not plain UTF-8/));

test('a file over the size limit, before it is copied or read', () =>
  expectRefused(file, /at most 600 MB/, 600000001));

test('a newer version’s file, whatever follows its version', () =>
  expectRefused(
    `{"format":"paint-mix-backup","version":${storage.schemaVersion + 1},???`,
    /newer version/,
  ));

test('a newer version’s large file, with its version at the end', () => {
  const { format, damaged, materials } = JSON.parse(file);
  const records = times(400, (index) => record(index));
  const sorted = { damaged, format, materials, records, version: storage.schemaVersion + 1 };
  return expectRefused(JSON.stringify(sorted), /newer version/);
});

test.each([
  ['a signature', () => `${file}\n--\nSent from my phone`],
  ['a second backup', () => `${file}${file}`],
  ['a word on its one line', () => `${edited()} end`],
])('a backup followed by %s', (_, contents) => expectRefused(contents(), /text after the end/));

test.each([
  { version: 0 },
  { records: undefined },
  { records: [{ ...record(1), figures: null }] },
  { records: [record(1), record(1)] },
  { materials: [null] },
  { materials: [material(0, { baseParts: -1 })] },
  { damaged: [{ collection: 'settings', text: '', count: 1 }] },
])('a backup that was edited into nonsense (%#)', (changes) =>
  expectRefused(edited(changes), /is damaged/),
);

test('a backup with a broken line in its middle', () =>
  expectRefused(String(file).replace('"projectName"', 'projectName'), /is damaged/));

test('a backup that would pass the limit of materials; one fewer is restored', async () => {
  await expectRefused(edited({ materials: times(1000, material) }), /limit of 1000 materials/);
  expect(await restoreFrom(edited({ materials: times(999, material) }))).toBe(true);
});

test('a backup that would pass the limit of records', () => {
  const one = record(0);
  const records = times(50000, (index) => ({ ...one, id: idOf(index) }));
  return expectRefused(edited({ records }), /limit of 50000 records/);
});

test('a backup whose ids crowd one stored value beyond what Android reads back', async () => {
  const one = record(0, { notes: '塗'.repeat(1000) });
  const records = times(700, (index) => ({ ...one, id: `aa${index}` }));
  expect(await restoreFrom(edited({ records }))).toBe(false);
  expect(toast()).toMatch(/too large to be stored/);
  expect(engine.values).toEqual(START);
});
