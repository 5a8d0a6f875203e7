import { PARAMETER_FIELDS } from '../fields/fields';
import {
  differences,
  differingFields,
  keptThroughEdit,
  pickForMaterial,
  pickParameters,
  PARAMETER_NAMES,
  parametersOf,
  shaping,
  withLinked,
} from '../fields/parameters';
import { readField } from '../forms/form';
import { CUSTOM, clearOtherUnits } from '../forms/recipeForm';
import { withMaterialChanges } from '../materials/materialForm';
import { ANSWERS, EXTRAS, extrasIn } from '../mix/recipe';
import { blankForm } from './calculatorForm';

// A calculation is a material and today's changes to it.

/** The values of a form's parameters, whichever mode it is in. One that cannot be read is null. */
export function parametersIn(form, mark) {
  const { mode, given } = form;
  const values = { mode, given };
  for (const name in PARAMETER_FIELDS) {
    values[name] = readField(PARAMETER_FIELDS[name], name, form, mark).value;
  }
  return values;
}

/** An answer is a change only if it reverses what the material says of the same component. */
const reverses = (answer, recipe, material) =>
  material[answer] !== null &&
  recipe[answer] !== null &&
  (answer !== 'additiveCounted' || recipe.additiveName === material.additiveName);

const changesFrom = (own, recipe) =>
  differences(recipe, own).filter(
    (parameter) => !ANSWERS.includes(parameter) || reverses(parameter, recipe, own),
  );

/** The parameters in which `recipe`, from parametersIn, differs from the material. */
export const changesIn = (recipe, material) =>
  material === CUSTOM ? [] : changesFrom(parametersOf(material), recipe);

/**
 * Today's changes that an edit of the material from `before` to `after` ends, although none of
 * their fields was edited: 3 : 1 ends with a new thinner in parts.
 */
export function endedUnasked(before, after, recipe) {
  const kept = keptThroughEdit(before, after, recipe);
  const isEdited = ({ name }) => before[name] !== after[name];
  return changesFrom(before, recipe).filter(
    (parameter) =>
      !kept.includes(parameter) && !differingFields(parameter, before, recipe).some(isEdited),
  );
}

/** The `shownChanges`, in the groups that one tap takes back together. */
export function waysBack({ shownChanges, recipe, material }) {
  const own = parametersOf(material);
  const ways = new Map();
  for (const parameter of shownChanges) {
    const parameters = withLinked([parameter], recipe, own).filter((each) =>
      shownChanges.includes(each),
    );
    ways.set(parameters[0], parameters);
  }
  return [...ways.values()];
}

/** The form with these parameters as the material has them. */
export function takenBack({ form, material }, parameters, mark) {
  const linked = withLinked(parameters, parametersIn(form, mark), parametersOf(material));
  const own = blankForm(material, form.mode, mark);
  return clearOtherUnits(form, { ...form, ...pickParameters(linked, own) });
}

/** These belong to the job, and are not saved over a material's. */
const OF_THE_JOB = ['unit', 'coats', 'wastePct'];

/** An editor's `form`, with the parameters that a calculation has on screen, and their answers. */
export function withParametersOnScreen(editorForm, { material, form, input }) {
  const answers = extrasIn(input).map((name) => EXTRAS[name].counted);
  const onScreen = [...shaping(PARAMETER_NAMES, input), ...answers];
  const taking = (parameters) => withMaterialChanges(editorForm, pickForMaterial(parameters, form));
  return material === CUSTOM
    ? { ...taking([...onScreen, 'decimals']), decimalsPicked: form.decimalsPicked }
    : taking(onScreen.filter((parameter) => !OF_THE_JOB.includes(parameter)));
}
