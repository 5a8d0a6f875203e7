import { applies, mapFields } from '../fields/kinds';
import { formatNumber } from '../numbers/decimal';
import { fieldNoun } from '../words/describe';
import { strings } from '../words/strings';
import { readNumber, readText } from './readValue';

/** The form that shows a row's values. */
export const toForm = (fields, row, mark) =>
  mapFields(fields, ({ kind }, name) =>
    kind === 'number' && row[name] !== null ? formatNumber(row[name], mark) : row[name],
  );

export function readField(field, name, form, mark) {
  if (field.kind === 'number') return readNumber(field, name, form, mark);
  return field.kind === 'text' ? readText(field, form[name]) : { value: form[name] };
}

function obstacleIn(field, name, { value, obstacle, error, waits }, form) {
  if (obstacle) return obstacle;
  if (error && !waits) return strings.obstacle.fix(fieldNoun(name, form));
  const isMissing = waits || (value === null && !field.optional);
  return isMissing ? strings.obstacle.enter(fieldNoun(name, form)) : undefined;
}

/**
 * Reads a form into `{ values, readings, blocked, obstacle }`. `values` has null for a field that is not
 * used or cannot be; `blocked` names those that cannot be, and `obstacle` says what the first needs,
 * such as "Fix thinner". `checks` may replace a field's Reading; see recipeChecks.js.
 */
export function readForm(fields, form, mark, checks = {}) {
  const values = {};
  const readings = {};
  const blocked = [];
  let obstacle;
  for (const name in fields) {
    const field = fields[name];
    values[name] = null;
    if (!applies(field, form)) continue;
    const own = readField(field, name, form, mark);
    const reading = checks[name]?.(own, { form, values, mark }) || own;
    readings[name] = reading;
    values[name] = reading.value;
    const need = obstacleIn(field, name, reading, form);
    if (need) blocked.push(name);
    obstacle ??= need;
  }
  return { values, readings, blocked, obstacle };
}

/** Whether any field differs from how the form started. */
export const isEdited = (fields, form, start) =>
  Object.keys(fields).some((name) => (form[name] ?? '') !== (start[name] ?? ''));
