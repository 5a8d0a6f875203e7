import { AMOUNT_FIELDS, JOB_FIELDS } from '../fields/fields';
import { pickFields } from '../fields/kinds';
import { PARAMETERS, keptThroughEdit, pickParameters } from '../fields/parameters';
import { CUSTOM, clearOtherUnits, typedField, withChanges } from '../forms/recipeForm';
import { isByKits } from '../mix/modes';
import { sameFamily } from '../mix/units';
import { describeParameters } from '../words/describeParameters';
import { NO_AMOUNTS, blankForm, sampleForm, startingFrom } from './calculatorForm';
import { changesIn, endedUnasked, parametersIn } from './changes';

// Each step takes a Calculation, and returns those of its properties that change.

/**
 * @typedef {object} Calculation
 * @property {object} material The chosen one, or CUSTOM.
 * @property {object} form What is typed and picked.
 * @property {?object} ownCustom Custom's form, while a material or a record's recipe is on show.
 * @property {?{reason, id, name, ended}} notice Why it is not as the user might expect.
 * @property {?{projectName, colorCode}} job Of the record that it was recalculated from.
 * @property {string[]} stale The changed parameters that are over an hour old.
 * @property {?string} lastTyped The field that the last step typed in. It is not remembered.
 */

const SETTLED = { notice: null, job: null, stale: [] };

export const newCalculation = (material, mode, mark) => ({
  material,
  form: material === CUSTOM ? sampleForm(mode, mark) : blankForm(material, mode, mark),
  ownCustom: material === CUSTOM ? null : sampleForm(mode, mark),
  ...SETTLED,
});

/** "I have" goes back to Base with a tap on any mode, and when a base amount is typed. */
function givenAfter(form, changes) {
  const returnsToBase = 'mode' in changes || 'baseAmount' in changes;
  return changes.given ?? (returnsToBase ? 'base' : form.given);
}

export function edit({ form, stale, lastTyped }, changes) {
  const next = withChanges(startingFrom(givenAfter(form, changes), form), changes, lastTyped);
  const isTypedNow = (parameter) => PARAMETERS[parameter].some(({ name }) => name in changes);
  return {
    form: next,
    stale: stale.filter((parameter) => !isTypedNow(parameter)),
    lastTyped: typedField(changes),
  };
}

/** Sets "I have" from Kits back to Base if the form has no kit size. */
const offeringKits = (form) =>
  isByKits(form) && !form.kitSize ? startingFrom('base', form) : form;

/** Shows another recipe, and puts Custom's own aside. */
export const showRecipe = (calculation, material, form) => ({
  material,
  form,
  ownCustom: calculation.ownCustom ?? calculation.form,
  ...SETTLED,
});

/** Back to Custom's own recipe, with no amount. */
export const toOwnCustom = ({ form, ownCustom: own }) => ({
  material: CUSTOM,
  form: { ...own, ...NO_AMOUNTS, given: 'base', mode: form.mode },
  ownCustom: null,
  ...SETTLED,
});

/** `next` with the text that `form` has in `fields`, except where its unit would change. */
export function withAmountsOf(fields, form, next, given) {
  const carried = { ...next, ...pickFields(fields, form), given: form.given };
  return offeringKits(startingFrom(given, clearOtherUnits(form, carried)));
}

/**
 * Loads a material's own values, for a start from `given`. Kits and a thickness stay only if it is
 * the chosen one already.
 */
export function pick(calculation, material, mark, given = 'base') {
  const { form } = calculation;
  const isChosen = material.id === calculation.material.id;
  if (isChosen && material === CUSTOM) return {};
  const next =
    material === CUSTOM
      ? toOwnCustom(calculation)
      : showRecipe(calculation, material, blankForm(material, form.mode, mark));
  const start = isChosen && isByKits(form) ? 'kits' : given;
  return {
    ...next,
    form: withAmountsOf(isChosen ? JOB_FIELDS : AMOUNT_FIELDS, form, next.form, start),
  };
}

export function reset({ material, form }, mark) {
  const blank = blankForm(material, form.mode, mark);
  if (material !== CUSTOM) return { form: blank, ...SETTLED };
  const { unit, decimals, decimalsPicked } = form;
  const inUnit = { ...withChanges(blank, { unit }), decimals, decimalsPicked };
  return { form: inUnit, ...SETTLED };
}

/** The notice for a material that was not `found`, or that has another `reason` against it. */
export const noticeFor = ({ id, name }, found, reason) => ({
  reason: found.stored ? reason : found.deleted ? 'deleted' : 'unreadable',
  id,
  name,
});

/** Applies to the calculation what was `found` of its material: an edit, or that it is gone. */
export function follow(calculation, found, mark) {
  const { material, form } = calculation;
  const { stored } = found;
  if (!stored) return { ...toOwnCustom(calculation), notice: noticeFor(material, found) };

  const [before, after] = [material, stored].map((each) => blankForm(each, form.mode, mark));
  const recipes = [before, after, form].map((each) => parametersIn(each, mark));
  const kept = keptThroughEdit(...recipes);
  const next = withAmountsOf(
    JOB_FIELDS,
    form,
    { ...after, ...pickParameters(kept, form) },
    form.given,
  );
  const followed = { material: stored, form: next };
  if (!sameFamily(material.unit, stored.unit)) {
    return { ...followed, notice: noticeFor(stored, found, 'newFamily') };
  }
  const ended = describeParameters(endedUnasked(...recipes), recipes[2], mark);
  return ended.length > 0
    ? { ...followed, notice: { ...noticeFor(stored, found, 'endedChanges'), ended } }
    : followed;
}

/** After an hour away, a start from the hardener ends, and today's changes must be confirmed. */
export function afterLongAway({ form, material }, mark) {
  return {
    form: form.given === 'hardener' ? startingFrom('base', form) : form,
    job: null,
    stale: changesIn(parametersIn(form, mark), material),
  };
}
