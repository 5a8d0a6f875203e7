import {
  countOf,
  countToDigits,
  fromDigits,
  isWithinOnePercent,
  shortDigits,
  threeDigits,
  withMark,
} from '../numbers/decimal';
import { byAmount } from './mix';
import { UNITS, convert } from './units';

/**
 * @typedef {object} Figure The digits shown for an amount, in the material's unit.
 * @property {string} rounded To the material's decimals.
 * @property {string} [finer] Where `rounded` is over 1 % off: exactly what is shown instead, which
 *   is three significant digits of the smaller unit when under 1. 2.91 fl oz is "0.022734375" gal.
 */

/** Dividing by 128, the most awkward factor between two units, adds this many decimals. */
const PLACES_GAINED = 7;

const convertDigits = (digits, from, to) =>
  shortDigits(convert(fromDigits(digits), from, to), digits.length + PLACES_GAINED);

/** 0.15 kg at 10:1 takes 0.013636… kg of hardener: `{ rounded: '0.01', finer: '0.0136' }`. */
export function toFigure(amount, { unit, decimals }) {
  const count = countOf(amount, decimals);
  const rounded = countToDigits(count, decimals);
  if (isWithinOnePercent(count, decimals, amount)) return { rounded };
  const shownIn = (amount.lt(1) && UNITS[unit].smaller) || unit;
  const shown = threeDigits(convert(amount, unit, shownIn));
  return { rounded, finer: convertDigits(shown, shownIn, unit) };
}

export const toFigures = (mix, recipe) => byAmount((name) => toFigure(mix[name], recipe));

/** The finer figure with its unit, the smaller one when under 1; null if there is none. */
export function finerText({ finer }, unit, mark) {
  if (!finer) return null;
  const shownIn = (finer.startsWith('0.') && UNITS[unit].smaller) || unit;
  return `${withMark(convertDigits(finer, unit, shownIn), mark)} ${shownIn}`;
}

export const roundedText = ({ rounded }, unit, mark) => `${withMark(rounded, mark)} ${unit}`;

/** The figure to mix by, with its unit. */
export const leadingText = (figure, unit, mark) =>
  finerText(figure, unit, mark) ?? roundedText(figure, unit, mark);
