import { screen } from '@testing-library/react-native';
import {
  NO_RESULT,
  amounts,
  choose,
  editMaterial,
  field,
  launch,
  launchOn,
  leaveFor,
  openNewestRecord,
  openTab,
  pause,
  pick,
  picked,
  saveRecord,
  stored,
  tap,
  text,
  texts,
  type,
} from '../support/app';
import { tellAppState } from '../support/device';
import { material, record } from '../support/sampleData';

// A tap does only what it says.

const floor = material(0, {
  name: 'Floor',
  baseParts: 4,
  coveragePerCoat: 300,
  coverageUnit: 'g/m²',
  kitSize: 30,
});
const clear = material(1, {
  name: 'Clear',
  baseParts: 4,
  thinnerMeasure: 'parts',
  thinnerPct: null,
  thinnerParts: 1,
});

const valuesOf = (...labels) => labels.map((label) => field(label).props.value);

async function openNewMaterial() {
  await openTab('Materials');
  await tap('Add material');
}

async function anHourAway() {
  await leaveFor(61);
  tellAppState('change', 'active');
}

describe('picking a unit', () => {
  beforeEach(() => launch({ materials: [floor], records: [record(5)] }));

  test.each([['g'], ['ml']])('keeps the amount that was just typed: 750 %s', async (unit) => {
    type({ 'Target total': '750' });
    await pause();
    await pick('Unit', unit);
    expect([picked('Unit'), amounts()]).toEqual([unit, '500.0 250.0 0.0 0.0 750.0']);
  });

  test('keeps it with a material, and after “Do you mean”', async () => {
    await pick('Material', 'Floor');
    await choose('Base');
    type({ 'Base amount': '1,200' });
    await pause();
    expect(text('result-status')).toBe('Confirm base amount');
    await tap('Use 1200');
    await pick('Unit', 'g');
    expect(amounts()).toBe('1200.0 300.0 0.0 0.0 1500.0');
  });

  test.each([
    ['another field was typed in since', () => type({ Thinner: '5' })],
    ['it was saved', () => saveRecord({ 'Project name': 'Hall' })],
    ['it was remembered', () => leaveFor(1).then(() => launch())],
    ['it is an hour old', anHourAway],
    ['it was recalculated', () => openNewestRecord().then(() => tap('Recalculate'))],
    ['it is in another mode', () => choose('Base')],
    ['a material was picked since', () => pick('Material', 'Floor')],
  ])('clears an amount when %s', async (_, step) => {
    type({ 'Target total': '3' });
    await step();
    await pick('Unit', 'g');
    await choose('Total');
    expect([...valuesOf('Target total'), amounts()]).toEqual(['', NO_RESULT]);
  });

  test('clears an amount that a batch filled in', async () => {
    await pick('Material', 'Floor');
    await choose('Area');
    type({ Area: '10' });
    await tap(/^Part of a kit/);
    expect(valuesOf('Base amount')).toEqual(['2.4']);
    await pick('Unit', 'g');
    expect(valuesOf('Base amount')).toEqual(['']);
  });

  test('does not turn an area in m² into ft²', async () => {
    await choose('Area');
    type({ Area: '40' });
    await pick('Unit', 'lb');
    expect(screen.getByLabelText('Area, ft²')).toHaveDisplayValue('');
  });
});

test.each([
  ['the calculator', () => {}],
  ['the editor', openNewMaterial],
])('in %s, picking parts keeps only the number that was just typed', async (_, open) => {
  await launch();
  await open();
  type({ Additive: '5', Thinner: '1' });
  await pick('Thinner measure', 'parts');
  await pick('Additive measure', 'parts');
  expect([picked('Thinner measure'), ...valuesOf('Thinner', 'Additive')]).toEqual([
    'parts',
    '1',
    '',
  ]);
});

test.each([
  ['Keep 4 : 1', 'L', ['4', '1', '5', '', '']],
  ['Empty', 'L', ['', '', '', '', '']],
  ['Cancel', 'kg', ['4', '1', '5', '0.3', '30']],
])('from weight to volume, “%s” does just that', async (answer, unit, values) => {
  await launch();
  await openNewMaterial();
  const typed = {
    'Base parts': '4',
    'Hardener parts': '1',
    Thinner: '5',
    'Coverage per coat': '0.3',
    'Kit size': '30',
  };
  type(typed);
  await pick('Unit', 'L');
  expect(screen.getByText('Is 4 : 1 the ratio by volume?')).toBeVisible();
  expect(
    screen.getByText(
      /Keep 4 : 1 and 5 % thinner only.*coverage and kit size will be emptied either way/,
    ),
  ).toBeVisible();
  await tap(answer);
  expect([picked('Unit'), valuesOf(...Object.keys(typed))]).toEqual([unit, values]);
});

describe('thinner typed into part of a kit', () => {
  beforeEach(async () => {
    await launchOn(floor, [floor], 'area');
    type({ Area: '85', Coats: '2', 'Extra waste': '5' });
    await tap(/^Part of a kit/);
    type({ Thinner: '5' });
  });

  test('comes on top of its resin', () => {
    expect(amounts()).toBe('21.42 5.36 1.34 0.00 28.11');
  });

  test('goes back alone after an hour, and leaves the job as it was', async () => {
    await anHourAway();
    expect([text('away-question'), text('result-status')]).toEqual([
      'Still 5 % thinner?',
      'Confirm thinner',
    ]);
    await tap('Use the material’s');
    expect(amounts()).toBe('21.42 5.36 0.00 0.00 26.78');
    await choose('Area');
    expect(text('away-question')).toBe('Still 2 coats and 5 % waste?');
    await tap(/^Keep/);
    expect([amounts(), text('plan-kits')]).toEqual([
      '42.84 10.71 0.00 0.00 53.55',
      'The job takes 2 kits of 30 kg.',
    ]);
  });

  test('comes back with Undo, and keeping it says nothing of the coats', async () => {
    await anHourAway();
    await tap('Use the material’s');
    expect(text('toast')).toBe('Cleared 5 % thinner');
    await tap('Undo');
    await tap('Keep 5 % thinner');
    expect(text('result-thinner')).toBe('1.34');
    await choose('Area');
    expect(text('away-question')).toBe('Still 2 coats and 5 % waste?');
  });
});

test('Save to material shows what it overwrites, and leaves the job’s values today’s', async () => {
  await launchOn({ ...floor, thinnerPct: 5, thinnerCounted: false }, undefined, 'area');
  await pick('Unit', 'g');
  type({ Area: '10', Coats: '3', 'Extra waste': '10', 'Coverage per coat': '450', Thinner: '8' });
  await tap('Save to material');
  expect(text('material-changes')).toBe('Thinner 5 % to 8 %. Coverage 300 g/m² to 450 g/m².');
  type({ 'Coverage per coat': '300', Notes: 'Stir' });
  expect(text('material-changes')).toBe('Thinner 5 % to 8 %.');
  await tap('Save');
  expect(await stored('materials')).toMatchObject([
    {
      unit: 'kg',
      decimals: 2,
      thinnerPct: 8,
      coveragePerCoat: 300,
      defaultCoats: 1,
      defaultWastePct: 0,
    },
  ]);
  expect(texts('result-changed')).toEqual(['g as the unit', '450 g/m²', '3 coats', '10 % waste']);
});

describe('an edit of the material', () => {
  test('lists what it adds, removes and answers, and nothing for a name', async () => {
    await launchOn(floor);
    await openTab('Materials');
    await tap('Edit Floor');
    type({ Name: 'Hall floor' });
    expect(text('material-changes')).toBeNull();
    type({ Thinner: '2', 'Kit size': '' });
    await pause();
    await choose(/^Yes/);
    expect(text('material-changes')).toBe(
      'Thinner 0 % to 2 %. Kit size 30 kg removed. The coverage counts the thinner.',
    );
    await tap('Save');
    await tap('Edit Hall floor');
    type({ 'Kit size': '25' });
    expect(text('material-changes')).toBe('Kit size 25 kg added.');
  });

  test('says which of today’s changes went with it, also after a restart', async () => {
    await launchOn(clear);
    type({ 'Base parts': '3' });
    await editMaterial('Clear', () => type({ Thinner: '2' }));
    await pause();
    await launch();
    expect(text('result-recipe')).toBe('4 : 1 : 2 by weight');
    expect(text('calculator-notice')).toMatch(/^Editing “Clear” ended today’s 3 : 1 : 1\./);
  });

  test('says so for a share that goes with a new name', async () => {
    await launchOn(material(2, { name: 'Mortar', additiveName: 'Sand', additivePct: 100 }));
    type({ Sand: '70' });
    await editMaterial('Mortar', () => type({ 'Additive name': 'Quartz' }));
    expect(text('calculator-notice')).toContain('ended today’s 70 % Sand.');
  });

  test('says nothing of a change that was itself edited', async () => {
    await launchOn(clear);
    type({ 'Base parts': '3' });
    await editMaterial('Clear', () => type({ 'Base parts': '5' }));
    expect([text('result-recipe'), text('calculator-notice')]).toEqual([
      '5 : 1 : 1 by weight',
      null,
    ]);
  });
});

test.each([['total'], ['area']])(
  'with no result in %s, no sentence has a dash for a number',
  async (mode) => {
    await launchOn(floor, [floor], mode);
    expect(screen.getAllByText(/—/)).toHaveLength(5);
    expect(amounts()).toBe(NO_RESULT);
  },
);
