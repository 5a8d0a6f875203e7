import { CUSTOM, clearOtherUnits, withChanges } from '../forms/recipeForm';
import { editedFields } from '../materials/materialEdit';
import { COMPONENTS } from '../mix/mix';
import { EXTRAS, shareField } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { describeMeasure } from '../words/describe';
import { isolate } from '../words/isolate';
import { strings } from '../words/strings';
import { NO_AMOUNTS, blankForm, carryAmounts, followGiven, modeFor } from './calculatorForm';

// Each step takes a Calculation, and returns those of its properties that change.

/**
 * @typedef {object} Calculation
 * @property {object} material The chosen one, or CUSTOM.
 * @property {object} form What is typed and picked.
 * @property {?object} ownCustom Custom's form, while a material or a record's recipe is on show.
 * @property {?string} notice Why the calculation is not what the user might expect.
 * @property {?{projectName, colorCode}} job Of the record that it was recalculated from.
 * @property {boolean} wasAway Whether its changes to the material's recipe are over an hour old.
 */

const { notices } = strings.calculator;
const SETTLED = { notice: null, job: null, wasAway: false };

export const newCalculation = (material, mode, mark) => ({
  material,
  form: blankForm(material, mode, mark),
  ownCustom: material === CUSTOM ? null : blankForm(CUSTOM, mode, mark),
  ...SETTLED,
});

export const edit = ({ form }, changes) => ({
  form: withChanges(form, { ...followGiven(form, changes), ...changes }),
});

/** Shows another recipe, and puts Custom's own aside. */
export const visit = (calculation, material, form) => ({
  material,
  form,
  ownCustom: calculation.ownCustom ?? calculation.form,
  ...SETTLED,
});

/** Back to Custom's own recipe, with no amount. */
export const ownCustom = ({ form, ownCustom: own }) => ({
  material: CUSTOM,
  form: { ...own, ...NO_AMOUNTS, given: 'base', mode: form.mode },
  ownCustom: null,
  ...SETTLED,
});

export function pick(calculation, material, mark) {
  if (material.id === calculation.material.id) return {};
  const next =
    material === CUSTOM
      ? ownCustom(calculation)
      : visit(calculation, material, blankForm(material, calculation.form.mode, mark));
  return { ...next, form: carryAmounts(calculation.form, next.form) };
}

export function reset(calculation, mark) {
  const { material, form } = calculation;
  const blank = blankForm(material, form.mode, mark);
  if (material !== CUSTOM) return { form: blank, ...SETTLED };
  if (calculation.ownCustom) return ownCustom(calculation);
  const { unit, decimals, decimalsPicked } = form;
  return { form: { ...withChanges(blank, { unit }), decimals, decimalsPicked }, ...SETTLED };
}

const pickNames = (form, names) => Object.fromEntries(names.map((name) => [name, form[name]]));

/** The changes to a form that take components back to the material's shares. */
export const materialShares = (material, mark, components = COMPONENTS) =>
  pickNames(
    blankForm(material, 'total', mark),
    components.flatMap((name) => [
      ...(name in EXTRAS ? Object.values(EXTRAS[name]) : [shareField(name, material)]),
      ...(name === 'additive' ? ['additiveName'] : []),
    ]),
  );

/** What the calculator's form calls a material's fields. */
const FORM_NAMES = {
  defaultCoats: ['coats'],
  defaultWastePct: ['wastePct'],
  coverageUnit: ['coverageUnit', 'confirmedCoverage'],
};

/** Follows the chosen material, which is now `stored`, `deleted` or unreadable, and no further. */
export function follow(calculation, { stored, deleted }, mark) {
  const { material, form } = calculation;
  const name = isolate((stored ?? material).name);
  if (!stored)
    return {
      ...ownCustom(calculation),
      notice: notices.custom(notices[deleted ? 'deleted' : 'unreadable'](name)),
    };

  const own = blankForm(stored, form.mode, mark);
  if (!sameFamily(material.unit, stored.unit)) {
    const notice = notices.family(name, describeMeasure(stored.unit));
    return { material: stored, form: carryAmounts(form, own), notice };
  }
  const names = editedFields(material, stored, form)
    .flatMap((field) => FORM_NAMES[field] ?? field)
    .filter((field) => field in own);
  const next = { ...form, ...pickNames(own, names), mode: modeFor(stored, form.mode) };
  return { material: stored, form: clearOtherUnits(form, next) };
}
