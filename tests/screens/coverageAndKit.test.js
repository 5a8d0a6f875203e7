import { screen } from '@testing-library/react-native';
import {
  NO_RESULT,
  amounts,
  button,
  choose,
  editMaterial,
  launch,
  launchOn,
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

// A coverage and a kit mean what the data sheet means.

const leveller = material(0, {
  name: 'Leveller',
  baseParts: 85,
  hardenerParts: 15,
  additiveName: 'Sand',
  additivePct: 50,
  coveragePerCoat: 1.4,
  coverageThickness: 1,
  additiveCounted: true,
  kitSize: 30,
  additiveInKit: false,
});
const screed = material(1, {
  name: 'Screed',
  baseParts: 17,
  hardenerParts: 5,
  additiveName: 'Powder',
  additiveMeasure: 'parts',
  additivePct: null,
  additiveParts: 25,
  coveragePerCoat: 3.7,
  additiveCounted: true,
  kitSize: 47,
  additiveInKit: true,
});

async function typeAndPause(textByLabel) {
  type(textByLabel);
  await pause();
}

async function newMaterial(unit = 'kg') {
  await launch();
  await openTab('Materials');
  await tap('Add material');
  if (unit !== 'kg') await pick('Unit', unit);
  type({ Name: 'New', 'Base parts': '17', 'Hardener parts': '5' });
}

async function saveAndPlan(textByLabel) {
  await tap('Save');
  await openTab('Calculator');
  await choose('Area');
  await typeAndPause(textByLabel);
}

describe('sand that is counted, with thinner on top', () => {
  beforeEach(async () => {
    await launchOn(leveller, [leveller], 'area');
    await typeAndPause({ Area: '240', 'Thickness per coat': '1.5', Thinner: '2' });
  });

  test('asks about the thinner alone, and plans the kits', async () => {
    expect(text('input-coverage-question')).toBe('Does this coverage count the thinner?');
    expect([text('input-coverage-unthinned'), text('input-coverage-ready')]).toEqual([
      'No: on top (most data sheets)510.72 kg',
      'Yes: it is counted504.00 kg',
    ]);
    await choose(/^No/);
    expect(amounts()).toBe('285.60 50.40 6.72 168.00 510.72');
    expect([text('plan-kits'), text('result-base-side') || null]).toEqual([
      'The job takes 12 kits of 30 kg.',
      null,
    ]);
    expect(texts('plan-batch')).toEqual([
      expect.stringMatching(/^11 × 1 kit, each with 0.60 kg thinner and 15.00 kg Sand/),
      expect.stringMatching(/^The rest, 9.12 kg including 0.12 kg thinner and 3.00 kg Sand/),
    ]);
  });

  test('is said by the form, Covers, the shared text and the record', async () => {
    const counted = 'The coverage counts the Sand, with the thinner on top.';
    const held = 'A kit holds base + hardener, without the Sand.';
    await choose(/^No/);
    expect(text('input-coverage-answer')).toBe(counted);
    await tap('Share');
    expect(phone.shares[0].message).toContain(counted);
    expect(phone.shares[0].message).toContain(held);
    await saveRecord({ 'Project name': 'Hall' });
    await tap(/^11 × 1 kit/);
    expect(text('covers')).toBe(
      'One coat covers 21.4 m² at 1.5 mm, before waste.That is with thinner on top and Sand in the coverage.',
    );
    await openNewestRecord();
    expect(texts('record-input')).toEqual([
      'Ratio 85 : 15 by weight',
      'Thinner 2 % of base + hardener',
      'Sand 50 % of base + hardener',
      'Mode Area',
      'Area 240 m²',
      'Coats 1',
      'Thickness per coat 1.5 mm',
      'Extra waste 0 %',
      `Coverage per coat 1.4 kg/m² at 1 mm${counted}`,
      `Kit size 30 kg${held}`,
      expect.stringMatching(/^The job takes 12 kitsMix: 11 × 1 kit/),
    ]);
  });

  test('Change asks about each again, the additive first, and marks a reversed answer', async () => {
    await choose(/^No/);
    await tap('Change what the coverage counts');
    expect(text('input-coverage-question')).toBe('Does this coverage count the Sand?');
    await choose(/^No/);
    expect(text('input-coverage-question')).toBe('Does this coverage count the thinner?');
    await choose(/^No/);
    expect([text('result-total'), texts('result-changed')]).toEqual([
      '766.08',
      ['2 % thinner', 'Sand on top'],
    ]);
    await tap('Back to Sand in the coverage');
    expect(text('result-total')).toBe('510.72');
  });
});

describe('the additive’s answer travels with its name', () => {
  const older = { ...leveller, additiveName: 'Accelerator', additivePct: 10 };

  async function recalculateAndPlan(additiveCounted) {
    await launch({
      materials: [leveller],
      records: [record(5, {}, { ...older, additiveCounted })],
    });
    await openNewestRecord();
    await tap('Recalculate');
    await choose('Area');
    await typeAndPause({ Area: '10', 'Thickness per coat': '1' });
  }

  const reverseAndRestore = async () => {
    for (const answer of [/^No: it goes/, /^Yes: it is counted/]) {
      await editMaterial('Leveller', async () => {
        await tap('Change what the coverage counts');
        await choose(answer);
      });
    }
  };

  test('through Recalculate, an edit of the material, and Back to', async () => {
    await recalculateAndPlan(false);
    await reverseAndRestore();
    expect([text('result-total'), texts('result-changed')]).toEqual([
      '15.40',
      ['10 % Accelerator'],
    ]);
    await tap('Back to 50 % Sand');
    expect([text('result-total'), texts('result-changed')]).toEqual(['14.00', []]);
  });

  test('so the material’s is never taken for another additive’s', async () => {
    await recalculateAndPlan(null);
    await reverseAndRestore();
    expect([amounts(), text('result-status')]).toEqual([
      NO_RESULT,
      'Is the Accelerator in the coverage?',
    ]);
  });
});

describe('a kit that includes its powder', () => {
  test('is entered as sold, and each kit has 17 kg of base', async () => {
    await newMaterial();
    await pick('Additive measure', 'parts');
    await typeAndPause({ 'Additive name': 'Powder', Powder: '25', 'Kit size': '47' });
    expect(['question', 'with', 'without'].map((id) => text(`material-kit-${id}`))).toEqual([
      'Is the Powder part of the 47 kg kit?',
      'Yes: it is in the kitBase 17.00 kg',
      'No: it is addedBase 36.32 kg',
    ]);
    expect(button('Save')).toBeDisabled();
    await choose(/^Yes/);
    await typeAndPause({ 'Coverage per coat': '3.7' });
    await tap('3.7 kg/m²');
    await choose(/^Yes/);
    await saveAndPlan({ Area: '100' });
    expect([text('result-total'), text('plan-kits')]).toEqual([
      '370.00',
      'The job takes 8 kits of 47 kg.',
    ]);
    await tap(/^7 × 1 kit, 47.00 kg each/);
    expect([amounts(), text('kit-contents')]).toEqual([
      '17.00 5.00 0.00 25.00 47.00',
      'A kit holds base + hardener + Powder.',
    ]);
  });

  test('is not counted at another share, and Kits offers the share back', async () => {
    await launchOn(screed, [screed], 'area');
    type({ Area: '100', Powder: '20' });
    expect([text('result-total'), text('plan-kits')]).toEqual(['370.00', null]);
    expect(screen.getByText('Kits are not counted, as a kit holds 25 parts Powder.')).toBeVisible();
    await choose('Base');
    await pick('I have', 'Kits');
    await typeAndPause({ 'Kits of 47 kg': '1' });
    expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'A kit holds another share']);
    await tap('Use 25 parts Powder');
    expect(amounts()).toBe('17.00 5.00 0.00 25.00 47.00');
  });

  test.each([
    [true, { 'Additive name': 'Sand' }, true],
    [false, { 'Additive name': 'Sand' }, true],
    [true, { Powder: '30' }, true],
    [true, { 'Base parts': '20' }, true],
    [false, { Powder: '30' }, false],
    [true, { 'Kit size': '23.5', Thinner: '2', 'Additive name': 'Powder ' }, false],
  ])('after an answer of %j, typing %j asks again: %j', async (additiveInKit, typed, asks) => {
    await launch({ materials: [{ ...screed, additiveInKit }] });
    await openTab('Materials');
    await tap('Edit Screed');
    await typeAndPause(typed);
    expect(text('material-kit-question') !== null).toBe(asks);
  });

  test('is asked about again when today’s share is saved to the material', async () => {
    await launchOn(screed);
    type({ Powder: '30' });
    await tap('Save to material');
    expect(text('save-obstacle')).toBe('Is the Powder in the kit? Answer to save.');
  });
});

test('an additive that is added only for today is not in the kit', async () => {
  const plain = material(2, { kitSize: 30 });
  await launchOn(plain, [plain], 'base');
  await pick('I have', 'Kits');
  type({ 'Kits of 30 kg': '1', Additive: '50' });
  expect(amounts()).toBe('20.00 10.00 0.00 15.00 45.00');
});

describe('a coverage with a thickness', () => {
  const offers = () => texts('material-coverage-choice');

  test.each([
    ['3.2', '250', '31.25'],
    ['2.8', '200', '35.71'],
    ['1.7', '500', '58.82'],
  ])('%s left in L/m² is still asked about at %s µm', async (coverage, thickness, total) => {
    await newMaterial('L');
    await typeAndPause({ 'Coverage per coat': coverage, 'At a thickness of': thickness });
    await pick('Thickness unit', 'µm');
    const [meant, typed] = ['m²/L', 'L/m²'].map((unit) => `${coverage} ${unit} at ${thickness} µm`);
    expect([offers()[0], offers().at(-1)]).toEqual([meant, typed]);
    expect(button('Save')).toBeDisabled();
    await tap(meant);
    await saveAndPlan({ Area: '100', 'Thickness per coat': thickness });
    expect(text('result-total')).toBe(total);
  });

  test('of 50 that was left in mm is offered µm', async () => {
    await newMaterial('L');
    await pick('Coverage unit', 'm²/L');
    await typeAndPause({ 'Coverage per coat': '11.4', 'At a thickness of': '50' });
    expect(offers()).toEqual(['11.4 m²/L at 50 µm', '11.4 m²/L at 50 mm']);
    await tap('11.4 m²/L at 50 µm');
    await tap('Save');
    expect(await stored('materials')).toMatchObject([
      { coverageThickness: 50, thicknessUnit: 'µm' },
    ]);
  });

  test('that was saved in µm is asked about in mil, with the fewest changes first', async () => {
    const coverage = {
      coveragePerCoat: 8,
      coverageUnit: 'm²/L',
      coverageThickness: 125,
      thicknessUnit: 'µm',
    };
    await launch({ materials: [material(2, { name: 'Hull', unit: 'L', ...coverage })] });
    await openTab('Materials');
    await tap('Edit Hull');
    await pick('Thickness unit', 'mil');
    expect(offers()).toEqual(['8 m²/L at 125 µm', '8 ft²/US gal at 125 mil', '8 m²/L at 125 mil']);
    await typeAndPause({ 'Coverage per coat': '6.4' });
    expect(offers()).toEqual(['6.4 m²/L at 125 µm', '6.4 m²/L at 125 mil']);
  });

  test('that gives only the binder of a filled coat is not asked about', async () => {
    await newMaterial();
    await typeAndPause({ 'Coverage per coat': '0.8', 'At a thickness of': '1' });
    expect(offers()).not.toEqual([]);
    await typeAndPause({ Additive: '100' });
    expect(offers()).toEqual([]);
  });
});

test('a kit in US gallons is mixed in quarts', async () => {
  const inGallons = material(2, { unit: 'gal', coverageUnit: 'ft²/gal', baseParts: 3, kitSize: 1 });
  await launchOn(inGallons, [inGallons], 'base');
  await pick('Unit', 'US qt');
  await pick('I have', 'Kits');
  type({ 'Kits of 1 gal': '1' });
  expect([picked('Unit'), amounts()]).toEqual(['US qt', '3.00 1.00 0.00 0.00 4.00']);
});
