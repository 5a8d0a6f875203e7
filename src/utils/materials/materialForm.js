import { MATERIAL_FIELDS } from '../fields/fields';
import { readForm, toForm } from '../forms/form';
import { refuse } from '../forms/readValue';
import { RECIPE_CHECKS } from '../forms/recipeChecks';
import { NEW_MATERIAL, recipeForm } from '../forms/recipeForm';
import { strings } from '../words/strings';
import { isReservedName } from './materialNames';

export const materialForm = (material, mark) => ({
  ...toForm(MATERIAL_FIELDS, material, mark),
  ...recipeForm(material, mark),
});

/** A new material's form, with the recipe of the calculator's just as it was typed. */
export function materialFormFrom(calculatorForm, mark) {
  const form = materialForm(NEW_MATERIAL, mark);
  for (const name of Object.keys(recipeForm(NEW_MATERIAL, mark))) form[name] = calculatorForm[name];
  return { ...form, defaultCoats: calculatorForm.coats, defaultWastePct: calculatorForm.wastePct };
}

/** As readForm. `isTaken(name)` tells whether another material has a name. */
export function readMaterialForm(form, mark, isTaken) {
  function name({ value }) {
    if (value && isReservedName(value)) return refuse(strings.errors.nameReserved);
    return value && isTaken(value) && refuse(strings.refusals.nameTaken);
  }
  const read = readForm(MATERIAL_FIELDS, form, mark, { ...RECIPE_CHECKS, name });
  // An answer is about one coverage, and must not wait in hiding for the next.
  if (read.values.coveragePerCoat === null) read.values.coverageBasis = null;
  return read;
}
