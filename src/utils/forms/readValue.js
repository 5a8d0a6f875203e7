import { isValid, limitsOf } from '../fields/kinds';
import { MAX_TYPED_DECIMALS, formatNumber } from '../numbers/decimal';
import { parseNumber } from '../numbers/parseNumber';
import { fieldNoun } from '../words/describe';
import { hasText } from '../words/invisible';
import { strings } from '../words/strings';

// A form holds each field's text as typed, or null if the field has not been filled.

/**
 * @typedef {object} Reading What a field of a form comes to.
 * @property {*} value Null if there is none to use.
 * @property {string} [error] Why not.
 * @property {string} [obstacle] What it holds the form up with, if not the usual words.
 * @property {boolean} [asks] Whether that is a question.
 * @property {boolean} [waits] Whether the next key may settle it, so that it shows after a pause.
 * @property {{label, spokenLabel, id, changes}[]} [answers] Changes to the form, a tap each.
 */

const { errors } = strings;

/** On the way to "0.05", or between deleting one number and typing the next. */
const UNFINISHED = /^0*[.,]?0*$/;

export const refuse = (error) => ({ value: null, error });

/** `obstacle` names the question's subject in a few words, for where the question is out of view. */
export const ask = (error, obstacle, answers) => ({
  value: null,
  error,
  obstacle,
  answers,
  asks: true,
  waits: true,
});

export const lengthOf = (text) => Array.from(text).length;

function askWhich(name, readings, form, mark) {
  const texts = readings.map((reading) => formatNumber(reading, mark));
  const answers = texts.map((text) => ({
    label: text,
    spokenLabel: strings.form.use(text),
    changes: { [name]: text },
  }));
  return ask(errors.ambiguous(texts), strings.obstacle.confirm([fieldNoun(name, form)]), answers);
}

function explain(field, name, fault, form, mark) {
  if (fault === 'empty' && name in errors.missing) return errors.missing[name];
  if (fault === 'format' && !field.whole) return errors.format(mark);
  if (fault === 'decimals' && !field.whole) return errors.decimals(MAX_TYPED_DECIMALS);
  const { min, max } = limitsOf(field, form);
  return errors.range(field, formatNumber(min, mark), formatNumber(max, mark));
}

export function readNumber(field, name, form, mark) {
  const text = form[name];
  if (text === null) return { value: null };
  const { readings, fault, value = readings?.[1] } = parseNumber(text, mark);
  // There is no doubt in a whole-number field: "02" coats cannot be 0.2.
  if (readings && !field.whole) return askWhich(name, readings, form, mark);
  if (fault === 'empty' && 'whenEmpty' in field) return { value: field.whenEmpty };
  if (!fault && isValid(field, value, form)) return { value };
  return { ...refuse(explain(field, name, fault, form, mark)), waits: UNFINISHED.test(text) };
}

export function readText({ max, required, optional, multiline }, text) {
  const value = multiline ? (text ?? '') : (text ?? '').trim();
  const length = lengthOf(value);
  if (length > max) return refuse(errors.tooLong(max, length));
  if (!(required || optional) || hasText(value)) return { value };
  return required && text !== null ? refuse(errors.empty) : { value: null };
}
