import { restore } from '../../src/stores/backup';
import { backupOf, contents, open, restoreFrom, toast } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { material, record, storedValues } from '../support/sampleData';

const NOW = '2027-01-06T09:41:00.000Z';
jest.useFakeTimers({ now: new Date(NOW) });

/** The backup of `other`, on a phone that then holds `own`. */
async function fileFor(own, other) {
  const file = await backupOf(other);
  engine.reset(storedValues(own));
  return file;
}

describe.each([
  ['a year fast', '2028-01-06T00:00:00.000Z'],
  ['a year slow', '2023-01-06T00:00:00.000Z'],
])('from a phone whose clock is %s', (_, updatedAt) => {
  test.each([
    ['Lot 7', '', 'Lot 7', 0],
    ['', 'Lot 7', 'Lot 7', 0],
    [' \n', 'Lot 7', 'Lot 7', 0],
    ['Dry', 'Dry, 14 °C', 'Dry, 14 °C', 0],
    ['乾燥', '乾燥後に研磨', '乾燥後に研磨', 0],
    ['Lot 12', 'Lot 12. Dry', 'Lot 12. Dry', 0],
    ['Dry, 14 °C', 'Dry', 'Dry, 14 °C', 0],
    ['Dry', 'Damp', 'Dry', 1],
    ['Lot 12', 'Lot 123', 'Lot 12', 1],
    ['Thinned 2', 'Thinned 2.5 %', 'Thinned 2', 1],
    ['Lot 123', 'Lot 12', 'Lot 123', 1],
  ])('notes %j and the backup’s %j give %j', async (ours, theirs, notes, leftOut) => {
    const data = (changes) => ({
      materials: [material(0, changes)],
      records: [{ ...record(1), ...changes }],
    });
    const file = await fileFor(data({ notes: ours }), data({ notes: theirs, updatedAt }));
    const { plan } = await open(file);
    expect([plan.materials.leftOut, plan.records.leftOut]).toEqual([leftOut, leftOut]);
    await restoreFrom(file);
    expect(await contents()).toMatchObject(
      data(notes === ours ? { notes } : { notes, updatedAt: NOW }),
    );
  });

  test('a project and a colour are only filled, never continued', async () => {
    const data = (projectName, colorCode) => ({ records: [record(1, { projectName, colorCode })] });
    const file = await fileFor(data('Plot 1', ''), data('Plot 1 roof', 'RAL 7035'));
    await restoreFrom(file);
    expect((await contents()).records).toMatchObject([
      { projectName: 'Plot 1', colorCode: 'RAL 7035' },
    ]);
  });

  test.each([
    [false, { baseParts: 40, thinnerPct: 0 }],
    [true, { baseParts: 4, thinnerPct: 5 }],
  ])(
    'a material keeps its own name and notes, with replacing %j',
    async (replaceRecipes, recipe) => {
      const own = material(0, { name: 'Primer', notes: 'Stir', baseParts: 40 });
      const other = { ...own, name: 'Primer grey', notes: 'Shake', baseParts: 4, thinnerPct: 5 };
      const file = await fileFor({ materials: [own] }, { materials: [{ ...other, updatedAt }] });
      expect((await open(file)).plan.materials.leftOut).toBe(2);
      await restoreFrom(file, { replaceRecipes });
      expect((await contents()).materials).toEqual([
        { ...own, ...recipe, updatedAt: expect.any(String) },
      ]);
    },
  );
});

test.each([
  ['that was shown', [50, 2]],
  ['that agreed', [40, 3]],
])('a recipe %s, and changes under the question, is not replaced unseen', async (_, changed) => {
  const withParts = (parts) => parts.map((baseParts, index) => material(index, { baseParts }));
  const other = { materials: withParts([4, 2]), records: [record(5)] };
  const { backup, plan } = await open(await fileFor({ materials: withParts([40, 2]) }, other));
  const meanwhile = storedValues({ materials: withParts(changed) });
  engine.reset(meanwhile);
  expect(await restore(backup, plan.materials.recipes)).toBe(false);
  expect(toast()).toMatch(/A recipe was changed while the question was open/);
  expect(engine.values).toEqual(meanwhile);
});
