import { AMOUNT_FIELDS, INPUT_FIELDS } from '../fields/fields';
import { readForm } from '../forms/form';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { CUSTOM } from '../forms/recipeForm';
import { toFigures } from '../mix/figures';
import { COMPONENTS, calculateMix, tellsArea } from '../mix/mix';
import { isByArea } from '../mix/modes';
import { numberOf, sameRatio, shareField } from '../mix/recipe';
import { sideColumn } from '../mix/sideColumn';
import { describeCovers } from '../words/describePlan';
import { strings } from '../words/strings';
import { hasHardener } from './calculatorForm';

/** As on the screen, so that the first thing asked for is the first field. */
const IN_ORDER = { ...AMOUNT_FIELDS, ...INPUT_FIELDS };

const BY_AREA = {
  fields: { ...IN_ORDER, coveragePerCoat: { ...INPUT_FIELDS.coveragePerCoat, optional: false } },
  checks: RECIPE_CHECKS,
};

/** Outside Area mode, a coverage that is wrong or in doubt counts as none, and blocks nothing. */
const BY_AMOUNT = {
  fields: IN_ORDER,
  checks: {
    ...RECIPE_CHECKS,
    coveragePerCoat: (reading, context) => ({
      value: (RECIPE_CHECKS.coveragePerCoat(reading, context) ?? reading).value,
    }),
    coverageBasis: undefined,
  },
};

/** The components whose share differs from the material's. No thinner is the same in any measure. */
function changedComponents(values, material) {
  if (material === CUSTOM) return [];
  return COMPONENTS.filter((name) => {
    const number = numberOf(name, values);
    const sameMeasure = shareField(name, values) === shareField(name, material);
    return number !== numberOf(name, material) || (number !== 0 && !sameMeasure);
  });
}

/** A kit is sold at the material's own ratio, so it counts only at that. */
const kitSizeFor = (values, material) =>
  material.kitSize !== null &&
  values.baseParts !== null &&
  values.hardenerParts !== null &&
  sameRatio(values, material)
    ? material.kitSize
    : null;

/**
 * Everything that follows from a calculation's text. `input` has null for whatever cannot be read;
 * while it does, `obstacle` says why and there is no `mix`, `figures` or `side`. `changed` lists
 * the components that differ from the material's, and `asksToKeep` whether to ask about them.
 */
export function evaluate({ form, material, wasAway }, mark) {
  const { fields, checks } = isByArea(form) ? BY_AREA : BY_AMOUNT;
  const fromHardener = form.given === 'hardener' && hasHardener(form, mark);
  const given = fromHardener ? 'hardener' : 'base';
  const { values, readings, blocked, obstacle } = readForm(
    fields,
    { ...form, given },
    mark,
    checks,
  );
  const input = { ...values, materialId: material.id, kitSize: kitSizeFor(values, material) };
  const changed = changedComponents(values, material);
  const asksToKeep = wasAway && changed.length > 0;
  const lacksOnlyBasis = !asksToKeep && blocked.join() === 'coverageBasis';
  const need = asksToKeep ? strings.obstacle.answer : obstacle;
  const mix = need ? undefined : calculateMix(input);
  return {
    input,
    readings,
    changed,
    asksToKeep,
    lacksOnlyBasis,
    obstacle: need,
    mix,
    figures: mix && toFigures(mix, input),
    side: mix && sideColumn(mix, input, mark),
    covers: !isByArea(input) && tellsArea(input) ? describeCovers(mix, input, mark) : null,
  };
}
