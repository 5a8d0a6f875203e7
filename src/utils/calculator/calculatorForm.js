import { AMOUNT_FIELD } from '../fields/limits';
import { readFields, readNumber } from '../fields/readFields';
import { CUSTOM, RATIO_FIELDS, choicesOf, fieldText, recipeForm } from '../fields/recipeForm';
import { sameCoverage } from '../mix/coverage';
import { toFigures } from '../mix/figures';
import { calculateMix } from '../mix/mix';
import { sideColumn } from '../mix/sideColumn';

export const NO_AMOUNTS = { totalAmount: null, baseAmount: null, areaM2: null };

const MODE_FIELDS = {
  total: ['totalAmount', ...RATIO_FIELDS],
  base: ['baseAmount', ...RATIO_FIELDS],
  area: ['areaM2', 'coats', 'wastePct', 'coveragePerCoat', ...RATIO_FIELDS],
};

export const offersArea = (material) => material === CUSTOM || material.coveragePerCoat !== null;

export const blankForm = (material, mode, mark) => ({
  ...recipeForm(material, mark),
  ...NO_AMOUNTS,
  materialId: material.id,
  mode: mode === 'area' && !offersArea(material) ? 'total' : mode,
});

/** `next` with the amounts of `previous`, except that 500 g never becomes 500 kg. */
export function carryAmounts(previous, next) {
  const sameUnit = previous.unit === next.unit;
  return {
    ...next,
    totalAmount: sameUnit ? previous.totalAmount : null,
    baseAmount: sameUnit ? previous.baseAmount : null,
    areaM2: previous.areaM2,
  };
}

/** Whether a preset can still show a record's calculation: the calculator cannot change these. */
export const fitsInput = (material, input) =>
  material.unit === input.unit &&
  material.decimals === input.decimals &&
  sameCoverage(material, input);

export function formFromInput(input, material, mark) {
  const recipe = {
    ...input,
    defaultCoats: input.coats ?? material.defaultCoats,
    defaultWastePct: input.wastePct ?? material.defaultWastePct,
  };
  const amountField = AMOUNT_FIELD[input.mode];
  return {
    ...blankForm(material, input.mode, mark),
    ...recipeForm(recipe, mark),
    [amountField]: fieldText(input[amountField], mark),
  };
}

/**
 * Everything that follows from the calculator's text. `input` has null for whatever cannot be
 * read; while it does, `obstacle` says why and there are no `figures` or `side`.
 */
export function evaluateForm(form, mark) {
  const { values, obstacle } = readFields(form, MODE_FIELDS[form.mode], mark);
  const input = {
    materialId: form.materialId,
    mode: form.mode,
    ...NO_AMOUNTS,
    coats: null,
    wastePct: null,
    coveragePerCoat: readNumber('coveragePerCoat', form.coveragePerCoat, mark).value,
    ...values,
    additiveName: form.additiveName,
    ...choicesOf(form),
  };
  if (obstacle) return { input, obstacle };
  const mix = calculateMix(input);
  return { input, figures: toFigures(mix, input.decimals), side: sideColumn(mix, input, mark) };
}
