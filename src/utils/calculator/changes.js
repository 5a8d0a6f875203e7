import { SETTING_FIELDS } from '../fields/fields';
import {
  differences,
  pickForMaterial,
  pickSettings,
  SETTING_NAMES,
  settingsOf,
  shaping,
  withLinked,
} from '../fields/settings';
import { readField } from '../forms/form';
import { CUSTOM, clearOtherUnits } from '../forms/recipeForm';
import { withMaterialChanges } from '../materials/materialForm';
import { ANSWERS } from '../mix/recipe';
import { blankForm } from './calculatorForm';

// A calculation is a material and today's changes to it.

/** The values of a form's settings, whichever mode it is in. One that cannot be read is null. */
export function settingsIn(form, mark) {
  const { mode, given } = form;
  const values = { mode, given };
  for (const name in SETTING_FIELDS) {
    values[name] = readField(SETTING_FIELDS[name], name, form, mark).value;
  }
  return values;
}

/** An answer is a change only if it reverses what the material says of the same component. */
const reverses = (answer, today, material) =>
  material[answer] !== null &&
  today[answer] !== null &&
  (answer !== 'additiveCounted' || today.additiveName === material.additiveName);

/** The settings in which `today`, from settingsIn, differs from the material. */
export function changesIn(today, material) {
  if (material === CUSTOM) return [];
  return differences(today, settingsOf(material)).filter(
    (setting) => !ANSWERS.includes(setting) || reverses(setting, today, material),
  );
}

/** The `changed` settings, in the groups that one tap takes back together. */
export function waysBack({ changed, today, material }) {
  const own = settingsOf(material);
  const ways = new Map();
  for (const setting of changed) {
    const settings = withLinked([setting], today, own).filter((each) => changed.includes(each));
    ways.set(settings[0], settings);
  }
  return [...ways.values()];
}

/** The form with these settings as the material has them. */
export function takenBack({ form, material }, settings, mark) {
  const linked = withLinked(settings, settingsIn(form, mark), settingsOf(material));
  const own = blankForm(material, form.mode, mark);
  return clearOtherUnits(form, { ...form, ...pickSettings(linked, own) });
}

/** An editor's `form`, with those settings of a calculation that are on its screen. */
export const withSettingsOnScreen = (editorForm, { form, input, changed }) => ({
  ...withMaterialChanges(editorForm, pickForMaterial(shaping(SETTING_NAMES, input), form)),
  decimals: input.decimals,
  decimalsPicked: form.decimalsPicked && !changed.includes('unit'),
});
