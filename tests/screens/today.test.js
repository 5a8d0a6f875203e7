import { screen } from '@testing-library/react-native';
import {
  addMaterial,
  amounts,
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
} from '../support/app';
import { phone } from '../support/phone';
import { material } from '../support/sampleData';

// Today's changes to a material, and the ways between the calculator and the editor.

const floor = material(0, {
  name: 'Floor',
  decimals: 3,
  thinnerPct: 5,
  coveragePerCoat: 0.3,
  thinnerCounted: false,
});
const clear = material(1, {
  name: 'Clear',
  baseParts: 4,
  thinnerMeasure: 'parts',
  thinnerPct: null,
  thinnerParts: 1,
});
const startOn = (chosen, mode) => launchOn(chosen, [floor, clear], mode);
const storedFloor = async () => (await stored('materials')).find(({ id }) => id === floor.id);

test('a material is mixed in another unit of its family, with that unit’s decimals', async () => {
  await startOn(floor, 'area');
  type({ Area: '10' });
  await choose('Total');
  type({ 'Target total': '3' });
  await expect(pick('Unit', 'L')).rejects.toThrow('does not offer');
  await pause();
  await launch();
  await pick('Unit', 'g');
  expect([field('Target total').props.value, text('result-changed')]).toEqual([
    '',
    'g as the unit',
  ]);
  await choose('Area');
  expect(amounts()).toBe('2000.0 1000.0 150.0 0.0 3150.0');
  await tap('Back to kg as the unit');
  expect(amounts()).toBe('2.000 1.000 0.150 0.000 3.150');
});

test('a coverage changed in Area is marked, shared, and named by Covers', async () => {
  await startOn(floor, 'area');
  type({ Area: '10', 'Coverage per coat': '0.6' });
  expect([text('result-total'), text('result-changed')]).toEqual(['6.300', '0.6 kg/m²']);
  await tap('Share');
  expect(phone.shares[0].message).toContain('Changed for this mix: 0.6 kg/m²');
  await choose('Base');
  type({ 'Base amount': '4' });
  expect(text('covers')).toBe(
    'One coat covers 10 m² at 0.6 kg/m², before waste.That is with thinner on top.',
  );
});

test('Covers names an answer that differs from the material’s', async () => {
  await startOn(floor, 'area');
  await tap('Change what the coverage counts');
  await choose(/^Yes/);
  expect(texts('result-changed')).toEqual(['thinner in the coverage']);
  await choose('Total');
  type({ 'Target total': '3' });
  expect(text('covers')).toBe(
    'One coat covers 10 m² at 0.3 kg/m², before waste.That is with thinner in the coverage.',
  );
});

test('the ratio goes back together with what is in parts', async () => {
  await startOn(clear);
  type({ 'Target total': '6', 'Base parts': '100', 'Hardener parts': '25', Thinner: '30' });
  expect(screen.getAllByRole('button', { name: /^Back to/ })).toHaveLength(1);
  await tap('Back to 4 : 1 : 1');
  expect(amounts()).toBe('4.00 1.00 1.00 0.00 6.00');
});

describe('an answer for today’s sand', () => {
  beforeEach(async () => {
    await startOn(floor, 'area');
    type({ Area: '10', Additive: '100' });
    await pause();
    await choose(/^Yes/);
  });

  test('leaves the thinner on top, and is no change of its own', async () => {
    expect(text('result-total')).toBe('3.075');
    expect(texts('result-changed')).toEqual(['100 % additive']);
    await tap('Back to no additive');
    expect([text('result-total'), texts('result-changed')]).toEqual(['3.150', []]);
  });

  test('outlasts retyping the sand', async () => {
    type({ Additive: '' });
    await pause();
    type({ Additive: '50' });
    expect(text('result-total')).toBe('3.100');
  });
});

test('the material’s answer returns with its own components', async () => {
  await startOn(floor, 'area');
  type({ Area: '10', Thinner: '0', Additive: '100' });
  await pause();
  await choose(/^Yes/);
  expect(texts('result-changed')).toEqual(['no thinner', '100 % additive']);
  type({ Thinner: '5', Additive: '0' });
  expect([text('result-total'), texts('result-changed')]).toEqual(['3.150', []]);
});

test('Save as material keeps a start from the hardener', async () => {
  await launch();
  await choose('Base');
  await pick('I have', 'Hardener');
  type({ 'Hardener amount': '1.5' });
  await tap('Save as material');
  type({ Name: 'New' });
  await tap('Save');
  expect([text('toast'), text('result-base')]).toEqual(['Material saved', '3.00']);
});

test('picking another material offers the changes back, and says nothing without any', async () => {
  await startOn(floor);
  type({ 'Target total': '6' });
  await pick('Material', 'Clear');
  expect(text('toast')).toBeNull();
  type({ Thinner: '2' });
  await pick('Material', 'Floor');
  expect(text('toast')).toBe('Cleared 2 parts thinner');
  await tap('Undo');
  expect([picked('Material'), text('result-recipe')]).toEqual(['Clear', '4 : 1 : 2 by weight']);
});

describe('Save to material', () => {
  beforeEach(async () => {
    await startOn(floor, 'area');
    type({ Area: '10', Coats: '3', Thinner: '8' });
  });

  test('stores the recipe on screen, which is then no longer marked', async () => {
    await tap('Save to material');
    await tap('Save');
    expect(await storedFloor()).toMatchObject({ thinnerPct: 8, defaultCoats: 1, decimals: 3 });
    expect([text('result-total'), texts('result-changed')]).toEqual(['9.720', ['3 coats']]);
  });

  test('leaves out a change that is not on screen', async () => {
    type({ 'Coverage per coat': '0.5' });
    await choose('Total');
    await tap('Save to material');
    await tap('Save');
    expect(await storedFloor()).toMatchObject({ thinnerPct: 8, coveragePerCoat: 0.3 });
  });

  test('takes today’s sand with its answer', async () => {
    type({ Additive: '50' });
    await pause();
    await choose(/^Yes/);
    await choose('Total');
    await tap('Save to material');
    await tap('Save');
    expect(await storedFloor()).toMatchObject({ additivePct: 50, additiveCounted: true });
  });

  test('opens the editor already edited', async () => {
    await tap('Save to material');
    await tap('Back');
    await tap('Discard');
    expect([await storedFloor(), text('result-total')]).toEqual([floor, '9.720']);
  });
});

test.each([
  ['Total', { coveragePerCoat: null, defaultCoats: 1, defaultWastePct: 0 }],
  ['Area', { coveragePerCoat: 0.3, defaultCoats: 3, defaultWastePct: 20 }],
])('Save as material in %s takes what is on screen', async (mode, expected) => {
  await launch();
  await choose('Area');
  type({ 'Coverage per coat': '0.3', Coats: '3', 'Extra waste': '20', 'Base parts': '5' });
  await choose(mode);
  await tap('Save as material');
  type({ Name: 'New' });
  await tap('Save');
  expect(await stored('materials')).toMatchObject([{ baseParts: 5, ...expected }]);
});

test.each([
  ['', 'First'],
  ['3', 'Custom'],
])('with %j typed in Custom, saving a first material leaves %s chosen', async (amount, chosen) => {
  await launch();
  type({ 'Target total': amount });
  for (const Name of ['First', 'Second']) {
    await addMaterial({ Name, 'Base parts': '4', 'Hardener parts': '1' });
  }
  await openTab('Calculator');
  expect(picked('Material')).toBe(chosen);
});

test('a field that is named Sand is called so in its errors', async () => {
  await launchOn(material(0, { additiveName: 'Sand', additivePct: 100 }));
  type({ 'Target total': '3', Sand: 'x' });
  expect(text('result-status')).toBe('Fix Sand');
  expect(screen.getByText(/^Sand: Type one number/)).toBeVisible();
});
