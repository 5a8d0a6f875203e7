import { COVERAGE_BASES, coverageUnitsFor } from '../mix/coverage';
import { AMOUNTS } from '../mix/mix';
import { UNIT_NAMES } from '../mix/units';
import { AMOUNT_FIELD, DECIMALS, MODES, withinLimits } from './limits';
import { RATIO_FIELDS } from './recipeForm';

// Whether a stored row is whole enough to show and to calculate from.

const DIGITS = /^\d+(\.\d+)?$/;
const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isText = (value) => typeof value === 'string';
const isDigits = (value) => isText(value) && DIGITS.test(value);
const isMoment = (value) => isText(value) && MOMENT.test(value) && !Number.isNaN(Date.parse(value));
const isFigure = (figure) =>
  isDigits(figure?.rounded) && (figure.finer === undefined || isDigits(figure.finer));

const hasDates = (row) => isMoment(row.createdAt) && isMoment(row.updatedAt);

const isRecipe = (row) =>
  RATIO_FIELDS.every((field) => withinLimits(field, row[field])) &&
  (row.additiveName === null || isText(row.additiveName)) &&
  UNIT_NAMES.includes(row.unit) &&
  DECIMALS.includes(row.decimals) &&
  (row.coveragePerCoat === null || withinLimits('coveragePerCoat', row.coveragePerCoat)) &&
  coverageUnitsFor(row.unit).includes(row.coverageUnit) &&
  COVERAGE_BASES.includes(row.coverageBasis);

const isInput = (input) =>
  MODES.includes(input?.mode) &&
  isRecipe(input) &&
  withinLimits(AMOUNT_FIELD[input.mode], input[AMOUNT_FIELD[input.mode]]) &&
  (input.mode === 'area'
    ? ['coats', 'wastePct', 'coveragePerCoat'].every((field) => withinLimits(field, input[field]))
    : input.coats === null && input.wastePct === null);

export const isMaterial = (row) =>
  isText(row.name) &&
  isText(row.notes) &&
  isRecipe(row) &&
  withinLimits('coats', row.defaultCoats) &&
  withinLimits('wastePct', row.defaultWastePct) &&
  hasDates(row);

export const isRecord = (row) =>
  isText(row.projectName) &&
  isText(row.colorCode) &&
  isText(row.notes) &&
  isText(row.materialName) &&
  (row.materialId === null || isText(row.materialId)) &&
  isInput(row.inputs) &&
  row.mode === row.inputs.mode &&
  row.unit === row.inputs.unit &&
  AMOUNTS.every((name) => typeof row[name] === 'number' && isFigure(row.figures?.[name])) &&
  hasDates(row);

/** Only the version is demanded, so that a newer app's settings are still recognised as newer. */
export const isSettings = (row) => Number.isInteger(row.schemaVersion);

/** The settings' list of the newest records. It is only a hint, so damage to it is ignored. */
export const newestRecordIds = ({ newestRecordIds: ids }) =>
  Array.isArray(ids) ? ids.filter(isText) : [];

export const asMaterial = (row) => (isMaterial(row) ? row : null);
export const asRecord = (row) => (isRecord(row) ? row : null);
