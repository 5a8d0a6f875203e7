import { towardsBackup } from '../../src/utils/backup/differences';
import {
  backupOf,
  contents,
  differencesIn,
  open,
  restoreFrom,
  restoreOpened,
  toast,
} from '../support/backups';
import { engine } from '../support/memoryEngine';
import { material, record, storedValues, times } from '../support/sampleData';

const NOW = '2027-01-06T09:41:00.000Z';
jest.useFakeTimers({ now: new Date(NOW) });

/** The backup of `other`, on a phone that then holds `own`. */
async function fileFor(own, other) {
  const file = await backupOf(other);
  engine.reset(storedValues(own));
  return file;
}

const withNotes = (notes, more) => ({
  materials: [material(0, { notes, ...more })],
  records: [{ ...record(1, { notes }), ...more }],
});

const listed = async (file) => differencesIn(await open(file));

describe('notes', () => {
  test.each([
    ['Lot 4471', 'Lot 4471-2', 'Lot 4471\nLot 4471-2'],
    ['Lot 4471-2', 'Lot 4471', 'Lot 4471-2\nLot 4471'],
    ['Lot 7\nDry', 'Damp\nLot 7\n乾燥', 'Lot 7\nDry\nDamp\n乾燥'],
    ['Lot 7\n\nDry\n', 'Lot 7 \r\n\nDamp\n', 'Lot 7\n\nDry\nDamp'],
    ['Lot 7a', 'Lot 7A', 'Lot 7a\nLot 7A'],
    ['Lot 7', 'Coat 1\nOK\nCoat 2\nOK', 'Lot 7\nCoat 1\nOK\nCoat 2\nOK'],
  ])('%j and the backup’s %j make %j', async (own, backup, both) => {
    const file = await fileFor(withNotes(own), withNotes(backup));
    expect(await listed(file)).toMatchObject(times(2, () => ({ versions: { own, backup, both } })));
    await restoreFrom(file, towardsBackup);
    expect(await contents()).toMatchObject(withNotes(both, { updatedAt: NOW }));
  });

  test('that already have every line of the backup’s are not written again for Both', async () => {
    const file = await fileFor(withNotes('Lot 7\nDry\n'), withNotes('Dry'));
    const before = { ...engine.values };
    await restoreFrom(file, () => 'both');
    expect(engine.values).toEqual(before);
  });

  test.each(['', ' \n\u200b'])('of %j are a difference only on this phone', async (empty) => {
    expect(await listed(await fileFor(withNotes('Lot 7'), withNotes(empty)))).toEqual([]);

    const file = await fileFor(withNotes(empty), withNotes('Lot 7'));
    expect((await listed(file))[0].versions).toEqual({ own: empty, backup: 'Lot 7' });
    await restoreFrom(file);
    expect(await contents()).toMatchObject(withNotes(empty));
    await restoreFrom(file, towardsBackup);
    expect(await contents()).toMatchObject(withNotes('Lot 7', { updatedAt: NOW }));
  });

  test.each([
    [500, ['both', 'both']],
    [501, ['own', 'both']],
    [1000, ['own', 'both']],
    [1001, ['own', 'own']],
  ])('that come to %i characters give %j for a material and a record', async (length, picks) => {
    const found = await listed(await fileFor(withNotes('Dry'), withNotes('🎨'.repeat(length - 4))));
    expect(found.map(towardsBackup)).toEqual(picks);
    expect(found.map(({ versions }) => 'both' in versions)).toEqual(
      picks.map((pick) => pick === 'both'),
    );
  });
});

test('materials are listed by name, and then records, the newest first', async () => {
  const data = (notes, colorCode) => ({
    materials: ['Zinc', 'Epoxy'].map((name, index) => material(index, { name, notes })),
    records: times(3, (index) => record(index, { notes, colorCode })),
  });
  const found = await listed(await fileFor(data('Dry', 'Red'), data('Damp', 'Grey')));
  expect(found.map(({ row, field }) => `${row.name} ${field}`)).toEqual([
    'Epoxy notes',
    'Zinc notes',
    ...[2, 1, 0].flatMap((index) => [`Project ${index} colorCode`, `Project ${index} notes`]),
  ]);
});

test('a record’s amounts stay, whatever is chosen', async () => {
  const other = record(1, { projectName: 'Hall' }, material(0), { totalAmount: 9 });
  await restoreFrom(await fileFor({ records: [record(1)] }, { records: [other] }), towardsBackup);
  expect((await contents()).records).toEqual([
    { ...record(1), projectName: 'Hall', updatedAt: NOW },
  ]);
});

describe('names', () => {
  const named = (names) => ({
    materials: names.flatMap((name, index) =>
      name ? material(index, { id: `a${index}`, name }) : [],
    ),
  });

  test.each([
    ['swap', ['A', 'B'], ['B', 'A'], ['A', 'B'], ['B', 'A']],
    ['go round', ['A', 'B', 'C'], ['B', 'C', 'A'], ['A', 'B', 'C'], ['B', 'C', 'A']],
    ['swap by half', ['A', 'B'], ['B', 'A'], ['A'], ['B (restored)', 'B']],
    ['change only their case', ['primer'], ['Primer'], ['primer'], ['Primer']],
    ['are taken in another case', ['A', 'b'], ['B'], ['A'], ['B (restored)', 'b']],
    ['are reserved', ['A'], ['Custom'], ['A'], ['Custom (restored)']],
    ['come free for an added material', ['A'], ['B', 'A'], ['A'], ['B', 'A']],
    ['stay taken without that choice', ['A'], ['B', 'A'], [], ['A', 'A (restored)']],
    ['lose “(restored)” once they are free', ['A (restored)'], ['A'], ['A (restored)'], ['A']],
    [
      'swap “(restored)”',
      ['A (restored)', 'A'],
      ['A', 'A (restored)'],
      ['A (restored)', 'A'],
      ['A', 'A (restored)'],
    ],
  ])('that %s', async (_, own, backup, givenUp, expected) => {
    const file = await fileFor(named(own), named(backup));
    await restoreFrom(file, ({ row }) => (givenUp.includes(row.name) ? 'backup' : 'own'));
    expect((await contents()).materials.map(({ name }) => name)).toEqual(expected);
  });
});

describe('with an edit while the question is open', () => {
  const data = (ofMaterial, ofRecord) => ({
    materials: [material(0, { name: 'Primer', baseParts: 40, ...ofMaterial })],
    records: [record(1, { notes: 'Dry', ...ofRecord })],
  });
  const other = data({ name: 'Sealer', baseParts: 4 }, { notes: 'Damp' });

  async function restoreOver(meanwhile) {
    const opened = await open(await fileFor(data(), other));
    engine.reset(storedValues(meanwhile));
    return restoreOpened(opened, towardsBackup);
  }

  test.each([
    ['recipe', data({ thinnerPct: 5 })],
    ['name', data({ name: 'Primer grey' })],
    ['notes', data({}, { notes: 'Dry, 14 °C' })],
  ])('a choice about the %s that was shown stores nothing', async (_, meanwhile) => {
    expect(await restoreOver(meanwhile)).toBe(false);
    expect(toast()).toMatch(/was edited meanwhile/);
    expect(engine.values).toEqual(storedValues(meanwhile));
  });

  test('another field of a chosen row keeps the edit', async () => {
    await restoreOver(data({ notes: 'Stir' }, { colorCode: 'Red' }));
    expect(await contents()).toMatchObject({
      materials: [{ name: 'Sealer', baseParts: 4, notes: 'Stir' }],
      records: [{ notes: 'Dry\nDamp', colorCode: 'Red' }],
    });
  });

  test('a deleted row is added as the backup has it', async () => {
    await restoreOver({});
    expect(await contents()).toMatchObject(other);
  });
});
