import { exact } from '../numbers/decimal';
import { amountPerCoat } from './coverage';
import { MODES, amountFieldOf, coveringPart } from './modes';
import { sharesOf } from './recipe';

export const COMPONENTS = ['base', 'hardener', 'thinner', 'additive'];
export const AMOUNTS = [...COMPONENTS, 'grandTotal'];

const HARDENER_FIRST = ['hardener', 'base', 'thinner', 'additive'];

/** The components as they go into the pail. A hardener that is started from is there already. */
export const pouringOrder = ({ given }) => (given === 'hardener' ? HARDENER_FIRST : COMPONENTS);

/** An object with one entry for each of the five amounts. */
export const byAmount = (valueFor) =>
  Object.fromEntries(AMOUNTS.map((name) => [name, valueFor(name)]));

export const scaleMix = (mix, factor) => byAmount((name) => mix[name].mul(factor));

export const oneCoat = (mix, { coats }) => byAmount((name) => mix[name].div(coats));

/**
 * The five amounts, as exact fractions, for valid values of INPUT_FIELDS. In Area mode
 * `grandTotal` is the required total.
 */
export function calculateMix(input) {
  const shares = sharesOf(input);
  const amount = exact(input[amountFieldOf(input)]);
  return scaleMix(shares, MODES[input.mode].findMix(amount, input, shares));
}

/** The exact area that a mix covers in one coat, before waste, in the coverage's m² or ft². */
export const areaCovered = (mix, input) => coveringPart(mix, input).div(amountPerCoat(input));
