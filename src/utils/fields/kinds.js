import { isTypable } from '../numbers/decimal';

/**
 * @typedef {object} Field An entry of the table in fields.js.
 * @property {'number'|'text'|'choice'} kind
 * @property {*} [default] Its value in a blank form, or a function of the fields before it. Null if left out.
 * @property {number} [since] The format version that added it. Older rows get its default.
 * @property {function} [inOlderRow] Given such a row, its value there, if that is not the default.
 * @property {boolean} [optional] Whether it may be null.
 * @property {function} [usedIf] Given the row or form, whether it applies. If not, it is null.
 * @property {function} [unit] Given the form, its unit. When that changes, the field is cleared.
 * @property {string} [unitOf] The optional number whose unit it is. Without that it is not compared.
 * @property {string} [emptiedBy] Another field, any change of which clears it too.
 * @property {string} [parameter] What it is compared, marked and taken back with, if not by itself.
 * @property {function} [shapesIf] Given a calculation, whether it shapes the amounts, if not always.
 * @property {string} [companion] A value that only a form has, and that is copied with this field.
 * @property {string} [onMaterial] Its name on a material, if that is another.
 * @property {string} [id] The end of its test ID, if not its name in kebab case.
 */

/**
 * From 0, or from `min`, to `max`, or within what `limits(row)` gives. `positive` rules out 0.
 * `whenEmpty` stands for no text.
 */
export const number = (field) => ({ kind: 'number', min: 0, ...field });

/** Up to `max` characters. It is `required`, or `optional` (null when empty), or may be "". */
export const text = (field) => ({ kind: 'text', ...field });

/** One of `options`, which may be a function of the row or form. */
export const choice = (options, field) => ({ kind: 'choice', options, ...field });

export const optionsFor = ({ options }, row) => (Array.isArray(options) ? options : options(row));

export const applies = (field, row) => field.usedIf === undefined || field.usedIf(row);

export const limitsOf = (field, row) => field.limits?.(row) ?? field;

const CHECKS = {
  number(field, value, row) {
    const { min, max } = limitsOf(field, row);
    return (
      typeof value === 'number' &&
      (field.positive ? value > 0 : value >= min) &&
      value <= max &&
      (field.whole ? Number.isInteger(value) : isTypable(value))
    );
  },
  // A stored text may be of any length: one that is too long to type is still worth showing.
  text: (field, value) => typeof value === 'string',
  choice: (field, value, row) => optionsFor(field, row).includes(value),
};

export const isValid = (field, value, row) =>
  value === null ? field.optional === true : CHECKS[field.kind](field, value, row);

/** An object with `valueFor(field, name)` under each name of a table. */
export const mapFields = (fields, valueFor) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, valueFor(field, name)]));

const defaultOf = (field, row) =>
  typeof field.default === 'function' ? field.default(row) : (field.default ?? null);

export function defaultsOf(fields) {
  const row = {};
  for (const name in fields) row[name] = defaultOf(fields[name], row);
  return row;
}

/**
 * Returns a test for whether a stored row has a valid value in each field that applies to it. An
 * older row is given its newer fields in place, as copying each would slow reading all.
 */
export function rowCheck(fields, { except = {} } = {}) {
  const checks = Object.entries(fields)
    .filter(([name]) => !(name in except))
    .map(([name, field]) => (row) => {
      if (row[name] === undefined && field.since) {
        row[name] = field.inOlderRow ? field.inOlderRow(row) : defaultOf(field, row);
      }
      return applies(field, row) ? isValid(field, row[name], row) : row[name] === null;
    });
  return (row) => typeof row === 'object' && row !== null && checks.every((check) => check(row));
}

/** Returns a test for whether a row has each field that was added up to this format `version`. */
export function versionCheck(fields, version) {
  const names = Object.keys(fields).filter((name) => fields[name].since <= version);
  return (row) => names.every((name) => row?.[name] !== undefined);
}

/** The part of a row or form that a table describes. */
export const pickFields = (fields, row) => mapFields(fields, (field, name) => row[name]);
