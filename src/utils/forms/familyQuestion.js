import { RECIPE_FIELDS } from '../fields/fields';
import { pickParameters } from '../fields/parameters';
import { describeMeasure, describeParts } from '../words/describe';
import { describeParameters, parameterNoun } from '../words/describeParameters';
import { strings } from '../words/strings';
import { readForm } from './form';
import { emptiedByUnit } from './recipeForm';

/** These have units of their own, which the other family lacks. */
const NEVER_KEPT = ['coverage', 'kit'];

/**
 * The `question` before a form goes from weight to volume or back, and the part of the form that
 * may be `kept`. Null if going to `unit` empties nothing.
 */
export function familyQuestion(form, unit, mark) {
  const emptied = emptiedByUnit(form, unit);
  if (emptied.length === 0) return null;
  const { values } = readForm(RECIPE_FIELDS, form, mark);
  const shares = emptied.filter((parameter) => !NEVER_KEPT.includes(parameter));
  const question = strings.form.confirmFamily({
    measure: describeMeasure(unit),
    ratio: values.hardenerParts > 0 && describeParts(values, mark),
    shares: describeParameters(shares, values, mark),
    lost: emptied
      .filter((parameter) => NEVER_KEPT.includes(parameter))
      .map((parameter) => parameterNoun(parameter, values)),
  });
  return { question, kept: pickParameters(shares, form) };
}
