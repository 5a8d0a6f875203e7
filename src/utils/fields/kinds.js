import { isTypable } from '../numbers/decimal';

/**
 * @typedef {object} Field An entry of the table in fields.js.
 * @property {'number'|'text'|'choice'} kind
 * @property {*} [default] Its value in a blank form. Null if left out.
 * @property {number} [since] The format version that added it. Older rows get its default.
 * @property {boolean} [optional] Whether it may be null.
 * @property {function} [usedIf] Given the row or form, whether it applies. If not, it is null.
 * @property {function} [unit] Given the form, its unit. When that changes, the field is cleared.
 * @property {string} [id] The end of its test ID, if not its name in kebab case.
 */

/** From 0, or from `min`, to `max`. `positive` rules out 0. `whenEmpty` stands for no text. */
export const number = (field) => ({ kind: 'number', min: 0, ...field });

/** Up to `max` characters. It is `required`, or `optional` (null when empty), or may be "". */
export const text = (field) => ({ kind: 'text', ...field });

/** One of `options`, which may be a function of the row or form. */
export const choice = (options, field) => ({ kind: 'choice', options, ...field });

export const optionsFor = ({ options }, row) => (Array.isArray(options) ? options : options(row));

export const applies = (field, row) => field.usedIf === undefined || field.usedIf(row);

const CHECKS = {
  number: ({ min, positive, max, whole }, value) =>
    typeof value === 'number' &&
    (positive ? value > 0 : value >= min) &&
    value <= max &&
    (whole ? Number.isInteger(value) : isTypable(value)),
  // Any length: text that is too long to type is still worth showing.
  text: (field, value) => typeof value === 'string',
  choice: (field, value, row) => optionsFor(field, row).includes(value),
};

export const isValid = (field, value, row) =>
  value === null ? field.optional === true : CHECKS[field.kind](field, value, row);

/** An object with `valueFor(field, name)` under each name of a table. */
export const mapFields = (fields, valueFor) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, valueFor(field, name)]));

export const defaultsOf = (fields) => mapFields(fields, (field) => field.default ?? null);

/** The part of a row or form that a table describes. */
export const pickFields = (fields, row) => mapFields(fields, (field, name) => row[name]);
