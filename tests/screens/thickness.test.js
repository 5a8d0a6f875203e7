import {
  NO_RESULT,
  amounts,
  button,
  choose,
  editMaterial,
  field,
  launch,
  launchOn,
  openNewestRecord,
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
import { material, record } from '../support/sampleData';

const screed = material(0, { name: 'Screed', coveragePerCoat: 1.8, coverageThickness: 1 });
const primer = material(1, {
  name: 'Primer',
  unit: 'L',
  coveragePerCoat: 10.7,
  coverageUnit: 'm²/L',
  coverageThickness: 75,
  thicknessUnit: 'µm',
});
const other = { ...screed, id: material(2).id, name: 'Other' };
const thickness = () => field('Thickness per coat').props.value;

async function coat(chosen, Area, typed) {
  await launchOn(chosen, [screed, primer, other], 'area');
  type({ Area });
  expect([amounts(), text('result-status')]).toEqual([NO_RESULT, 'Enter thickness per coat']);
  type({ 'Thickness per coat': typed });
}

test.each([
  [screed, '10', '1.5', '27.00'],
  [primer, '96', '100', '11.96'],
])('the amount grows with the thickness, case %#', async (chosen, area, typed, total) => {
  await coat(chosen, area, typed);
  expect(text('result-total')).toBe(total);
  await pause();
  await launch();
  expect(text('result-total')).toBe(total);
});

test.each([
  [screed, ['0.005', '50'], ['0.004', '50.1'], 'Enter 0.005 to 50.'],
  [primer, ['5', '50000'], ['4.9', '50001'], 'Enter 5 to 50000.'],
])('a thickness is from 5 µm to 50 mm, case %#', async (chosen, taken, refused, error) => {
  await coat(chosen, '1', '');
  const errors = [...taken, ...refused].map((typed) => {
    type({ 'Thickness per coat': typed });
    return text('input-thickness-error');
  });
  expect(errors).toEqual([null, null, error, error]);
});

test.each([
  ['Reset', () => tap('Reset'), ''],
  ['another material', () => pick('Material', 'Other'), ''],
  [
    'an edit of its thickness',
    () => editMaterial('Screed', () => type({ 'At a thickness of': '2' })),
    '',
  ],
  [
    'an edit of that unit',
    () =>
      editMaterial('Screed', async () => {
        await pick('Thickness unit', 'mil');
        await tap('1.8 kg/m² at 1 mil');
      }),
    '',
  ],
  [
    'an edit of its coverage',
    () => editMaterial('Screed', () => type({ 'Coverage per coat': '2' })),
    '1.5',
  ],
  ['today’s unit', () => pick('Unit', 'g'), '1.5'],
])('after %s the thickness is as it should be', async (_, step, expected) => {
  await coat(screed, '10', '1.5');
  await step();
  expect(thickness()).toBe(expected);
});

test('Covers uses the typed thickness, or else the coverage’s own, and names it', async () => {
  await launchOn(screed);
  type({ 'Target total': '18' });
  expect(text('covers')).toBe('One coat covers 10 m² at 1 mm, before waste.');
  await choose('Area');
  type({ 'Thickness per coat': '2' });
  await choose('Total');
  expect(text('covers')).toBe('One coat covers 5 m² at 2 mm, before waste.');
});

describe('a record', () => {
  async function open(now) {
    const inputs = {
      mode: 'area',
      totalAmount: null,
      areaM2: 5,
      coats: 2,
      wastePct: 0,
      thickness: 1.5,
    };
    await launch({ materials: [{ ...screed, ...now }], records: [record(5, {}, screed, inputs)] });
    await openNewestRecord();
  }

  test('shares its thickness and its coverage’s', async () => {
    await open();
    await tap('Share');
    expect(phone.shares[0].message).toContain(
      'Area mode: 5 m², 2 coats of 1.5 mm, 0 % waste on top\nCoverage per coat: 1.8 kg/m² at 1 mm',
    );
  });

  test('brings both to a material that is now quoted in µm, and no thickness goes back', async () => {
    await open({ coverageThickness: 500, thicknessUnit: 'µm', defaultCoats: 2 });
    await tap('Recalculate');
    expect([text('result-total'), texts('result-changed')]).toEqual([
      '27.00',
      ['1.8 kg/m² at 1 mm'],
    ]);
    await tap('Back to 1.8 kg/m² at 500 µm');
    expect([thickness(), amounts()]).toEqual(['', NO_RESULT]);
  });

  test('of a deleted material opens in Base, and leaves Custom no rate per mm', async () => {
    await open({ id: other.id });
    await tap('Recalculate');
    expect([picked('Material'), amounts(), text('covers')]).toEqual([
      'Custom',
      '18.00 9.00 0.00 0.00 27.00',
      null,
    ]);
  });
});

test('the editor wants a coverage for a thickness, and does not question a thick coat’s', async () => {
  await launch();
  await openTab('Materials');
  await tap('Add material');
  type({ Name: 'Mortar', 'Base parts': '2', 'Hardener parts': '1', 'At a thickness of': '10' });
  expect(text('material-coverage-error')).toMatch(/^Enter the coverage at that thickness/);
  expect(button('Save')).toBeDisabled();
  type({ 'Coverage per coat': '19' });
  await tap('Save');
  expect(await stored('materials')).toMatchObject([
    { coveragePerCoat: 19, coverageThickness: 10, thicknessUnit: 'mm' },
  ]);
});
