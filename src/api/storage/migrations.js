import { calculationTo3, calculationTo4 } from './olderCalculations';

/** Version 1 stored "ready" without asking, wherever the answer made no difference yet. */
function forgetUnaskedBasis(row) {
  const isVersion1 = row.thinnerMeasure === undefined;
  const madeNoDifference =
    row.coveragePerCoat === null || (row.thinnerPct === 0 && row.additivePct === 0);
  const wasUnasked = isVersion1 && row.coverageBasis === 'ready' && madeNoDifference;
  return wasUnasked ? { ...row, coverageBasis: null } : row;
}

/**
 * The first entry takes version 1 to 2, the second 2 to 3, and so on. Adding one is what raises the
 * version. An entry has a step for each collection that changes, from a row to its new form.
 *
 * A step is given unchecked rows. It must do no harm to a newer row, as data that has lost its
 * version goes through every step.
 */
export const migrations = [
  { materials: forgetUnaskedBasis },
  { settings: calculationTo3 },
  { settings: calculationTo4 },
];

export const isVersion = (value) => Number.isSafeInteger(value) && value >= 1;

/** A function that brings a collection's rows of `version` up to date, or null if they are. */
export function upgradeFrom(version, name, entries = migrations) {
  const steps = entries.slice(version - 1).flatMap((entry) => entry[name] ?? []);
  return steps.length > 0 ? (row) => steps.reduce((older, step) => step(older), row) : null;
}
