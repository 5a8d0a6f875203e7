import { exact } from '../numbers/decimal';
import { amountPerCoat, areaUnitOf } from './coverage';
import { resinPerKit } from './kits';
import { EXTRA_NAMES, isCounted } from './recipe';
import { AREA_UNITS } from './units';

/** The part of a mix that its coverage is of: base + hardener, and whatever else it counts. */
export const coveringPart = (mix, recipe) =>
  EXTRA_NAMES.filter((name) => isCounted(name, recipe)).reduce(
    (sum, name) => sum.add(mix[name]),
    mix.base.add(mix.hardener),
  );

/** What Base mode can start from, its `given`, each with the field for its amount. */
export const STARTS = { base: 'baseAmount', hardener: 'hardenerAmount', kits: 'kits' };

/**
 * The starting points.
 *
 * - `amountField(input)` is the one number that the user types.
 * - `findMix(amount, input, shares)` turns it into base + hardener.
 */
export const MODES = {
  total: {
    amountField: () => 'totalAmount',
    findMix: (total, input, shares) => total.div(shares.grandTotal),
  },
  base: {
    amountField: ({ given }) => STARTS[given],
    findMix: (amount, input, shares) =>
      isByKits(input) ? amount.mul(resinPerKit(input)) : amount.div(shares[input.given]),
  },
  area: {
    amountField: (input) => AREA_UNITS[areaUnitOf(input)].field,
    findMix: (area, input, shares) =>
      area
        .mul(amountPerCoat(input))
        .mul(input.coats)
        .mul(exact(input.wastePct).div(100).add(1))
        .div(coveringPart(shares, input)),
  },
};

export const MODE_NAMES = Object.keys(MODES);

export const amountFieldOf = (input) => MODES[input.mode].amountField(input);
export const isByKits = ({ given }) => given === 'kits';
export const isByArea = ({ mode }) => mode === 'area';
