/** @jest-environment ./tests/layout/engine/environment.cjs */

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NO_RESULT, amounts, choose, launchOn, picked, text, type } from '../support/app';
import { PHONES, hold } from '../support/device';
import { LONGEST } from '../support/extremes';
import { material } from '../support/sampleData';
import { faults, sightOf } from './engine/faults';
import { blur, focus, mounting, settle } from './engine/native';
import { inputWith } from './engine/survey';

const AMOUNTS = ['base', 'hardener', 'thinner', 'additive', 'total'].map((id) => `result-${id}`);
const notWhole = (testIDs) => testIDs.filter((testID) => sightOf(testID) !== 'whole');

describe.each([
  ['words', LONGEST.name.padEnd(60, '2'), LONGEST.additiveName],
  ['capitals', LONGEST.name.toUpperCase().padEnd(60, '2'), LONGEST.additiveName.toUpperCase()],
  ['Japanese', '防水ウレタン'.repeat(10), '硬化促進剤'.repeat(8)],
])('at 360 × 740, the longest names in %s', (_, name, additiveName) => {
  const preset = { ...LONGEST, name, additiveName, coveragePerCoat: 0.5, defaultCoats: 2 };

  test.each([1, 1.3, 2])('leave the five amounts whole at text size %d', async (fontScale) => {
    hold({ ...PHONES.usual.upright, width: 360, height: 740, top: 32, bottom: 24 }, fontScale);
    await launchOn(preset);
    expect(picked('Material')).toBe(name);
    for (const [mode, label] of [
      ['Total', 'Target total'],
      ['Area', 'Area'],
    ]) {
      await choose(mode);
      type({ [label]: '240' });
      await blur();
      expect(amounts()).not.toBe(NO_RESULT);
      expect([mode, ...notWhole(AMOUNTS), ...faults()]).toEqual([mode]);
      await focus(inputWith(`input-${mode.toLowerCase()}`));
      expect([mode, ...notWhole(AMOUNTS), ...faults()]).toEqual([mode]);
    }
  });
});

describe('with the keyboard up', () => {
  async function typeOn(phone, fontScale) {
    hold(phone, fontScale);
    await launchOn(LONGEST);
    type({ 'Target total': '3210' });
    await settle();
    await focus(inputWith('input-total'));
  }

  const { small, usual, large } = PHONES;
  const { roomy, cramped } = Platform.select({
    ios: {
      roomy: [
        [usual.sideways, 1.12],
        [usual.sideways, 1.3],
        [usual.upright, 2],
      ],
      cramped: [
        [small.sideways, 1.12],
        [usual.sideways, 2],
      ],
    },
    android: {
      roomy: [
        [large.sideways, 1],
        [usual.upright, 2],
      ],
      cramped: [
        [usual.sideways, 1.12],
        [small.sideways, 1],
      ],
    },
  });
  const cases = (screens) =>
    screens.map(([phone, scale]) => [phone.width, phone.height, scale, phone]);

  test.each(cases(roomy))(
    '%d × %d at text size %d shows all five amounts',
    async (width, height, fontScale, phone) => {
      await typeOn(phone, fontScale);
      expect(notWhole(AMOUNTS)).toEqual([]);
    },
  );

  test.each(cases(cramped))(
    '%d × %d at text size %d shows the amounts that fit, from the first',
    async (width, height, fontScale, phone) => {
      await typeOn(phone, fontScale);
      expect(notWhole(['result-base', 'result-hardener', 'result-total'])).toEqual([
        'result-total',
      ]);
    },
  );
});

describe.each(Object.keys(PHONES))('the kit count on a %s phone', (size) => {
  const epoxy = material(0, { coveragePerCoat: 1.5, kitSize: 30 });
  const tops = () =>
    [screen.getAllByText(/^(Required total|Total)$/)[0], inputWith('input-area')].map(
      (element) => mounting().get(element).box.frame.top,
    );

  test.each([1, 2])('is by the total, and moves nothing, at text size %d', async (fontScale) => {
    hold(PHONES[size].upright, fontScale);
    await launchOn(epoxy, [epoxy], 'area');
    await settle();
    const before = tops();
    expect(text('result-kits')).toBeNull();
    for (const [area, kits] of [
      ['2', '1 kit'],
      ['240', '12 kits'],
      ['1000000', '50000 kits'],
    ]) {
      type({ Area: area });
      await settle();
      expect([text('result-kits'), tops(), faults()]).toEqual([kits, before, []]);
    }
    await choose('Total');
    type({ 'Target total': '60' });
    expect(text('result-kits')).toBeNull();
  });
});
