import { AMOUNT_FIELDS, INPUT_FIELDS, JOB_FIELDS } from '../fields/fields';
import { pickParameters, shaping, withLinked } from '../fields/parameters';
import { readField, readForm } from '../forms/form';
import { ask } from '../forms/readValue';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { CUSTOM, recipeForm } from '../forms/recipeForm';
import { hasThickness } from '../mix/coverage';
import { toFigures } from '../mix/figures';
import { departuresFromKit } from '../mix/kits';
import { calculateMix } from '../mix/mix';
import { isByArea, isByKits } from '../mix/modes';
import { ANSWERS, hasShares, tellsArea } from '../mix/recipe';
import { UNITS } from '../mix/units';
import { briefNoun, describeParameters } from '../words/describeParameters';
import { describeCovers, describeKitCount } from '../words/describePlan';
import { sideColumn } from '../words/sideColumn';
import { strings } from '../words/strings';
import { startsFor } from './calculatorForm';
import { changesIn, parametersIn } from './changes';

const { baseParts, hardenerParts, coveragePerCoat } = INPUT_FIELDS;

/** The order in which what is missing is asked for. */
const IN_ORDER = { baseParts, hardenerParts, ...AMOUNT_FIELDS, ...INPUT_FIELDS };

const BY_AREA = {
  fields: { ...IN_ORDER, coveragePerCoat: { ...coveragePerCoat, optional: false } },
  checks: RECIPE_CHECKS,
};

const withoutMessage = (check) => (reading, context) => ({
  value: (check(reading, context) || reading).value,
});

/** Outside Area mode, a coverage that is wrong or in doubt counts as none, and blocks nothing. */
const BY_AMOUNT = {
  fields: IN_ORDER,
  checks: {
    ...RECIPE_CHECKS,
    coveragePerCoat: withoutMessage(RECIPE_CHECKS.coveragePerCoat),
    additiveCounted: withoutMessage(RECIPE_CHECKS.additiveCounted),
    thinnerCounted: withoutMessage(RECIPE_CHECKS.thinnerCounted),
  },
};

/**
 * A kit holds one ratio, and one share of any additive that it includes. At another it is not
 * counted, and Kits offers the material's back.
 */
function checkKit(material, { value }, { form, values, mark }) {
  if (value === null || !hasShares(values)) return { value: null };
  const departures = departuresFromKit(values, material);
  if (departures.length === 0) return null;
  if (!isByKits(form)) return { value: null };

  const held = describeParameters(departures, material, mark);
  const changes = pickParameters(
    withLinked(departures, values, material),
    recipeForm(material, mark),
  );
  const answers = [{ label: strings.form.use(...held), id: 'ratio', changes }];
  return ask(strings.errors.kitHolds(held), strings.obstacle.kitHolds[departures[0]], answers);
}

function decimalsFor({ form, material }) {
  if (material === CUSTOM) return form.decimals;
  return form.unit === material.unit ? material.decimals : UNITS[form.unit].decimals;
}

function read(calculation, starts, mark) {
  const { form } = calculation;
  const { fields, checks } = isByArea(form) ? BY_AREA : BY_AMOUNT;
  // Typing 0.5 hardener parts passes through 0, where there is no hardener to start from. The form
  // is then read as starting from base, but is not changed, so its hardener amount is not lost.
  const given = starts.includes(form.given) ? form.given : 'base';
  return readForm(fields, { ...form, given, decimals: decimalsFor(calculation) }, mark, {
    ...checks,
    kitSize: (reading, context) => checkKit(calculation.material, reading, context),
    additiveInKit: (reading, { values }) => values.kitSize === null && { value: null },
  });
}

function coversLine({ form }, mix, input, allChanges, mark) {
  if (isByArea(input) || !tellsArea(input)) return null;
  const thickness = hasThickness(input)
    ? readField(INPUT_FIELDS.thickness, 'thickness', form, mark).value
    : null;
  return describeCovers(mix, { ...input, thickness }, mark, allChanges.includes('coverage'));
}

function differsOnlyInJob({ form, material }, last) {
  for (const name in form) if (form[name] !== last.form[name] && !JOB_FIELDS[name]) return false;
  return material === last.material;
}

function compareRecipe({ form, material }, mark) {
  const recipe = parametersIn(form, mark);
  const allChanges = changesIn(recipe, material);
  return {
    recipe,
    allChanges,
    shownChanges: shaping(allChanges, recipe),
    starts: startsFor(form, mark),
  };
}

/**
 * Everything that follows from a calculation's text.
 *
 * - `input` has null for whatever cannot be read. While it does, `obstacle` says why, `needs` names
 *   the field, and there is no `mix`. It `isReadable` if at most the coverage's answers are missing.
 * - `recipe` has the parameters as typed, and `allChanges` names those that differ from the
 *   material's. This mode marks the `shownChanges`, of which `toConfirm` are over an hour old.
 *
 * Typing an amount reuses the `last` evaluation's recipe and changes, so they are not drawn again.
 */
export function evaluate(calculation, mark, last) {
  const { recipe, allChanges, shownChanges, starts } =
    last && differsOnlyInJob(calculation, last) ? last : compareRecipe(calculation, mark);
  const { values, readings, blocked, obstacle } = read(calculation, starts, mark);
  const input = { ...values, materialId: calculation.material.id };
  const stale = calculation.stale.filter((parameter) => allChanges.includes(parameter));
  const toConfirm = stale.filter((parameter) => shownChanges.includes(parameter));
  const asksToKeep = toConfirm.length > 0;
  const needs = asksToKeep ? 'stale' : blocked[0];
  const mix = needs ? undefined : calculateMix(input);
  return {
    input,
    recipe,
    readings,
    starts,
    allChanges,
    shownChanges,
    stale,
    toConfirm,
    isReadable: !asksToKeep && blocked.every((name) => ANSWERS.includes(name)),
    needs,
    obstacle: asksToKeep
      ? strings.obstacle.confirm(toConfirm.map((parameter) => briefNoun(parameter, recipe)))
      : obstacle,
    mix,
    figures: mix && toFigures(mix, input),
    side: mix && sideColumn(mix, input, mark),
    kits: mix && describeKitCount(mix, input),
    covers: coversLine(calculation, mix, input, allChanges, mark),
  };
}
