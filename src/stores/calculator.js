import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { decimalMark } from '../api/locale';
import { storage } from '../api/storage';
import {
  blankForm,
  carryAmounts,
  evaluateForm,
  fitsInput,
  formFromInput,
} from '../utils/calculator/calculatorForm';
import { MODES } from '../utils/fields/limits';
import { CUSTOM, recipeForm, withUnit } from '../utils/fields/recipeForm';
import { useMaterials } from './materials';
import { attempt } from './toasts';

/** `preset` is the chosen material's values as field text; null in Custom. */
const stateFor = (material, form) => ({
  material,
  preset: material === CUSTOM ? null : recipeForm(material, decimalMark),
  form,
});

export const useCalculator = create(() =>
  stateFor(CUSTOM, blankForm(CUSTOM, 'total', decimalMark)),
);

const { getState, getInitialState, setState } = useCalculator;

let last = {};

/** The form's `input` with its `figures` and `side` column, or its `obstacle`. */
export function selectOutcome({ form }) {
  if (last.form !== form) last = { form, outcome: evaluateForm(form, decimalMark) };
  return last.outcome;
}

/** The calculation on screen, in the terms of a record. */
export function currentMix() {
  const { input, figures } = selectOutcome(getState());
  return { materialName: getState().material.name, inputs: input, figures };
}

const findMaterial = (id) => useMaterials.getState().byId.get(id) ?? CUSTOM;

/** Shows a form, and remembers its material and mode for the next start. */
function open(material, form) {
  const previous = getState().form;
  setState(stateFor(material, form));
  if (form.materialId === previous.materialId && form.mode === previous.mode) return;
  const choice = { lastMaterialId: form.materialId, lastMode: form.mode };
  attempt('remember', () => storage.transaction(({ putSettings }) => putSettings(choice)));
}

export const setField = (field, value) =>
  setState(({ form }) => ({ form: { ...form, [field]: value } }));

export const setUnit = (unit) =>
  setState(({ form }) => ({ form: carryAmounts(form, withUnit(form, unit)) }));

export const setMode = (mode) => open(getState().material, { ...getState().form, mode });

/** Loads a material's values, or Custom's for null. */
export function pickMaterial(id) {
  const { form } = getState();
  const material = findMaterial(id);
  open(material, carryAmounts(form, blankForm(material, form.mode, decimalMark)));
}

const clearTo = (material) =>
  open(material, blankForm(material, getState().form.mode, decimalMark));

export const resetCalculator = () => clearTo(getState().material);

export function recalculate({ materialId, inputs }) {
  const preset = findMaterial(materialId);
  const material = fitsInput(preset, inputs) ? preset : CUSTOM;
  open(material, formFromInput(inputs, material, decimalMark));
}

/** Returns to the remembered material and mode, unless the user has already begun. */
export function resume({ lastMaterialId, lastMode }) {
  if (getState() !== getInitialState()) return;
  const material = findMaterial(lastMaterialId);
  const mode = MODES.includes(lastMode) ? lastMode : 'total';
  setState(stateFor(material, blankForm(material, mode, decimalMark)));
}

// Follows the chosen material when it is edited or deleted.
useMaterials.subscribe(() => {
  const { material } = getState();
  const stored = findMaterial(material.id);
  if (shallow(stored, material)) return;
  if (stored === CUSTOM) clearTo(CUSTOM);
  else pickMaterial(stored.id);
});
