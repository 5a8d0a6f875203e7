import Fraction from 'fraction.js';

const POUND = new Fraction('453.59237');
const GALLON = new Fraction('3785.411784');

/**
 * The units that an amount can be in.
 *
 * - `size` is exact, in grams or millilitres.
 * - `smaller` is the unit of a finer figure under 1.
 * - `decimals` and `coverageUnit` are what a form starts with.
 */
export const UNITS = {
  g: { family: 'weight', size: 1, decimals: 1, coverageUnit: 'g/m²' },
  kg: { family: 'weight', size: 1000, smaller: 'g', decimals: 2, coverageUnit: 'kg/m²' },
  ml: { family: 'volume', size: 1, decimals: 1, coverageUnit: 'ml/m²' },
  L: { family: 'volume', size: 1000, smaller: 'ml', decimals: 2, coverageUnit: 'L/m²' },
  oz: { family: 'weight', size: POUND.div(16), decimals: 1, coverageUnit: 'ft²/lb' },
  lb: { family: 'weight', size: POUND, smaller: 'oz', decimals: 2, coverageUnit: 'ft²/lb' },
  'fl oz': { family: 'volume', size: GALLON.div(128), decimals: 1, coverageUnit: 'ft²/gal' },
  qt: {
    family: 'volume',
    size: GALLON.div(4),
    smaller: 'fl oz',
    decimals: 2,
    coverageUnit: 'ft²/gal',
  },
  gal: { family: 'volume', size: GALLON, smaller: 'fl oz', decimals: 2, coverageUnit: 'ft²/gal' },
};

/** `size` is exact, in m². `field` holds an area that is typed in this unit. */
export const AREA_UNITS = {
  'm²': { size: 1, field: 'areaM2' },
  'ft²': { size: new Fraction('0.09290304'), field: 'areaFt2' },
};

/**
 * The units of a coat's thickness. `size` is exact, in mm; the limits are 5 µm and 50 mm. Data
 * sheets print each beside a coverage in its `area` unit.
 */
export const THICKNESS_UNITS = {
  mm: { size: 1, min: 0.005, max: 50, area: 'm²' },
  µm: { size: new Fraction('0.001'), min: 5, max: 50000, area: 'm²' },
  mil: { size: new Fraction('0.0254'), min: 0.197, max: 1968.5, area: 'ft²' },
};

export const UNIT_NAMES = Object.keys(UNITS);

export const familyOf = (unit) => UNITS[unit].family;
export const sameFamily = (a, b) => familyOf(a) === familyOf(b);

export const unitsLike = (unit) => UNIT_NAMES.filter((name) => sameFamily(name, unit));

/** An exact amount in another unit of its family. */
export const convert = (amount, from, to) => amount.mul(UNITS[from].size).div(UNITS[to].size);
