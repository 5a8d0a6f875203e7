import { storage } from '../../src/api/storage';
import version1 from '../fixtures/version1.json';
import { backupOf, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { storedValues } from '../support/sampleData';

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
