import dayjs from 'dayjs';
import { INPUT_FIELDS } from '../fields/fields';
import { convertCoverage } from '../mix/coverage';
import { amountFieldOf, isByArea } from '../mix/modes';
import { extrasIn, hasExtra, isCounted, measureOf, numberOf } from '../mix/recipe';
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
  name === 'additive' && additiveName?.trim() && isolate(additiveName.trim());

export const amountLabel = (name, recipe) => ownName(name, recipe) || strings.amounts[name];

/** "thinner", "additive" or "Sand". */
export const extraName = (name, recipe) => ownName(name, recipe) || words.extras[name];

const BRIEF_LETTERS = 12;

/** The same for a text that must fit one line, where a long name gives way to "additive". */
export const briefName = (name, recipe) =>
  extraName(name, recipe.additiveName?.length > BRIEF_LETTERS ? {} : recipe);

const isAdditive = (name) => name === 'additivePct' || name === 'additiveParts';

/** A field's label. The additive's is its own name, if it has one. */
export const fieldLabel = (name, recipe) =>
  (isAdditive(name) && ownName('additive', recipe)) || strings.fields[name];

/** The same within a line that says what a form waits for. */
export const fieldNoun = (name, recipe) =>
  isAdditive(name) ? briefName('additive', recipe) : strings.fields[name].toLowerCase();

/** The unit that follows a calculation's field, which holds this text. */
export const suffixOf = (name, input, text) =>
  name === 'kits' ? words.kits(text) : INPUT_FIELDS[name].unit(input);

/** Thinner in parts is written as data sheets do, as the third figure of the ratio. */
export const isInRatio = (name, recipe) =>
  name === 'thinner' && recipe.thinnerParts > 0 && recipe.hardenerParts > 0 && recipe.baseParts > 0;

export const joinParts = (parts, mark) => parts.map((each) => formatNumber(each, mark)).join(' : ');

/** "2 : 1" or "4 : 1 : 1". */
export function describeParts(recipe, mark) {
  const { baseParts, hardenerParts, thinnerParts } = recipe;
  if (baseParts === null || hardenerParts === null) return null;
  if (hardenerParts === 0) return words.singleComponent;
  const third = isInRatio('thinner', recipe) ? [thinnerParts] : [];
  return joinParts([baseParts, hardenerParts, ...third], mark);
}

/** "5 %" or "12 parts". */
export const describeShare = (name, recipe, mark) =>
  words.quantity(formatNumber(numberOf(name, recipe), mark), measureOf(name, recipe));

/** "5 % thinner", "12 parts Sand" or "no thinner". */
export function describeExtra(name, recipe, mark) {
  const [number, measure] = [numberOf(name, recipe), measureOf(name, recipe)];
  if (number === null) return null;
  if (number === 0) return words.none(extraName(name, recipe));
  const phrase = `${describeShare(name, recipe, mark)} ${extraName(name, recipe)}`;
  // With no ratio on show, parts would be on no scale.
  return measure === 'parts' && recipe.hardenerParts === 0 && recipe.baseParts !== null
    ? `${phrase} ${words.toBaseParts(formatNumber(recipe.baseParts, mark))}`
    : phrase;
}

/** A phrase for each of thinner and additive that the ratio does not show. */
export const describeExtras = (recipe, mark) =>
  extrasIn(recipe)
    .filter((name) => !isInRatio(name, recipe))
    .map((name) => describeExtra(name, recipe, mark));

/** A typed number of a calculation with its unit, such as "3.3 kg" or "2 kits"; null if it is empty. */
export function describeTyped(name, input, mark) {
  if (input[name] === null) return null;
  const number = formatNumber(input[name], mark);
  return `${number} ${suffixOf(name, input, number)}`;
}

export const describeArea = (input, mark) =>
  isByArea(input) ? describeTyped(amountFieldOf(input), input, mark) : null;

export const describeThickness = ({ coverageThickness, thicknessUnit }, mark) =>
  coverageThickness && `${formatNumber(coverageThickness, mark)} ${thicknessUnit}`;

/** "0.3 kg/m²", or "1.9 kg/m² at 1 mm". */
export function describeCoverageValue(recipe, mark) {
  if (recipe.coveragePerCoat === null) return null;
  const rate = `${formatNumber(recipe.coveragePerCoat, mark)} ${recipe.coverageUnit}`;
  return words.at(rate, describeThickness(recipe, mark));
}

export function describeConvertedCoverage(recipe, mark) {
  const { value, unit } = convertCoverage(recipe);
  return `${withMark(threeDigits(value), mark)} ${unit}`;
}

export const describeKitSize = ({ kitSize, kitUnit }, mark) =>
  `${formatNumber(kitSize, mark)} ${kitUnit}`;

/** "30 kg kit", or "47 kg kit with Powder". */
export const describeKit = (recipe, mark) =>
  recipe.kitSize &&
  words.kit(describeKitSize(recipe, mark), recipe.additiveInKit && extraName('additive', recipe));

/** A sentence on what a kit holds. */
export const describeKitContents = (recipe) =>
  words.kitHolds(
    hasExtra('additive', recipe) && extraName('additive', recipe),
    recipe.additiveInKit,
  );

/** A sentence on what the coverage counts; null if the recipe adds nothing. */
export function describeCounted(recipe) {
  const named = (answer) =>
    extrasIn(recipe)
      .filter((name) => isCounted(name, recipe) === answer)
      .map((name) => extraName(name, recipe));
  return extrasIn(recipe).length > 0 ? words.counted(named(true), named(false)) : null;
}

/** "thinner on top" or "Sand in the coverage"; null if nobody has said. */
export const describeAnswer = (name, recipe) =>
  isCounted(name, recipe) === null
    ? null
    : words.answer(extraName(name, recipe), isCounted(name, recipe));
