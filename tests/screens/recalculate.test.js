import { act, screen } from '@testing-library/react-native';
import { saveMaterial } from '../../src/stores/materials';
import {
  amounts,
  choose,
  field,
  launch,
  leaveFor,
  openNewestRecord,
  openTab,
  pause,
  picked,
  saveRecord,
  stored,
  tap,
  text,
  texts,
  type,
} from '../support/app';
import { material, record } from '../support/sampleData';

const floor = material(0, {
  name: 'Floor',
  thinnerPct: 10,
  coveragePerCoat: 0.3,
  thinnerCounted: true,
});
const IN_TOTAL = { totalAmount: 3.3 };
const BY_AREA = { mode: 'area', totalAmount: null, areaM2: 11, coats: 1, wastePct: 0 };
const BY_VOLUME = { unit: 'L', coverageUnit: 'L/m²', kitUnit: 'L' };

/** Recalculates a record of the floor as it was `then`, which has since become as it is `now`. */
async function recalculate(now, inputs, then) {
  const made = record(5, { projectName: 'Hall' }, { ...floor, ...then }, inputs);
  await launch({ materials: [{ ...floor, ...now }], records: [made] });
  type({ 'Base parts': '7' });
  await openNewestRecord();
  const shown = amounts();
  await tap('Recalculate');
  expect(amounts()).toBe(shown);
}

test.each([
  ['in Total, another coverage', { coveragePerCoat: 1, defaultCoats: 3 }, IN_TOTAL, []],
  ['in Area, no answer of its own', { thinnerCounted: null }, BY_AREA, []],
  ['in Area, another unit for no thickness', { thicknessUnit: 'µm' }, BY_AREA, []],
  ['in Area, a kit', { kitSize: 5 }, BY_AREA, []],
  ['a name for its absent additive', { additiveName: 'Sand' }, IN_TOTAL, []],
  [
    'its absent additive in parts',
    { additiveMeasure: 'parts', additivePct: null, additiveParts: 0 },
    IN_TOTAL,
    [],
  ],
  ['another coverage', { coveragePerCoat: 0.4 }, BY_AREA, ['0.3 kg/m²']],
  ['a thickness', { coverageThickness: 1 }, BY_AREA, ['0.3 kg/m²']],
  ['another answer', { thinnerCounted: false }, BY_AREA, ['thinner in the coverage']],
  ['another unit', { unit: 'g' }, BY_AREA, ['kg as the unit']],
  [
    'other coats and waste',
    { defaultCoats: 2, defaultWastePct: 5 },
    BY_AREA,
    ['1 coat', '0 % waste'],
  ],
  [
    '10 parts for 10 %',
    { thinnerMeasure: 'parts', thinnerPct: null, thinnerParts: 10 },
    IN_TOTAL,
    ['10 % thinner'],
  ],
])('keeps a material that now has %s, and marks what differs', async (_, now, inputs, marks) => {
  await recalculate(now, inputs);
  expect([text('calculator-notice'), texts('result-changed')]).toEqual([null, marks]);
  await saveRecord({ 'Project name': 'Again' });
  expect((await stored('records')).map(({ materialId }) => materialId)).toEqual([
    floor.id,
    floor.id,
  ]);
});

test('marks an additive that now has another name', async () => {
  const additive = (additiveName) => ({ additiveName, additivePct: 2 });
  await recalculate(additive('Accelerator'), IN_TOTAL, additive('Retarder'));
  expect(texts('result-changed')).toEqual(['2 % Retarder']);
  await tap('Back to 2 % Accelerator');
  expect([texts('result-changed'), field('Accelerator').props.value]).toEqual([[], '2']);
});

test('leaves a Total record’s Area values to the material', async () => {
  await recalculate({ coveragePerCoat: 1, defaultCoats: 3 }, IN_TOTAL);
  await choose('Area');
  type({ Area: '1.1' });
  expect([text('result-total'), texts('result-changed')]).toEqual(['3.30', []]);
});

describe('the record’s ratio and project', () => {
  const offeredProject = async () => {
    await tap('Save as record');
    return field('Project name').props.value;
  };
  beforeEach(() => recalculate({}, IN_TOTAL, { baseParts: 4 }));

  test('end with a tap on the material in the list, which can be undone', async () => {
    await openTab('Materials');
    await tap(/^Floor/);
    expect([amounts(), text('toast')]).toEqual(['2.00 1.00 0.30 0.00 3.30', 'Cleared 4 : 1']);
    await tap('Undo');
    expect(text('result-base')).toBe('2.40');
    await openTab('Materials');
    await tap(/^Floor/);
    expect(await offeredProject()).toBe('');
  });

  test('last through a restart, but the project not through an hour', async () => {
    await pause();
    await launch();
    expect(await offeredProject()).toBe('Hall');
    await leaveFor(61);
    await launch();
    await tap('Keep 4 : 1');
    expect(await offeredProject()).toBe('');
  });
});

test('offers back the work that it replaced', async () => {
  await launch({
    materials: [floor],
    records: [record(5)],
    settings: { lastMaterialId: floor.id },
  });
  type({ 'Target total': '6', Thinner: '20' });
  await openNewestRecord();
  await tap('Recalculate');
  expect(text('toast')).toBe('Cleared 6 kg and 20 % thinner');
  await tap('Undo');
  expect([picked('Material'), text('result-thinner')]).toEqual(['Floor', '1.00']);
});

test.each([
  [{ coveragePerCoat: null, thinnerCounted: null }, 'no longer has a coverage'],
  [BY_VOLUME, 'is now mixed by volume'],
  [{ id: material(1).id }, 'has been deleted'],
  [{ baseParts: 'two' }, 'could not be loaded'],
])('after %j uses Custom, says why, and keeps Custom’s own recipe', async (now, why) => {
  await recalculate(now, BY_AREA);
  expect(picked('Material')).toBe('Custom');
  expect(text('calculator-notice')).toContain(`“Floor” ${why}.`);
  await launch();
  await tap('Use mine');
  expect(text('result-recipe')).toBe('7 : 1 by weight');
});

test('no longer calls a material deleted once it is back', async () => {
  await recalculate({ id: material(1).id, name: 'Other' }, IN_TOTAL);
  expect(screen.getByText(/has been deleted/)).toBeVisible();
  await act(() => saveMaterial(floor.id, floor));
  expect(text('calculator-notice')).toMatch(/^Your own Custom recipe is kept aside/);
});

test('Reset after a record in Custom asks for a ratio, and leaves Custom’s own aside', async () => {
  await recalculate({ id: material(1).id }, IN_TOTAL);
  await tap('Reset');
  expect(text('result-status')).toBe('Enter the ratio by weight');
  await tap('Use mine');
  expect(text('result-recipe')).toBe('7 : 1 by weight');
});
