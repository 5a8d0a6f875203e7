import { parseNumber } from '../numbers/parseNumber';
import { strings } from '../words/strings';
import { MAX_TYPED_DECIMALS, NUMBER_LIMITS, TEXT_LIMITS, withinLimits } from './limits';

// A form holds each field's text as typed, or null if the field was never filled.
// Reading a field gives `{ value, error?, readings? }`; `value` is null if there is none to use.

const { errors } = strings;
const refuse = (error) => ({ value: null, error });

export const lengthOf = (text) => Array.from(text).length;

export function readNumber(field, text, mark) {
  const limits = NUMBER_LIMITS[field];
  const { value, readings, fault } = parseNumber(text ?? '', mark);
  if (readings) return { ...refuse(errors.ambiguous(readings, mark)), readings };
  if (fault === 'empty') {
    if (text === null || 'whenEmpty' in limits) return { value: limits.whenEmpty ?? null };
    return refuse(field === 'hardenerParts' ? errors.hardenerEmpty : errors.range(limits));
  }
  if (fault === 'format' && !limits.whole) return refuse(errors.format(mark));
  if (fault === 'decimals' && !limits.whole) return refuse(errors.decimals(MAX_TYPED_DECIMALS));
  return withinLimits(field, value) ? { value } : refuse(errors.range(limits));
}

export function readText(field, text) {
  const { max, required, multiline } = TEXT_LIMITS[field];
  const value = multiline ? (text ?? '') : (text ?? '').trim();
  if (required && value === '') return text === null ? { value: null } : refuse(errors.empty);
  const length = lengthOf(value);
  return length > max ? refuse(errors.tooLong(max, length)) : { value };
}

/**
 * Reads `fields` of a form. `obstacle` says what the first unusable one needs, such as
 * "Fix thinner"; it is undefined when all are usable. `optional` fields may have no value.
 */
export function readFields(form, fields, mark, optional = []) {
  const values = {};
  let obstacle;
  for (const field of fields) {
    const { value, error } =
      field in TEXT_LIMITS ? readText(field, form[field]) : readNumber(field, form[field], mark);
    values[field] = value;
    if (error) obstacle ??= strings.obstacle.fix(field);
    else if (value === null && !optional.includes(field))
      obstacle ??= strings.obstacle.enter(field);
  }
  return { values, obstacle };
}

/** Whether anything differs from how the form started. */
export const isEdited = (form, start) =>
  Object.keys(form).some((field) => (form[field] ?? '') !== (start[field] ?? ''));
