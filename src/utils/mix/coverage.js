import { exact } from '../numbers/decimal';
import { familyOf, sizeOf } from './units';

/** A `spreads` unit is area per amount; the others are amount per area. */
const COVERAGE_UNITS = {
  'kg/m²': { unit: 'kg' },
  'g/m²': { unit: 'g' },
  'm²/kg': { unit: 'kg', spreads: true },
  'L/m²': { unit: 'L' },
  'ml/m²': { unit: 'ml' },
  'm²/L': { unit: 'L', spreads: true },
};

/** What a coverage is quoted for: the ready mix, or base + hardener before thinning. */
export const COVERAGE_BASES = ['ready', 'unthinned'];

export const perSquareMetre = (unit) => `${unit}/m²`;

const UNITS_BY_FAMILY = { weight: [], volume: [] };
for (const [name, { unit }] of Object.entries(COVERAGE_UNITS)) {
  UNITS_BY_FAMILY[familyOf(unit)].push(name);
}

export const coverageUnitsFor = (unit) => UNITS_BY_FAMILY[familyOf(unit)];

/** The exact amount, in `unit`, that one coat of one square metre takes. */
export function amountPerSquareMetre({ coveragePerCoat, coverageUnit, unit }) {
  const quoted = COVERAGE_UNITS[coverageUnit];
  const value = exact(coveragePerCoat);
  return (quoted.spreads ? value.inverse() : value).mul(sizeOf(quoted.unit), sizeOf(unit));
}

/** The same coverage another way: in the material's unit per m², or as a spreading rate. */
export function convertCoverage(coverage) {
  const { unit, coverageUnit } = coverage;
  if (coverageUnit !== perSquareMetre(unit)) {
    return { value: amountPerSquareMetre(coverage), unit: perSquareMetre(unit) };
  }
  const spreading = coverageUnitsFor(unit).find((name) => COVERAGE_UNITS[name].spreads);
  const amount = amountPerSquareMetre({ ...coverage, unit: COVERAGE_UNITS[spreading].unit });
  return { value: amount.inverse(), unit: spreading };
}

export const sameCoverage = (a, b) =>
  a.coveragePerCoat === b.coveragePerCoat &&
  (a.coveragePerCoat === null ||
    (a.coverageUnit === b.coverageUnit && a.coverageBasis === b.coverageBasis));
