import fc from 'fast-check';
import { storage } from '../../src/api/storage';
import { upgradeFrom } from '../../src/api/storage/migrations';
import { newCalculation } from '../../src/utils/calculator/calculation';
import { evaluate } from '../../src/utils/calculator/evaluate';
import { fromSettings, toSettings } from '../../src/utils/calculator/remembered';
import { MATERIAL_FIELDS } from '../../src/utils/fields/fields';
import version1 from '../fixtures/version1.json';
import version2 from '../fixtures/version2.json';
import { anyValues } from '../support/arbitraries';
import { backupOf, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { material, storedValues } from '../support/sampleData';

jest.useFakeTimers();

const [old] = JSON.parse(version1['materials:3']);

const WAYS_IN = {
  'stored by version 1': (row) =>
    engine.reset(storedValues({ materials: [row], settings: { schemaVersion: 1 } })),
  'stored with no version': (row) => engine.reset({ 'materials:3': JSON.stringify([row]) }),
  'in a file of version 1': async (row) =>
    restoreFrom(
      JSON.stringify({ ...JSON.parse(await backupOf({})), version: 1, materials: [row] }),
    ),
};

describe.each(Object.keys(WAYS_IN))('a material %s', (way) => {
  test.each([
    ['ready', { thinnerPct: 0, additivePct: 0 }, null],
    ['ready', { coveragePerCoat: null }, null],
    ['ready', { thinnerPct: 0 }, 'ready'],
    ['ready', { additivePct: 0 }, 'ready'],
    ['unthinned', { thinnerPct: 0, additivePct: 0 }, 'unthinned'],
  ])('as %s with %j has the basis %j, and all else as it was', async (basis, changes, expected) => {
    await WAYS_IN[way]({ ...old, ...changes, coverageBasis: basis });
    expect((await storage.getAll('materials')).rows).toMatchObject([
      { ...old, ...changes, coverageBasis: expected, thinnerMeasure: '%', kitSize: null },
    ]);
  });
});

test.each([
  ['with damaged settings', { 'settings:': 'garbage' }],
  ['with no settings', {}],
])('%s, a version 2 answer about thinner stays', async (_, settings) => {
  const [row] = JSON.parse(version2['materials:1']);
  const answered = {
    ...row,
    thinnerMeasure: '%',
    thinnerPct: 0,
    thinnerParts: null,
    coveragePerCoat: 200,
    coverageBasis: 'ready',
  };
  engine.reset({ 'materials:1': JSON.stringify([answered]), ...settings });
  expect((await storage.getAll('materials')).rows).toMatchObject([answered]);
});

test('no step changes a row of today’s version', () =>
  fc.assert(
    fc.property(anyValues(MATERIAL_FIELDS), fc.boolean(), (values, isBare) => {
      const bare = isBare && {
        thinnerMeasure: '%',
        thinnerPct: 0,
        thinnerParts: null,
        additiveMeasure: '%',
        additivePct: 0,
        additiveParts: null,
      };
      const row = material(0, { ...values, ...bare });
      const settings = toSettings(newCalculation(row, 'area', '.'), '.', 0);
      expect(upgradeFrom(1, 'materials')(row)).toEqual(row);
      expect(upgradeFrom(1, 'settings')(settings)).toEqual(settings);
    }),
  ));

describe('a calculation that version 2 remembered', () => {
  const [settings] = JSON.parse(version2['settings:']);
  const { calculation } = settings;
  const reopened = (changes) => {
    const upgraded = upgradeFrom(
      2,
      'settings',
    )({ ...settings, calculation: { ...calculation, ...changes } });
    const restored = fromSettings(upgraded, new Map(), '.', calculation.leftAt);
    return evaluate(restored, '.');
  };

  test('keeps its material’s kit and answer, and marks nothing', () => {
    const coverage = { coveragePerCoat: 200, coverageBasis: 'ready' };
    const { input, shownChanges, obstacle } = reopened({
      material: { ...calculation.material, ...coverage, kitSize: 32 },
      form: {
        ...calculation.form,
        ...coverage,
        coveragePerCoat: '200',
        mode: 'area',
        areaFt2: '100',
        decimals: 3,
      },
    });
    expect([shownChanges, obstacle]).toEqual([[], undefined]);
    expect(input).toMatchObject({ kitSize: 32, kitUnit: 'fl oz', thinnerCounted: true });
  });

  test('still asks about a change that was an hour old', () => {
    const form = { ...calculation.form, baseParts: '5' };
    expect(reopened({ form, wasAway: true })).toMatchObject({
      toConfirm: ['ratio'],
      mix: undefined,
    });
  });
});

test('the migration touches no record and no damage', async () => {
  const damaged = '{"id":"5bad", "coverageBasis":"ready","coveragePerCoat":null,"x":1e999}';
  const before = {
    ...version1,
    'materials:5': version1['materials:5'].replace(/]$/, `,${damaged}]`),
  };
  engine.reset(before);
  await storage.getAll('materials');
  const changed = Object.keys(engine.values).filter((key) => engine.values[key] !== before[key]);
  expect(changed.sort()).toEqual(['materials:3', 'materials:5', 'settings:']);
  expect(engine.values['materials:5']).toContain(damaged);
});

test('starting a fresh install writes nothing', async () => {
  await storage.getAll('materials');
  expect(engine.values).toEqual({});
});
