import { edit, follow, newCalculation } from '../../src/utils/calculator/calculation';
import { takenBack, waysBack } from '../../src/utils/calculator/changes';
import { evaluate } from '../../src/utils/calculator/evaluate';
import { recalculate } from '../../src/utils/calculator/recalculate';
import { withRecipeOf } from '../../src/utils/fields/parameters';
import { emptiedByUnit } from '../../src/utils/forms/recipeForm';
import { describeDifferences, recipePhrases } from '../../src/utils/words/describeParameters';
import { strings } from '../../src/utils/words/strings';
import { summaryText } from '../../src/utils/words/summary';
import { material, record } from '../support/sampleData';

// A recipe field that the app does not have gets all that a parameter needs from its entry and label.

jest.mock('../../src/utils/fields/fields', () => {
  const tables = jest.requireActual('../../src/utils/fields/fields');
  const { number } = jest.requireActual('../../src/utils/fields/kinds');
  const { isByArea } = jest.requireActual('../../src/utils/mix/modes');
  const roughness = number({
    max: 10,
    whenEmpty: 0,
    default: 0,
    unit: () => '%',
    shapesIf: isByArea,
    since: 5,
  });
  for (const name of ['RECIPE_FIELDS', 'MATERIAL_FIELDS', 'PARAMETER_FIELDS', 'INPUT_FIELDS']) {
    tables[name].roughness = roughness;
  }
  return tables;
});
strings.fields.roughness = 'Roughness';

const paint = material(0, { coveragePerCoat: 0.3, roughness: 2 });
const evaluated = (calculation, step) => {
  const next = { ...calculation, ...step };
  return { ...next, ...evaluate(next, '.') };
};
const start = newCalculation(paint, 'area', '.');
const rough = evaluated(start, edit(start, { areaM2: '3', roughness: '5' }));

test('is marked in the caption, and taken back', () => {
  expect(recipePhrases(rough.recipe, '.', rough.shownChanges)).toContainEqual({
    text: 'roughness 5 %',
    isChanged: true,
  });
  expect(waysBack(rough)).toEqual([['roughness']]);
  expect(takenBack(rough, ['roughness'], '.').roughness).toBe('2');
});

test('is asked about after an hour', () => {
  expect(evaluated(rough, { stale: ['roughness'] })).toMatchObject({
    toConfirm: ['roughness'],
    mix: undefined,
  });
});

test('stays through another edit of the material, and follows its own', () => {
  const after = (changes) =>
    follow(rough, { stored: { ...paint, ...changes } }, '.').form.roughness;
  expect([after({ baseParts: 4 }), after({ roughness: 3 })]).toEqual(['5', '3']);
});

test('comes back with a record, and is in its shared text', () => {
  const made = record(1, {}, paint, {
    mode: 'area',
    totalAmount: null,
    areaM2: 3,
    coats: 1,
    wastePct: 0,
    roughness: 5,
  });
  const again = evaluated(start, recalculate(start, made, { stored: paint }, '.'));
  expect([again.input.roughness, again.shownChanges]).toEqual([5, ['roughness']]);
  expect(summaryText(made, '.')).toContain('2 : 1 by weight · roughness 5 %');
});

test('is listed and replaced by Restore', () => {
  const backedUp = { ...paint, roughness: 4 };
  expect(describeDifferences(paint, backedUp, '.')).toContainEqual({
    label: 'Roughness',
    texts: ['roughness 2 %', 'roughness 4 %'],
    differs: true,
  });
  expect(withRecipeOf(paint, backedUp)).toEqual(backedUp);
});

test('is not carried from weight to volume', () => {
  expect(emptiedByUnit(rough.form, 'L')).toEqual(['ratio', 'coverage', 'roughness']);
});
