import dayjs from 'dayjs';
import { AMOUNT_FIELD } from '../fields/limits';
import { convertCoverage } from '../mix/coverage';
import { familyOf } from '../mix/units';
import { formatNumber, threeDigits, withMark } from '../numbers/decimal';
import { strings } from './strings';

// Short phrases for a material's or a calculation's values. A null value is left out.

const words = strings.describe;

export const joinPhrases = (...phrases) => phrases.filter(Boolean).join(' · ');

export const describeMoment = (iso) => dayjs(iso).format('D MMM YYYY, HH:mm');

export const describeMeasure = (unit) => words.measure[familyOf(unit)];

export const amountLabel = (name, { additiveName }) =>
  (name === 'additive' && additiveName) || strings.amounts[name];

export function describeParts({ baseParts, hardenerParts }, mark) {
  if (baseParts === null || hardenerParts === null) return null;
  if (hardenerParts === 0) return words.singleComponent;
  return `${formatNumber(baseParts, mark)} : ${formatNumber(hardenerParts, mark)}`;
}

export function describeRatio(recipe, mark) {
  const parts = describeParts(recipe, mark);
  return parts && `${parts} ${describeMeasure(recipe.unit)}`;
}

export const describeExtras = ({ thinnerPct, additivePct, additiveName }, mark) =>
  joinPhrases(
    thinnerPct && words.thinner(formatNumber(thinnerPct, mark)),
    additivePct && words.additive(formatNumber(additivePct, mark), additiveName),
  );

export const describeCoverageValue = ({ coveragePerCoat, coverageUnit }, mark) =>
  coveragePerCoat && `${formatNumber(coveragePerCoat, mark)} ${coverageUnit}`;

export function describeConvertedCoverage(recipe, mark) {
  const { value, unit } = convertCoverage(recipe);
  return `${withMark(threeDigits(value), mark)} ${unit}`;
}

export const describeCoverage = (recipe, mark) =>
  words.coverage(
    describeCoverageValue(recipe, mark),
    describeConvertedCoverage(recipe, mark),
    recipe.coverageBasis,
  );

/** All that went into a calculation, as lines. */
export function describeInput(input, mark) {
  const amount = formatNumber(input[AMOUNT_FIELD[input.mode]], mark);
  const ratio = joinPhrases(describeRatio(input, mark), describeExtras(input, mark));
  if (input.mode !== 'area') return [ratio, words.start[input.mode](amount, input.unit)];
  return [
    ratio,
    words.start.area(amount, input.coats, formatNumber(input.wastePct, mark)),
    describeCoverage(input, mark),
  ];
}
