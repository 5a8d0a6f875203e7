import { INPUT_FIELDS, JOB_FIELDS } from '../fields/fields';
import { defaultsOf } from '../fields/kinds';
import { parametersOf } from '../fields/parameters';
import { readField, toForm } from '../forms/form';
import { CUSTOM, recipeForm } from '../forms/recipeForm';
import { STARTS, isByArea } from '../mix/modes';

export const NO_AMOUNTS = defaultsOf(JOB_FIELDS);

/** Whether a material can be calculated in a mode. Custom's coverage is typed in the calculator. */
export const offersMode = (material, mode) =>
  !isByArea({ mode }) || material === CUSTOM || material.coveragePerCoat !== null;

/** A material's own values, with no amount. */
export const blankForm = (material, mode, mark) => ({
  ...toForm(INPUT_FIELDS, { ...defaultsOf(INPUT_FIELDS), ...parametersOf(material) }, mark),
  ...recipeForm(material, mark),
  mode: offersMode(material, mode) ? mode : INPUT_FIELDS.mode.default,
});

/** Custom as it is at the first start, so that one typed number shows what the app does. */
export const sampleForm = (mode, mark) => ({
  ...blankForm(CUSTOM, mode, mark),
  baseParts: '2',
  hardenerParts: '1',
  hasSampleRatio: true,
});

/** What Base mode can start from with this form. */
export function startsFor(form, mark) {
  const hasHardener =
    readField(INPUT_FIELDS.hardenerParts, 'hardenerParts', form, mark).value !== 0;
  return ['base', hasHardener && 'hardener', form.kitSize && 'kits'].filter(Boolean);
}

const NO_START = Object.fromEntries(Object.values(STARTS).map((name) => [name, null]));

/** Sets "I have". A change clears the amount, so that 5 kg of base never becomes 5 kits. */
export const startingFrom = (given, form) =>
  given === form.given ? form : { ...form, ...NO_START, given };
