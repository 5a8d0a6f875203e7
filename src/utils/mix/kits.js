import { exact } from '../numbers/decimal';
import { convert } from './units';

/** The exact base + hardener in one kit, in the recipe's unit. */
export const kitAmount = ({ kitSize, kitUnit, unit }) => convert(exact(kitSize), kitUnit, unit);

/** A ratio as a form keeps it in `kitRatio`, and back. */
export const toKitRatio = ({ baseParts, hardenerParts }) => `${baseParts}:${hardenerParts}`;

export function fromKitRatio(kitRatio) {
  const [baseParts, hardenerParts] = kitRatio.split(':').map(Number);
  return { baseParts, hardenerParts };
}
