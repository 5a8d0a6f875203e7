import { exact } from '../numbers/decimal';

// A recipe is what a material and a calculation have in common: everything but the amount.

const fieldsOf = (name) => ({
  measure: `${name}Measure`,
  '%': `${name}Pct`,
  parts: `${name}Parts`,
  counted: `${name}Counted`,
});

/**
 * What goes into base + hardener, and its fields: the measure, the number for each measure, and
 * whether the coverage counts it. That is false if it goes on top, and null until somebody has said.
 */
export const EXTRAS = { thinner: fieldsOf('thinner'), additive: fieldsOf('additive') };

export const EXTRA_NAMES = Object.keys(EXTRAS);

/** The fields that answer what a coverage counts. */
export const ANSWERS = EXTRA_NAMES.map((name) => EXTRAS[name].counted);

export const MEASURES = ['%', 'parts'];

export const measureOf = (name, recipe) => recipe[EXTRAS[name].measure];

/** The field that holds a component's share of a recipe, or of a recipe's form. */
export const shareField = (name, recipe) =>
  name in EXTRAS ? EXTRAS[name][measureOf(name, recipe)] : `${name}Parts`;

export const numberOf = (name, recipe) => recipe[shareField(name, recipe)];

export const hasExtra = (name, recipe) => numberOf(name, recipe) > 0;

/** Which of thinner and additive the recipe has. */
export const extrasIn = (recipe) => EXTRA_NAMES.filter((name) => hasExtra(name, recipe));

export const allParts = (recipe) => exact(recipe.baseParts).add(exact(recipe.hardenerParts));

/** Whether all four shares could be read. */
export const hasShares = (recipe) =>
  ['base', 'hardener', ...EXTRA_NAMES].every((name) => numberOf(name, recipe) !== null);

/** How much of each amount goes with 1 of base + hardener, as exact fractions. */
export function sharesOf(recipe) {
  const parts = allParts(recipe);
  const shareOf = (name) =>
    exact(numberOf(name, recipe)).div(measureOf(name, recipe) === '%' ? 100 : parts);
  const base = exact(recipe.baseParts).div(parts);
  const [thinner, additive] = EXTRA_NAMES.map(shareOf);
  const grandTotal = thinner.add(additive).add(1);
  return { base, hardener: base.neg().add(1), thinner, additive, grandTotal };
}

/** 2 : 1 and 100 : 50 are the same ratio. */
export const sameRatio = (a, b) =>
  exact(a.baseParts)
    .mul(exact(b.hardenerParts))
    .equals(exact(b.baseParts).mul(exact(a.hardenerParts)));

export const isCounted = (name, recipe) => recipe[EXTRAS[name].counted];

/** Whether the recipe has a coverage, and says of all that is added whether that counts it. */
export const tellsArea = (recipe) =>
  recipe.coveragePerCoat !== null &&
  extrasIn(recipe).every((name) => isCounted(name, recipe) !== null);
