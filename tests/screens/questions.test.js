import { fireEvent, screen } from '@testing-library/react-native';
import {
  NO_RESULT,
  amounts,
  button,
  choose,
  field,
  launch,
  launchOn,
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
  wait,
} from '../support/app';
import { material } from '../support/sampleData';

const NO = /^No:/;
const YES = /^Yes:/;
const answers = () => [...texts('input-coverage-unthinned'), ...texts('input-coverage-ready')];

async function customArea(unit, textByLabel) {
  await launch();
  await pick('Unit', unit);
  await choose('Area');
  type(textByLabel);
  await pause();
}

describe('a question', () => {
  beforeEach(() => launch());

  test('never shows between two keys, though the result goes at once', async () => {
    for (const typed of ['1,250', '1,250.']) {
      type({ 'Target total': typed });
      await wait(400);
      expect([amounts(), text('input-total-error')]).toEqual([NO_RESULT, null]);
    }
    type({ 'Target total': '1,250.5' });
    await pause();
    expect([text('result-total'), text('input-total-error')]).toEqual(['1250.50', null]);
  });

  test('shows on leaving the field', async () => {
    type({ 'Target total': '025' });
    fireEvent(field('Target total'), 'blur');
    await wait(200);
    expect(text('input-total-error')).toBe('Do you mean 0.25 or 25?');
    await tap('Use 0.25');
    expect(field('Target total')).toHaveDisplayValue('0.25');
  });
});

describe('an unlikely coverage', () => {
  beforeEach(() => customArea('L', { Area: '180', 'Coverage per coat': '10.2' }));

  test('asks for its unit, and keeps its figure', async () => {
    expect(amounts()).toBe(NO_RESULT);
    expect(texts('input-coverage-choice')).toEqual(['L/m²', 'ml/m²', 'm²/L', 'ft²/US gal']);
    await tap('10.2 m²/L');
    expect([picked('Coverage unit'), text('result-total')]).toEqual(['m²/L', '17.65']);
  });

  test('can be vouched for, for that figure only', async () => {
    await tap('10.2 L/m²');
    expect(text('result-total')).toBe('1836.00');
    type({ 'Coverage per coat': '12' });
    expect(amounts()).toBe(NO_RESULT);
  });

  test('in ft² takes the area in m² away', async () => {
    await tap('10.2 ft²/US gal');
    expect(screen.getByLabelText('Area, ft²')).toHaveDisplayValue('');
    type({ Area: '102' });
    expect(text('result-total')).toBe('37.85');
    await pick('Coverage unit', 'm²/L');
    expect(screen.getByLabelText('Area, m²')).toHaveDisplayValue('');
  });

  test('blocks neither Total nor Base, and gives them no area', async () => {
    await choose('Total');
    type({ 'Target total': '3' });
    expect([text('result-total'), text('covers')]).toEqual(['3.00', null]);
  });

  test('is asked in the editor once, and not again for a saved material or its record', async () => {
    await tap('Save as material');
    type({ Name: 'Screed' });
    expect(button('Save')).toBeDisabled();
    await tap('10.2 L/m²');
    await tap('Save');
    expect([picked('Material'), text('result-total')]).toEqual(['Screed', '1836.00']);
    await openTab('Materials');
    await tap('Edit Screed');
    expect(button('Save')).toBeEnabled();
  });
});

describe('what the coverage counts', () => {
  test('is asked only with thinner or additive, with each answer’s total and none chosen', async () => {
    await customArea('g', { Area: '10', 'Coverage per coat': '80' });
    expect([text('result-total'), answers()]).toEqual(['800.0', []]);
    type({ Thinner: '40' });
    expect([amounts(), answers()]).toEqual([NO_RESULT, []]);
    await pause();
    expect(text('input-coverage-question')).toBe('Does this coverage count the thinner?');
    expect(answers()).toEqual([
      'No: on top (most data sheets)1120.0 g',
      'Yes: it is counted800.0 g',
    ]);
    expect(screen.queryByRole('radio', { name: /^(No|Yes)/, checked: true })).toBeNull();
    await choose(NO);
    expect(amounts()).toBe('533.3 266.7 320.0 0.0 1120.0');
    expect([answers(), text('input-coverage-answer')]).toEqual([
      [],
      'The coverage is of base + hardener, with the thinner on top.',
    ]);
    await tap('Change what the coverage counts');
    await choose(YES);
    expect(amounts()).toBe('381.0 190.5 228.6 0.0 800.0');
  });

  test('names a filler, claims nothing of data sheets, and is answered for today only', async () => {
    const mortar = material(0, { additiveName: 'Sand', additivePct: 100, coveragePerCoat: 2 });
    await launchOn(mortar, [mortar, material(1)], 'area');
    type({ Area: '3' });
    await pause();
    expect(text('input-coverage-question')).toBe('Does this coverage count the Sand?');
    expect(answers()).toEqual(['No: it goes on top12.00 kg', 'Yes: it is counted6.00 kg']);
    await choose(YES);
    expect(text('result-total')).toBe('6.00');
    expect(await stored('materials')).toContainEqual(mortar);
    await tap('Reset');
    type({ Area: '3' });
    expect(amounts()).toBe(NO_RESULT);
  });

  test.each([
    ['another component is added', () => type({ Additive: '5' }), true],
    [
      'the thinner is retyped',
      () => ['', '0', '12'].forEach((Thinner) => type({ Thinner })),
      false,
    ],
  ])('is asked again, or not, when %s', async (_, change, asks) => {
    await customArea('kg', { Area: '10', 'Coverage per coat': '2', Thinner: '10' });
    await choose(NO);
    change();
    await pause();
    expect([amounts() === NO_RESULT, answers().length > 0]).toEqual([asks, asks]);
  });

  test('in Custom, an answer about thinner says nothing of sand', async () => {
    await customArea('kg', { Area: '10', 'Coverage per coat': '2', Thinner: '10' });
    await choose(NO);
    await pick('Additive measure', 'parts');
    type({ Thinner: '0', Additive: '9' });
    await pause();
    expect(amounts()).toBe(NO_RESULT);
    await choose(YES);
    expect(text('result-total')).toBe('20.00');
    await pick('Additive measure', '%');
    type({ Additive: '25', Thinner: '10' });
    expect(amounts()).toBe('10.67 5.33 1.60 4.00 21.60');
  });

  test('in a duplicate, a stored answer holds for thinner, and for an additive by its name', async () => {
    const coat = material(0, { name: 'Coat', coveragePerCoat: 2, thinnerCounted: false });
    await launch({ materials: [coat] });
    await openTab('Materials');
    await tap('Duplicate Coat');
    type({ Thinner: '5' });
    expect(button('Save')).toBeEnabled();
    type({ Thinner: '0', Additive: '90' });
    await pause();
    expect(button('Save')).toBeDisabled();
    await choose(YES);
    type({ 'Additive name': 'Sand' });
    await pause();
    expect(text('material-coverage-question')).toBe('Does this coverage count the Sand?');
    await choose(YES);
    type({ Sand: '0' });
    await tap('Save');
    expect(await stored('materials')).toContainEqual(
      expect.objectContaining({
        name: 'Coat (copy)',
        thinnerCounted: false,
        additiveCounted: true,
      }),
    );
  });

  test('is asked by the editor only with a coverage and something added', async () => {
    await launch();
    await openTab('Materials');
    await tap('Add material');
    type({ Name: 'Primer', 'Base parts': '3', 'Hardener parts': '1', 'Coverage per coat': '0.3' });
    await pause();
    expect(screen.queryByRole('radio', { name: YES })).toBeNull();
    expect(button('Save')).toBeEnabled();
    type({ Thinner: '5' });
    expect(button('Save')).toBeDisabled();
    type({ 'Coverage per coat': '' });
    expect(button('Save')).toBeEnabled();
  });
});

describe('weight to volume', () => {
  test('in Custom asks only once a ratio is typed', async () => {
    await launch();
    await pick('Unit', 'L');
    type({ 'Base parts': '5' });
    await pick('Unit', 'lb');
    await tap('Cancel');
    expect(text('result-recipe')).toBe('5 : 1 by volume');
  });

  test('names and empties every figure that was by volume, and keeps a 0', async () => {
    const byVolume = {
      unit: 'L',
      coverageUnit: 'm²/L',
      coveragePerCoat: 8,
      coverageThickness: 0.1,
    };
    const recipe = { baseParts: 7, thinnerPct: 5, thinnerCounted: false, kitSize: 4 };
    await launchOn(material(0, { name: 'Hull', ...byVolume, ...recipe }), undefined, 'base');
    await openTab('Materials');
    await tap('Edit Hull');
    await pick('Unit', 'kg');
    expect(screen.getByText(/7 : 1 and 5 % thinner.*coverage and kit size/)).toBeVisible();
    await tap('Empty');
    const labels = [
      'Base parts',
      'Hardener parts',
      'Thinner',
      'Additive',
      'Coverage per coat',
      'At a thickness of',
      'Kit size',
    ];
    expect(labels.map((label) => field(label).props.value)).toEqual(['', '', '', '0', '', '', '']);
    expect([text('save-obstacle'), picked('Kit unit')]).toEqual([
      'Enter the ratio by weight to save.',
      'kg',
    ]);
    type({ 'Base parts': '10', 'Hardener parts': '1' });
    expect(text('save-obstacle')).toBe('Fix thinner to save.');
    type({ Thinner: '4' });
    await tap('Save');
    await openTab('Calculator');
    type({ 'Base amount': '3' });
    expect(amounts()).toBe('3.00 0.30 0.13 0.00 3.43');
  });

  test('in Custom asks about a 2 : 1 that was typed', async () => {
    await launch();
    type({ 'Base parts': '2' });
    await pick('Unit', 'US gal');
    await tap('Empty');
    expect(text('result-status')).toBe('Enter the ratio by volume');
  });

  test('in Custom asks about the first 2 : 1 once a mix has been saved with it', async () => {
    await launch();
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Hall' });
    await pick('Unit', 'L');
    expect(screen.getByText('Is 2 : 1 the ratio by volume?')).toBeVisible();
  });

  test('in a new material asks before it drops a coverage', async () => {
    await launch();
    await openTab('Materials');
    await tap('Add material');
    type({ 'Coverage per coat': '0.3' });
    await pick('Unit', 'L');
    await tap('Cancel');
    expect(field('Coverage per coat')).toHaveDisplayValue('0.3');
  });
});
