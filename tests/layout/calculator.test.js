/** @jest-environment ./tests/layout/engine/environment.cjs */

import { NO_RESULT, amounts, choose, launch, pause, pick, text, type } from '../support/app';
import { PHONES, hold } from '../support/device';
import { LONGEST } from '../support/extremes';
import { material } from '../support/sampleData';
import { faults } from './engine/faults';
import { focus, settle } from './engine/native';
import { inputWith, survey } from './engine/survey';

const faultsWith = (...fields) => survey({ fields, mustShow: [/^Reference values only/] });

const launchWith = (preset, lastMode) =>
  launch({ materials: [preset], settings: { lastMaterialId: preset.id, lastMode } });

test('Total mode on a fresh install', async () => {
  await launch();
  type({ 'Target total': '3.3' });
  expect(await faultsWith('input-total', 'input-additive')).toEqual([]);
});

test('Base mode from the hardener, with a preset’s notes and a changed value', async () => {
  await launchWith(material(0, { thinnerPct: 10, notes: 'Pot life 90 min at 20 °C.' }), 'base');
  await pick('I have', 'Hardener');
  type({ 'Hardener amount': '60.5', Thinner: '15' });
  await pause();
  expect(await faultsWith('input-hardener')).toEqual([]);
});

test('Area mode with its questions', async () => {
  await launch();
  await choose('Area');
  type({ Area: '1,250', Thinner: '10', 'Coverage per coat': '250' });
  await pause();
  expect([text('input-area-error'), text('input-coverage-error')]).not.toContain(null);
  expect(await faultsWith('input-area', 'input-coverage')).toEqual([]);
});

test('Area mode with kits, the longest names and the largest figures', async () => {
  await launchWith(LONGEST, 'area');
  type({ Area: '1000000' });
  await pause();
  expect(text('plan-kits')).toMatch(/kits/);
  expect(await faultsWith('input-area')).toEqual([]);
});

test('with the keyboard down, Save as record is in view on every phone', async () => {
  await launchWith(LONGEST, 'area');
  expect(await survey({ mustShow: [/^Save as record$/] })).toEqual([]);
});

describe.each(Object.keys(PHONES))('while typing on a %s phone, upright', (size) => {
  const topcoat = material(0, { name: 'Floor topcoat', thinnerPct: 5, additivePct: 2 });

  test.each([
    ['the name and the five amounts', topcoat, [/^Floor topcoat$/]],
    ['the five amounts of the longest name', LONGEST, []],
  ])('%s are in view', async (_, preset, alsoShown) => {
    await launchWith(preset, 'total');
    hold(PHONES[size].upright);
    type({ 'Target total': '3210' });
    await settle();
    await focus(inputWith('input-total'));
    const figures = amounts()
      .split(' ')
      .map((figure) => new RegExp(`^${figure}$`));
    expect(amounts()).not.toBe(NO_RESULT);
    expect(faults([...figures, ...alsoShown])).toEqual([]);
  });
});
