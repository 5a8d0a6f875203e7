import { exact } from '../numbers/decimal';
import { hasShares, sharesOf } from './recipe';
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

/** The least that a coat takes for each mm of its thickness, which is that of an unfilled resin. */
const LEAST_PER_MM = 900;

/** The most, by the coat's thickness: only a thin one can be mostly solvent. None is over 20 mm. */
const MOST_PER_MM = [
  { upToMm: 0.1, weight: 15000, volume: 15000 },
  { upToMm: 0.3, weight: 6000, volume: 3000 },
  { upToMm: 20, weight: 3000, volume: 2000 },
];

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

/** False for 10.2 L/m², which is a coat 10 mm thick, and far more likely to be 10.2 m²/L. */
export function isUsualCoverage(recipe) {
  const { family, size } = UNITS[recipe.unit];
  const amount = perSquareMetre(recipe).mul(size);
  if (!hasThickness(recipe)) {
    return amount.gte(USUAL[family].least) && amount.lte(USUAL[family].most);
  }
  const mm = exact(recipe.coverageThickness).mul(THICKNESS_UNITS[recipe.thicknessUnit].size);
  const most = MOST_PER_MM.find(({ upToMm }) => mm.lte(exact(upToMm)))?.[family] ?? 0;
  const perMm = amount.div(mm);
  // A sheet may give only the binder of a filled coat.
  const filled = hasShares(recipe) ? perMm.mul(sharesOf(recipe).additive.add(1)) : perMm;
  return perMm.lte(most) && filled.gte(LEAST_PER_MM);
}

/** Each `{ coverageUnit, thicknessUnit }` that a data sheet might print for a material in `unit`. */
export const unitPairsFor = (unit) =>
  coverageUnitsFor(unit).flatMap((coverageUnit) =>
    Object.keys(THICKNESS_UNITS)
      .filter((name) => THICKNESS_UNITS[name].area === areaUnitOf({ coverageUnit }))
      .map((thicknessUnit) => ({ coverageUnit, thicknessUnit })),
  );

/** The same coverage another way: in the material's unit per area, or as a spreading rate. */
export function convertCoverage(recipe) {
  const { unit, coverageUnit } = recipe;
  const perArea = `${unit}/${areaUnitOf(recipe)}`;
  if (coverageUnit !== perArea) return { value: amountPerArea(recipe), unit: perArea };
  const spreading = coverageUnitsFor(unit).find((name) => COVERAGE_UNITS[name].spreads);
  const amount = amountPerArea({ ...recipe, unit: COVERAGE_UNITS[spreading].unit });
  return { value: amount.inverse(), unit: spreading };
}
