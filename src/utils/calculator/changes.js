import { SETTING_FIELDS } from '../fields/fields';
import {
  differences,
  differingFields,
  keptThroughEdit,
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
import { ANSWERS, EXTRAS, extrasIn } from '../mix/recipe';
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

const changesFrom = (own, today) =>
  differences(today, own).filter(
    (setting) => !ANSWERS.includes(setting) || reverses(setting, today, own),
  );

/** The settings in which `today`, from settingsIn, differs from the material. */
export const changesIn = (today, material) =>
  material === CUSTOM ? [] : changesFrom(settingsOf(material), today);

/**
 * Today's changes that an edit of the material from `before` to `after` ends, although none of
 * their fields was edited: 3 : 1 ends with a new thinner in parts.
 */
export function endedUnasked(before, after, today) {
  const kept = keptThroughEdit(before, after, today);
  const isEdited = ({ name }) => before[name] !== after[name];
  return changesFrom(before, today).filter(
    (setting) => !kept.includes(setting) && !differingFields(setting, before, today).some(isEdited),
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

/** These belong to the job, and are not saved over a material's. */
const OF_THE_JOB = ['unit', 'coats', 'wastePct'];

/** An editor's `form`, with the settings that a calculation has on screen, and their answers. */
export function withSettingsOnScreen(editorForm, { material, form, input }) {
  const answers = extrasIn(input).map((name) => EXTRAS[name].counted);
  const onScreen = [...shaping(SETTING_NAMES, input), ...answers];
  const taking = (settings) => withMaterialChanges(editorForm, pickForMaterial(settings, form));
  return material === CUSTOM
    ? { ...taking([...onScreen, 'decimals']), decimalsPicked: form.decimalsPicked }
    : taking(onScreen.filter((setting) => !OF_THE_JOB.includes(setting)));
}
