import fc from 'fast-check';
import { deleteMaterial, saveMaterial } from '../../src/stores/materials';
import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { towardsBackup } from '../../src/utils/backup/differences';
import {
  backupOf,
  contents,
  differencesIn,
  open,
  restoreFrom,
  restoreOpened,
} from '../support/backups';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { material, record, storedValues, times } from '../support/sampleData';

jest.useFakeTimers();

const TEXT_FIELDS = {
  materials: ['name', 'notes'],
  records: ['projectName', 'colorCode', 'notes'],
};
const COLLECTIONS = Object.keys(TEXT_FIELDS);

const without = (row, names) =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));
const withoutSuffix = (name) => name.replace(/ \(restored[ \d]*\)$/, '');
const withId = (rows, id) => rows.find((row) => row.id === id);

/** A row's texts, and all the rest as its `recipe`. A record's rest is what must never change. */
function partsOf(collection, row) {
  const texts = TEXT_FIELDS[collection];
  const recipe = JSON.stringify(Object.entries(without(row, [...texts, 'updatedAt'])).sort());
  return { ...Object.fromEntries(texts.map((field) => [field, row[field]])), recipe };
}

// Few rows and few words, so that the two phones often change the same ones.
const anyEdit = fc.record({
  collection: fc.constantFrom(...COLLECTIONS),
  action: fc.constantFrom(
    'add',
    'delete',
    'name',
    'name',
    'other',
    'other',
    'notes',
    'notes',
    'notes',
  ),
  index: fc.nat(2),
  word: fc.constantFrom('Dry', 'Lot 7', 'Lot 7-2', '防水'),
  how: fc.constantFrom('set', 'append', 'line', 'line', 'clear'),
  recipe: fc.constantFrom(
    { baseParts: 4 },
    { baseParts: 40 },
    { thinnerPct: 5 },
    { additivePct: 2, additiveName: 'Retarder' },
    { additivePct: 2, additiveName: 'Accelerator' },
    { defaultCoats: 3 },
    { decimals: 1 },
  ),
});

const anyDay = fc.record({
  phone: fc.nat(1),
  clock: fc.date({ min: new Date('2001-01-01'), max: new Date('2050-01-01'), noInvalidDate: true }),
  edits: fc.array(anyEdit, { minLength: 1, maxLength: 4 }),
  backupsAgo: fc.nat(3),
  picks: fc.array(fc.nat(5), { maxLength: 8 }),
  editUnderQuestion: fc.option(anyEdit, { freq: 2 }),
});

let rowsMade;

async function edit({ collection, action, index, word, how, recipe }) {
  const rows = (await contents())[collection];
  const row = rows[index % rows.length];
  const isMaterial = collection === 'materials';
  if (action === 'add' || !row) {
    const made = isMaterial ? material((rowsMade += 1), { name: word }) : record((rowsMade += 1));
    return isMaterial ? saveMaterial(made.id, made) : addRecord(made.id, made, made);
  }
  if (action === 'delete') return isMaterial ? deleteMaterial(row.id) : deleteRecords([row.id]);

  const typed = (text) =>
    ({ set: word, append: `${text} ${word}`, line: `${text}\n${word}`, clear: '' })[how].trim();
  const changes = {
    name: isMaterial ? { name: word } : { projectName: word },
    other: isMaterial ? recipe : { colorCode: how === 'clear' ? '' : word },
    notes: { notes: typed(row.notes) },
  };
  const edited = { ...row, ...changes[action] };
  return isMaterial ? saveMaterial(row.id, edited) : editRecord(row, edited);
}

const keyOf = ({ collection, row, field }) => `${collection} ${row.id} ${field}`;

/** Each part of each of a phone's rows, with its `value` and the one that the `backup` has. */
const eachPart = (held, backup) =>
  COLLECTIONS.flatMap((collection) =>
    held[collection].flatMap((row) => {
      const others = partsOf(collection, withId(backup[collection], row.id) ?? row);
      return Object.entries(partsOf(collection, row)).map(([field, value]) => ({
        collection,
        row,
        field,
        value,
        other: others[field],
      }));
    }),
  );

function expectOnlyChosenChanges(before, after, backup, chosen, seen) {
  for (const part of eachPart(before, backup)) {
    const { collection, row, field, value, other } = part;
    const version = chosen.get(keyOf(part)) ?? 'own';
    const lines = value.split('\n');
    const both = [...lines, ...other.split('\n').filter((line) => !lines.includes(line))].join(
      '\n',
    );
    const expected = { own: value, backup: other, both }[version];
    const now = partsOf(collection, withId(after[collection], row.id))[field];
    const isTaken =
      field === 'name' &&
      after.materials.some(({ id, name }) => id !== row.id && name === expected);
    expect(isTaken ? withoutSuffix(now) : now).toBe(expected);
    if (now !== value) seen.add(isTaken ? 'a taken name' : `${field}: ${version}`);
  }
  for (const collection of COLLECTIONS) {
    const missing = backup[collection].filter(({ id }) => !withId(before[collection], id));
    expect(after[collection]).toHaveLength(before[collection].length + missing.length);
    for (const row of missing)
      expect(withId(after[collection], row.id)).toMatchObject(without(row, ['name']));
    const isUnchosen = ({ id }) => ![...chosen.keys()].some((key) => key.includes(id));
    expect(after[collection]).toEqual(
      expect.arrayContaining(before[collection].filter(isUnchosen)),
    );
  }
  expect(new Set(after.materials.map(({ name }) => name)).size).toBe(after.materials.length);
}

async function restoreAndCheck(file, { picks, editUnderQuestion }, seen) {
  const backup = JSON.parse(file);
  const parts = eachPart(await contents(), backup);
  // A name that would only get "(restored)" again is no difference.
  const isSettled = ({ value, other }) =>
    withoutSuffix(value) === other &&
    parts.some((part) => part.field === 'name' && part.value === other && part.other === other);
  const shown = parts.filter((part) => ![part.value, ''].includes(part.other) && !isSettled(part));
  const opened = await open(file);
  const differences = differencesIn(opened);
  expect(differences.map(keyOf).sort()).toEqual(shown.map(keyOf).sort());

  const chosen = new Map();
  differences.forEach((difference, index) => {
    const offered = Object.keys(difference.versions);
    const version = offered[(picks[index] ?? 0) % offered.length];
    if (version !== 'own') chosen.set(keyOf(difference), version);
  });

  if (editUnderQuestion) await edit(editUnderQuestion);
  const [before, valuesBefore] = [await contents(), { ...engine.values }];
  const outdated = eachPart(before, backup).filter((part) =>
    shown.some(
      (old) => keyOf(old) === keyOf(part) && old.value !== part.value && chosen.has(keyOf(part)),
    ),
  );
  if (await restoreOpened(opened, (difference) => chosen.get(keyOf(difference)) ?? 'own')) {
    for (const part of outdated) chosen.delete(keyOf(part));
    expectOnlyChosenChanges(before, await contents(), backup, chosen, seen);
    if (chosen.size === 0 && differences.length > 0) seen.add('no choice');
  } else {
    expect(outdated).not.toEqual([]);
    expect(engine.values).toEqual(valuesBefore);
    seen.add('refused');
  }
}

function turnTo(values) {
  forgetState();
  engine.reset(values);
}

const allRows = (held) =>
  [...held.materials, ...held.records].map((row) => without(row, ['updatedAt']));
const noteLines = (held) =>
  allRows(held).flatMap(({ id, notes }) =>
    notes
      .split('\n')
      .filter(Boolean)
      .map((line) => `${id} ${line}`),
  );

/** One phone takes all it can of the other's backup, and the other then takes all of the result. */
async function expectToConverge([first, second]) {
  turnTo(second);
  const [secondBefore, secondFile] = [await contents(), await backupOf()];
  turnTo(first);
  const firstBefore = await contents();
  await restoreFrom(secondFile, towardsBackup);
  const [merged, mergedFile] = [await contents(), await backupOf()];
  turnTo(second);
  await restoreFrom(mergedFile, () => 'backup');

  expect(allRows(await contents())).toEqual(allRows(merged));
  expect(new Set(noteLines(merged))).toEqual(
    new Set([firstBefore, secondBefore].flatMap(noteLines)),
  );
}

test('on two phones with any edits and clocks, only what is chosen changes, and both can end alike', async () => {
  const seen = new Set();
  const start = storedValues({
    materials: times(2, (index) => material(index, { notes: 'Stir' })),
    records: times(2, (index) => record(10 + index, { notes: 'Lot 7' })),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyDay, { minLength: 4, maxLength: 8 }), async (days) => {
      const phones = [start, start];
      const files = [];
      rowsMade = 20;
      for (const day of days) {
        turnTo(phones[day.phone]);
        jest.setSystemTime(day.clock);
        for (const each of day.edits) await edit(each);
        const file = files.at(-1 - day.backupsAgo) ?? files[0];
        files.push(await backupOf());
        if (file) await restoreAndCheck(file, day, seen);
        phones[day.phone] = engine.values;
      }
      await expectToConverge(phones);
    }),
    { numRuns: 100, seed: 4471 },
  );
  // The runs reached every kind of outcome, so none of the checks above went unused.
  expect([...seen].sort()).toEqual([
    'a taken name',
    'colorCode: backup',
    'name: backup',
    'no choice',
    'notes: backup',
    'notes: both',
    'projectName: backup',
    'recipe: backup',
    'refused',
  ]);
});
