import { SETTING_FIELDS } from '../fields/fields';
import {
  differences,
  pickForMaterial,
  pickSettings,
  SETTINGS,
  SETTING_NAMES,
  settingsOf,
  shaping,
  withLinked,
} from '../fields/settings';
import { readField } from '../forms/form';
import { CUSTOM, clearOtherUnits, withChanges } from '../forms/recipeForm';
import { answerHolds, answerTouches, basisForOf } from '../mix/basis';
import { blankForm } from './calculatorForm';

// A calculation is a material and today's changes to it.

/** The values of a form's settings, whichever mode it is in. One that cannot be read is null. */
export function settingsIn(form, mark) {
  const { mode, given, basisFor, kitRatio } = form;
  const values = { mode, given, basisFor, kitRatio };
  for (const name in SETTING_FIELDS) {
    values[name] = readField(SETTING_FIELDS[name], name, form, mark).value;
  }
  return values;
}

/** Whether today's answer reverses what the material says of a component. Any other is no change. */
const overrules = (today, material) =>
  material.coverageBasis !== null &&
  today.coverageBasis !== material.coverageBasis &&
  answerHolds(today.basisFor, today) &&
  answerTouches(basisForOf(material), today);

/** The material's answer about the coverage as changes to a form, if it holds for these settings. */
function materialsAnswer(material, today) {
  const { coverageBasis } = material;
  const basisFor = coverageBasis && basisForOf(material);
  return answerHolds(basisFor, today) ? { coverageBasis, basisFor } : null;
}

/** Where the form's own answer does not hold, the material's may. */
export function withAnswer(form, material, mark) {
  if (material.coverageBasis === null || form.basisFor === basisForOf(material)) return form;
  const today = settingsIn(form, mark);
  return answerHolds(form.basisFor, today)
    ? form
    : { ...form, ...materialsAnswer(material, today) };
}

/** The settings in which `today`, from settingsIn, differs from the material. */
export function changesIn(today, material) {
  if (material === CUSTOM) return [];
  return differences(today, settingsOf(material)).filter(
    (setting) => setting !== 'coverageBasis' || overrules(today, material),
  );
}

/** The field that stands for a changed setting: `hardenerParts` if 4 : 1 has become 4 : 2. */
function leadingField(setting, today, own) {
  const typed = SETTINGS[setting].filter(({ name }) => name in SETTING_FIELDS);
  const numbers = typed.filter(({ kind, optional }) => kind === 'number' && !optional);
  const differing = numbers.find(({ name }) => today[name] !== own[name]);
  return (differing ?? numbers[0] ?? typed[typed.length - 1]).name;
}

/**
 * The ways back from the `changed` settings: the `settings` that one tap takes back together, and
 * the `field` that stands for them.
 */
export function waysBack({ changed, today, material }) {
  const own = settingsOf(material);
  const ways = new Map();
  for (const setting of changed) {
    const settings = withLinked([setting], today, own).filter((each) => changed.includes(each));
    ways.set(settings[0], { settings, field: leadingField(settings[0], today, own) });
  }
  return [...ways.values()];
}

/** The form with these settings as the material has them. */
export function takenBack({ form, material }, settings, mark) {
  const today = settingsIn(form, mark);
  const own = blankForm(material, form.mode, mark);
  const next = { ...form, ...pickSettings(withLinked(settings, today, settingsOf(material)), own) };
  // An answer that was given for today's sand goes with the sand.
  const answer =
    !materialsAnswer(material, today) && materialsAnswer(material, settingsIn(next, mark));
  return withAnswer(clearOtherUnits(form, { ...next, ...answer }), material, mark);
}

/** An editor's `form`, with those settings of a calculation that are on its screen. */
export const withSettingsOnScreen = (editorForm, { form, input, changed }) => ({
  ...withChanges(editorForm, { unit: form.unit }),
  ...pickForMaterial(shaping(SETTING_NAMES, input), form),
  decimals: input.decimals,
  decimalsPicked: form.decimalsPicked && !changed.includes('unit'),
});
