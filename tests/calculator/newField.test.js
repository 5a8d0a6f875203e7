import { edit, follow, newCalculation } from '../../src/utils/calculator/calculation';
import { takenBack, waysBack } from '../../src/utils/calculator/changes';
import { evaluate } from '../../src/utils/calculator/evaluate';
import { recalculate } from '../../src/utils/calculator/recalculate';
import { withRecipeOf } from '../../src/utils/fields/settings';
import { emptiedByUnit } from '../../src/utils/forms/recipeForm';
import { describeDifferences, recipePhrases } from '../../src/utils/words/describeSettings';
import { strings } from '../../src/utils/words/strings';
import { summaryText } from '../../src/utils/words/summary';
import { material, record } from '../support/sampleData';

// A recipe field that the app does not have gets all that a setting needs from its entry and label.

jest.mock('../../src/utils/fields/fields', () => {
  const tables = jest.requireActual('../../src/utils/fields/fields');
  const { number } = jest.requireActual('../../src/utils/fields/kinds');
  const tint = number({ max: 10, whenEmpty: 0, default: 0, unit: () => '%', since: 5 });
  for (const name of ['RECIPE_FIELDS', 'MATERIAL_FIELDS', 'SETTING_FIELDS', 'INPUT_FIELDS']) {
    tables[name].tint = tint;
  }
  return tables;
});
strings.fields.tint = 'Tint';

const paint = material(0, { tint: 2 });
const evaluated = (calculation, step) => {
  const next = { ...calculation, ...step };
  return { ...next, ...evaluate(next, '.') };
};
const start = newCalculation(paint, 'total', '.');
const tinted = evaluated(start, edit(start, { totalAmount: '3', tint: '5' }));

test('is marked in the caption, and taken back', () => {
  expect(recipePhrases(tinted.today, '.', tinted.changed)).toContainEqual({
    text: 'tint 5 %',
    changed: true,
  });
  expect(waysBack(tinted)).toEqual([['tint']]);
  expect(takenBack(tinted, ['tint'], '.').tint).toBe('2');
});

test('is asked about after an hour', () => {
  expect(evaluated(tinted, { stale: ['tint'] })).toMatchObject({
    toConfirm: ['tint'],
    mix: undefined,
  });
});

test('stays through another edit of the material, and follows its own', () => {
  const after = (changes) => follow(tinted, { stored: { ...paint, ...changes } }, '.').form.tint;
  expect([after({ baseParts: 4 }), after({ tint: 3 })]).toEqual(['5', '3']);
});

test('comes back with a record, and is in its shared text', () => {
  const made = record(1, {}, paint, { tint: 5 });
  const again = evaluated(start, recalculate(start, made, { stored: paint }, '.'));
  expect([again.input.tint, again.changed]).toEqual([5, ['tint']]);
  expect(summaryText(made, '.')).toContain('2 : 1 by weight · tint 5 %');
});

test('is listed and replaced by Restore', () => {
  const backedUp = { ...paint, tint: 4 };
  expect(describeDifferences(paint, backedUp, '.')).toContainEqual({
    label: 'Tint',
    texts: ['tint 2 %', 'tint 4 %'],
    differs: true,
  });
  expect(withRecipeOf(paint, backedUp)).toEqual(backedUp);
});

test('is not carried from weight to volume', () => {
  expect(emptiedByUnit(tinted.form, 'L')).toEqual(['ratio', 'tint']);
});
