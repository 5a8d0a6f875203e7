import { INPUT_FIELDS, JOB_FIELDS, RECIPE_FIELDS, PARAMETER_FIELDS } from '../fields/fields';
import { mapFields } from '../fields/kinds';
import { differences, pickParameters, parametersOf, shapesAmounts } from '../fields/parameters';
import { isEdited, toForm } from '../forms/form';
import { CUSTOM, recipeForm } from '../forms/recipeForm';
import { baseToType } from '../mix/batches';
import { hasThickness } from '../mix/coverage';
import { departuresFromKit, resinPerKit } from '../mix/kits';
import { calculateMix } from '../mix/mix';
import { isByKits } from '../mix/modes';
import { ANSWERS } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { noticeFor, showRecipe } from './calculation';
import { NO_AMOUNTS, blankForm, offersMode } from './calculatorForm';

const formFor = (values, mark) => ({
  ...toForm(INPUT_FIELDS, values, mark),
  ...recipeForm(values, mark),
});

/** A calculation that gives the same figures from its base amount. */
const inBase = (inputs) => ({
  ...inputs,
  ...NO_AMOUNTS,
  mode: 'base',
  given: 'base',
  coats: null,
  wastePct: null,
  baseAmount: baseToType(calculateMix(inputs), inputs),
});

const hasKitOf = (inputs, material) =>
  material.kitSize !== null &&
  departuresFromKit(inputs, material).length === 0 &&
  resinPerKit(inputs).equals(resinPerKit({ ...material, unit: inputs.unit }));

/** The record's values where they shaped its amounts, and the material's for the rest. */
function onMaterial(recorded, material, mark) {
  const inputs = isByKits(recorded) && !hasKitOf(recorded, material) ? inBase(recorded) : recorded;
  const own = parametersOf(material);
  const values = {
    ...inputs,
    ...mapFields(
      PARAMETER_FIELDS,
      (field, name) => (shapesAmounts(field, inputs) ? inputs : own)[name],
    ),
  };
  // The material's answer is about its own additive, not about one of another name.
  if (values.additiveName !== own.additiveName) values.additiveCounted = inputs.additiveCounted;
  return {
    ...blankForm(material, inputs.mode, mark),
    ...pickParameters(differences(values, own), formFor(values, mark)),
    ...toForm(JOB_FIELDS, inputs, mark),
    given: inputs.given,
  };
}

/** Custom has neither kits nor a thickness, so a record with either opens in Base. */
function withoutMaterial(inputs) {
  const values = isByKits(inputs) || inputs.thickness !== null ? inBase(inputs) : inputs;
  return {
    ...values,
    ...(hasThickness(inputs) && { coveragePerCoat: null, ...pickParameters(ANSWERS, CUSTOM) }),
    coats: values.coats ?? CUSTOM.defaultCoats,
    wastePct: values.wastePct ?? CUSTOM.defaultWastePct,
    coverageThickness: null,
    kitSize: null,
    kitUnit: inputs.unit,
    additiveInKit: null,
  };
}

/** Shows a record's recipe in Custom, whose own recipe is put aside unless it is the same. */
function inCustom(calculation, inputs, notice, mark) {
  const form = formFor(withoutMaterial(inputs), mark);
  const next = showRecipe(calculation, CUSTOM, form);
  // An answer that only Custom has does not make it another recipe.
  const asOwn = { ...form };
  for (const answer of ANSWERS) asOwn[answer] ??= next.ownCustom[answer];
  return isEdited(RECIPE_FIELDS, asOwn, next.ownCustom)
    ? { ...next, notice }
    : { ...next, form: asOwn, notice, ownCustom: null };
}

function open(calculation, { materialId: id, materialName, inputs }, found, mark) {
  if (id === null) return inCustom(calculation, inputs, null, mark);
  const { stored } = found;
  const isSameFamily = stored && sameFamily(stored.unit, inputs.unit);
  if (isSameFamily && offersMode(stored, inputs.mode)) {
    return showRecipe(calculation, stored, onMaterial(inputs, stored, mark));
  }
  const reason = isSameFamily ? 'noCoverage' : 'otherFamily';
  const notice = noticeFor(stored ?? { id, name: materialName }, found, reason);
  return inCustom(calculation, inputs, notice, mark);
}

/** Opens a record's calculation, on its material if that was `found` and can give its amounts. */
export const recalculate = (calculation, record, found, mark) => ({
  ...open(calculation, record, found, mark),
  job: { projectName: record.projectName, colorCode: record.colorCode },
});
