import { AMOUNT_FIELDS, JOB_FIELDS, RECIPE_FIELDS } from '../fields/fields';
import { pickFields } from '../fields/kinds';
import { SETTINGS, keptThroughEdit, pickSettings } from '../fields/settings';
import { isEdited } from '../forms/form';
import { CUSTOM, clearOtherUnits, typedField, withChanges } from '../forms/recipeForm';
import { isByKits } from '../mix/modes';
import { sameFamily } from '../mix/units';
import { describeSettings } from '../words/describeSettings';
import { NO_AMOUNTS, blankForm, sampleForm, startingFrom } from './calculatorForm';
import { changesIn, endedUnasked, settingsIn } from './changes';

// Each step takes a Calculation, and returns those of its properties that change.

/**
 * @typedef {object} Calculation
 * @property {object} material The chosen one, or CUSTOM.
 * @property {object} form What is typed and picked.
 * @property {?object} ownCustom Custom's form, while a material or a record's recipe is on show.
 * @property {?{reason, id, name, ended}} notice Why it is not as the user might expect.
 * @property {?{projectName, colorCode}} job Of the record that it was recalculated from.
 * @property {string[]} stale The changed settings that are over an hour old.
 * @property {?string} lastTyped The field that the last step typed in. It is not remembered.
 */

const SETTLED = { notice: null, job: null, stale: [] };

export const newCalculation = (material, mode, mark) => ({
  material,
  form: material === CUSTOM ? sampleForm(mode, mark) : blankForm(material, mode, mark),
  ownCustom: material === CUSTOM ? null : sampleForm(mode, mark),
  ...SETTLED,
});

/** A tap on a mode returns to base, and so does typing in its field. */
function givenAfter(form, changes) {
  const returnsToBase = 'mode' in changes || 'baseAmount' in changes;
  return changes.given ?? (returnsToBase ? 'base' : form.given);
}

export function edit({ form, stale, lastTyped }, changes) {
  const next = withChanges(startingFrom(givenAfter(form, changes), form), changes, lastTyped);
  const isTypedNow = (setting) => SETTINGS[setting].some(({ name }) => name in changes);
  return {
    form: next,
    stale: stale.filter((setting) => !isTypedNow(setting)),
    lastTyped: typedField(changes),
  };
}

/** Kits is a start only while there is a kit size. */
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

/** `next`, with those of `fields` that mean the same in it as they did in `form`. */
function withAmountsOf(fields, form, next, given) {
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

/** Follows the chosen material, which was `found` edited, deleted or unreadable, and no further. */
export function follow(calculation, found, mark) {
  const { material, form } = calculation;
  const { stored } = found;
  if (!stored) return { ...toOwnCustom(calculation), notice: noticeFor(material, found) };

  const [before, after] = [material, stored].map((each) => blankForm(each, form.mode, mark));
  const recipes = [before, after, form].map((each) => settingsIn(each, mark));
  const kept = keptThroughEdit(...recipes);
  const next = withAmountsOf(
    JOB_FIELDS,
    form,
    { ...after, ...pickSettings(kept, form) },
    form.given,
  );
  const followed = { material: stored, form: next };
  if (!sameFamily(material.unit, stored.unit)) {
    return { ...followed, notice: noticeFor(stored, found, 'newFamily') };
  }
  const ended = describeSettings(endedUnasked(...recipes), recipes[2], mark);
  return ended.length > 0
    ? { ...followed, notice: { ...noticeFor(stored, found, 'endedChanges'), ended } }
    : followed;
}

const isSample = (form, mark) =>
  form.hasSampleRatio && !isEdited(RECIPE_FIELDS, form, sampleForm(form.mode, mark));

/**
 * Carries on with a calculation that was `begun` before the stored one could be read. Custom's
 * stored recipe takes the sample's place, or is kept aside if another has been typed.
 */
export function carryOn(stored, begun, mark) {
  const { material, form, notice, job, stale } = begun;
  const own = stored.ownCustom ?? stored.form;
  const ownCustom = isSample(own, mark) ? begun.ownCustom : own;
  if (material !== CUSTOM || !isSample(form, mark)) {
    return { material, form, ownCustom, notice, job, stale };
  }
  const next = toOwnCustom({ form, ownCustom: own });
  const { coats, wastePct } = form;
  return {
    ...next,
    form: withAmountsOf(AMOUNT_FIELDS, form, { ...next.form, coats, wastePct }, form.given),
  };
}

/** After an hour away: what was set for one batch ends, and the changes wait to be confirmed. */
export function afterLongAway({ form, material }, mark) {
  return {
    form: form.given === 'hardener' ? startingFrom('base', form) : form,
    job: null,
    stale: changesIn(settingsIn(form, mark), material),
  };
}
