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
  stored,
  tap,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { material } from '../support/sampleData';

const NO = /^No: base \+ hardener/;
const YES = /^Yes: the whole mix/;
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
    expect(texts('input-coverage-choice')).toEqual(['L/m²', 'ml/m²', 'm²/L', 'ft²/gal']);
    await tap('10.2 m²/L');
    expect([picked('Coverage unit'), text('result-required')]).toEqual(['m²/L', '17.65']);
  });

  test('can be vouched for, for that figure only', async () => {
    await tap('10.2 L/m²');
    expect(text('result-required')).toBe('1836.00');
    type({ 'Coverage per coat': '12' });
    expect(amounts()).toBe(NO_RESULT);
  });

  test('in ft² takes the area in m² away', async () => {
    await tap('10.2 ft²/gal');
    expect(screen.getByLabelText('Area, ft²')).toHaveDisplayValue('');
    type({ Area: '102' });
    expect(text('result-required')).toBe('37.85');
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
    expect([picked('Material'), text('result-required')]).toEqual(['Screed', '1836.00']);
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
      'No: base + hardener (most data sheets)1120.0 g',
      'Yes: the whole mix800.0 g',
    ]);
    expect(screen.queryByRole('radio', { name: /^(No|Yes)/, checked: true })).toBeNull();
    await choose(NO);
    expect(amounts()).toBe('533.3 266.7 320.0 0.0 1120.0');
    await choose(YES);
    expect(amounts()).toBe('381.0 190.5 228.6 0.0 800.0');
  });

  test('names a filler, claims nothing of data sheets, and is answered for today only', async () => {
    const mortar = material(0, { additiveName: 'Sand', additivePct: 100, coveragePerCoat: 2 });
    await launchOn(mortar, [mortar, material(1)], 'area');
    type({ Area: '3' });
    await pause();
    expect(text('input-coverage-question')).toBe('Does this coverage count the Sand?');
    expect(answers()).toEqual(['No: base + hardener12.00 kg', 'Yes: the whole mix6.00 kg']);
    await choose(YES);
    expect(text('result-total')).toBe('6.00');
    expect(await stored('materials')).toContainEqual(mortar);
    await tap('Reset');
    type({ Area: '3' });
    expect(amounts()).toBe(NO_RESULT);
  });

  test('is offered by the editor with any coverage, and needed only with thinner', async () => {
    await launch();
    await openTab('Materials');
    await tap('Add material');
    type({ Name: 'Primer', 'Base parts': '3', 'Hardener parts': '1', 'Coverage per coat': '0.3' });
    await pause();
    expect(screen.getByRole('radio', { name: YES })).not.toBeChecked();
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
    await tap('Keep L');
    expect(text('result-recipe')).toBe('5 : 1 by volume');
  });

  test('in a new material asks before it drops a coverage', async () => {
    await launch();
    await openTab('Materials');
    await tap('Add material');
    type({ 'Coverage per coat': '0.3' });
    await pick('Unit', 'L');
    await tap('Keep kg');
    expect(field('Coverage per coat')).toHaveDisplayValue('0.3');
  });
});
