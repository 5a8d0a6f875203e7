import { INPUT_FIELDS, JOB_FIELDS, RECIPE_FIELDS, SETTING_FIELDS } from '../fields/fields';
import { mapFields } from '../fields/kinds';
import { differences, pickSettings, settingsOf, shapesAmounts } from '../fields/settings';
import { isEdited, toForm } from '../forms/form';
import { CUSTOM, recipeForm } from '../forms/recipeForm';
import { totalToType } from '../mix/batches';
import { hasThickness } from '../mix/coverage';
import { toKitRatio } from '../mix/kits';
import { calculateMix } from '../mix/mix';
import { isByKits } from '../mix/modes';
import { extrasIn, sameRatio } from '../mix/recipe';
import { sameFamily } from '../mix/units';
import { noticeFor, showRecipe } from './calculation';
import { NO_AMOUNTS, blankForm, offersMode } from './calculatorForm';

const formFor = (values, mark) => ({
  ...toForm(INPUT_FIELDS, values, mark),
  ...recipeForm(values, mark),
  kitRatio: values.kitRatio ?? null,
});

/** The record's values where they shaped its amounts, and the material's for the rest. */
function onMaterial(inputs, material, mark) {
  const own = settingsOf(material);
  const values = {
    ...inputs,
    ...mapFields(
      SETTING_FIELDS,
      (field, name) => (shapesAmounts(field, inputs) ? inputs : own)[name],
    ),
    kitRatio: isByKits(inputs) && !sameRatio(inputs, material) ? toKitRatio(inputs) : null,
  };
  // The record's answer was for the record's components, even where it is the material's answer too.
  const isAnswered = shapesAmounts(SETTING_FIELDS.coverageBasis, inputs);
  const brought = [...differences(values, own), ...(isAnswered ? ['coverageBasis'] : [])];
  return {
    ...blankForm(material, inputs.mode, mark),
    ...pickSettings(brought, formFor(values, mark)),
    ...toForm(JOB_FIELDS, inputs, mark),
    given: inputs.given,
  };
}

/** Kits and thickness belong to a material. Without it, the same figures come from their total. */
function withoutMaterial(inputs) {
  const needsMaterial = isByKits(inputs) || inputs.thickness !== null;
  const start = { mode: 'total', given: 'base', coats: null, wastePct: null };
  const values = needsMaterial
    ? { ...inputs, ...NO_AMOUNTS, ...start, totalAmount: totalToType(calculateMix(inputs), inputs) }
    : inputs;
  const coveragePerCoat = hasThickness(inputs) ? null : inputs.coveragePerCoat;
  return {
    ...values,
    coats: values.coats ?? CUSTOM.defaultCoats,
    wastePct: values.wastePct ?? CUSTOM.defaultWastePct,
    coveragePerCoat,
    coverageBasis: coveragePerCoat && extrasIn(inputs).length > 0 ? inputs.coverageBasis : null,
    coverageThickness: null,
    kitSize: null,
    kitUnit: inputs.unit,
  };
}

/** Shows a record's recipe in Custom, whose own recipe is put aside unless it is the same. */
function inCustom(calculation, inputs, notice, mark) {
  const form = formFor(withoutMaterial(inputs), mark);
  const next = showRecipe(calculation, CUSTOM, form);
  // Where the record had no use for an answer, Custom's own may stand.
  const answer = pickSettings(['coverageBasis'], form.coverageBasis ? form : next.ownCustom);
  const asOwn = { ...form, ...answer };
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
