import { exact } from '../numbers/decimal';
import { amountPerArea, areaUnitOf } from './coverage';
import { AREA_UNITS } from './units';

/** The part of a mix that its coverage counts. With no thinner or additive, both are the same. */
export const coveringPart = (mix, { coverageBasis }) =>
  coverageBasis === 'unthinned' ? mix.base.add(mix.hardener) : mix.grandTotal;

/**
 * The starting points.
 *
 * - `amountField(input)` is the one number that the user types.
 * - `findMix(amount, input, shares)` turns it into base + hardener.
 * - `byComponent` says that the amount is of the `given` one of base and hardener.
 * - `byArea` says that the mode takes coats and waste, and needs a coverage.
 */
export const MODES = {
  total: {
    amountField: () => 'totalAmount',
    findMix: (total, input, shares) => total.div(shares.grandTotal),
  },
  base: {
    byComponent: true,
    amountField: ({ given }) => (given === 'hardener' ? 'hardenerAmount' : 'baseAmount'),
    findMix: (amount, { given }, shares) => amount.div(shares[given]),
  },
  area: {
    byArea: true,
    amountField: (input) => AREA_UNITS[areaUnitOf(input)].field,
    findMix: (area, input, shares) =>
      area
        .mul(amountPerArea(input))
        .mul(input.coats)
        .mul(exact(input.wastePct).div(100).add(1))
        .div(coveringPart(shares, input)),
  },
};

export const MODE_NAMES = Object.keys(MODES);

export const amountFieldOf = (input) => MODES[input.mode].amountField(input);
export const isByArea = ({ mode }) => MODES[mode]?.byArea === true;
