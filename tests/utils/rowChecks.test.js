import { RECIPE_FIELDS } from '../../src/utils/fields/fields';
import { asRecord } from '../../src/utils/fields/rowChecks';
import { material, record } from '../support/sampleData';

// A record's recipe is compared with the last valid one of its material before it is checked.

const primer = material(0, { unit: 'g', coverageUnit: 'g/m²' });
const withInputs = (changes) => {
  const row = record(0, {}, primer);
  return JSON.parse(JSON.stringify({ ...row, inputs: { ...row.inputs, ...changes } }));
};

test.each(Object.keys(RECIPE_FIELDS))('a damaged %s is noticed after a whole one', (name) => {
  const rows = [{}, { [name]: -1 }, { [name]: -1 }, {}].map(withInputs);
  expect(rows.map((row) => asRecord(row) !== null)).toEqual([true, false, false, true]);
});

test('each of several older records is given its newer fields', () => {
  const missing = { kitUnit: undefined, thicknessUnit: undefined, coverageThickness: undefined };
  const rows = [missing, missing, {}, missing].map(withInputs);
  expect(rows.map(asRecord)).toEqual(Array(4).fill(record(0, {}, primer)));
});

test.each([[null], [undefined], [7], ['inputs'], [[]]])('inputs of %j are unreadable', (inputs) => {
  expect(asRecord(withInputs({}))).not.toBeNull();
  expect(asRecord({ ...withInputs({}), inputs })).toBeNull();
});
