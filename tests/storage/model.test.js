import fc from 'fast-check';
import { deleteMaterial, saveMaterial, useMaterials } from '../../src/stores/materials';
import { addRecord, deleteRecords, editRecord } from '../../src/stores/recordChanges';
import { loadRecords, useRecords } from '../../src/stores/records';
import { openData } from '../../src/stores/startup';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { material, record } from '../support/sampleData';

jest.useFakeTimers();

// Few ids in few buckets, and few names, so that operations run into one another.
const anyId = fc.constantFrom('aa-1', 'aa-2', 'aa-3', 'ab-1', 'ff-1');
const anyName = fc.constantFrom('Primer', 'PRIMER', 'Topcoat', 'a"],[{\\', '防水');

const anyStep = fc.record({
  action: fc.constantFrom(
    'saveMaterial',
    'deleteMaterial',
    'addRecord',
    'editRecord',
    'deleteRecord',
    'restart',
  ),
  id: anyId,
  name: anyName,
  failingCall: fc.option(fc.integer({ min: 1, max: 6 }), { freq: 2 }),
  forGood: fc.boolean(),
});

const shownRecords = () => useRecords.getState().entries.map((entry) => entry.record);

async function restart() {
  forgetState();
  await openData();
  await loadRecords();
}

/** For each action: what to call, whether the model allows it, and what it does to the model. */
function plan({ action, id, name }, model) {
  const clash = Object.entries(model.materials).some(
    ([other, taken]) => other !== id && taken.toLowerCase() === name.toLowerCase(),
  );
  const text = { projectName: name, colorCode: '', notes: '' };
  const shown = shownRecords().find((row) => row.id === id);
  const add = [() => addRecord(id, text, record(0)), true, () => (model.records[id] = name)];
  return {
    saveMaterial: [
      () => saveMaterial(id, material(0, { id, name })),
      !clash,
      () => (model.materials[id] = name),
    ],
    deleteMaterial: [() => deleteMaterial(id), true, () => delete model.materials[id]],
    addRecord: add,
    editRecord: shown ? [() => editRecord(shown, text), true, add[2]] : add,
    deleteRecord: [() => deleteRecords([id]), true, () => delete model.records[id]],
  }[action];
}

function expectToShow(model) {
  const pairs = (rows, field) => rows.map((row) => [row.id, row[field]]).sort();
  expect(pairs(useMaterials.getState().rows, 'name')).toEqual(
    Object.entries(model.materials).sort(),
  );
  expect(pairs(shownRecords(), 'projectName')).toEqual(Object.entries(model.records).sort());
  expect(Number(engine.values['count:records'] ?? 0)).toBe(Object.keys(model.records).length);
}

test('random operations and failures match a plain in-memory model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 5, maxLength: 30, size: 'max' }),
      async (steps) => {
        const model = { materials: {}, records: {} };
        engine.reset();
        await restart();
        for (const step of steps) {
          if (step.action === 'restart') {
            await restart();
          } else {
            const [run, allowed, apply] = plan(step, model);
            const callsBefore = engine.calls.length;
            if (step.failingCall) engine.failCall(step.failingCall, step.forGood);
            const succeeded = await run();
            engine.mend();
            const failed = engine.calls.length - callsBefore >= (step.failingCall ?? Infinity);
            expect(succeeded).toBe(allowed && !failed);
            if (succeeded) apply();
          }
          expectToShow(model);
        }
        await restart();
        expectToShow(model);
      },
    ),
    { numRuns: 150 },
  );
});
