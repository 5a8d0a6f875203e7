import { AMOUNT_FIELDS, INPUT_FIELDS, JOB_FIELDS } from '../fields/fields';
import { pickSettings, shaping } from '../fields/settings';
import { readField, readForm, toForm } from '../forms/form';
import { ask } from '../forms/readValue';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { CUSTOM } from '../forms/recipeForm';
import { hasThickness } from '../mix/coverage';
import { toFigures } from '../mix/figures';
import { fromKitRatio } from '../mix/kits';
import { calculateMix, tellsArea } from '../mix/mix';
import { isByArea, isByKits } from '../mix/modes';
import { sameRatio } from '../mix/recipe';
import { UNITS } from '../mix/units';
import { describeParts } from '../words/describe';
import { describeCovers, describeKitCount } from '../words/describePlan';
import { sideColumn } from '../words/sideColumn';
import { strings } from '../words/strings';
import { startsFor } from './calculatorForm';
import { changesIn, settingsIn, takenBack } from './changes';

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
    coverageBasis: withoutMessage(RECIPE_CHECKS.coverageBasis),
  },
};

/** A kit holds one ratio. At another it is not counted, and Kits offers its own ratio back. */
function checkKit(calculation, { value }, { form, values, mark }) {
  if (value === null) return null;
  if (values.baseParts === null || values.hardenerParts === null) return { value: null };
  const held = form.kitRatio ? fromKitRatio(form.kitRatio) : calculation.material;
  if (sameRatio(values, held)) return null;
  if (!isByKits(form)) return { value: null };

  const ratio = describeParts(held, mark);
  const changes = form.kitRatio
    ? toForm({ baseParts, hardenerParts }, held, mark)
    : pickSettings(['ratio', 'thinner', 'additive'], takenBack(calculation, ['ratio'], mark));
  const answers = [{ label: strings.form.use(ratio), id: 'ratio', changes }];
  return { ...ask(strings.errors.kitRatio(ratio), answers), obstacle: strings.obstacle.kitRatio };
}

function decimalsFor({ form, material }) {
  if (material === CUSTOM) return form.decimals;
  return form.unit === material.unit ? material.decimals : UNITS[form.unit].decimals;
}

function read(calculation, starts, mark) {
  const { form } = calculation;
  const { fields, checks } = isByArea(form) ? BY_AREA : BY_AMOUNT;
  // A hardener amount outlasts the 0 that is typed on the way to 0.5 hardener parts.
  const given = starts.includes(form.given) ? form.given : 'base';
  return readForm(fields, { ...form, given, decimals: decimalsFor(calculation) }, mark, {
    ...checks,
    kitSize: (reading, context) => checkKit(calculation, reading, context),
  });
}

function coversLine({ form }, mix, input, changes, mark) {
  if (isByArea(input) || !tellsArea(input)) return null;
  const thickness = hasThickness(input)
    ? readField(INPUT_FIELDS.thickness, 'thickness', form, mark).value
    : null;
  return describeCovers(mix, { ...input, thickness }, mark, changes);
}

function differsOnlyInJob({ form, material }, last) {
  for (const name in form) if (form[name] !== last.form[name] && !JOB_FIELDS[name]) return false;
  return material === last.material;
}

function compareSettings({ form, material }, mark) {
  const today = settingsIn(form, mark);
  const changes = changesIn(today, material);
  return { today, changes, changed: shaping(changes, today), starts: startsFor(form, mark) };
}

/**
 * Everything that follows from a calculation's text. `input` has null for whatever cannot be read.
 * While it does, `obstacle` says why, `needs` names the field, and there is no `mix`, `figures` or
 * `side`. `today` has the settings as typed, `changes` names those that differ from the material's,
 * and `changed` those of them that this mode marks. Typing an amount leaves these as they were in
 * the `last` evaluated calculation, so that nothing draws them again.
 */
export function evaluate(calculation, mark, last) {
  const { today, changes, changed, starts } =
    last && differsOnlyInJob(calculation, last) ? last : compareSettings(calculation, mark);
  const { values, readings, blocked, obstacle } = read(calculation, starts, mark);
  const input = { ...values, materialId: calculation.material.id };
  const stale = calculation.stale.filter((setting) => changes.includes(setting));
  const asksToKeep = stale.some((setting) => changed.includes(setting));
  const needs = asksToKeep ? 'stale' : blocked[0];
  const mix = needs ? undefined : calculateMix(input);
  return {
    input,
    today,
    readings,
    starts,
    changes,
    changed,
    stale,
    asksToKeep,
    lacksOnlyBasis: !asksToKeep && blocked.join() === 'coverageBasis',
    needs,
    obstacle: asksToKeep ? strings.obstacle.answer : obstacle,
    mix,
    figures: mix && toFigures(mix, input),
    side: mix && sideColumn(mix, input, mark),
    kits: mix && describeKitCount(mix, input),
    covers: coversLine(calculation, mix, input, changes, mark),
  };
}
