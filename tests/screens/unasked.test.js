import { screen } from '@testing-library/react-native';
import { storage } from '../../src/api/storage';
import {
  NO_RESULT,
  amounts,
  choose,
  editMaterial,
  field,
  launch,
  launchOn,
  leaveFor,
  pause,
  pick,
  picked,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { tellAppState } from '../support/device';
import { engine } from '../support/memoryEngine';
import { material } from '../support/sampleData';

// Nothing changes a calculation unasked.

const floor = material(0, {
  name: 'Floor',
  thinnerPct: 10,
  coveragePerCoat: 0.3,
  thinnerCounted: true,
});
const clear = material(1, {
  name: 'Clear',
  baseParts: 4,
  thinnerMeasure: 'parts',
  thinnerPct: null,
  thinnerParts: 1,
});
const startOn = (chosen, mode) => launchOn(chosen, [floor, clear], mode);

describe('saving the chosen material', () => {
  test('changes only what the edit changed', async () => {
    await startOn(floor, 'area');
    type({ Area: '40', Coats: '3', 'Extra waste': '10', Thinner: '20' });
    await editMaterial('Floor', () => type({ Notes: 'Stir' }));
    await editMaterial('Clear', () => type({ 'Base parts': '9' }));
    expect([amounts(), text('preset-notes')]).toEqual(['22.00 11.00 6.60 0.00 39.60', 'Stir']);
    await editMaterial('Floor', () => type({ 'Base parts': '3', 'Default coats': '2' }));
    expect(amounts()).toBe('16.50 5.50 4.40 0.00 26.40');
  });

  test('takes the ratio and everything in parts as one value', async () => {
    await startOn(clear);
    type({ 'Target total': '6', Thinner: '2' });
    await editMaterial('Clear', () => type({ 'Base parts': '8', 'Hardener parts': '2' }));
    expect(text('result-recipe')).toBe('8 : 2 : 1 by weight');
    type({ 'Base parts': '5' });
    await editMaterial('Clear', () => type({ Thinner: '2' }));
    expect(amounts()).toBe('4.00 1.00 1.00 0.00 6.00');
  });

  test('takes a coverage’s figure and its unit as one value', async () => {
    await startOn(floor, 'area');
    await pick('Coverage unit', 'g/m²');
    type({ Area: '11', 'Coverage per coat': '400' });
    await editMaterial('Floor', () => type({ 'Coverage per coat': '0.6' }));
    expect([picked('Coverage unit'), text('result-total')]).toEqual(['kg/m²', '6.60']);
    type({ 'Coverage per coat': '0.4' });
    await editMaterial('Floor', () => pick('Coverage unit', 'm²/kg'));
    expect([field('Coverage per coat').props.value, text('result-total')]).toEqual([
      '0.6',
      '18.33',
    ]);
  });

  test('in another unit clears the amounts, and from weight to volume says what else', async () => {
    await startOn(floor);
    type({ 'Target total': '6', Thinner: '20' });
    await editMaterial('Floor', () => pick('Unit', 'g'));
    expect([field('Target total').props.value, field('Thinner').props.value]).toEqual(['', '20']);
    await editMaterial('Floor', async () => {
      await pick('Unit', 'L');
      await tap('Empty');
      type({ 'Base parts': '3', 'Hardener parts': '1', Thinner: '10' });
    });
    expect(field('Thinner')).toHaveDisplayValue('10');
    expect(text('calculator-notice')).toMatch(/^“Floor” is now mixed by volume, so the values/);
  });
});

test('an earlier base amount is cleared on a change of unit', async () => {
  await launch();
  await choose('Base');
  type({ 'Base amount': '500', Thinner: '5' });
  await pick('Unit', 'g');
  expect([field('Base amount').props.value, amounts()]).toEqual(['', NO_RESULT]);
});

describe('Custom', () => {
  beforeEach(async () => {
    await launch({ materials: [floor] });
    await pick('Unit', 'g');
    type({ 'Base parts': '5', 'Target total': '60' });
  });

  test('keeps its recipe through a restart and a visit to a material', async () => {
    await pause();
    await launch();
    expect(amounts()).toBe('50.0 10.0 0.0 0.0 60.0');
    await pick('Material', 'Floor');
    await launch();
    await pick('Material', 'Custom');
    type({ 'Target total': '60' });
    expect([picked('Unit'), amounts()]).toEqual(['g', '50.0 10.0 0.0 0.0 60.0']);
  });

  test('Reset keeps its unit and decimals, and can be undone until something else changes', async () => {
    await pick('Decimals', '3');
    await tap('Reset');
    await tap('Reset');
    expect([picked('Unit'), picked('Decimals'), text('toast')]).toEqual([
      'g',
      '3',
      'Cleared 60 g and 5 : 1',
    ]);
    await tap('Undo');
    expect(amounts()).toBe('50.000 10.000 0.000 0.000 60.000');
    await tap('Reset');
    type({ 'Target total': '9' });
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the calculation', () => {
  const writes = () => engine.calls.filter(({ method }) => method === 'setMany').length;
  const comeBack = {
    'left running': () => tellAppState('change', 'active'),
    ended: () => launch(),
  };

  beforeEach(() => startOn(floor));

  test('is stored after a pause and on leaving, never on a key', async () => {
    const before = writes();
    for (const typed of ['3', '3.', '3.3']) {
      type({ 'Target total': typed });
      await wait(300);
    }
    expect(writes()).toBe(before);
    await pause();
    expect(writes()).toBe(before + 1);
    type({ 'Target total': '6.6' });
    tellAppState('change', 'background');
    await wait(0);
    await launch();
    expect(amounts()).toBe('4.00 2.00 0.60 0.00 6.60');
  });

  test('of another browser tab is not replaced by one that was only looked at', async () => {
    type({ 'Target total': '3.3', Thinner: '15' });
    await pause();
    await storage.transaction(({ settings: { calculation }, putSettings }) => {
      const form = { ...calculation.form, totalAmount: '6.6', thinnerPct: '10' };
      return putSettings({ calculation: { ...calculation, form, leftAt: Date.now() } });
    });
    for (const minutes of [1, 61]) {
      await leaveFor(minutes);
      tellAppState('change', 'active');
      await pause();
    }
    await launch();
    expect(amounts()).toBe('4.00 2.00 0.60 0.00 6.60');
  });

  test('follows an edit that was made while the app was closed', async () => {
    type({ 'Target total': '6', Thinner: '20' });
    await pause();
    await storage.put('materials', { ...floor, baseParts: 4 });
    await launch();
    expect([amounts(), text('result-changed')]).toEqual([
      '4.00 1.00 1.00 0.00 6.00',
      '20 % thinner',
    ]);
  });

  describe.each(Object.keys(comeBack))('with the app %s', (how) => {
    test.each([
      ['Keep 15 % thinner', '4.00 2.00 0.90 0.00 6.90'],
      ['Use the material’s', '4.18 2.09 0.63 0.00 6.90'],
    ])('asks about a changed recipe after an hour: “%s”', async (answer, shown) => {
      type({ 'Target total': '6.9', Thinner: '15' });
      await leaveFor(59);
      await comeBack[how]();
      expect(text('result-thinner')).toBe('0.90');
      await leaveFor(61);
      await comeBack[how]();
      expect(amounts()).toBe(NO_RESULT);
      await leaveFor(1);
      await launch();
      await tap(answer);
      expect(amounts()).toBe(shown);
    });

    test('asks about coats and waste only in Area, and takes them back', async () => {
      await choose('Area');
      type({ Area: '11', Coats: '3', 'Extra waste': '20' });
      await choose('Total');
      await leaveFor(61);
      await comeBack[how]();
      type({ 'Target total': '3.6', Thinner: '20' });
      expect([text('away-question'), text('result-thinner')]).toEqual([null, '0.60']);
      await choose('Area');
      expect([amounts(), text('away-keep')]).toEqual([NO_RESULT, 'Keep 3 coats and 20 % waste']);
      await tap('Use the material’s');
      expect([text('result-total'), text('result-changed')]).toEqual(['3.30', '20 % thinner']);
    });

    test('asks about today’s unit in Total, and about the coverage in Area', async () => {
      await choose('Area');
      type({ Area: '11', 'Coverage per coat': '0.4' });
      await choose('Total');
      await pick('Unit', 'g');
      await leaveFor(61);
      await comeBack[how]();
      expect(text('away-keep')).toBe('Keep g as the unit');
      await tap('Use the material’s');
      await choose('Area');
      expect(text('away-question')).toBe('Still 0.4 kg/m²?');
      await tap('Use the material’s');
      expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
    });

    test('does not call a value that is typed now an old one', async () => {
      type({ 'Target total': '3.24', Thinner: '15' });
      await leaveFor(61);
      await comeBack[how]();
      type({ Thinner: '8' });
      expect(amounts()).toBe('2.00 1.00 0.24 0.00 3.24');
    });

    test('asks nothing of the material’s own recipe, then or later', async () => {
      type({ 'Target total': '3.3' });
      await leaveFor(600);
      await comeBack[how]();
      type({ Thinner: '0' });
      expect(amounts()).toBe('2.20 1.10 0.00 0.00 3.30');
    });
  });
});
