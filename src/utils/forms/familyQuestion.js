import { RECIPE_FIELDS } from '../fields/fields';
import { pickSettings } from '../fields/settings';
import { describeMeasure, describeParts } from '../words/describe';
import { describeSettings, settingNoun } from '../words/describeSettings';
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
  const shares = emptied.filter((setting) => !NEVER_KEPT.includes(setting));
  const question = strings.form.confirmFamily({
    measure: describeMeasure(unit),
    ratio: values.hardenerParts > 0 && describeParts(values, mark),
    shares: describeSettings(shares, values, mark),
    lost: emptied
      .filter((setting) => NEVER_KEPT.includes(setting))
      .map((setting) => settingNoun(setting, values)),
  });
  return { question, kept: pickSettings(shares, form) };
}
