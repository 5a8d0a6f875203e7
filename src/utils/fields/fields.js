import { COVERAGE_BASES, areaUnitOf, coverageUnitsFor } from '../mix/coverage';
import { MODE_NAMES, amountFieldOf, isByArea } from '../mix/modes';
import { MEASURES, measureOf } from '../mix/recipe';
import { UNITS, UNIT_NAMES } from '../mix/units';
import { choice, number, text } from './kinds';

// Every field, once. Forms, blanks and row checks follow from these tables; see kinds.js for an
// entry's properties. A field comes after those that its functions read.

const amount = (field) => number({ positive: true, max: 1000000, whenEmpty: null, ...field });
const percent = (field) =>
  number({ max: 100, whenEmpty: 0, default: 0, unit: () => '%', ...field });
const coats = (field) =>
  number({ min: 1, max: 20, whole: true, default: 1, id: 'coats', ...field });
const ownUnit = ({ unit }) => unit;

const extra = (name, measure) => ({ id: name, usedIf: (row) => measureOf(name, row) === measure });
const parts = (field) => number({ max: 1000, whenEmpty: 0, since: 2, ...field });

/** What a material and a calculation have in common. */
export const RECIPE_FIELDS = {
  unit: choice(UNIT_NAMES, { default: 'kg' }),
  decimals: choice([0, 1, 2, 3], { default: UNITS.kg.decimals }),
  baseParts: number({ positive: true, max: 1000 }),
  hardenerParts: number({ max: 1000 }),
  thinnerMeasure: choice(MEASURES, { default: '%', since: 2 }),
  thinnerPct: percent(extra('thinner', '%')),
  thinnerParts: parts(extra('thinner', 'parts')),
  additiveMeasure: choice(MEASURES, { default: '%', since: 2 }),
  additivePct: percent(extra('additive', '%')),
  additiveParts: parts(extra('additive', 'parts')),
  additiveName: text({ max: 40, optional: true }),
  coverageUnit: choice(({ unit }) => coverageUnitsFor(unit), { default: UNITS.kg.coverageUnit }),
  coveragePerCoat: amount({ optional: true, id: 'coverage' }),
  coverageBasis: choice(COVERAGE_BASES, { optional: true }),
  kitSize: amount({ optional: true, unit: ownUnit, since: 2, id: 'kit' }),
};

export const MATERIAL_FIELDS = {
  name: text({ max: 60, required: true }),
  ...RECIPE_FIELDS,
  defaultCoats: coats(),
  defaultWastePct: percent({ id: 'waste' }),
  notes: text({ max: 500, multiline: true, default: '' }),
};

const start = (name, field) => ({
  [name]: amount({ unit: ownUnit, usedIf: (row) => amountFieldOf(row) === name, ...field }),
});

/** The one number that a calculation starts from. */
export const AMOUNT_FIELDS = {
  ...start('totalAmount', { id: 'total' }),
  ...start('baseAmount', { id: 'base' }),
  ...start('hardenerAmount', { id: 'hardener', since: 2 }),
  ...start('areaM2', { id: 'area', unit: areaUnitOf }),
  ...start('areaFt2', { id: 'area', unit: areaUnitOf, since: 2 }),
};

/** A calculation, and a record's `inputs`. Both also have a `materialId`, null for Custom. */
export const INPUT_FIELDS = {
  mode: choice(MODE_NAMES, { default: 'total' }),
  given: choice(['base', 'hardener'], { default: 'base', since: 2 }),
  ...RECIPE_FIELDS,
  ...AMOUNT_FIELDS,
  coats: coats({ usedIf: isByArea }),
  wastePct: percent({ usedIf: isByArea, id: 'waste' }),
};

/** What can be edited of a record. */
export const RECORD_FIELDS = {
  projectName: text({ max: 80, required: true, id: 'project' }),
  colorCode: text({ max: 40, default: '', id: 'colour' }),
  notes: text({ max: 1000, multiline: true, default: '' }),
};
