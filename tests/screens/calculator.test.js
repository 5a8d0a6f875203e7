import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  NO_RESULT,
  amounts,
  button,
  choose,
  field,
  launch,
  pause,
  pick,
  picked,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { MIX_CASES } from '../support/mixCases';

const DISCLAIMER = /^Reference values only\. Confirm against the manufacturer’s specification/;
const MODES = {
  total: ['Total', 'Target total'],
  base: ['Base', 'Base amount'],
  area: ['Area', 'Area'],
};

const inPicker = (unit) => unit.replace(/gal|fl oz/, 'US $&');

beforeEach(() => launch());

test.each(MIX_CASES)('$about', async (mix) => {
  const [mode, amountLabel] = MODES[mix.mode];
  if (mix.unit !== 'kg') await pick('Unit', inPicker(mix.unit));
  if (mix.decimals !== picked('Decimals')) await pick('Decimals', mix.decimals);
  if (mix.thinnerMeasure !== '%') await pick('Thinner measure', mix.thinnerMeasure);
  if (mix.additiveMeasure !== '%') await pick('Additive measure', mix.additiveMeasure);
  await choose(mode);
  if (mix.given) await pick('I have', mix.given);
  if (mix.mode === 'area') {
    await pick('Coverage unit', inPicker(mix.coverageUnit));
    type({ Coats: mix.coats, 'Extra waste': mix.waste, 'Coverage per coat': mix.coverage });
  }
  type({
    [mix.given ? 'Hardener amount' : amountLabel]: mix.amount,
    'Base parts': mix.baseParts,
    'Hardener parts': mix.hardenerParts,
    Thinner: mix.thinner,
    Additive: mix.additive,
  });
  await pause();
  if (mix.unusual) await tap(`${mix.coverage} ${inPicker(mix.coverageUnit)}`);
  if (mix.basis) await choose(mix.basis === 'ready' ? /^Yes/ : /^No/);

  expect(amounts()).toBe(mix.shown);
  for (const name of ['base', 'hardener', 'thinner', 'additive', 'total']) {
    expect(text(`result-${name}-fine`)).toBe(mix.finer[name] ?? null);
  }
});

test('an untouched form says what is missing, with no error', async () => {
  expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'Enter target total']);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(text('disclaimer')).toMatch(DISCLAIMER);
  await choose('Area');
  type({ Area: '20' });
  expect([text('result-total'), text('result-status')]).toEqual(['—', 'Enter coverage per coat']);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('bad input is kept, explained, and disables Save and Share', async () => {
  type({ 'Target total': '3.3', 'Hardener parts': '' });
  await pause();
  expect(text('input-hardener-parts-error')).toBe('Enter the parts, or 0 for no hardener.');
  type({ 'Hardener parts': '1x' });
  expect(field('Hardener parts')).toHaveDisplayValue('1x');
  expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'Fix hardener parts']);
  expect(button('Save as record')).toBeDisabled();
  expect(button('Share')).toBeDisabled();
  expect(text('disclaimer')).toMatch(DISCLAIMER);
  type({ 'Hardener parts': '0' });
  expect(screen.getByText('Single-component by weight')).toBeVisible();
  expect(button('Save as record')).toBeEnabled();
});

test.each([
  ['Use 1.25', '1.25'],
  ['Use 1250', '1250.00'],
])('"1,250" asks, and “%s” answers', async (answer, total) => {
  type({ 'Target total': '1,250' });
  expect([amounts(), text('input-total-error')]).toEqual([NO_RESULT, null]);
  await pause();
  expect([amounts(), text('input-total-error')]).toEqual([NO_RESULT, 'Do you mean 1.25 or 1250?']);
  await tap(answer);
  expect(text('result-total')).toBe(total);
});

test('each mode keeps its own amount, and ignores the others’ faults', async () => {
  type({ 'Target total': '3' });
  await choose('Area');
  type({ Area: 'x', Coats: '0', 'Coverage per coat': '-1' });
  await choose('Base');
  expect(field('Base amount')).toHaveDisplayValue('');
  type({ 'Base amount': '4' });
  expect(text('result-total')).toBe('6.00');
  await choose('Total');
  expect(text('result-total')).toBe('3.00');
});

test('Reset clears the amounts and Custom’s ratio, in the same mode', async () => {
  type({ 'Target total': '3' });
  await choose('Base');
  type({ 'Base amount': '4', 'Base parts': '9' });
  await tap('Reset');
  expect(field('Base amount')).toHaveDisplayValue('');
  expect(field('Base parts')).toHaveDisplayValue('');
  expect(text('result-status')).toBe('Enter the ratio by weight');
  type({ 'Base amount': '2000' });
  expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'Enter the ratio by weight']);
  type({ 'Base parts': '4', 'Hardener parts': '1' });
  expect(text('result-hardener')).toBe('500.00');
  await choose('Total');
  expect(amounts()).toBe(NO_RESULT);
});

test('500 g never becomes 500 kg, and a coverage keeps its meaning', async () => {
  type({ 'Target total': '500' });
  await choose('Area');
  type({ Area: '10', 'Coverage per coat': '0.5' });
  await pick('Unit', 'g');
  expect([picked('Coverage unit'), text('result-total')]).toEqual(['kg/m²', '5000.0']);
  expect(screen.getByText(/^That is 500 g\/m²\./)).toBeVisible();

  await pick('Unit', 'L');
  await tap('Empty');
  expect(field('Coverage per coat')).toHaveDisplayValue('');
  expect(text('result-status')).toBe('Enter the ratio by volume');
  await pick('Unit', 'ml');
  expect(picked('Coverage unit')).toBe('ml/m²');
  await choose('Total');
  expect(field('Target total')).toHaveDisplayValue('');
});

test('a screen reader hears one summary after typing pauses, and hears errors', async () => {
  const heard = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  AccessibilityInfo.announceForAccessibility.mockClear();
  for (const typed of ['1', '1.', '1.5']) {
    type({ 'Target total': typed });
    await wait(400);
  }
  expect(heard()).toEqual([]);
  await wait(1000);
  type({ Thinner: '150' });
  expect(heard()).toEqual([
    'Base 1.00 kg; Hardener 0.50 kg; Thinner 0.00 kg; Additive 0.00 kg; Total 1.50 kg',
    'Enter 0 to 100.',
  ]);
});
