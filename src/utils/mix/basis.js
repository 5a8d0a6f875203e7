import { extrasIn, measureOf } from './recipe';

// An answer about what a coverage counts holds for the components that it named. "It leaves the
// thinner out" says nothing of nine parts of sand.

const componentsOf = (recipe) =>
  extrasIn(recipe).map((name) =>
    name === 'additive'
      ? JSON.stringify([measureOf(name, recipe), String(recipe.additiveName ?? '').trim()])
      : name,
  );

/** What an answer for this recipe is about, a line each. With nothing added, that is thinner. */
export const basisForOf = (recipe) => componentsOf(recipe).join('\n') || 'thinner';

/** Whether an answer that was given for `basisFor` holds for this recipe. */
export function answerHolds(basisFor, recipe) {
  const named = basisFor?.split('\n') ?? [];
  return basisForOf(recipe)
    .split('\n')
    .every((component) => named.includes(component));
}
