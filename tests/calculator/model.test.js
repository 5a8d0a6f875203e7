import fc from 'fast-check';
import {
  changeForm,
  currentMix,
  pickMaterial,
  recalculate,
  useCalculator,
} from '../../src/stores/calculator';
import { deleteMaterial, saveMaterial, useMaterials } from '../../src/stores/materials';
import { keepRemembering } from '../../src/stores/remember';
import { openData } from '../../src/stores/startup';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, material, storedValues } from '../support/sampleData';

jest.useFakeTimers();

// The model is what a user believes: a recipe, and the amounts typed for it. Each action changes
// only the beliefs that it is meant to, and the app's amounts must follow from those alone.

const RECIPE = { unit: 'kg', baseParts: 2, thinnerPct: 0, coats: 1 };
const NO_AMOUNTS = { totalAmount: null, baseAmount: null, areaM2: null };
const IDS = [idOf(0), idOf(1)];
const COVERAGE = { coveragePerCoat: 0.5, coverageUnit: 'kg/m²', coverageBasis: 'unthinned' };

function expectedAmounts({ mode, today, typed }) {
  const { unit, baseParts, thinnerPct, coats } = today;
  const thinner = thinnerPct / 100;
  const mix = {
    total: typed.totalAmount / (1 + thinner),
    base: (typed.baseAmount * (baseParts + 1)) / baseParts,
    area: typed.areaM2 * coats * (unit === 'g' ? 500 : 0.5),
  }[mode];
  return mix > 0 && [(mix * baseParts) / (baseParts + 1), mix / (baseParts + 1), mix * thinner];
}

function setRecipe(model, today) {
  if (today.unit !== model.today.unit) model.typed = { ...NO_AMOUNTS, areaM2: model.typed.areaM2 };
  model.today = today;
}

function turnTo(model, id, today) {
  if (model.id === null && !model.borrowed) model.custom = model.today;
  Object.assign(model, { id, borrowed: false });
  setRecipe(model, today ?? model.materials[id] ?? model.custom);
}

const ACTIONS = {
  typeAmount(model, { number }) {
    const name = { total: 'totalAmount', base: 'baseAmount', area: 'areaM2' }[model.mode];
    model.typed = { ...model.typed, [name]: number };
    changeForm({ [name]: String(number) });
  },
  typeRecipe(model, { name, number }) {
    model.today = { ...model.today, [name]: number };
    changeForm({ [name]: String(number) });
  },
  pickMode(model, { mode }) {
    model.mode = mode;
    changeForm({ mode });
  },
  pickMaterial(model, { id, orCustom }) {
    const picked = orCustom || !model.materials[id] ? null : id;
    if (picked !== model.id) turnTo(model, picked);
    pickMaterial(picked);
  },
  pickUnit(model, { unit }) {
    if (model.id !== null) return;
    setRecipe(model, { ...model.today, unit });
    changeForm({ unit });
  },
  async editMaterial(model, { id, name, number, unit, part }) {
    const opened = useMaterials.getState().byId.get(id);
    if (!opened) return;
    const [field, value] = {
      notes: ['notes', `${number}`],
      unit: ['unit', unit],
      recipe: [name, number],
    }[part];
    if (model.id === id && model.materials[id][field] !== value)
      setRecipe(model, { ...model.today, [field]: value });
    model.materials[id] = { ...model.materials[id], [field]: value };
    await saveMaterial(
      id,
      { ...opened, [field === 'coats' ? 'defaultCoats' : field]: value },
      { opened },
    );
  },
  async deleteMaterial(model, { id }) {
    delete model.materials[id];
    if (model.id === id) {
      turnTo(model, null);
      model.typed = NO_AMOUNTS;
    }
    await deleteMaterial(id);
  },
  saveRecord(model) {
    if (!expectedAmounts(model)) return;
    const record = { ...currentMix(), materialId: model.id, projectName: 'Hall', colorCode: '' };
    model.saved = { ...model, record };
  },
  recalculate(model) {
    if (!model.saved) return;
    const { id, mode, today, typed, record } = model.saved;
    const kept = model.materials[id]?.unit === today.unit ? id : null;
    const coats = mode === 'area' ? today.coats : (model.materials[kept]?.coats ?? 1);
    turnTo(model, kept, { ...today, coats });
    const name = { total: 'totalAmount', base: 'baseAmount', area: 'areaM2' }[mode];
    const isOwn = ['unit', 'baseParts', 'thinnerPct'].every(
      (each) => today[each] === model.custom[each],
    );
    Object.assign(model, {
      mode,
      borrowed: kept === null && !isOwn,
      typed: { ...NO_AMOUNTS, [name]: typed[name] },
    });
    recalculate(record);
    // A record keeps no answer that made no difference to it.
    if (kept === null) changeForm({ coverageBasis: 'unthinned' });
  },
  async restart(model) {
    await jest.advanceTimersByTimeAsync(1000);
    model.stop();
    model.stop = await start();
  },
};

async function start() {
  forgetState();
  await openData();
  return keepRemembering();
}

const anyStep = fc.record({
  action: fc.constantFrom(
    ...Object.keys(ACTIONS),
    'typeAmount',
    'typeAmount',
    'editMaterial',
    'pickMaterial',
  ),
  id: fc.constantFrom(...IDS),
  orCustom: fc.constantFrom(false, false, true),
  mode: fc.constantFrom('total', 'base', 'area'),
  unit: fc.constantFrom('kg', 'g'),
  name: fc.constantFrom('baseParts', 'thinnerPct', 'coats'),
  part: fc.constantFrom('notes', 'unit', 'recipe'),
  number: fc.integer({ min: 1, max: 20 }),
});

test('no amount changes unless that action was meant to change it', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { minLength: 15, maxLength: 40, size: 'max' }),
      async (steps) => {
        engine.reset(storedValues({ materials: IDS.map((_, index) => material(index, COVERAGE)) }));
        const materials = Object.fromEntries(IDS.map((id) => [id, RECIPE]));
        const model = {
          id: null,
          mode: 'total',
          today: RECIPE,
          typed: NO_AMOUNTS,
          materials,
          stop: await start(),
        };
        changeForm({ ...COVERAGE, coveragePerCoat: '0.5', decimals: 2 });
        try {
          for (const step of steps) {
            await ACTIONS[step.action](model, step);
            const { mix, input } = useCalculator.getState();
            const expected = expectedAmounts(model);
            expect([input.materialId, input.unit]).toEqual([model.id, model.today.unit]);
            expect(Boolean(mix) && [mix.base, mix.hardener, mix.thinner].map(Number)).toEqual(
              expected && expected.map((amount) => expect.closeTo(amount, 6)),
            );
          }
        } finally {
          await jest.advanceTimersByTimeAsync(1000);
          model.stop();
        }
      },
    ),
    { numRuns: 150 },
  ));
