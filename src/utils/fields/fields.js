import { areaUnitOf, coverageUnitsFor, hasThickness } from '../mix/coverage';
import { MODE_NAMES, STARTS, amountFieldOf, isByArea } from '../mix/modes';
import { MEASURES, hasExtra, measureOf } from '../mix/recipe';
import { THICKNESS_UNITS, UNITS, UNIT_NAMES, unitsLike } from '../mix/units';
import { choice, number, text } from './kinds';
import { olderCounted, olderInKit } from './olderRows';

// Every field, once. Forms, blanks, row checks and the comparison of recipes follow from these
// tables; see kinds.js for an entry's properties. A field comes after those that its functions read.

const amount = (field) => number({ positive: true, max: 1000000, whenEmpty: null, ...field });
const percent = (field) =>
  number({ max: 100, whenEmpty: 0, default: 0, unit: () => '%', ...field });
const coats = (field) =>
  number({ min: 1, max: 20, whole: true, default: 1, id: 'coats', ...field });
const thickness = (field) =>
  number({
    limits: ({ thicknessUnit }) => THICKNESS_UNITS[thicknessUnit],
    whenEmpty: null,
    since: 3,
    id: 'thickness',
    ...field,
  });
const ownUnit = ({ unit }) => unit;

const extra = (name, measure) => ({
  parameter: name,
  id: name,
  usedIf: (row) => measureOf(name, row) === measure,
});
const parts = (field) => number({ max: 1000, whenEmpty: 0, since: 2, ...field });

const COVERAGE = { parameter: 'coverage', shapesIf: isByArea };
/** A calculation always has its material's kit, so this is never marked or taken from a record. */
const KIT = { parameter: 'kit', shapesIf: () => false };

/** Yes or no, or null until somebody has said. */
const answer = (field) => choice([false, true], { optional: true, since: 4, ...field });
const counted = (name) =>
  answer({
    shapesIf: (input) => isByArea(input) && hasExtra(name, input),
    inOlderRow: (row) => olderCounted(name, row),
  });

/** What a material and a calculation have in common. */
export const RECIPE_FIELDS = {
  unit: choice(UNIT_NAMES, { default: 'kg' }),
  decimals: choice([0, 1, 2, 3], { default: UNITS.kg.decimals, shapesIf: () => false }),
  baseParts: number({ parameter: 'ratio', positive: true, max: 1000 }),
  hardenerParts: number({ parameter: 'ratio', max: 1000 }),
  thinnerMeasure: choice(MEASURES, { parameter: 'thinner', default: '%', since: 2 }),
  thinnerPct: percent(extra('thinner', '%')),
  thinnerParts: parts(extra('thinner', 'parts')),
  additiveMeasure: choice(MEASURES, { parameter: 'additive', default: '%', since: 2 }),
  additivePct: percent(extra('additive', '%')),
  additiveParts: parts(extra('additive', 'parts')),
  additiveName: text({
    parameter: 'additive',
    shapesIf: (input) => hasExtra('additive', input),
    max: 40,
    optional: true,
  }),
  thicknessUnit: choice(Object.keys(THICKNESS_UNITS), {
    ...COVERAGE,
    default: 'mm',
    unitOf: 'coverageThickness',
    since: 3,
  }),
  coverageThickness: thickness({ ...COVERAGE, optional: true }),
  coverageUnit: choice(({ unit }) => coverageUnitsFor(unit), {
    ...COVERAGE,
    default: UNITS.kg.coverageUnit,
  }),
  coveragePerCoat: amount({
    ...COVERAGE,
    optional: true,
    id: 'coverage',
    companion: 'confirmedCoverage',
  }),
  additiveCounted: counted('additive'),
  thinnerCounted: counted('thinner'),
  kitUnit: choice(({ unit }) => unitsLike(unit), { ...KIT, default: ownUnit, since: 3 }),
  kitSize: amount({ ...KIT, optional: true, since: 2, id: 'kit' }),
  additiveInKit: answer({ ...KIT, inOlderRow: olderInKit }),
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
  ...start('kits', { max: 1000, unit: undefined, since: 3 }),
  ...start('areaM2', { id: 'area', unit: areaUnitOf }),
  ...start('areaFt2', { id: 'area', unit: areaUnitOf, since: 2 }),
};

/** What is typed for one job, and has no value on a material. */
export const JOB_FIELDS = {
  ...AMOUNT_FIELDS,
  thickness: thickness({
    usedIf: (row) => isByArea(row) && hasThickness(row),
    unit: ({ thicknessUnit }) => thicknessUnit,
    emptiedBy: 'coverageThickness',
  }),
};

const BY_AREA = { usedIf: isByArea, shapesIf: isByArea };

/** What a material has a value for, and a calculation may change for today. */
export const PARAMETER_FIELDS = {
  ...RECIPE_FIELDS,
  coats: coats({ ...BY_AREA, onMaterial: 'defaultCoats' }),
  wastePct: percent({ ...BY_AREA, onMaterial: 'defaultWastePct', id: 'waste' }),
};

/** A calculation, and a record's `inputs`. Both also have a `materialId`, null for Custom. */
export const INPUT_FIELDS = {
  mode: choice(MODE_NAMES, { default: 'total' }),
  given: choice(Object.keys(STARTS), { default: 'base', since: 2 }),
  ...PARAMETER_FIELDS,
  ...JOB_FIELDS,
};

/** What can be edited of a record. */
export const RECORD_FIELDS = {
  projectName: text({ max: 80, required: true, id: 'project' }),
  colorCode: text({ max: 40, default: '', id: 'colour' }),
  notes: text({ max: 1000, multiline: true, default: '' }),
};
