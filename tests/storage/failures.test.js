import { createStorage } from '../../src/api/storage/createStorage';
import { migrations } from '../../src/api/storage/migrations';
import { changeForm, useCalculator } from '../../src/stores/calculator';
import { deleteMaterial, duplicateMaterial, saveMaterial } from '../../src/stores/materials';
import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { keepRemembering } from '../../src/stores/remember';
import { openData, useStartup } from '../../src/stores/startup';
import { tellAppState } from '../support/device';
import { createMemoryEngine, engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, material, record, storedValues } from '../support/sampleData';

jest.mock('uuid', () => ({ v4: () => 'abcdef01-0000-4000-8000-000000000000' }));
jest.useFakeTimers({ now: new Date('2027-01-06T09:41:00Z') });

const primer = material(0);
const roof = record(1, {}, primer);
const START = storedValues({ materials: [primer, material(2)], records: [roof, record(3)] });

const doubleTheRatios = { materials: (row) => ({ ...row, baseParts: row.baseParts * 2 }) };
const later = [...migrations, doubleTheRatios];

const ACTIONS = {
  'saving a new material': () => saveMaterial(idOf(9), material(9)),
  'editing a material': () => saveMaterial(primer.id, { ...primer, baseParts: 5 }),
  'duplicating a material': () => duplicateMaterial(primer),
  'deleting a material': () => deleteMaterial(primer.id),
  'saving a record': () => addRecord(idOf(9), roof, roof),
  'editing a record': () => editRecord(roof, { ...roof, notes: 'Second coat' }),
  'deleting a record': () => deleteRecords([roof.id]),
  'deleting many records': () => deleteRecords([roof.id, idOf(3)]),
  'a migration': () =>
    createStorage(engine, later)
      .getAll('records')
      .catch(() => false),
};

/** What a fresh start of the app finds. */
async function reopened(values) {
  const version = JSON.parse(values['settings:'])[0].schemaVersion;
  const fresh = createStorage(createMemoryEngine(values), later.slice(0, version - 1));
  return [await fresh.getAll('materials'), await fresh.getAll('records')];
}

const settle = () => jest.advanceTimersByTimeAsync(1000);

async function start() {
  forgetState();
  await openData();
}

async function typeAndPause(changes) {
  changeForm(changes);
  await settle();
}

/** Does some `work` in an app that has started, and then leaves it. */
async function workAndLeave(work) {
  const stop = keepRemembering();
  await work();
  tellAppState('change', 'background');
  await settle();
  stop();
}

/** Stores 100 : 17 as Custom's recipe, beside START. */
async function rememberRatio() {
  engine.reset(START);
  await start();
  await workAndLeave(() => typeAndPause({ baseParts: '100', hardenerParts: '17' }));
}

async function callsOf(work) {
  const before = engine.calls.length;
  await work();
  return engine.calls.length - before;
}

async function formAfterRestart() {
  await start();
  return useCalculator.getState().form;
}

describe.each([
  ['once', false],
  ['for good', true],
])('when the Nth engine call fails %s', (_, forGood) => {
  test('a changed calculation is stored on leaving', async () => {
    await rememberRatio();
    let callCount;
    await workAndLeave(async () => {
      callCount = await callsOf(() => typeAndPause({ hardenerParts: '20' }));
    });
    expect(callCount).toBeGreaterThan(1);

    for (let n = 1; n <= callCount; n += 1) {
      await rememberRatio();
      const before = { ...engine.values };
      await workAndLeave(async () => {
        engine.failCall(n, forGood);
        await typeAndPause({ hardenerParts: '20' });
        expect(engine.values).toEqual(before);
        engine.mend();
      });
      expect(await formAfterRestart()).toMatchObject({ baseParts: '100', hardenerParts: '20' });
    }
  });

  test('a start loses neither the remembered recipe nor what is typed before Retry', async () => {
    await rememberRatio();
    const callCount = await callsOf(start);
    expect(callCount).toBeGreaterThan(1);

    for (let n = 1; n <= callCount; n += 1) {
      await rememberRatio();
      engine.failCall(n, forGood);
      await start();
      expect(useStartup.getState().resumed).toBe(false);
      changeForm({ totalAmount: '12' });
      engine.mend();
      await openData();
      await workAndLeave(settle);
      expect(await formAfterRestart()).toMatchObject({ hardenerParts: '17', totalAmount: '12' });
    }
  });

  test.each(Object.keys(ACTIONS))('%s leaves the old state or the new', async (name) => {
    engine.reset(START);
    expect(await ACTIONS[name]()).toBeTruthy();
    const [after, callCount] = [engine.values, engine.calls.length];
    expect(await reopened(after)).not.toEqual(await reopened(START));

    for (let n = 1; n <= callCount; n += 1) {
      forgetState();
      engine.reset(START);
      engine.failCall(n, forGood);
      const succeeded = await ACTIONS[name]();
      expect(succeeded ? [after] : [START, after]).toContainEqual(engine.values);
      expect([await reopened(START), await reopened(after)]).toContainEqual(
        await reopened(engine.values),
      );
      // A read can fail after a migration has been written. Any other failure changes nothing.
      if (name !== 'a migration')
        expect([Boolean(succeeded), engine.values]).toEqual([false, START]);
    }
  });
});

test('a transaction that throws writes none of its changes', async () => {
  engine.reset(START);
  const work = createStorage(engine, migrations).transaction(async ({ put, remove }) => {
    await put('materials', material(9));
    await remove('records', roof.id);
    throw new Error('halfway');
  });
  await expect(work).rejects.toThrow('halfway');
  expect(engine.values).toEqual(START);
});

test('a row that would not load again is never written', async () => {
  engine.reset(START);
  const put = createStorage(engine, migrations).put(
    'materials',
    material(9, { hardenerParts: -1 }),
  );
  await expect(put).rejects.toThrow('would not load again');
  expect(engine.values).toEqual(START);
});

test('a migration that throws, and newer data, are refused and left untouched', async () => {
  const broken = () => {
    throw new Error('bad step');
  };
  engine.reset(START);
  await expect(
    createStorage(engine, [...later, { records: broken }]).getAll('records'),
  ).rejects.toMatchObject({
    reason: 'migrationFailed',
  });
  expect(engine.values).toEqual(START);

  const newer = storedValues({ materials: [primer], settings: { schemaVersion: 99 } });
  engine.reset(newer);
  await expect(createStorage(engine, migrations).put('records', roof)).rejects.toMatchObject({
    reason: 'newerData',
  });
  expect(engine.values).toEqual(newer);
});
