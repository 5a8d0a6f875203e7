import { SETTINGS, recipeDifferences, settingsOf, shaping } from '../fields/settings';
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

// Words for the settings of fields/settings.js. One without a phrase of its own gets a plain one.

const words = strings.describe;

const settingLabel = (setting) => strings.settings[setting] ?? strings.fields[setting];

/** "ratio", "kit size" or "Sand", for within a sentence. */
export const settingNoun = (setting, recipe) =>
  EXTRA_NAMES.includes(setting) ? extraName(setting, recipe) : settingLabel(setting).toLowerCase();

/** The same for a text that must fit one line. */
export const briefNoun = (setting, recipe) =>
  EXTRA_NAMES.includes(setting) ? briefName(setting, recipe) : settingNoun(setting, recipe);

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

function plainPhrase(setting, recipe, mark) {
  const values = SETTINGS[setting]
    .filter(({ name }) => recipe[name] !== null)
    .flatMap(({ name, kind, unit }) => [
      kind === 'number' ? formatNumber(recipe[name], mark) : recipe[name],
      ...(unit ? [unit(recipe)] : []),
    ]);
  return values.length > 0 && [settingNoun(setting, recipe), ...values].join(' ');
}

/** "4 : 1", "5 % thinner" or "3 coats". Null if the recipe has no value for it. */
const describeSetting = (setting, recipe, mark) =>
  (PHRASES[setting] ? PHRASES[setting](recipe, mark) : plainPhrase(setting, recipe, mark)) || null;

/** A phrase for each of these settings. Thinner in parts is said once, in the ratio. */
export const describeSettings = (settings, recipe, mark) =>
  settings
    .filter((setting) => !(isInRatio(setting, recipe) && settings.includes('ratio')))
    .map(
      (setting) =>
        describeSetting(setting, recipe, mark) ?? words.the(settingNoun(setting, recipe)),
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

/** Under its label, a setting needs no noun: "5 %", where its phrase is "5 % thinner". */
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

const describeValue = (setting, recipe, mark) =>
  VALUES[setting] ? VALUES[setting](recipe, mark) : describeSetting(setting, recipe, mark);

/** Two materials side by side: `{ label, texts, differs }` for each setting that either has. */
export function describeDifferences(a, b, mark) {
  const differing = recipeDifferences(a, b);
  const recipes = [a, b].map(settingsOf);
  return Object.keys(SETTINGS).flatMap((setting) => {
    const values = recipes.map((recipe) => describeValue(setting, recipe, mark));
    if (!values.some(Boolean)) return [];
    const texts = values.map((value) => value ?? words.notSet);
    return { label: settingLabel(setting), texts, differs: differing.includes(setting) };
  });
}

/**
 * A recipe as `{ text, changed }` phrases: its ratio, what is added, and every other setting that
 * is `changed` from the material's or is said nowhere else.
 */
export function recipePhrases(input, mark, changed = []) {
  const parts = describeParts(input, mark);
  const ratio = {
    text: parts && `${parts} ${describeMeasure(input.unit)}`,
    changed: changed.some((setting) => setting === 'ratio' || isInRatio(setting, input)),
  };
  const isListed = (setting) => {
    if (setting === 'ratio' || isInRatio(setting, input)) return false;
    if (changed.includes(setting)) return true;
    if (EXTRA_NAMES.includes(setting)) return numberOf(setting, input) > 0;
    return !PHRASES[setting] && shaping([setting], input).length > 0;
  };
  const others = Object.keys(SETTINGS)
    .filter(isListed)
    .map((setting) => ({
      text: describeSetting(setting, input, mark),
      changed: changed.includes(setting),
    }));
  return [ratio, ...others].filter(({ text }) => text);
}

export const describeRecipe = (input, mark) =>
  joinPhrases(...recipePhrases(input, mark).map(({ text }) => text));

/** What an edit changes in a material's recipe: "Thinner 5 % to 8 %. Coats 1 to 2." */
export function describeEdit(before, after, mark) {
  const edited = recipeDifferences(before, after);
  const sentences = edited
    .filter((setting) => !ANSWERS.includes(setting))
    .map((setting) => {
      const values = [before, after].map((of) => describeValue(setting, settingsOf(of), mark));
      return strings.editor.change(settingLabel(setting), ...values);
    });
  const isAnswered = ANSWERS.some((answer) => edited.includes(answer) && after[answer] !== null);
  return [...sentences, isAnswered && describeCounted(after)].filter(Boolean).join(' ');
}
