import { exact } from '../numbers/decimal';
import { AREA_UNITS, THICKNESS_UNITS, UNITS, convert, sameFamily } from './units';

/** A `spreads` unit is area per amount; the others are amount per area. */
const COVERAGE_UNITS = {
  'kg/m²': { unit: 'kg', area: 'm²' },
  'g/m²': { unit: 'g', area: 'm²' },
  'm²/kg': { unit: 'kg', area: 'm²', spreads: true },
  'ft²/lb': { unit: 'lb', area: 'ft²', spreads: true },
  'L/m²': { unit: 'L', area: 'm²' },
  'ml/m²': { unit: 'ml', area: 'm²' },
  'm²/L': { unit: 'L', area: 'm²', spreads: true },
  'ft²/gal': { unit: 'gal', area: 'ft²', spreads: true },
};

/** What one coat usually takes, in grams or millilitres per m². */
const USUAL = { weight: { least: 20, most: 3000 }, volume: { least: 20, most: 1000 } };

/** The same for each mm of its thickness: from an unfilled resin to one that is mostly solvent. */
const USUAL_PER_MM = { least: 900, most: 15000 };

/** What a coverage counts: base + hardener only, or the whole mix. */
export const COVERAGE_BASES = ['unthinned', 'ready'];

export const coverageUnitsFor = (unit) =>
  Object.keys(COVERAGE_UNITS).filter((name) => sameFamily(COVERAGE_UNITS[name].unit, unit));

/** An area is typed in the coverage's own m² or ft². */
export const areaUnitOf = ({ coverageUnit }) => COVERAGE_UNITS[coverageUnit].area;

/** The exact amount, in `unit`, that one coat of one such m² or ft² takes. */
export function amountPerArea({ coveragePerCoat, coverageUnit, unit }) {
  const quoted = COVERAGE_UNITS[coverageUnit];
  const value = exact(coveragePerCoat);
  return convert(quoted.spreads ? value.inverse() : value, quoted.unit, unit);
}

export const hasThickness = ({ coverageThickness }) => coverageThickness !== null;

/** The same at the calculation's own `thickness`, if it has one. */
export const amountPerCoat = (input) =>
  input.thickness
    ? amountPerArea(input).mul(exact(input.thickness)).div(exact(input.coverageThickness))
    : amountPerArea(input);

const perSquareMetre = (recipe) => amountPerArea(recipe).div(AREA_UNITS[areaUnitOf(recipe)].size);

const isWithin = ({ least, most }, amount) => amount.gte(least) && amount.lte(most);

/** False for 10.2 L/m², which is a coat 10 mm thick, and far more likely to be 10.2 m²/L. */
export function isUsualCoverage(recipe) {
  const { family, size } = UNITS[recipe.unit];
  const amount = perSquareMetre(recipe).mul(size);
  if (isWithin(USUAL[family], amount)) return true;
  if (!recipe.coverageThickness) return false;
  const mm = exact(recipe.coverageThickness).mul(THICKNESS_UNITS[recipe.thicknessUnit].size);
  return isWithin(USUAL_PER_MM, amount.div(mm));
}

/** The same coverage another way: in the material's unit per area, or as a spreading rate. */
export function convertCoverage(recipe) {
  const { unit, coverageUnit } = recipe;
  const perArea = `${unit}/${areaUnitOf(recipe)}`;
  if (coverageUnit !== perArea) return { value: amountPerArea(recipe), unit: perArea };
  const spreading = coverageUnitsFor(unit).find((name) => COVERAGE_UNITS[name].spreads);
  const amount = amountPerArea({ ...recipe, unit: COVERAGE_UNITS[spreading].unit });
  return { value: amount.inverse(), unit: spreading };
}
