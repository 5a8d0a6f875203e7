import { asMaterial } from '../../utils/fields/rowChecks';
import { SETTING_NAMES } from '../../utils/fields/settings';
import { basisForOf } from '../../utils/mix/basis';
import { formatNumber } from '../../utils/numbers/decimal';

/** Version 1 stored "ready" without asking, wherever the answer made no difference yet. */
function forgetUnaskedBasis(row) {
  const isVersion1 = row.thinnerMeasure === undefined;
  const madeNoDifference =
    row.coveragePerCoat === null || (row.thinnerPct === 0 && row.additivePct === 0);
  const wasUnasked = isVersion1 && row.coverageBasis === 'ready' && madeNoDifference;
  return wasUnasked ? { ...row, coverageBasis: null } : row;
}

/** A version 2 form took its kit from the material, and did not note what its answer was about. */
const withKitAndBasis = (form, material, mark) => ({
  ...form,
  ...(material && { decimals: material.decimals }),
  kitUnit: form.unit,
  kitSize: material?.kitSize ? formatNumber(material.kitSize, mark) : null,
  basisFor: basisForOf(material?.coverageBasis ? material : form),
});

function upgradeCalculation(settings) {
  const { form, ownCustom, material, wasAway, mark } = settings.calculation ?? {};
  if (!form || form.kitUnit !== undefined) return settings;
  const calculation = {
    ...settings.calculation,
    form: withKitAndBasis(form, asMaterial(material), mark === ',' ? ',' : '.'),
    ownCustom: ownCustom && withKitAndBasis(ownCustom),
    stale: wasAway ? SETTING_NAMES : [],
  };
  return { ...settings, calculation };
}

/**
 * The first entry takes version 1 to 2, the second 2 to 3, and so on. Adding one is what raises the
 * version. An entry has a step for each collection that changes, from a row to its new form.
 *
 * A step is given unchecked rows. It must do no harm to a newer row, as data that has lost its
 * version goes through every step.
 */
export const migrations = [{ materials: forgetUnaskedBasis }, { settings: upgradeCalculation }];

export const isVersion = (value) => Number.isSafeInteger(value) && value >= 1;

/** A function that brings a collection's rows of `version` up to date, or null if they are. */
export function upgradeFrom(version, name, entries = migrations) {
  const steps = entries.slice(version - 1).flatMap((entry) => entry[name] ?? []);
  return steps.length > 0 ? (row) => steps.reduce((older, step) => step(older), row) : null;
}
