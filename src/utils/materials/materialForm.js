import { MATERIAL_FIELDS } from '../fields/fields';
import { readForm, toForm } from '../forms/form';
import { refuse } from '../forms/readValue';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { recipeForm } from '../forms/recipeForm';
import { strings } from '../words/strings';
import { isReservedName } from './materialNames';

export const materialForm = (material, mark) => ({
  ...toForm(MATERIAL_FIELDS, material, mark),
  ...recipeForm(material, mark),
});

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
  return readForm(MATERIAL_FIELDS, form, mark, { ...RECIPE_CHECKS, name, coveragePerCoat });
}
