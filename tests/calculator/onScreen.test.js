import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import * as calculator from '../../src/stores/calculator';
import { saveMaterial, useMaterials } from '../../src/stores/materials';
import { launch, leaveFor, pause, text } from '../support/app';
import { tellAppState } from '../support/device';
import { material } from '../support/sampleData';

// Two calculations that show the same fields, marks and answers give the same amounts. So after any
// history, the amounts must be those that a person would work out from the screen alone.

const { changeForm, useCalculator } = calculator;
const GRAMS = { g: 1, kg: 1000, lb: 453.59237 };
const MATERIALS = [
  material(0, {
    baseParts: 4,
    thinnerPct: 5,
    coveragePerCoat: 0.4,
    thinnerCounted: false,
    kitSize: 10,
  }),
  material(1, {
    unit: 'g',
    additiveName: 'Sand',
    additiveMeasure: 'parts',
    additivePct: null,
    additiveParts: 9,
    coveragePerCoat: 2,
    coverageThickness: 1,
    additiveCounted: true,
    additiveInKit: true,
    kitSize: 25,
    kitUnit: 'lb',
    defaultCoats: 2,
  }),
];

/** A field as it is spoken: its label, its unit and its number. */
function shown(id) {
  const input = screen.queryByTestId(`input-${id}`);
  const [label, unit] = input?.props['aria-label'].split(', ') ?? [];
  return input && { label, unit, number: Number(input.props.value) };
}

function baseAndHardener(unit, shares) {
  const [total, base, hardener, kits, area] = ['total', 'base', 'hardener', 'kits', 'area'].map(
    shown,
  );
  const whole = 1 + shares.thinner + shares.additive;
  const inUnit = (number, of) => (number * GRAMS[of]) / GRAMS[unit];
  if (total) return inUnit(total.number, total.unit) / whole;
  if (base) return inUnit(base.number, base.unit) / shares.base;
  if (hardener) return inUnit(hardener.number, hardener.unit) / shares.hardener;
  if (kits) {
    const [, size, kitUnit] = /^Kits of (\S+) (\S+)$/.exec(kits.label);
    const holdsSand = text('kit-contents') === 'A kit holds base + hardener + Sand.';
    return inUnit(kits.number * size, kitUnit) / (holdsSand ? 1 + shares.additive : 1);
  }
  const coverage = shown('coverage');
  const quotedAt = /at (\S+) mm$/.exec(coverage.label)?.[1];
  const growth = quotedAt ? shown('thickness').number / quotedAt : 1;
  const perCoat = inUnit(coverage.number, coverage.unit.split('/')[0]) * area.number * growth;
  const amount = perCoat * shown('coats').number * (1 + shown('waste').number / 100);
  if (whole === 1) return amount;
  const counted =
    /^The coverage counts the ([^,.]+)/.exec(text('input-coverage-answer'))?.[1] ?? '';
  const thinner = /thinner/.test(counted) ? shares.thinner : 0;
  const additive = /additive|Sand/.test(counted) ? shares.additive : 0;
  return amount / (1 + thinner + additive);
}

function amountsFromScreen() {
  const [base, hardener] = ['base-parts', 'hardener-parts'].map((id) => shown(id).number);
  const share = ({ number, unit }) => number / (unit === '%' ? 100 : base + hardener);
  const shares = {
    base: base / (base + hardener),
    hardener: hardener / (base + hardener),
    thinner: share(shown('thinner')),
    additive: share(shown('additive')),
  };
  const unit =
    screen.getByTestId('input-unit').props['aria-valuetext'] ??
    screen.getByTestId('input-unit').props.accessibilityValue.text;
  const mix = baseAndHardener(unit, shares);
  return Object.values(shares).map((each) => each * mix);
}

let saved;
const state = () => useCalculator.getState();

/** Fills in all that the card asks for, so that most steps end in amounts. */
function fillIn({ number, flag }) {
  for (let tries = 0; state().needs && tries < 8; tries += 1) {
    const { needs, readings, toConfirm } = state();
    if (needs === 'stale') (flag ? calculator.keepChanges : calculator.takeBack)(toConfirm);
    else if (needs.endsWith('Counted')) changeForm({ [needs]: flag });
    else changeForm(readings[needs].answers?.[0].changes ?? { [needs]: String(number) });
  }
}

const ACTIONS = {
  type: ({ name, number }) => state().readings[name] && changeForm({ [name]: String(number) }),
  mode: ({ mode }) => changeForm({ mode }),
  given({ number }) {
    const { starts } = state();
    changeForm({ mode: 'base', given: starts[number % starts.length] });
  },
  unit: ({ unit }) =>
    changeForm({ unit, ...(!state().form.coveragePerCoat && { coverageUnit: 'kg/m²' }) }),
  measure: ({ flag }) =>
    state().material.id || changeForm({ additiveMeasure: flag ? '%' : 'parts' }),
  material: ({ number }) => calculator.pickMaterial(MATERIALS[number % 3]?.id ?? null),
  back: ({ number }) => calculator.takeBack(state().shownChanges.slice(number % 2, 2)),
  reset() {
    calculator.resetCalculator();
    if (!state().material.id) changeForm({ coverageUnit: 'kg/m²' });
  },
  save() {
    const { mix, material: chosen } = state();
    if (mix)
      saved = {
        ...calculator.currentMix(),
        materialId: chosen.id,
        projectName: 'Hall',
        colorCode: '',
      };
  },
  recalculate: () => saved && calculator.recalculate(saved),
  edit({ number, edit }) {
    const opened = useMaterials.getState().byId.get(MATERIALS[number % 2].id);
    return saveMaterial(opened.id, { ...opened, [edit]: number }, { opened });
  },
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'type', 'mode', 'away'),
  name: fc.constantFrom(
    'baseParts',
    'thinnerPct',
    'additivePct',
    'additiveParts',
    'coats',
    'wastePct',
    'coveragePerCoat',
    'thickness',
  ),
  edit: fc.constantFrom('baseParts', 'kitSize', 'defaultCoats', 'coverageThickness'),
  mode: fc.constantFrom('total', 'base', 'area', 'area'),
  unit: fc.constantFrom(...Object.keys(GRAMS)),
  number: fc.integer({ min: 1, max: 9 }),
  flag: fc.boolean(),
});

test('the amounts follow from what is on screen, whatever came before', async () => {
  await launch({ materials: MATERIALS });
  const steps = fc.sample(anyStep, { numRuns: 250, unbiased: true });
  let compared = 0;
  for (const step of steps) {
    if (step.action === 'away') {
      await leaveFor(61);
      tellAppState('change', 'active');
    } else await act(async () => void (await ACTIONS[step.action](step)));
    act(() => fillIn(step));
    await pause();
    const { mix } = state();
    if (!mix) continue;
    compared += 1;
    const ratios = amountsFromScreen().map((amount, i) => {
      const own = Number(mix[['base', 'hardener', 'thinner', 'additive'][i]]);
      return own === amount ? 1 : own / amount;
    });
    expect(ratios).toEqual(ratios.map(() => expect.closeTo(1, 9)));
  }
  expect(compared).toBeGreaterThan(0.9 * steps.length);
});
