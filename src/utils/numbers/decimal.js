import Fraction from 'fraction.js';

// "Digits" here are a decimal string with "." as its mark, and no grouping or exponent.

/** With amounts up to a million this keeps 15 significant digits, which a JSON number holds. */
export const MAX_TYPED_DECIMALS = 8;

const trimZeros = (digits) => (digits.includes('.') ? digits.replace(/\.?0*$/, '') : digits);
const digitsOf = (typedNumber) => trimZeros(typedNumber.toFixed(MAX_TYPED_DECIMALS));

export const powerOfTen = (places) => BigInt(`1${'0'.repeat(places)}`);

const TYPED_SCALE = 10 ** MAX_TYPED_DECIMALS;

/** Whether a number has few enough decimals to have been typed. 1e-9 would be read as 0. */
export const isTypable = (number) => Math.round(number * TYPED_SCALE) / TYPED_SCALE === number;

/** A typed number as an exact fraction. fraction.js would approximate it if given the number. */
export const exact = (typedNumber) =>
  new Fraction(Math.round(typedNumber * TYPED_SCALE), TYPED_SCALE);

export const fromDigits = (digits) => new Fraction(digits);

export const withMark = (digits, mark) => digits.replace('.', mark);

/** A typed number written out so that it reads back unchanged. */
export const formatNumber = (typedNumber, mark) => withMark(digitsOf(typedNumber), mark);

/** Rounds half up to a whole count of the last place: 1.005 at 2 places is 101. */
export const countOf = (value, places) =>
  (2n * value.n * powerOfTen(places) + value.d) / (2n * value.d);

/** The digits of such a count: 101 at 2 places is "1.01". */
export function countToDigits(count, places) {
  const text = String(count).padStart(places + 1, '0');
  return places === 0 ? text : `${text.slice(0, -places)}.${text.slice(-places)}`;
}

/** A value rounded half up, with no zeros after its last decimal. */
export const shortDigits = (value, places) =>
  trimZeros(countToDigits(countOf(value, places), places));

export function isWithinOnePercent(count, places, value) {
  const target = value.n * powerOfTen(places);
  const miss = count * value.d - target;
  return (miss < 0n ? -miss : miss) * 100n <= target;
}

/** A positive value to three significant digits. Whole digits are never dropped. */
export function threeDigits(value) {
  let places = 0;
  while (value.n * powerOfTen(places) < 100n * value.d) places += 1;
  return shortDigits(value, places);
}
