import dayjs from 'dayjs';
import { INPUT_FIELDS } from '../fields/fields';
import { convertCoverage } from '../mix/coverage';
import { amountFieldOf, isByArea } from '../mix/modes';
import { EXTRA_NAMES, extrasIn, measureOf, numberOf } from '../mix/recipe';
import { familyOf } from '../mix/units';
import { formatNumber, threeDigits, withMark } from '../numbers/decimal';
import { isolate } from './isolate';
import { strings } from './strings';

// Short phrases for a material's or a calculation's values. A null value is left out.

const words = strings.describe;

export const joinPhrases = (...phrases) => phrases.filter(Boolean).join(' · ');

export const describeMoment = (iso) => dayjs(iso).format('D MMM YYYY, HH:mm');

/** Without the year, if it is this one. */
export function describeRecentMoment(iso) {
  const moment = dayjs(iso);
  return moment.year() === dayjs().year() ? moment.format('D MMM, HH:mm') : describeMoment(iso);
}

export const describeMeasure = (unit) => words.family[familyOf(unit)];

const ownName = (name, { additiveName }) =>
  name === 'additive' && additiveName && isolate(additiveName);

export const amountLabel = (name, recipe) => ownName(name, recipe) || strings.amounts[name];

/** "thinner", "additive" or "Sand". */
export const extraName = (name, recipe) => ownName(name, recipe) || words.extras[name];

/** Thinner in parts is written as data sheets do, as the third figure of the ratio. */
const isInRatio = (name, recipe) =>
  name === 'thinner' && recipe.thinnerParts > 0 && recipe.hardenerParts > 0 && recipe.baseParts > 0;

/** "2 : 1" or "4 : 1 : 1". */
export function describeParts(recipe, mark) {
  const { baseParts, hardenerParts, thinnerParts } = recipe;
  if (baseParts === null || hardenerParts === null) return null;
  if (hardenerParts === 0) return words.singleComponent;
  return [baseParts, hardenerParts, ...(isInRatio('thinner', recipe) ? [thinnerParts] : [])]
    .map((parts) => formatNumber(parts, mark))
    .join(' : ');
}

/** "5 % thinner", "12 parts Sand" or "no thinner". */
function describeExtra(name, recipe, mark) {
  const [number, measure] = [numberOf(name, recipe), measureOf(name, recipe)];
  if (number === null) return null;
  if (number === 0) return words.none(extraName(name, recipe));
  const phrase = `${words.quantity(formatNumber(number, mark), measure)} ${extraName(name, recipe)}`;
  // With no ratio on show, parts would be on no scale.
  return measure === 'parts' && recipe.hardenerParts === 0 && recipe.baseParts !== null
    ? words.toBase(phrase, formatNumber(recipe.baseParts, mark))
    : phrase;
}

const listedExtras = (recipe) => extrasIn(recipe).filter((name) => !isInRatio(name, recipe));

export const describeExtras = (recipe, mark) =>
  joinPhrases(...listedExtras(recipe).map((name) => describeExtra(name, recipe, mark)));

/**
 * A whole recipe as `{ text, changed }` phrases. `changed` names the components that differ from
 * the material's; one that has been left out is then said to be.
 */
export function recipePhrases(recipe, mark, changed = []) {
  const parts = describeParts(recipe, mark);
  const ratio = {
    text: parts && `${parts} ${describeMeasure(recipe.unit)}`,
    changed: changed.some((name) => !EXTRA_NAMES.includes(name) || isInRatio(name, recipe)),
  };
  const extras = EXTRA_NAMES.filter(
    (name) => !isInRatio(name, recipe) && (numberOf(name, recipe) > 0 || changed.includes(name)),
  ).map((name) => ({ text: describeExtra(name, recipe, mark), changed: changed.includes(name) }));
  return [ratio, ...extras].filter(({ text }) => text);
}

export const describeRecipe = (recipe, mark) =>
  joinPhrases(...recipePhrases(recipe, mark).map(({ text }) => text));

export const describeCoverageValue = ({ coveragePerCoat, coverageUnit }, mark) =>
  coveragePerCoat && `${formatNumber(coveragePerCoat, mark)} ${coverageUnit}`;

export function describeConvertedCoverage(recipe, mark) {
  const { value, unit } = convertCoverage(recipe);
  return `${withMark(threeDigits(value), mark)} ${unit}`;
}

/** A phrase about a coverage, and what that counts, if it makes a difference and is known. */
export const withBasis = (phrase, recipe) =>
  extrasIn(recipe).length > 0 && recipe.coverageBasis
    ? `${phrase} ${words.basis[recipe.coverageBasis]}`
    : phrase;

export const describeKitSize = ({ kitSize, unit }, mark) =>
  `${formatNumber(kitSize, mark)} ${unit}`;

export const describeKit = (recipe, mark) =>
  recipe.kitSize && words.kit(describeKitSize(recipe, mark));

/** The number that a calculation started from, with its unit. */
function describeAmount(input, mark) {
  const name = amountFieldOf(input);
  return `${formatNumber(input[name], mark)} ${INPUT_FIELDS[name].unit(input)}`;
}

export const describeArea = (input, mark) => (isByArea(input) ? describeAmount(input, mark) : null);

/** All that went into a calculation, as lines. */
export function describeInput(input, mark) {
  const mode = strings.modes[input.mode];
  const amount = describeAmount(input, mark);
  const inPercent = extrasIn(input).some((name) => measureOf(name, input) === '%');
  const recipe = [describeRecipe(input, mark), ...(inPercent ? [words.percentOf] : [])];
  if (!isByArea(input)) {
    return [...recipe, words.start(mode, strings.fields[amountFieldOf(input)], amount)];
  }
  const coverage = words.coverage(
    describeCoverageValue(input, mark),
    describeConvertedCoverage(input, mark),
  );
  return [
    ...recipe,
    words.startByArea(mode, amount, input.coats, formatNumber(input.wastePct, mark)),
    withBasis(coverage, input),
  ];
}
