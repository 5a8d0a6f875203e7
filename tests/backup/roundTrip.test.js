import fc from 'fast-check';
import { deleteMaterial } from '../../src/stores/materials';
import { deleteRecords } from '../../src/stores/recordChanges';
import { backupOf, byId, contents, open, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import {
  material,
  record,
  storedValues,
  times,
  variedMaterial,
  variedRecord,
} from '../support/sampleData';

jest.useFakeTimers();

const awkward = fc.constantFrom(...'"\\,[]{}\r\n\t\0\u2028\ufeff🎨語é', '\ud83c');
const anyText = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })) });
const someOf = (item) =>
  fc.uniqueArray(fc.tuple(fc.nat(100000), item), { selector: ([index]) => index, maxLength: 6 });

const anyData = fc.tuple(someOf(anyText), someOf(anyText)).map(([names, notes]) => {
  const materials = names.map(([index, text]) => ({
    ...variedMaterial(index),
    name: `M${index} ${text}`,
  }));
  const from = [variedMaterial(0), ...materials];
  const records = notes.map(([index, text]) => ({ ...variedRecord(index, from), notes: text }));
  return { materials, records };
});

async function expectSecondRestoreToAddNothing(file) {
  const before = { ...engine.values };
  const nothing = { added: [], differences: [], carriedDamage: [] };
  expect((await open(file)).comparison).toMatchObject({ materials: nothing, records: nothing });
  expect(await restoreFrom(file)).toBe(true);
  expect(engine.values).toEqual(before);
}

test('any materials and records come back the same in an empty app, and only once', () =>
  fc.assert(
    fc.asyncProperty(anyData, async (data) => {
      const file = await backupOf(data);
      engine.reset();
      await restoreFrom(file);
      expect(await contents()).toEqual({
        materials: byId(data.materials),
        records: byId(data.records),
        unreadable: [0, 0],
      });
      await expectSecondRestoreToAddNothing(file);
    }),
    { numRuns: 100 },
  ));

test('a file of many pieces loses no character where they meet, and leaves no copy', async () => {
  const records = times(400, (index) => record(index, { notes: '🎨塗é'.repeat(300) }));
  const file = await backupOf({ records });
  engine.reset();
  await restoreFrom(file);
  expect((await contents()).records).toEqual(byId(records));
  expect(phone.files.size).toBe(0);
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
  ['no last line end', (text) => text.trimEnd()],
  ['blank lines', (text) => `\n${text.replaceAll('\n', '\n\n')}`],
  ['one line', (text) => JSON.stringify(JSON.parse(text))],
  ['one line after a blank one', (text) => `\n${JSON.stringify(JSON.parse(text))}\n`],
  ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
])('a file with %s restores the same', async (_, change) => {
  const file = await backupOf({
    materials: [material(0, { name: '船底' })],
    records: times(3, (index) => record(index, { notes: 'Dry\n14 °C' })),
  });
  const before = await contents();
  engine.reset();
  await restoreFrom(change(String(file)));
  expect(await contents()).toEqual(before);
});

test('a material whose name is taken is added under a free one, once', async () => {
  const named = (index, name) => material(index, { name });
  const file = await backupOf({ materials: [named(0, 'Primer'), named(1, 'Primer (restored)')] });
  await backupOf({ materials: [named(2, 'PRIMER')] });
  await restoreFrom(file);
  expect((await contents()).materials).toEqual(
    byId([named(0, 'Primer (restored 2)'), named(1, 'Primer (restored)'), named(2, 'PRIMER')]),
  );
  await expectSecondRestoreToAddNothing(file);
});

test.each([
  [
    ['', ' \u200b'],
    ['Material (restored)', 'Material (restored 2)'],
  ],
  [
    ['Primer', 'primer '],
    ['Primer', 'primer  (restored)'],
  ],
  [['CUSTOM'], ['CUSTOM (restored)']],
  [
    ['P'.repeat(60), 'P'.repeat(60)],
    ['P'.repeat(60), `${'P'.repeat(24)}…${'P'.repeat(24)} (restored)`],
  ],
])('materials named %j come in as %j, once', async (names, expected) => {
  const named = (name, index) => material(index, { id: `a${index}`, name });
  const file = await backupOf({ materials: names.map(named) });
  engine.reset();
  await restoreFrom(file);
  expect((await contents()).materials).toEqual(expected.map(named));
  await expectSecondRestoreToAddNothing(file);
});

test.each(['custom', ''])(
  'a material with the id %j gets another, and keeps its records',
  async (id) => {
    const primer = material(0, { id });
    const file = await backupOf({ materials: [primer], records: [record(1, {}, primer)] });
    engine.reset();
    await restoreFrom(file);
    const { materials, records } = await contents();
    expect(materials).toEqual([{ ...primer, id: expect.stringMatching(/-restored$/) }]);
    expect(records).toEqual([record(1, {}, materials[0])]);
    await expectSecondRestoreToAddNothing(file);
  },
);

test('a large file with its keys sorted restores the same', async () => {
  const file = await backupOf({ records: [record(1)] }, { 'records:00': 'x'.repeat(300000) });
  const before = await contents();
  engine.reset();
  await restoreFrom(JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(file)).sort())));
  expect(await contents()).toEqual(before);
});

test('a backup holds every row that existed when it began', async () => {
  const data = { materials: times(3, material), records: times(300, (index) => record(index)) };
  engine.reset(storedValues(data));
  const [file] = await Promise.all([
    backupOf(),
    deleteRecords(data.records.slice(0, 200).map(({ id }) => id)),
    deleteMaterial(data.materials[0].id),
  ]);
  const { materials, records } = JSON.parse(file);
  expect([byId(materials), byId(records)]).toEqual([byId(data.materials), byId(data.records)]);
  expect((await contents()).records).toHaveLength(100);
});

describe('damaged data', () => {
  const DAMAGE = {
    'materials:0': '[{"id":"0a","baseParts":1e999}]',
    'records:00': '[{"id":"00a","notes":"塗"},{"id":"00b","no',
    'damaged:records:7e:1': '',
  };
  const carried = (file) => JSON.parse(file).damaged;

  test('is carried as it is, through any number of backups, and blocks nothing', async () => {
    const file = await backupOf({ materials: [material(0)], records: [record(1)] }, DAMAGE);
    expect(carried(file).map(({ text }) => text)).toEqual([
      '{"id":"0a","baseParts":1e999}',
      DAMAGE['records:00'],
      '',
    ]);
    const before = await contents();
    await expectSecondRestoreToAddNothing(file);

    engine.reset();
    await restoreFrom(file);
    expect(await contents()).toEqual({ ...before, unreadable: [1, 3] });
    await expectSecondRestoreToAddNothing(file);
    expect(carried(await backupOf())).toEqual(carried(file));
  });

  test('of any size and number is stored so that Android can read it back', async () => {
    const huge = '塗\0🎨'.repeat(700001);
    const damaged = [huge, ...times(3000, String)].map((text) => ({
      collection: 'records',
      text,
      count: 1,
    }));
    const file = JSON.stringify({ ...JSON.parse(await backupOf({})), damaged });
    await restoreFrom(file);
    expect((await contents()).unreadable).toEqual([0, 3001]);
    const texts = carried(await backupOf()).map(({ text }) => text);
    expect(texts.join('') === huge + times(3000, String).join('')).toBe(true);
    await expectSecondRestoreToAddNothing(file);
  });
});
