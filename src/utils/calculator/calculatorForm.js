import { AMOUNT_FIELDS, INPUT_FIELDS } from '../fields/fields';
import { defaultsOf, pickFields } from '../fields/kinds';
import { readField, toForm } from '../forms/form';
import { CUSTOM, clearOtherUnits, recipeForm } from '../forms/recipeForm';
import { isByArea } from '../mix/modes';

export const NO_AMOUNTS = defaultsOf(AMOUNT_FIELDS);

/** Whether a material can be calculated in a mode. Custom's coverage is typed in the calculator. */
export const offersMode = (material, mode) =>
  !isByArea({ mode }) || material === CUSTOM || material.coveragePerCoat !== null;

export const modeFor = (material, mode) =>
  offersMode(material, mode) ? mode : INPUT_FIELDS.mode.default;

/** A material's own values, with no amount. */
export function blankForm(material, mode, mark) {
  const { defaultCoats: coats, defaultWastePct: wastePct } = material;
  return {
    ...toForm(INPUT_FIELDS, { ...defaultsOf(INPUT_FIELDS), coats, wastePct }, mark),
    ...recipeForm(material, mark),
    mode: modeFor(material, mode),
  };
}

/** `next` with those amounts of `form` that mean the same in it. It starts from base again. */
export const carryAmounts = (form, next) =>
  clearOtherUnits(form, {
    ...next,
    ...pickFields(AMOUNT_FIELDS, form),
    given: 'base',
    hardenerAmount: null,
  });

/** Whether Base mode can start from the hardener: not while the ratio has none. */
export const hasHardener = (form, mark) =>
  readField(INPUT_FIELDS.hardenerParts, 'hardenerParts', form.hardenerParts, mark).value !== 0;

/** What else a user's changes bring about: an amount of base is never taken for one of hardener. */
export function followGiven(form, changes) {
  if ('given' in changes && changes.given !== form.given) {
    return { baseAmount: null, hardenerAmount: null };
  }
  const leavesMode = 'mode' in changes && changes.mode !== form.mode;
  return leavesMode || 'baseAmount' in changes ? { given: 'base', hardenerAmount: null } : {};
}
