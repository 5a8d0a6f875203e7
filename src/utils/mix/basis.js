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

const isNamedIn = (basisFor) => (component) => basisFor?.split('\n').includes(component) === true;

/** Whether an answer that was given for `basisFor` holds for this recipe. */
export const answerHolds = (basisFor, recipe) =>
  basisForOf(recipe).split('\n').every(isNamedIn(basisFor));

/** Whether it says anything of this recipe's components. */
export const answerTouches = (basisFor, recipe) => componentsOf(recipe).some(isNamedIn(basisFor));
