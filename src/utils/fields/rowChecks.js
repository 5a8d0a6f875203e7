import { AMOUNTS } from '../mix/mix';
import { isByArea, isByKits } from '../mix/modes';
import { lacksBasis } from '../mix/recipe';
import { INPUT_FIELDS, MATERIAL_FIELDS, RECORD_FIELDS } from './fields';
import { applies, defaultOf, isValid } from './kinds';

// Whether a stored row is whole enough to show and to calculate from.

const DIGITS = /^\d+(\.\d+)?$/;
const MOMENT = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const isText = (value) => typeof value === 'string';
const isDigits = (value) => isText(value) && DIGITS.test(value);
const isMoment = (value) => isText(value) && MOMENT.test(value) && !Number.isNaN(Date.parse(value));
const isFigure = (figure) =>
  isDigits(figure?.rounded) && (figure.finer === undefined || isDigits(figure.finer));

const hasDates = (row) => isMoment(row.createdAt) && isMoment(row.updatedAt);

/** Makes a reader that gives a row its newer fields' defaults, or null if a field is not valid. */
function readerOf(fields) {
  // Not pairs: on a phone, taking one apart costs a helper call for each field of each row.
  const entries = Object.entries(fields).map(([name, field]) => ({ name, field }));
  return (stored) => {
    if (typeof stored !== 'object' || stored === null) return null;
    let row = stored;
    for (const { name, field } of entries) {
      if (field.since && row[name] === undefined) {
        if (row === stored) row = { ...stored };
        row[name] = defaultOf(field, row);
      }
      if (applies(field, row) ? !isValid(field, row[name], row) : row[name] !== null) return null;
    }
    return row;
  };
}

const readMaterial = readerOf(MATERIAL_FIELDS);
const readInput = readerOf(INPUT_FIELDS);
const readRecord = readerOf(RECORD_FIELDS);

const canBeCalculated = (input) =>
  (input.given !== 'hardener' || input.hardenerParts > 0) &&
  (!isByKits(input) || input.kitSize !== null) &&
  (!isByArea(input) || (input.coveragePerCoat !== null && !lacksBasis(input)));

/** A stored row as a material, or null if it is unreadable. */
export function asMaterial(stored) {
  const row = readMaterial(stored);
  return row && hasDates(row) ? row : null;
}

/** A stored row as a record, or null if it is unreadable. */
export function asRecord(stored) {
  const row = readRecord(stored);
  const inputs = row && readInput(row.inputs);
  const isWhole =
    inputs &&
    canBeCalculated(inputs) &&
    row.mode === inputs.mode &&
    row.unit === inputs.unit &&
    isText(row.materialName) &&
    (row.materialId === null || isText(row.materialId)) &&
    AMOUNTS.every((name) => typeof row[name] === 'number' && isFigure(row.figures?.[name])) &&
    hasDates(row);
  if (!isWhole) return null;
  return inputs === row.inputs ? row : { ...row, inputs };
}
