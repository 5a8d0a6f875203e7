import fc from 'fast-check';
import {
  changeForm,
  currentMix,
  keepChanges,
  pickMaterial,
  recalculate,
  resetCalculator,
  takeBack,
  useCalculator,
} from '../../src/stores/calculator';
import { deleteMaterial, saveMaterial, useMaterials } from '../../src/stores/materials';
import { keepRemembering } from '../../src/stores/remember';
import { openData } from '../../src/stores/startup';
import { useToasts } from '../../src/stores/toasts';
import { withParametersOnScreen } from '../../src/utils/calculator/changes';
import { materialForm, readMaterialForm } from '../../src/utils/materials/materialForm';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, material, storedValues } from '../support/sampleData';

jest.useFakeTimers();

// The model is what a user believes: a recipe, and the amounts typed for it. Each action changes
// only the beliefs that it is meant to, and the app's amounts must follow from those alone.
// Hardener parts are always 1, a coverage is in kg/m² of base + hardener, and a kit is in kg.

const IDS = [idOf(0), idOf(1)];
const RECIPE = { unit: 'kg', baseParts: 2, thinnerPct: 0, coats: 1, coveragePerCoat: 1.5 };
const CUSTOM = { ...RECIPE, coverageThickness: null, kitSize: null };
const MATERIALS = [
  { ...CUSTOM, kitSize: 10 },
  { ...CUSTOM, coverageThickness: 1 },
];
const ANSWER = { thinnerCounted: false };

/** The app's name for each change, with the beliefs that it holds. */
const PARAMETERS = {
  unit: ['unit'],
  ratio: ['baseParts'],
  thinner: ['thinnerPct'],
  coverage: ['coveragePerCoat', 'coverageThickness'],
  kit: ['kitSize'],
  coats: ['coats'],
};
const IN_A_UNIT = ['totalAmount', 'baseAmount', 'hardenerAmount'];
const STARTS = { base: 'baseAmount', hardener: 'hardenerAmount', kits: 'kits' };

const amountName = ({ mode, given }) =>
  ({ total: 'totalAmount', base: STARTS[given], area: 'areaM2' })[mode];
const without = (typed, names) =>
  Object.fromEntries(Object.entries(typed).filter(([name]) => !names.includes(name)));
const differing = (a, b) =>
  Object.keys(PARAMETERS).filter((each) => PARAMETERS[each].some((name) => a[name] !== b[name]));
const changes = ({ id, today, materials }) => (id ? differing(today, materials[id]) : []);
const shapes = ({ mode }, parameter) =>
  ({ coverage: mode === 'area', coats: mode === 'area', kit: false })[parameter] ?? true;

function taking(parameters, source, today) {
  const names = parameters.flatMap((each) => PARAMETERS[each]);
  return { ...today, ...Object.fromEntries(names.map((name) => [name, source[name]])) };
}

function expectedAmounts(model) {
  const { mode, given, today, typed, stale, materials, id } = model;
  if (stale.some((parameter) => shapes(model, parameter))) return false;
  const { unit, baseParts, thinnerPct, coats, coveragePerCoat, coverageThickness } = today;
  const perKg = unit === 'g' ? 1000 : 1;
  const thinner = thinnerPct / 100;
  const growth = coverageThickness ? typed.thickness / coverageThickness : 1;
  const fitsKit = materials[id]?.baseParts === baseParts;
  const mix = {
    total: typed.totalAmount / (1 + thinner),
    base: {
      base: (typed.baseAmount * (baseParts + 1)) / baseParts,
      hardener: typed.hardenerAmount * (baseParts + 1),
      kits: fitsKit && typed.kits * today.kitSize * perKg,
    }[given],
    area: typed.areaM2 * coats * coveragePerCoat * perKg * growth,
  }[mode];
  if (!(mix > 0 && baseParts)) return false;
  return [(mix * baseParts) / (baseParts + 1), mix / (baseParts + 1), mix * thinner];
}

function setGiven(model, given) {
  if (given !== model.given) model.typed = without(model.typed, Object.values(STARTS));
  model.given = given;
}

function setRecipe(model, today) {
  if (today.unit !== model.today.unit) model.typed = without(model.typed, IN_A_UNIT);
  if (today.coverageThickness !== model.today.coverageThickness) {
    model.typed = without(model.typed, ['thickness']);
  }
  model.today = today;
  if (model.given === 'kits' && !today.kitSize) setGiven(model, 'base');
}

function turnTo(model, id, today) {
  if (model.id === null && !model.borrowed) model.custom = model.today;
  if (id !== model.id) model.typed = without(model.typed, ['thickness']);
  if (id !== model.id || model.given !== 'kits') setGiven(model, 'base');
  Object.assign(model, { id, borrowed: false, stale: [] });
  setRecipe(model, today ?? model.materials[id] ?? model.custom);
}

function followEdit(model, id, edited) {
  const before = model.materials[id];
  model.materials[id] = edited;
  if (model.id !== id) return;
  setRecipe(model, taking(differing(before, edited), edited, model.today));
}

async function save(id, values) {
  const opened = useMaterials.getState().byId.get(id);
  await saveMaterial(id, { ...opened, ...values }, { opened });
}

async function restart(model, minutes) {
  await jest.advanceTimersByTimeAsync(1000);
  model.stop();
  jest.setSystemTime(Date.now() + minutes * 60000);
  model.stop = await start();
}

/** Has the coverage and its answer typed again, where Custom has lost them or a record had none. */
function completeCustom(model) {
  model.today = { ...model.today, coveragePerCoat: model.today.coveragePerCoat ?? 1.5 };
  const coveragePerCoat = String(model.today.coveragePerCoat);
  changeForm({ coverageUnit: 'kg/m²', coveragePerCoat, hardenerParts: '1', ...ANSWER });
}

const numberFor = (name, number) => (name === 'coveragePerCoat' ? (10 + number) / 10 : number);

const ACTIONS = {
  typeAmount(model, { number }) {
    const names = [
      amountName(model),
      ...(model.today.coverageThickness && model.mode === 'area' ? ['thickness'] : []),
    ];
    for (const name of names) {
      model.typed = { ...model.typed, [name]: number };
      changeForm({ [name]: String(number) });
    }
  },
  typeRecipe(model, { name, number }) {
    model.today = { ...model.today, [name]: numberFor(name, number) };
    model.stale = model.stale.filter((parameter) => !PARAMETERS[parameter].includes(name));
    changeForm({ [name]: String(numberFor(name, number)) });
  },
  pickMode(model, { mode }) {
    model.mode = mode;
    setGiven(model, 'base');
    changeForm({ mode });
  },
  pickGiven(model, { given }) {
    if (given === 'kits' && !model.materials[model.id]?.kitSize) return;
    model.mode = 'base';
    setGiven(model, given);
    changeForm({ mode: 'base', given });
  },
  pickMaterial(model, { id, orCustom }) {
    const picked = orCustom || !model.materials[id] ? null : id;
    if (picked !== null || model.id !== null) turnTo(model, picked);
    pickMaterial(picked);
  },
  pickUnit(model, { unit }) {
    const name = amountName(model);
    const justTyped = model.justTyped && name in model.typed && { [name]: model.typed[name] };
    setRecipe(model, { ...model.today, unit });
    model.typed = { ...model.typed, ...justTyped };
    model.stale = model.stale.filter((parameter) => parameter !== 'unit');
    changeForm({ unit });
  },
  takeBack(model, { number }) {
    const parameter = changes(model)[number % changes(model).length];
    if (!parameter) return;
    setRecipe(model, taking([parameter], model.materials[model.id], model.today));
    takeBack([parameter]);
  },
  reset(model) {
    const own = model.materials[model.id] ?? { ...CUSTOM, unit: model.today.unit, baseParts: null };
    Object.assign(model, { today: own, typed: {}, given: 'base', stale: [] });
    resetCalculator();
    if (model.id === null) completeCustom(model);
  },
  /** Whichever of three steps it is, Undo leaves all as it was. */
  stepAndUndo(model, { id, number }) {
    if (Object.keys(model.typed).length === 0) return;
    const { material: chosen, input } = useCalculator.getState();
    const steps = [resetCalculator];
    if (model.materials[id] && changes(model).length > 0 && id === chosen.id)
      steps.push(() => pickMaterial(id));
    if (model.saved && !(amountName(model) in model.saved.typed) && input[amountName(model)]) {
      steps.push(() => recalculate(model.saved.record));
    }
    steps[number % steps.length]();
    useToasts.getState().toast.undo();
  },
  async editMaterial(model, { id, name, number, unit, part }) {
    if (!model.materials[id]) return;
    const [field, value] = {
      notes: ['notes', `${number}`],
      unit: ['unit', unit],
      recipe: [name, numberFor(name, number)],
      kit: ['kitSize', number > 15 ? null : number],
      thickness: ['coverageThickness', number > 15 ? null : 1 + (number % 2)],
    }[part];
    followEdit(model, id, { ...model.materials[id], [field]: value });
    await save(id, { kitUnit: 'kg', [field === 'coats' ? 'defaultCoats' : field]: value });
  },
  async saveToMaterial(model) {
    const onScreen = changes(model).filter(
      (parameter) => shapes(model, parameter) && !['unit', 'coats'].includes(parameter),
    );
    if (onScreen.length === 0) return;
    const own = model.materials[model.id];
    const edited = taking(onScreen, model.today, own);
    const opened = useMaterials.getState().byId.get(model.id);
    const form = withParametersOnScreen(materialForm(opened, '.'), useCalculator.getState());
    followEdit(model, model.id, edited);
    await save(model.id, readMaterialForm(form, '.', () => false).values);
  },
  async deleteMaterial(model, { id, number }) {
    if (number > 5) return;
    delete model.materials[id];
    if (model.id === id) {
      turnTo(model, null);
      model.typed = {};
    }
    await deleteMaterial(id);
  },
  saveRecord(model) {
    const amounts = expectedAmounts(model);
    if (!amounts) return;
    const record = { ...currentMix(), materialId: model.id, projectName: 'Hall', colorCode: '' };
    model.saved = { ...model, record, amounts };
  },
  recalculate(model) {
    if (!model.saved) return;
    const { saved } = model;
    const own = model.materials[saved.id];
    const hasThickness = saved.mode === 'area' && saved.today.coverageThickness;
    const shaped = Object.keys(PARAMETERS).filter((parameter) => shapes(saved, parameter));
    const today = own
      ? taking(shaped, saved.today, own)
      : { ...saved.today, coats: saved.mode === 'area' ? saved.today.coats : 1 };
    turnTo(model, own ? saved.id : null, today);
    const names = [amountName(saved), ...(hasThickness ? ['thickness'] : [])];
    const typed = Object.fromEntries(names.map((name) => [name, saved.typed[name]]));
    Object.assign(model, { mode: saved.mode, given: saved.given, typed });
    recalculate(saved.record);
    const hasItsKit = own?.kitSize === saved.today.kitSize && own.baseParts === today.baseParts;
    if ((saved.given === 'kits' && !hasItsKit) || (hasThickness && !own)) {
      const { baseAmount } = useCalculator.getState().input;
      expect(baseAmount).toBeCloseTo(saved.amounts[0], 1);
      Object.assign(model, { mode: 'base', given: 'base', typed: { baseAmount } });
      if (!own) today.coats = 1;
    }
    if (own) return;

    if (today.coverageThickness) today.coveragePerCoat = null;
    Object.assign(today, { coverageThickness: null, kitSize: null });
    model.borrowed = useCalculator.getState().ownCustom !== null;
    if (!model.borrowed)
      expect(differing(today, model.custom).filter((each) => each !== 'coats')).toEqual([]);
    completeCustom(model);
  },
  restart: (model) => restart(model, 0),
  async nightAway(model) {
    model.stale = changes(model);
    if (model.given === 'hardener') setGiven(model, 'base');
    await restart(model, 600);
  },
  answer(model, { orCustom: keeps }) {
    const asked = model.stale.filter((parameter) => shapes(model, parameter));
    if (asked.length === 0) return;
    if (keeps) keepChanges();
    else {
      setRecipe(model, taking(asked, model.materials[model.id], model.today));
      takeBack(useCalculator.getState().toConfirm);
    }
    model.stale = model.stale.filter((parameter) => !asked.includes(parameter));
  },
};

async function start() {
  forgetState();
  await openData();
  return keepRemembering();
}

const MORE_OFTEN = [
  'typeAmount',
  'typeAmount',
  'typeAmount',
  'saveRecord',
  'editMaterial',
  'pickMaterial',
  'pickGiven',
];

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), ...MORE_OFTEN),
  id: fc.constantFrom(...IDS),
  orCustom: fc.constantFrom(false, false, true),
  mode: fc.constantFrom('total', 'base', 'area'),
  given: fc.constantFrom('base', 'hardener', 'kits', 'kits'),
  unit: fc.constantFrom('kg', 'g'),
  name: fc.constantFrom('baseParts', 'thinnerPct', 'coats', 'coveragePerCoat'),
  part: fc.constantFrom('notes', 'unit', 'recipe', 'recipe', 'kit', 'thickness'),
  number: fc.integer({ min: 1, max: 20 }),
});

function expectToMatch(model) {
  const { mix, input, shownChanges } = useCalculator.getState();
  const expected = expectedAmounts(model);
  expect([input.materialId, input.unit, input.given]).toEqual([
    model.id,
    model.today.unit,
    model.given,
  ]);
  expect(shownChanges).toEqual(changes(model).filter((parameter) => shapes(model, parameter)));
  expect(Boolean(mix) && [mix.base, mix.hardener, mix.thinner].map(Number)).toEqual(
    expected && expected.map((amount) => expect.closeTo(amount, 5)),
  );
}

async function play(steps) {
  const stored = MATERIALS.map(({ coveragePerCoat, coverageThickness, kitSize }, index) =>
    material(index, { coveragePerCoat, coverageThickness, kitSize, ...ANSWER }),
  );
  engine.reset(storedValues({ materials: stored }));
  const materials = Object.fromEntries(IDS.map((id, index) => [id, MATERIALS[index]]));
  const model = {
    id: null,
    mode: 'total',
    given: 'base',
    today: CUSTOM,
    typed: {},
    stale: [],
    materials,
  };
  model.stop = await start();
  completeCustom(model);
  changeForm({ decimals: 2 });
  try {
    for (const step of steps) {
      const before = useCalculator.getState();
      await ACTIONS[step.action](model, step);
      // An action that did not apply, or that concerned another material, is no change.
      if (useCalculator.getState() !== before) model.justTyped = step.action === 'typeAmount';
      model.stale = model.stale.filter((parameter) => changes(model).includes(parameter));
      expectToMatch(model);
    }
  } finally {
    await jest.advanceTimersByTimeAsync(1000);
    model.stop();
  }
}

test('no amount or mark changes unless that action was meant to change it', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 15, maxLength: 50, size: 'max' }), play),
    {
      numRuns: 150,
    },
  ));
