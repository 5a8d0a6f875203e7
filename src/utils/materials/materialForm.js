import { MATERIAL_FIELDS } from '../fields/fields';
import { readForm, toForm } from '../forms/form';
import { refuse } from '../forms/readValue';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { recipeForm, withChanges } from '../forms/recipeForm';
import { hasExtra, measureOf, numberOf } from '../mix/recipe';
import { briefName } from '../words/describe';
import { strings } from '../words/strings';
import { isReservedName } from './materialNames';

export const materialForm = (material, mark) => ({
  ...toForm(MATERIAL_FIELDS, material, mark),
  ...recipeForm(material, mark),
});

const typedName = ({ additiveName }) => additiveName?.trim() ?? '';

/** All that decides the additive's share of base + hardener. In parts, the ratio does too. */
const typedShare = (form) =>
  measureOf('additive', form) === 'parts'
    ? [numberOf('additive', form), form.baseParts, form.hardenerParts].join(':')
    : numberOf('additive', form);

/**
 * As withChanges. What was said of an additive does not hold for one of another name, nor a kit
 * that includes it for another share.
 */
export function withMaterialChanges(form, changes, lastTyped) {
  const next = withChanges(form, changes, lastTyped);
  if (typedName(next) !== typedName(form)) {
    return { ...next, additiveCounted: changes.additiveCounted ?? null, additiveInKit: null };
  }
  const leavesKit = form.additiveInKit && typedShare(next) !== typedShare(form);
  return leavesKit ? { ...next, additiveInKit: null } : next;
}

/** Whether it has to be said if the kit includes the additive. */
export const hasKitAndAdditive = (recipe) =>
  recipe.kitSize !== null && hasExtra('additive', recipe);

function additiveInKit({ value }, { values }) {
  if (!hasKitAndAdditive(values)) return { value: null };
  return (
    value === null && { value, obstacle: strings.obstacle.inKit(briefName('additive', values)) }
  );
}

/** A thickness means nothing without its coverage. */
function coveragePerCoat(reading, context) {
  const isLacking = reading.value === null && !reading.error && context.values.coverageThickness;
  return isLacking
    ? refuse(strings.errors.lacksCoverage)
    : RECIPE_CHECKS.coveragePerCoat(reading, context);
}

/** As readForm. `isTaken(name)` tells whether another material has a name. */
export function readMaterialForm(form, mark, isTaken) {
  function name({ value }) {
    if (value && isReservedName(value)) return refuse(strings.errors.nameReserved);
    return value && isTaken(value) && refuse(strings.refusals.nameTaken);
  }
  return readForm(MATERIAL_FIELDS, form, mark, {
    ...RECIPE_CHECKS,
    name,
    coveragePerCoat,
    additiveInKit,
  });
}
