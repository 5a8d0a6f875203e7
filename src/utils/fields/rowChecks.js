import { AMOUNTS } from '../mix/mix';
import { isByArea, isByKits } from '../mix/modes';
import { tellsArea } from '../mix/recipe';
import { INPUT_FIELDS, MATERIAL_FIELDS, RECIPE_FIELDS, RECORD_FIELDS } from './fields';
import { rowCheck, versionCheck } from './kinds';
import { ONE_ANSWER } from './olderRows';

// Whether a stored row is whole enough to show and to calculate from.

const DIGITS = /^\d+(\.\d+)?$/;
const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isText = (value) => typeof value === 'string';
const isDigits = (value) => typeof value === 'string' && DIGITS.test(value);
const isMoment = (value) => isText(value) && MOMENT.test(value) && !Number.isNaN(Date.parse(value));
const isFigure = (figure) =>
  isDigits(figure?.rounded) && (figure.finer === undefined || isDigits(figure.finer));

const hasDates = ({ createdAt, updatedAt }) =>
  isMoment(createdAt) && (updatedAt === createdAt || isMoment(updatedAt));

const hasMaterialFields = rowCheck(MATERIAL_FIELDS);
const hasRecordFields = rowCheck(RECORD_FIELDS);
const hasRecipeFields = rowCheck(RECIPE_FIELDS);
const hasOtherInputs = rowCheck(INPUT_FIELDS, { except: RECIPE_FIELDS });

const RECIPE_NAMES = Object.keys(RECIPE_FIELDS);

/** All that the check of a recipe reads. */
const CHECKED_NAMES = [...RECIPE_NAMES, ONE_ANSWER];

/** By material id: the `values` of its last valid recipe as stored, and the `defaults` it was given. */
const validRecipes = new Map();

function hasValues(inputs, values) {
  for (let index = 0; index < values.length; index += 1) {
    if (inputs[CHECKED_NAMES[index]] !== values[index]) return false;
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
  const values = CHECKED_NAMES.map((name) => inputs[name]);
  if (!hasRecipeFields(inputs)) return false;
  const missing = RECIPE_NAMES.filter((_, index) => values[index] === undefined);
  const defaults = Object.fromEntries(missing.map((name) => [name, inputs[name]]));
  validRecipes.set(materialId, { values, defaults });
  return true;
}

const canBeCalculated = (input) =>
  (input.given !== 'hardener' || input.hardenerParts > 0) &&
  (!isByKits(input) || input.kitSize !== null) &&
  (!isByArea(input) || tellsArea(input));

/** A stored row as a material, or null if it is unreadable. */
export const asMaterial = (row) => (hasMaterialFields(row) && hasDates(row) ? row : null);

/** A stored row as a record, or null if it is unreadable. */
export function asRecord(row) {
  const isWhole =
    hasRecordFields(row) &&
    hasValidRecipe(row) &&
    hasOtherInputs(row.inputs) &&
    canBeCalculated(row.inputs) &&
    row.mode === row.inputs.mode &&
    row.unit === row.inputs.unit &&
    isText(row.materialName) &&
    (row.materialId === null || isText(row.materialId)) &&
    AMOUNTS.every((name) => typeof row[name] === 'number' && isFigure(row.figures?.[name])) &&
    hasDates(row);
  return isWhole ? row : null;
}

// Stored rows are of any age, but a backup's are all of its version. One that lacks a field of that
// version is damaged, and must not be given a default: a 500 g kit would become 500 kg.

export const materialVersionCheck = (version) => versionCheck(MATERIAL_FIELDS, version);

export function recordVersionCheck(version) {
  const hasFields = versionCheck(INPUT_FIELDS, version);
  return (row) => hasFields(row?.inputs);
}
