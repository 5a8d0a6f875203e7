import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { decimalMark } from '../api/locale';
import * as steps from '../utils/calculator/calculation';
import { NO_AMOUNTS } from '../utils/calculator/calculatorForm';
import { takenBack } from '../utils/calculator/changes';
import { describeDropped } from '../utils/calculator/dropped';
import { evaluate } from '../utils/calculator/evaluate';
import { recalculate as fromRecord } from '../utils/calculator/recalculate';
import { CUSTOM } from '../utils/forms/recipeForm';
import { baseToType } from '../utils/mix/batches';
import { formatNumber } from '../utils/numbers/decimal';
import { strings } from '../utils/words/strings';
import { isDeleted, useMaterials } from './materials';
import { clearToast, reportSuccess } from './toasts';

/** A Calculation, with all that `evaluate` makes of it. `fresh` counts the times it began anew. */
const stateFor = (calculation, last) => ({
  ...calculation,
  ...evaluate(calculation, decimalMark, last),
});

export const useCalculator = create(() =>
  stateFor({ ...steps.newCalculation(CUSTOM, 'total', decimalMark), fresh: 0 }),
);

const { getState, setState } = useCalculator;

/** Changes the calculation. An Undo on offer is withdrawn, as it would now undo this change too. */
export function update(changes) {
  clearToast('undo');
  setState(stateFor({ ...getState(), lastTyped: null, ...changes }, getState()));
}

/** Takes a step. If that drops typed work, a toast says what went and offers it back. */
export function updateWithUndo(changes) {
  const before = getState();
  update(changes);
  const dropped = describeDropped(before, getState(), decimalMark);
  if (dropped.length === 0) return;
  function undo() {
    update({ ...before, lastTyped: null });
    followMaterial();
  }
  reportSuccess('undo', { text: strings.calculator.dropped(dropped), undo });
}

const beginAnew = (changes) => updateWithUndo({ ...changes, fresh: getState().fresh + 1 });

/** The calculation on screen, in the terms of a record. */
export function currentMix() {
  const { material, input, figures, shownChanges } = getState();
  return { materialName: material.name, inputs: input, figures, shownChanges };
}

/** The `stored` material with this id, or else whether it was `deleted` or could not be loaded. */
const lookUp = (id) => ({
  stored: useMaterials.getState().byId.get(id),
  deleted: isDeleted(useMaterials.getState(), id),
});

export const changeForm = (changes) => update(steps.edit(getState(), changes));

/** Loads a material's own values, or Custom's own for null. */
export const pickMaterial = (id) =>
  beginAnew(steps.pick(getState(), lookUp(id).stored ?? CUSTOM, decimalMark));

/** Chooses a material that was just made `fromCustom`, or is the first while Custom has no amount. */
export function pickNew(id, fromCustom) {
  const { form } = getState();
  const hasAmount = Object.keys(NO_AMOUNTS).some((name) => form[name]?.trim());
  if (fromCustom || (useMaterials.getState().rows.length === 1 && !hasAmount)) {
    update(steps.pick(getState(), lookUp(id).stored, decimalMark, form.given));
  }
}

export const returnToOwnCustom = () => beginAnew(steps.toOwnCustom(getState()));

/** Takes these changed parameters back to the material's. */
export const takeBack = (parameters) =>
  updateWithUndo({ form: takenBack(getState(), parameters, decimalMark) });

/** Keeps the old changes that this mode asks about. The others wait for their own mode. */
export function keepChanges() {
  const { stale, toConfirm } = getState();
  update({ stale: stale.filter((parameter) => !toConfirm.includes(parameter)) });
}

export const dismissNotice = () => update({ notice: null });

/** After a save, Recalculate's project is forgotten, and the first start's 2 : 1 counts as typed. */
export const noteSaved = () =>
  update({ job: null, form: { ...getState().form, hasSampleRatio: false } });

/** Opens a batch of whole kits as one kit, and any other by its base, so that thinner comes on top. */
export function openBatch({ times, mix }) {
  if (times) return changeForm({ mode: 'base', given: 'kits', kits: '1' });
  const baseAmount = formatNumber(baseToType(mix, getState().input), decimalMark);
  return changeForm({ mode: 'base', baseAmount });
}

export function resetCalculator() {
  const { form, job, notice } = getState();
  const next = steps.reset(getState(), decimalMark);
  // A second Reset must not take the first one's Undo away.
  if (!shallow(next.form, form) || job || notice) beginAnew(next);
}

export const recalculate = (record) =>
  beginAnew(fromRecord(getState(), record, lookUp(record.materialId), decimalMark));

/** Follows the chosen material when it is edited or deleted. */
export function followMaterial() {
  const { material } = getState();
  const found = lookUp(material.id);
  if (material === CUSTOM || shallow(found.stored, material)) return;
  update(steps.follow(getState(), found, decimalMark));
}

useMaterials.subscribe(followMaterial);
