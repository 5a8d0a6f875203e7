import { MAX_TYPED_DECIMALS, isTypable } from './decimal';

// Listed one by one because Unicode normalisation would also turn "5²" into 52.
const FOREIGN_DIGIT = /[０-９٠-٩۰-۹]/g;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const LAKHS = /^([1-9]\d?(,)(?:\d\d,)+\d{3})(?:\.(\d*))?$/;
const THREE_PLACES = /^([1-9]\d{0,2})([.,])(\d{3})((?!\2)[.,])?$/;
const LEADING_ZERO = /^0(0*[1-9]\d*)[.,]?$/;

/** No number within the limits is this long, however it is grouped. */
const MAX_LENGTH = 40;

const toAscii = (text, mark) =>
  text
    .replace(INVISIBLE, '')
    .trim()
    // Each of these scripts has its zero at a multiple of 16.
    .replace(FOREIGN_DIGIT, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[．。｡]/g, '.')
    .replace(/[，、،]/g, ',')
    .replace(/٫/g, mark)
    .replace(/[’‘＇٬]/g, "'")
    .replace(/[−–－]/g, '-')
    .replace(/[^\S\t\r\n]/g, ' ');

function splitAtMark(text) {
  const plain = PLAIN.exec(text);
  if (plain) return /\d/.test(text) ? [plain[1], plain[2]] : null;
  const grouped = THOUSANDS.exec(text) ?? LAKHS.exec(text);
  return grouped && [grouped[1].replace(/\D/g, ''), grouped[3]];
}

/** The two numbers that a text may stand for, if it is in doubt. */
function readingsOf(text, mark) {
  // With a decimal comma, "2.500" may be grouped, and "2,500." may be 2,5 and a stray key.
  const [, whole, typedMark, places, stray] = THREE_PLACES.exec(text) ?? [];
  if (whole && (typedMark !== mark || stray)) return [`${whole}.${places}`, whole + places];
  // "025" may be 0.25 with its mark missed.
  const [, digits] = LEADING_ZERO.exec(text) ?? [];
  return digits && [`0.${digits}`, digits];
}

/**
 * Reads a number as people type it. `mark` is the device's decimal mark, "." or ",".
 *
 * Returns one of `{ value }`, `{ readings: [smaller, larger] }` or
 * `{ fault: 'empty' | 'negative' | 'decimals' | 'format' }`.
 */
export function parseNumber(typed, mark) {
  const text = toAscii(typed, mark);
  if (text === '') return { fault: 'empty' };
  if (text.length > MAX_LENGTH) return { fault: 'format' };
  if (text.startsWith('-')) return { fault: 'negative' };

  const readings = readingsOf(text, mark)?.map(Number);
  if (readings) return isTypable(readings[0]) ? { readings } : { fault: 'decimals' };

  const digits = splitAtMark(text);
  if (!digits) return { fault: 'format' };
  const [whole, decimals = ''] = digits;
  if (decimals.length > MAX_TYPED_DECIMALS) return { fault: 'decimals' };
  return { value: Number(`0${whole}.${decimals}`) };
}
