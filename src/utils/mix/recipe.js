import { exact } from '../numbers/decimal';

// A recipe is what a material and a calculation have in common: everything but the amount.

/** What goes into base + hardener, and its fields: the measure, and the number for each measure. */
export const EXTRAS = {
  thinner: { measure: 'thinnerMeasure', '%': 'thinnerPct', parts: 'thinnerParts' },
  additive: { measure: 'additiveMeasure', '%': 'additivePct', parts: 'additiveParts' },
};

export const EXTRA_NAMES = Object.keys(EXTRAS);
export const MEASURES = ['%', 'parts'];

export const measureOf = (name, recipe) => recipe[EXTRAS[name].measure];

/** The field that holds a component's share of a recipe, or of a recipe's form. */
export const shareField = (name, recipe) =>
  name in EXTRAS ? EXTRAS[name][measureOf(name, recipe)] : `${name}Parts`;

export const numberOf = (name, recipe) => recipe[shareField(name, recipe)];

/** Which of thinner and additive the recipe has. */
export const extrasIn = (recipe) => EXTRA_NAMES.filter((name) => numberOf(name, recipe) > 0);

export const allParts = (recipe) => exact(recipe.baseParts).add(exact(recipe.hardenerParts));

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

/** Whether it matters what the coverage counts, and nobody has said. */
export const lacksBasis = (recipe) =>
  recipe.coverageBasis === null && recipe.coveragePerCoat !== null && extrasIn(recipe).length > 0;
