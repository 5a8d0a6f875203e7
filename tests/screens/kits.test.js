import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { AccessibilityInfo } from 'react-native';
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
import { phone } from '../support/phone';
import { material, record } from '../support/sampleData';

const RATIO = { baseParts: 79, hardenerParts: 21 };
const leveller = material(0, {
  name: 'Leveller',
  ...RATIO,
  additiveName: 'Sand',
  additivePct: 100,
  kitSize: 20,
  additiveInKit: false,
});
const membrane = material(1, {
  name: 'Membrane',
  baseParts: 1,
  hardenerParts: 2,
  thinnerPct: 3,
  kitSize: 18,
});
const topcoat = material(2, {
  name: 'Topcoat',
  ...RATIO,
  thinnerPct: 5,
  coveragePerCoat: 0.3,
  thinnerCounted: false,
  kitSize: 30,
  defaultCoats: 2,
  defaultWastePct: 5,
});

const kitsField = () => field('Kits of .*');

async function mixKits(chosen, kits) {
  await launchOn(chosen, [...new Set([chosen, leveller, membrane])], 'base');
  await pick('I have', 'Kits');
  type({ 'Kits of .*': kits });
}

describe('Kits', () => {
  test('fix base + hardener, whatever is added', async () => {
    await mixKits(leveller, '1');
    type({ Sand: '70' });
    expect(amounts()).toBe('15.80 4.20 0.00 14.00 34.00');
  });

  test('may be a part of one, and stay through today’s unit', async () => {
    await mixKits(membrane, '0.5');
    expect(amounts()).toBe('3.00 6.00 0.27 0.00 9.27');
    type({ 'Kits of 18 kg': '0.1' });
    await pick('Unit', 'g');
    expect(amounts()).toBe('600.0 1200.0 54.0 0.0 1854.0');
  });

  test('are offered for a single-component material, up to 1,000', async () => {
    await mixKits(material(3, { hardenerParts: 0, kitSize: 500, kitUnit: 'g' }), '1000');
    expect(amounts()).toBe('500.00 0.00 0.00 0.00 500.00');
    type({ 'Kits of 500 g': '1001' });
    expect(text('input-kits-error')).toBe('Enter more than 0, up to 1000.');
  });

  test('give no amounts at another ratio, and offer their own back', async () => {
    await mixKits(membrane, '1');
    type({ 'Base parts': '50', 'Hardener parts': '100' });
    expect(text('result-base')).toBe('6.00');
    type({ 'Hardener parts': '90' });
    await pause();
    expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'A kit holds another ratio']);
    await tap('Use 1 : 2');
    expect(text('result-base')).toBe('6.00');
  });

  test('outlast a restart and a night', async () => {
    await mixKits(membrane, '2');
    await leaveFor(600);
    await launch();
    expect([picked('I have'), text('result-base')]).toEqual(['Kits', '12.00']);
  });

  test.each([
    ['Reset', () => tap('Reset')],
    ['another material', () => pick('Material', 'Leveller')],
    ['a tap on Base', () => choose('Base')],
    ['the kit size going', () => editMaterial('Membrane', () => type({ 'Kit size': '' }))],
  ])('end with %s', async (_, end) => {
    await mixKits(membrane, '2');
    await end();
    expect([picked('I have'), field('Base amount').props.value]).toEqual(['Base', '']);
  });

  test('are Base mode in a record, its shared text and the CSV', async () => {
    await mixKits(membrane, '0.5');
    await saveRecord({ 'Project name': 'Roof' });
    await openTab('Records');
    await tap(/^Export CSV/);
    expect(parse(phone.shares[0].contents, { bom: true, columns: true })).toMatchObject([
      { mode: 'base', base: '3.00', hardener: '6.00', grandTotal: '9.27' },
    ]);
    await openNewestRecord();
    await tap('Share');
    expect(phone.shares[1].message).toContain('Base mode: 0.5 kits of 18 kg');
  });
});

describe('a recalculated kit record', () => {
  async function recalculate(now) {
    const inputs = { mode: 'base', given: 'kits', totalAmount: null, kits: 1 };
    await launch({
      materials: [{ ...membrane, ...now }],
      records: [record(5, {}, membrane, inputs)],
    });
    await openNewestRecord();
    await tap('Recalculate');
    expect(amounts()).toBe('6.00 12.00 0.54 0.00 18.54');
  }

  test.each([[{}], [{ kitSize: 18000, kitUnit: 'g' }], [{ baseParts: 5, hardenerParts: 10 }]])(
    'opens in Kits while the material has that kit: %j',
    async (now) => {
      await recalculate(now);
      expect([picked('I have'), kitsField().props.value]).toEqual(['Kits', '1']);
    },
  );

  test.each([
    [{ kitSize: 25 }, 'Membrane', []],
    [{ kitSize: null }, 'Membrane', []],
    [{ baseParts: 2, hardenerParts: 1 }, 'Membrane', ['1 : 2 by weight']],
    [{ additivePct: 50, additiveInKit: true }, 'Membrane', ['no additive']],
    [{ id: topcoat.id }, 'Custom', []],
  ])('opens in Base after %j', async (now, name, marks) => {
    await recalculate(now);
    expect([picked('Material'), field('Base amount').props.value]).toEqual([name, '6']);
    expect(texts('result-changed')).toEqual(marks);
  });
});

describe('an Area job’s kits', () => {
  beforeEach(async () => {
    await launchOn(topcoat, [topcoat], 'area');
    type({ Area: '180' });
  });

  test('are counted; a whole one opens as 1 kit, and the rest in Base', async () => {
    expect([text('result-status'), text('result-total')]).toEqual(['All 2 coats', '119.07']);
    expect(text('plan-kits')).toBe('The job takes 4 kits of 30 kg.');
    await tap(/^1 kit, with 1.50 kg thinner/);
    expect([kitsField().props.value, amounts()]).toEqual(['1', '23.70 6.30 1.50 0.00 31.50']);
    expect(text('covers')).toBe(
      'One coat covers 100 m² at 0.3 kg/m², before waste.That is with thinner on top.',
    );
    type({ Thinner: '0' });
    expect(text('result-base')).toBe('23.70');
    await tap('Back to 5 % thinner');
    await choose('Area');
    await tap(/^The rest, 28.04 kg/);
    expect([field('Base amount').props.value, amounts()]).toEqual([
      '21.093',
      '21.09 5.61 1.34 0.00 28.04',
    ]);
  });

  test('that come to less than one are a part of a kit', () => {
    type({ Area: '10' });
    expect(texts('plan-batch')).toEqual([
      expect.stringMatching(/^Part of a kit, 3.31 kg including 158 g thinner/),
    ]);
  });

  test('are not counted at another ratio, where one coat is the batch', () => {
    type({ 'Base parts': '158', 'Hardener parts': '42' });
    expect(texts('plan-batch')).toHaveLength(2);
    type({ 'Base parts': '160' });
    expect([text('plan-kits'), texts('plan-batch')]).toEqual([
      null,
      [expect.stringMatching(/^One coat, 59\.54 kg/)],
    ]);
    expect(screen.getByText(/^Kits are not counted, as a kit holds 79.:.21/)).toBeVisible();
    type({ Coats: '1' });
    expect(texts('plan-batch')).toEqual([]);
  });

  test('are spoken, and kept by a record', async () => {
    await pause();
    expect(AccessibilityInfo.announceForAccessibility.mock.lastCall[0]).toMatch(
      /^All 2 coats: Base 89.59 kg;.* Per coat: Base 44.79 kg;.* The job takes 4 kits of 30 kg/,
    );
    await saveRecord({ 'Project name': 'Hall' });
    await openNewestRecord();
    expect(screen.getByText(/1 kit, with 1.50 kg thinner; then the rest, 28.04 kg/)).toBeVisible();
    expect(text('result-base-side')).toMatch(/^44.79/);
  });

  test('are shared with what goes into each batch', async () => {
    type({ Area: '250' });
    await tap('Share');
    const batches = phone.shares[0].message.split('\n\n').slice(-3, -1);
    expect(batches.map((lines) => lines.split('\n').slice(0, 4).join(' | '))).toEqual([
      'Each of the 2 whole kits | Base: 23.70 kg | Hardener: 6.30 kg | Thinner: 1.50 kg',
      'The rest | Base: 14.81 kg | Hardener: 3.94 kg | Thinner: 0.94 kg',
    ]);
  });

  test('keep their size through a change of the material’s unit', async () => {
    await editMaterial('Topcoat', () => pick('Unit', 'g'));
    expect(text('plan-kits')).toBe('The job takes 4 kits of 30 kg.');
    await editMaterial('Topcoat', () => pick('Unit', 'kg'));
    expect(await stored('materials')).toMatchObject([{ kitSize: 30, kitUnit: 'kg' }]);
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await launch();
    await openTab('Materials');
    await tap('Add material');
  });

  test('lets a kit’s unit follow the material’s until it has a size', async () => {
    await pick('Unit', 'lb');
    type({ 'Kit size': '44' });
    await pick('Unit', 'oz');
    expect([field('Kit size').props.value, picked('Kit unit')]).toEqual(['44', 'lb']);
  });

  test('shows what the recipe comes to, for a round amount or for one kit', async () => {
    expect(text('material-preview')).toMatch(/^The amounts show here once/);
    await pick('Additive measure', 'parts');
    type({ 'Base parts': '79', 'Hardener parts': '21', 'Additive name': 'Sand', Sand: '1' });
    expect(text('material-preview')).toBe(
      '10 kg of base + hardener takesBase 7.90 kgHardener 2.10 kgSand 0.10 kg',
    );
    type({ 'Kit size': '20', Sand: '100' });
    await pause();
    await choose(/^No: it is added/);
    expect(text('material-preview')).toBe(
      'One 20 kg kit takesBase 15.80 kgHardener 4.20 kgSand 20.00 kg',
    );
  });
});
