import { perSquareMetre } from '../mix/coverage';
import { sameFamily } from '../mix/units';
import { formatNumber } from '../numbers/decimal';
import { strings } from '../words/strings';

// A recipe is what a material and a calculation have in common: everything but the amount.

export const RATIO_FIELDS = ['baseParts', 'hardenerParts', 'thinnerPct', 'additivePct'];

export const CUSTOM = {
  id: null,
  name: strings.custom,
  baseParts: 2,
  hardenerParts: 1,
  thinnerPct: 0,
  additiveName: null,
  additivePct: 0,
  unit: 'kg',
  decimals: 2,
  coveragePerCoat: null,
  coverageUnit: 'kg/m²',
  coverageBasis: 'ready',
  defaultCoats: 1,
  defaultWastePct: 0,
};

export const fieldText = (number, mark) => (number === null ? null : formatNumber(number, mark));

export const recipeForm = (material, mark) => ({
  baseParts: fieldText(material.baseParts, mark),
  hardenerParts: fieldText(material.hardenerParts, mark),
  thinnerPct: fieldText(material.thinnerPct, mark),
  additiveName: material.additiveName,
  additivePct: fieldText(material.additivePct, mark),
  unit: material.unit,
  decimals: material.decimals,
  coveragePerCoat: fieldText(material.coveragePerCoat, mark),
  coverageUnit: material.coverageUnit,
  coverageBasis: material.coverageBasis,
  coats: fieldText(material.defaultCoats, mark),
  wastePct: fieldText(material.defaultWastePct, mark),
});

/** The values that are picked rather than typed, and so need no reading. */
export const choicesOf = ({ unit, decimals, coverageUnit, coverageBasis }) => ({
  unit,
  decimals,
  coverageUnit,
  coverageBasis,
});

/** Changes the unit without changing what a typed coverage means. */
export function withUnit(form, unit) {
  if (!sameFamily(form.unit, unit)) {
    return { ...form, unit, coveragePerCoat: null, coverageUnit: perSquareMetre(unit) };
  }
  const untouched = !form.coveragePerCoat && form.coverageUnit === perSquareMetre(form.unit);
  return { ...form, unit, coverageUnit: untouched ? perSquareMetre(unit) : form.coverageUnit };
}
