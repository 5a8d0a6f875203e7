import { AMOUNTS } from '../mix/mix';
import { isByArea, isByKits } from '../mix/modes';
import { lacksBasis } from '../mix/recipe';
import { INPUT_FIELDS, MATERIAL_FIELDS, RECIPE_FIELDS, RECORD_FIELDS } from './fields';
import { applies, defaultOf, isValid } from './kinds';

// Whether a stored row is whole enough to show and to calculate from. A row of an older version is
// given its newer fields' defaults in place, as copying each would slow the reading of all.

const DIGITS = /^\d+(\.\d+)?$/;
const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isText = (value) => typeof value === 'string';
const isDigits = (value) => typeof value === 'string' && DIGITS.test(value);
const isMoment = (value) => isText(value) && MOMENT.test(value) && !Number.isNaN(Date.parse(value));
const isFigure = (figure) =>
  isDigits(figure?.rounded) && (figure.finer === undefined || isDigits(figure.finer));

const hasDates = ({ createdAt, updatedAt }) =>
  isMoment(createdAt) && (updatedAt === createdAt || isMoment(updatedAt));

/** Whether a row has a valid value in each of `fields` that applies to it. */
function hasFields(fields, row) {
  if (typeof row !== 'object' || row === null) return false;
  for (const name in fields) {
    const field = fields[name];
    if (row[name] === undefined && field.since) row[name] = defaultOf(field, row);
    if (applies(field, row) ? !isValid(field, row[name], row) : row[name] !== null) return false;
  }
  return true;
}

const OTHER_INPUT_FIELDS = Object.fromEntries(
  Object.entries(INPUT_FIELDS).filter(([name]) => !(name in RECIPE_FIELDS)),
);
const RECIPE_NAMES = Object.keys(RECIPE_FIELDS);

/** By material id: the `values` of its last valid recipe as stored, and the `defaults` it was given. */
const validRecipes = new Map();

function hasValues(inputs, values) {
  for (let index = 0; index < values.length; index += 1) {
    if (inputs[RECIPE_NAMES[index]] !== values[index]) return false;
  }
  return true;
}

/** Most records repeat their material's recipe, and comparing one is much quicker than checking it. */
function hasValidRecipe({ materialId, inputs }) {
  if (!inputs) return false;
  const known = validRecipes.get(materialId);
  if (known && hasValues(inputs, known.values)) {
    Object.assign(inputs, known.defaults);
    return true;
  }
  const values = RECIPE_NAMES.map((name) => inputs[name]);
  if (!hasFields(RECIPE_FIELDS, inputs)) return false;
  const missing = RECIPE_NAMES.filter((_, index) => values[index] === undefined);
  const defaults = Object.fromEntries(missing.map((name) => [name, inputs[name]]));
  validRecipes.set(materialId, { values, defaults });
  return true;
}

const canBeCalculated = (input) =>
  (input.given !== 'hardener' || input.hardenerParts > 0) &&
  (!isByKits(input) || input.kitSize !== null) &&
  (!isByArea(input) || (input.coveragePerCoat !== null && !lacksBasis(input)));

/** A stored row as a material, or null if it is unreadable. */
export const asMaterial = (row) => (hasFields(MATERIAL_FIELDS, row) && hasDates(row) ? row : null);

/** A stored row as a record, or null if it is unreadable. */
export function asRecord(row) {
  const isWhole =
    hasFields(RECORD_FIELDS, row) &&
    hasValidRecipe(row) &&
    hasFields(OTHER_INPUT_FIELDS, row.inputs) &&
    canBeCalculated(row.inputs) &&
    row.mode === row.inputs.mode &&
    row.unit === row.inputs.unit &&
    isText(row.materialName) &&
    (row.materialId === null || isText(row.materialId)) &&
    AMOUNTS.every((name) => typeof row[name] === 'number' && isFigure(row.figures?.[name])) &&
    hasDates(row);
  return isWhole ? row : null;
}
