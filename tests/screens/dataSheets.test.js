import { screen } from '@testing-library/react-native';
import {
  NO_RESULT,
  amounts,
  button,
  choose,
  field,
  launch,
  launchOn,
  leaveFor,
  openNewestRecord,
  pick,
  picked,
  saveRecord,
  stored,
  tap,
  text,
  type,
} from '../support/app';
import { tellAppState } from '../support/device';
import { phone } from '../support/phone';
import { material } from '../support/sampleData';

const topcoat = material(0, { name: 'Topcoat', baseParts: 79, hardenerParts: 21 });

describe('parts', () => {
  beforeEach(() => launch());

  test('a change of measure keeps a 0, and wants any other number again', async () => {
    type({ 'Target total': '6', 'Base parts': '4', Thinner: '25' });
    await pick('Additive measure', 'parts');
    expect(field('Additive')).toHaveDisplayValue('0');
    await pick('Thinner measure', 'parts');
    expect([amounts(), text('input-thinner-error')]).toEqual([
      NO_RESULT,
      'Type it again, in parts.',
    ]);
    type({ Thinner: '1' });
    expect([text('result-recipe'), amounts()]).toEqual([
      '4 : 1 : 1 by weight',
      '4.00 1.00 1.00 0.00 6.00',
    ]);
  });

  test('200 % at 2 : 1 offers 6 parts', async () => {
    type({ 'Target total': '9', Additive: '200' });
    expect(text('input-additive-error')).toBe('Enter 0 to 100.');
    await tap('Use 6 parts');
    expect([picked('Additive measure'), amounts()]).toEqual(['parts', '2.00 1.00 0.00 6.00 9.00']);
  });
});

test('decimals follow the unit until they are picked', async () => {
  await launch();
  const decimalsIn = async (unit) => {
    await pick('Unit', unit);
    return picked('Decimals');
  };
  expect([await decimalsIn('US fl oz'), await decimalsIn('US gal'), await decimalsIn('g')]).toEqual(
    ['1', '2', '1'],
  );
  await pick('Decimals', '3');
  expect(await decimalsIn('lb')).toBe('3');
});

describe('from the hardener', () => {
  beforeEach(async () => {
    await launch({ materials: [topcoat] });
    await choose('Base');
    type({ 'Base amount': '4' });
    await pick('I have', 'Hardener');
    expect(amounts()).toBe(NO_RESULT);
    type({ 'Hardener amount': '1.5' });
  });

  test('is Base mode in its record, its shared text and on Recalculate', async () => {
    await saveRecord({ 'Project name': 'Hull' });
    await tap('Reset');
    expect(await stored('records')).toMatchObject([{ mode: 'base', base: 3, hardener: 1.5 }]);
    await openNewestRecord();
    await tap('Share');
    expect(phone.shares[0].message).toContain('Base mode: hardener amount 1.5 kg');
    await tap('Recalculate');
    expect([picked('I have'), amounts()]).toEqual(['Hardener', '3.00 1.50 0.00 0.00 4.50']);
  });

  test('is poured first: its row leads, and the readings follow', async () => {
    type({ 'Base parts': '4', 'Hardener amount': '0.54' });
    expect([text('result-hardener-side'), text('result-base-side')]).toEqual(['0.54', '2.70']);
    await tap('Share');
    expect(phone.shares[0].message).toContain('Hardener: 0.54 kg\nBase: 2.16 kg');
  });

  test.each([
    ['the picker', () => pick('I have', 'Base')],
    ['Reset', () => tap('Reset')],
    ['a tap on Base', () => choose('Base')],
    ['an hour away', () => leaveFor(61).then(() => tellAppState('change', 'active'))],
    ['a night with the app closed', () => leaveFor(600).then(() => launch())],
    ['another material', () => pick('Material', 'Topcoat')],
    ['another mode', () => choose('Total').then(() => choose('Base'))],
  ])('returns to base, with no amount, by %s', async (_, leave) => {
    await leave();
    expect([picked('I have'), field('Base amount').props.value]).toEqual(['Base', '']);
  });

  test('is not offered with 0 hardener parts, but outlasts the 0 of 0.5', () => {
    type({ 'Hardener parts': '0' });
    expect([screen.queryByLabelText('I have'), amounts()]).toEqual([null, NO_RESULT]);
    type({ 'Hardener parts': '0.5' });
    expect(amounts()).toBe('6.00 1.50 0.00 0.00 7.50');
    type({ 'Hardener parts': '0' });
    type({ 'Base amount': '8' });
    type({ 'Hardener parts': '1' });
    expect(amounts()).toBe('8.00 4.00 0.00 0.00 12.00');
  });
});

test('Save as material opens the editor with Custom’s values, and then uses the material', async () => {
  await launch();
  await pick('Unit', 'ml');
  await pick('Thinner measure', 'parts');
  type({ 'Target total': '600', 'Base parts': '4', Thinner: '1' });
  await tap('Save as material');
  for (const name of ['Custom', ' cus\u200btom']) {
    type({ Name: name });
    expect(text('material-name-error')).toMatch(/^“Custom” is the calculator’s own/);
    expect(button('Save')).toBeDisabled();
  }
  type({ Name: 'Clear' });
  await tap('Save');
  expect([picked('Material'), amounts()]).toEqual(['Clear', '400.0 100.0 100.0 0.0 600.0']);
  expect(await stored('materials')).toMatchObject([
    { unit: 'ml', thinnerParts: 1, thinnerPct: null },
  ]);
});

test('the clear button empties the amount', async () => {
  await launch();
  type({ 'Target total': '3' });
  await tap('Clear target total');
  expect([field('Target total').props.value, amounts()]).toEqual(['', NO_RESULT]);
});

test('a right-to-left name is set apart from the figures around it', async () => {
  await launchOn(material(0, { name: 'طلاء', additiveName: 'رمل', additivePct: 12 }));
  type({ 'Target total': '3' });
  await tap('Share');
  const bare = phone.shares[0].message.replace(/\u200e\u2068[^\u2069]+\u2069\u200e/g, 'NAME');
  expect(bare).toMatch(/^NAME\n2 : 1 by weight · 12 % NAME\n.*Additive \(NAME\): 0.32 kg/s);
});
