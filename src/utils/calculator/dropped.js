import { JOB_FIELDS } from '../fields/fields';
import { differences, settingsOf } from '../fields/settings';
import { CUSTOM } from '../forms/recipeForm';
import { ANSWERS } from '../mix/recipe';
import { suffixOf } from '../words/describe';
import { describeSettings } from '../words/describeSettings';
import { changesIn, settingsIn } from './changes';

/** The settings that the user typed: a material's changes, or all that Custom holds. */
function typedSettings(today, material) {
  if (material !== CUSTOM) return changesIn(today, material);
  // An answer goes with its coverage, and needs no mention of its own.
  return differences(today, settingsOf(CUSTOM)).filter(
    (setting) => !['decimals', ...ANSWERS].includes(setting),
  );
}

/** Phrases for the typed work that a step from one Calculation to the next takes away. */
export function describeDropped(before, after, mark) {
  const { form } = before;
  const amounts = Object.keys(JOB_FIELDS)
    .filter((name) => form[name]?.trim() && form[name] !== after.form[name])
    .map((name) => `${form[name].trim()} ${suffixOf(name, form, form[name])}`);
  if (after.ownCustom === form) return amounts;

  const today = settingsIn(form, mark);
  const gone = differences(today, settingsIn(after.form, mark));
  const typed = typedSettings(today, before.material).filter((setting) => gone.includes(setting));
  return [...amounts, ...describeSettings(typed, today, mark)];
}
