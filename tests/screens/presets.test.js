import { screen } from '@testing-library/react-native';
import {
  amounts,
  button,
  choose,
  field,
  launch,
  launchOn,
  openTab,
  pick,
  picked,
  stored,
  tap,
  text,
  type,
} from '../support/app';
import { material } from '../support/sampleData';

const epoxy = material(0, {
  name: 'Epoxy',
  baseParts: 4,
  additiveName: 'Flow aid',
  coveragePerCoat: 2,
  coverageUnit: 'm²/kg',
  defaultCoats: 2,
  defaultWastePct: 10,
});
const primer = material(1, { name: 'Primer', thinnerPct: 10 });
const resin = material(2, { name: 'Resin', unit: 'g', coverageUnit: 'g/m²', decimals: 0 });

const startOn = (chosen, mode) => launchOn(chosen, [epoxy, primer, resin], mode);

test('with no materials, a link leads to them', async () => {
  await launch();
  await tap('Add materials');
  expect(screen.getByText('No materials yet')).toBeVisible();
});

test('the material and mode are remembered, so a result takes one number', async () => {
  await startOn(primer);
  await pick('Material', 'Epoxy');
  await choose('Area');
  await launch();
  type({ Area: '20' });
  expect(amounts()).toBe('17.60 4.40 0.00 0.00 22.00');
  expect([field('Coverage per coat').props.value, picked('Coverage unit')]).toEqual(['2', 'm²/kg']);
  expect(field('Flow aid')).toHaveDisplayValue('0');
  type({ Coats: '1', 'Extra waste': '0' });
  await tap('Back to 10 % waste');
  await tap('Back to 2 coats');
  expect(text('result-total')).toBe('22.00');
});

test('a remembered material that is gone gives Custom', async () => {
  await startOn(material(9), 'nonsense');
  expect(picked('Material')).toBe('Custom');
  expect(screen.getByRole('radio', { name: 'Total' })).toBeChecked();
});

test('a changed value is marked, taken back in one tap, and never written to the preset', async () => {
  await startOn(primer);
  type({ 'Target total': '3.3', 'Base parts': '2,0', Additive: '' });
  expect(screen.queryByRole('button', { name: /^Back to/ })).toBeNull();
  type({ Thinner: '0' });
  expect(amounts()).toBe('2.20 1.10 0.00 0.00 3.30');
  expect([text('result-recipe'), text('result-changed')]).toEqual([
    '2 : 1 by weight · no thinner',
    'no thinner',
  ]);
  expect(await stored('materials')).toContainEqual(primer);
  await tap('Back to 10 % thinner');
  expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
});

test('picking drops changed values, and keeps the amount only in the same unit', async () => {
  await startOn(primer);
  type({ 'Target total': '500', Thinner: '3' });
  await pick('Material', 'Epoxy');
  expect(amounts()).toBe('400.00 100.00 0.00 0.00 500.00');
  await choose('Area');
  await pick('Material', 'Resin');
  expect(screen.getByRole('radio', { name: 'Total' })).toBeChecked();
  expect(field('Target total')).toHaveDisplayValue('');
});

test('deleting the chosen material falls back to Custom with no amount', async () => {
  await startOn(primer);
  type({ 'Target total': '6' });
  await openTab('Materials');
  await tap('Delete Primer');
  await tap('Delete');
  await openTab('Calculator');
  expect([picked('Material'), text('result-total')]).toEqual(['Custom', '—']);
  expect(button('Save as record')).toBeDisabled();
  expect(screen.getByText('This is Custom, as “Primer” has been deleted.')).toBeVisible();
});
