import { exact } from '../numbers/decimal';
import { amountPerSquareMetre } from './coverage';

/**
 * @typedef {object} CalculationInput Valid values. Those that the mode does not use are null.
 * @property {?string} materialId
 * @property {'total'|'base'|'area'} mode
 * @property {?number} totalAmount
 * @property {?number} baseAmount
 * @property {?number} areaM2
 * @property {?number} coats
 * @property {?number} wastePct
 * @property {number} baseParts
 * @property {number} hardenerParts
 * @property {number} thinnerPct
 * @property {number} additivePct
 * @property {?string} additiveName
 * @property {?number} coveragePerCoat As typed, in `coverageUnit`. Kept in every mode.
 * @property {string} coverageUnit
 * @property {'ready'|'unthinned'} coverageBasis
 * @property {'g'|'kg'|'ml'|'L'} unit
 * @property {number} decimals
 */

/** In the order they go into the pail. */
export const COMPONENTS = ['base', 'hardener', 'thinner', 'additive'];
export const AMOUNTS = [...COMPONENTS, 'grandTotal'];

/** An object with one entry for each of the five amounts. */
export const byAmount = (valueFor) =>
  Object.fromEntries(AMOUNTS.map((name) => [name, valueFor(name)]));

const share = (percent) => exact(percent).div(100);

function findMixedAB(input, baseShare, thinningFactor) {
  if (input.mode === 'total') return exact(input.totalAmount).div(thinningFactor);
  if (input.mode === 'base') return exact(input.baseAmount).div(baseShare);
  const covering = exact(input.areaM2)
    .mul(amountPerSquareMetre(input))
    .mul(input.coats)
    .mul(share(input.wastePct).add(1));
  return input.coverageBasis === 'unthinned' ? covering : covering.div(thinningFactor);
}

/** The five amounts as exact fractions. In Area mode `grandTotal` is the required total. */
export function calculateMix(input) {
  const baseParts = exact(input.baseParts);
  const baseShare = baseParts.div(baseParts.add(exact(input.hardenerParts)));
  const thinnerShare = share(input.thinnerPct);
  const additiveShare = share(input.additivePct);
  const mixedAB = findMixedAB(input, baseShare, thinnerShare.add(additiveShare).add(1));

  const base = mixedAB.mul(baseShare);
  const hardener = mixedAB.sub(base);
  const thinner = mixedAB.mul(thinnerShare);
  const additive = mixedAB.mul(additiveShare);
  return { base, hardener, thinner, additive, grandTotal: mixedAB.add(thinner).add(additive) };
}
