import { JOB_FIELDS } from '../fields/fields';
import { differences, parametersOf } from '../fields/parameters';
import { CUSTOM } from '../forms/recipeForm';
import { ANSWERS } from '../mix/recipe';
import { suffixOf } from '../words/describe';
import { describeParameters } from '../words/describeParameters';
import { changesIn, parametersIn } from './changes';

/** The parameters that the user typed: a material's changes, or all that Custom holds. */
function typedParameters(recipe, material) {
  if (material !== CUSTOM) return changesIn(recipe, material);
  // An answer goes with its coverage, and needs no mention of its own.
  return differences(recipe, parametersOf(CUSTOM)).filter(
    (parameter) => !['decimals', ...ANSWERS].includes(parameter),
  );
}

/** Phrases for the typed work that a step from one Calculation to the next takes away. */
export function describeDropped(before, after, mark) {
  const { form } = before;
  const amounts = Object.keys(JOB_FIELDS)
    .filter((name) => form[name]?.trim() && form[name] !== after.form[name])
    .map((name) => `${form[name].trim()} ${suffixOf(name, form, form[name])}`);
  if (after.ownCustom === form) return amounts;

  const recipe = parametersIn(form, mark);
  const gone = differences(recipe, parametersIn(after.form, mark));
  const typed = typedParameters(recipe, before.material).filter((parameter) =>
    gone.includes(parameter),
  );
  return [...amounts, ...describeParameters(typed, recipe, mark)];
}
