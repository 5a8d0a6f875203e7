import {
  PARAMETERS,
  PARAMETER_NAMES,
  recipeDifferences,
  parametersOf,
  shaping,
} from '../fields/parameters';
import { ANSWERS, EXTRA_NAMES, isCounted, numberOf } from '../mix/recipe';
import { formatNumber } from '../numbers/decimal';
import {
  briefName,
  describeAnswer,
  describeCounted,
  describeCoverageValue,
  describeExtra,
  describeKit,
  describeKitSize,
  describeMeasure,
  describeParts,
  describeShare,
  extraName,
  isInRatio,
  joinParts,
  joinPhrases,
} from './describe';
import { strings } from './strings';

// Words for the parameters of fields/parameters.js. One without a phrase of its own gets a plain one.

const words = strings.describe;

const parameterLabel = (parameter) => strings.parameters[parameter] ?? strings.fields[parameter];

/** "ratio", "kit size" or "Sand", for within a sentence. */
export const parameterNoun = (parameter, recipe) =>
  EXTRA_NAMES.includes(parameter)
    ? extraName(parameter, recipe)
    : parameterLabel(parameter).toLowerCase();

/** The same for a text that must fit one line. */
export const briefNoun = (parameter, recipe) =>
  EXTRA_NAMES.includes(parameter) ? briefName(parameter, recipe) : parameterNoun(parameter, recipe);

const PHRASES = {
  unit: ({ unit }) => words.inUnit(strings.optionLabel(unit)),
  decimals: ({ decimals }) => words.decimals(decimals),
  ratio: describeParts,
  thinner: (recipe, mark) => describeExtra('thinner', recipe, mark),
  additive: (recipe, mark) => describeExtra('additive', recipe, mark),
  coverage: describeCoverageValue,
  additiveCounted: (recipe) => describeAnswer('additive', recipe),
  thinnerCounted: (recipe) => describeAnswer('thinner', recipe),
  kit: describeKit,
  coats: ({ coats }) => coats && words.coats(coats),
  wastePct: ({ wastePct }, mark) => wastePct !== null && words.waste(formatNumber(wastePct, mark)),
};

function plainPhrase(parameter, recipe, mark) {
  const values = PARAMETERS[parameter]
    .filter(({ name }) => recipe[name] !== null)
    .flatMap(({ name, kind, unit }) => [
      kind === 'number' ? formatNumber(recipe[name], mark) : recipe[name],
      ...(unit ? [unit(recipe)] : []),
    ]);
  return values.length > 0 && [parameterNoun(parameter, recipe), ...values].join(' ');
}

/** "4 : 1", "5 % thinner" or "3 coats". Null if the recipe has no value for it. */
const describeParameter = (parameter, recipe, mark) =>
  (PHRASES[parameter] ? PHRASES[parameter](recipe, mark) : plainPhrase(parameter, recipe, mark)) ||
  null;

/** A phrase for each of these parameters. Thinner in parts is said once, in the ratio. */
export const describeParameters = (parameters, recipe, mark) =>
  parameters
    .filter((parameter) => !(isInRatio(parameter, recipe) && parameters.includes('ratio')))
    .map(
      (parameter) =>
        describeParameter(parameter, recipe, mark) ?? words.the(parameterNoun(parameter, recipe)),
    );

function extraValue(name, recipe, mark) {
  const share = describeShare(name, recipe, mark);
  return name === 'additive' && recipe.additiveName ? `${share} ${extraName(name, recipe)}` : share;
}

function kitValue(recipe, mark) {
  if (recipe.kitSize === null) return null;
  const size = describeKitSize(recipe, mark);
  return recipe.additiveInKit === null
    ? size
    : words.withOrWithout(size, extraName('additive', recipe), recipe.additiveInKit);
}

const answerValue = (name, recipe) =>
  isCounted(name, recipe) === null ? null : words.yesOrNo(isCounted(name, recipe));

/** Under its label, a parameter needs no noun: "5 %", where its phrase is "5 % thinner". */
const VALUES = {
  unit: ({ unit }) => strings.optionLabel(unit),
  decimals: ({ decimals }) => String(decimals),
  ratio: ({ baseParts, hardenerParts }, mark) => joinParts([baseParts, hardenerParts], mark),
  thinner: (recipe, mark) => extraValue('thinner', recipe, mark),
  additive: (recipe, mark) => extraValue('additive', recipe, mark),
  additiveCounted: (recipe) => answerValue('additive', recipe),
  thinnerCounted: (recipe) => answerValue('thinner', recipe),
  kit: kitValue,
  coats: ({ coats }) => String(coats),
  wastePct: ({ wastePct }, mark) => words.quantity(formatNumber(wastePct, mark), '%'),
};

const describeValue = (parameter, recipe, mark) =>
  VALUES[parameter] ? VALUES[parameter](recipe, mark) : describeParameter(parameter, recipe, mark);

/** Two materials side by side: `{ label, texts, differs }` for each parameter that either has. */
export function describeDifferences(a, b, mark) {
  const differing = recipeDifferences(a, b);
  const recipes = [a, b].map(parametersOf);
  return PARAMETER_NAMES.flatMap((parameter) => {
    const values = recipes.map((recipe) => describeValue(parameter, recipe, mark));
    if (!values.some(Boolean)) return [];
    const texts = values.map((value) => value ?? words.notSet);
    return { label: parameterLabel(parameter), texts, differs: differing.includes(parameter) };
  });
}

/**
 * A recipe as `{ text, isChanged }` phrases: its ratio, what is added, and every other parameter that
 * is among the `shownChanges` or is said nowhere else.
 */
export function recipePhrases(input, mark, shownChanges = []) {
  const parts = describeParts(input, mark);
  const ratio = {
    text: parts && `${parts} ${describeMeasure(input.unit)}`,
    isChanged: shownChanges.some(
      (parameter) => parameter === 'ratio' || isInRatio(parameter, input),
    ),
  };
  const isListed = (parameter) => {
    if (parameter === 'ratio' || isInRatio(parameter, input)) return false;
    if (shownChanges.includes(parameter)) return true;
    if (EXTRA_NAMES.includes(parameter)) return numberOf(parameter, input) > 0;
    return !PHRASES[parameter] && shaping([parameter], input).length > 0;
  };
  const others = PARAMETER_NAMES.filter(isListed).map((parameter) => ({
    text: describeParameter(parameter, input, mark),
    isChanged: shownChanges.includes(parameter),
  }));
  return [ratio, ...others].filter(({ text }) => text);
}

export const describeRecipe = (input, mark) =>
  joinPhrases(...recipePhrases(input, mark).map(({ text }) => text));

/** What an edit changes in a material's recipe: "Thinner 5 % to 8 %. Coats 1 to 2." */
export function describeEdit(before, after, mark) {
  const edited = recipeDifferences(before, after);
  const sentences = edited
    .filter((parameter) => !ANSWERS.includes(parameter))
    .map((parameter) => {
      const values = [before, after].map((of) => describeValue(parameter, parametersOf(of), mark));
      return strings.editor.change(parameterLabel(parameter), ...values);
    });
  const isAnswered = ANSWERS.some((answer) => edited.includes(answer) && after[answer] !== null);
  return [...sentences, isAnswered && describeCounted(after)].filter(Boolean).join(' ');
}
