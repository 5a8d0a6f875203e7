import {
  countOf,
  countToDigits,
  isWithinOnePercent,
  shiftDigits,
  threeDigits,
  withMark,
} from '../numbers/decimal';
import { byAmount } from './mix';
import { PLACES_TO_SMALLER, smallerUnit } from './units';

/**
 * @typedef {object} Figure The digits shown for an amount, in the material's unit.
 * @property {string} rounded To the material's decimals.
 * @property {string} [finer] Three significant digits, where `rounded` is over 1 % off.
 */

/** 0.15 kg at 10:1 takes 0.013636… kg of hardener: `{ rounded: '0.01', finer: '0.0136' }`. */
export function toFigure(amount, decimals) {
  const count = countOf(amount, decimals);
  const rounded = countToDigits(count, decimals);
  return isWithinOnePercent(count, decimals, amount)
    ? { rounded }
    : { rounded, finer: threeDigits(amount) };
}

export const toFigures = (mix, decimals) => byAmount((name) => toFigure(mix[name], decimals));

/** The finer figure with its unit, in g or ml when under 1 kg or 1 L; null if there is none. */
export function finerText({ finer }, unit, mark) {
  if (!finer) return null;
  const smaller = finer.startsWith('0.') && smallerUnit(unit);
  const digits = smaller ? shiftDigits(finer, PLACES_TO_SMALLER) : finer;
  return `${withMark(digits, mark)} ${smaller || unit}`;
}

export const roundedText = ({ rounded }, unit, mark) => `${withMark(rounded, mark)} ${unit}`;

/** The figure to mix by, with its unit. */
export const leadingText = (figure, unit, mark) =>
  finerText(figure, unit, mark) ?? roundedText(figure, unit, mark);
