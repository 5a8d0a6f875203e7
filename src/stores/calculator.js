import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { decimalMark } from '../api/locale';
import * as steps from '../utils/calculator/calculation';
import { evaluate } from '../utils/calculator/evaluate';
import { recalculate as fromRecord } from '../utils/calculator/recalculate';
import { CUSTOM } from '../utils/forms/recipeForm';
import { totalToType } from '../utils/mix/batches';
import { formatNumber } from '../utils/numbers/decimal';
import { isDeleted, useMaterials } from './materials';
import { clearToast, reportSuccess } from './toasts';

/** A Calculation, with all that `evaluate` makes of it. */
function stateFor(calculation) {
  const outcome = evaluate(calculation, decimalMark);
  return { ...calculation, ...outcome, wasAway: outcome.asksToKeep };
}

export const useCalculator = create(() =>
  stateFor(steps.newCalculation(CUSTOM, 'total', decimalMark)),
);

const { getState, setState } = useCalculator;

/** Takes a step. Undo ends with it, as undoing would then take this step back too. */
export function update(changes) {
  clearToast('reset');
  setState(stateFor({ ...getState(), ...changes }));
}

/** The calculation on screen, in the terms of a record. */
export function currentMix() {
  const { material, input, figures } = getState();
  return { materialName: material.name, inputs: input, figures };
}

/** The `stored` material with this id, or else whether it was `deleted` or could not be loaded. */
const lookUp = (id) => ({
  stored: useMaterials.getState().byId.get(id),
  deleted: isDeleted(useMaterials.getState(), id),
});

export const changeForm = (changes) => update(steps.edit(getState(), changes));

/** Loads a material's values, or Custom's own for null. */
export const pickMaterial = (id) =>
  update(steps.pick(getState(), lookUp(id).stored ?? CUSTOM, decimalMark));

export const returnToOwnCustom = () => update(steps.ownCustom(getState()));

/** Takes some components, or all, back to the material's shares. */
export const restoreShares = (components) =>
  changeForm(steps.materialShares(getState().material, decimalMark, components));

export const keepChanges = () => update({ wasAway: false });
export const dismissNotice = () => update({ notice: null });
export const forgetJob = () => update({ job: null });

export function openBatch(mix) {
  const totalAmount = formatNumber(totalToType(mix, getState().input), decimalMark);
  changeForm({ mode: 'total', totalAmount });
}

export function resetCalculator() {
  const before = getState();
  const next = steps.reset(before, decimalMark);
  // A second Reset must not take the first one's Undo away.
  if (shallow(next.form, before.form) && !before.job && !before.notice) return;
  update(next);
  reportSuccess('reset', { undo: () => update(before) });
}

export const recalculate = (record) =>
  update(fromRecord(getState(), record, lookUp(record.materialId), decimalMark));

/** Follows the chosen material when it is edited or deleted. */
export function followMaterial() {
  const { material } = getState();
  const found = lookUp(material.id);
  if (material === CUSTOM || shallow(found.stored, material)) return;
  update(steps.follow(getState(), found, decimalMark));
}

useMaterials.subscribe(followMaterial);
