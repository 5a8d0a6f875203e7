import fc from 'fast-check';
import { restore } from '../../src/stores/backup';
import { deleteMaterial, saveMaterial } from '../../src/stores/materials';
import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { backupOf, contents, open, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { material, record, storedValues, times } from '../support/sampleData';

jest.useFakeTimers();

const TEXT_FIELDS = {
  materials: ['name', 'notes'],
  records: ['projectName', 'colorCode', 'notes'],
};
const NOT_CONTENT = ['updatedAt', ...TEXT_FIELDS.materials, ...TEXT_FIELDS.records];

/** A material's recipe, or a record's frozen values. */
const figuresOf = (row) =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !NOT_CONTENT.includes(name)));
const withId = (rows, id) => rows.find((row) => row.id === id);

// Few rows and few words, so that the two phones often change the same ones.
const anyEdit = fc.record({
  action: fc.constantFrom('name', 'notes', 'recipe', 'resave', 'record', 'record', 'delete'),
  index: fc.nat(2),
  word: fc.constantFrom('Dry', 'Damp', 'Lot 7', '防水'),
  how: fc.constantFrom('set', 'append', 'append', 'clear'),
  field: fc.constantFrom(...TEXT_FIELDS.records),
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
  edits: fc.array(anyEdit, { maxLength: 4 }),
  backupsAgo: fc.nat(3),
  replaceRecipes: fc.boolean(),
  editUnderQuestion: fc.option(anyEdit, { freq: 2 }),
});

async function edit({ action, index, word, how, field, recipe }) {
  const { materials, records } = await contents();
  const [newMaterial, newRecord] = [material(index), record(10 + index)];
  const own = withId(materials, newMaterial.id) ?? newMaterial;
  const kept = withId(records, newRecord.id);
  const typed = (text) => ({ set: word, append: `${text} ${word}`.trim(), clear: '' })[how];
  if (action === 'delete')
    return how === 'set' ? deleteMaterial(own.id) : deleteRecords([newRecord.id]);
  if (action === 'record') {
    if (!kept) return addRecord(newRecord.id, newRecord, newRecord);
    const text = typed(kept[field]) || (field === 'projectName' ? word : '');
    return editRecord(kept, { ...kept, [field]: text });
  }
  const changes = { name: { name: word }, notes: { notes: typed(own.notes) }, recipe }[action];
  return saveMaterial(own.id, { ...own, ...changes });
}

const holds = (text, part, field) => text === part || (field === 'notes' && text.startsWith(part));

function expectNothingLost(before, after, file, shown, seen) {
  for (const name of ['materials', 'records']) {
    for (const old of before[name]) {
      const row = withId(after[name], old.id);
      for (const field of TEXT_FIELDS[name].filter((each) => old[each] !== '')) {
        expect(holds(row[field], old[field], field)).toBe(true);
        if (row[field] !== old[field]) seen.add('continued');
      }
      const chosen = shown?.find(({ own }) => own.id === old.id);
      const isAsShown =
        JSON.stringify(figuresOf(chosen?.own ?? {})) === JSON.stringify(figuresOf(old));
      expect(figuresOf(row)).toEqual(figuresOf(isAsShown ? withId(file[name], old.id) : old));
      if (isAsShown) seen.add('replaced');
    }
    expect(file[name].filter(({ id }) => !withId(after[name], id))).toEqual([]);
  }
  expect(new Set(after.materials.map(({ name }) => name)).size).toBe(after.materials.length);
}

/** How many of a file's texts the phone does not hold. A name may have gained "(restored)". */
const textsMissing = (file, after) =>
  Object.entries(TEXT_FIELDS).flatMap(([name, fields]) =>
    file[name].flatMap((other) =>
      fields.filter((field) => {
        const text = withId(after[name], other.id)[field];
        const isRenamed =
          field === 'name' && text.replace(/ \(restored[ \d]*\)$/, '') === other.name;
        return other[field] !== '' && !isRenamed && !holds(text, other[field], field);
      }),
    ),
  ).length;

async function restoreAndCheck(file, { replaceRecipes, editUnderQuestion }, seen) {
  const { backup, plan } = await open(file);
  if (editUnderQuestion) await edit(editUnderQuestion);
  const [before, valuesBefore] = [await contents(), { ...engine.values }];
  const shown = replaceRecipes ? plan.materials.recipes : undefined;
  if (!(await restore(backup, shown))) {
    expect([replaceRecipes, editUnderQuestion !== null]).toEqual([true, true]);
    expect(engine.values).toEqual(valuesBefore);
    seen.add('refused');
    return;
  }
  const after = await contents();
  expectNothingLost(before, after, JSON.parse(file), shown, seen);
  if (!editUnderQuestion) {
    const leftOut = plan.materials.leftOut + plan.records.leftOut;
    expect(leftOut).toBe(textsMissing(JSON.parse(file), after));
    if (leftOut > 0) seen.add('left out');
  }

  const valuesAfter = { ...engine.values };
  expect(await restoreFrom(file, { replaceRecipes })).toBe(true);
  expect(engine.values).toEqual(valuesAfter);
}

test('two phones with any clocks lose no text, and no recipe unless the user chose so', async () => {
  const seen = new Set();
  const start = storedValues({
    materials: times(2, (index) => material(index, { notes: 'Stir' })),
    records: times(2, (index) => record(10 + index, { notes: 'Lot 7' })),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyDay, { minLength: 4, maxLength: 8 }), async (days) => {
      const phones = [start, start];
      const files = [];
      for (const day of days) {
        forgetState();
        engine.reset(phones[day.phone]);
        jest.setSystemTime(day.clock);
        for (const each of day.edits) await edit(each);
        const file = files.at(-1 - day.backupsAgo) ?? files[0];
        files.push(await backupOf());
        if (file) await restoreAndCheck(file, day, seen);
        phones[day.phone] = engine.values;
      }
    }),
    { numRuns: 100 },
  );
  expect([...seen].sort()).toEqual(['continued', 'left out', 'refused', 'replaced']);
});
