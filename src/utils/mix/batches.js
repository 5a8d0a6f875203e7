import { MAX_TYPED_DECIMALS, shortDigits } from '../numbers/decimal';
import { toFigures } from './figures';
import { resinPerKit } from './kits';
import { oneCoat, scaleMix } from './mix';
import { isByArea } from './modes';
import { runningTotals } from './runningTotals';

export const countsKits = (input) => isByArea(input) && input.kitSize !== null;

/** How many kits a mix takes, as an exact fraction. */
export const kitsIn = (mix, recipe) => mix.base.add(mix.hardener).div(resinPerKit(recipe));

/**
 * One coat of an Area job as batches, each `{ times, mix }`: whole kits with their thinner and
 * additive, then the rest, which has no `times`. One coat without kits needs no batches.
 */
export function planBatches(mix, input) {
  const coat = oneCoat(mix, input);
  if (input.kitSize === null) return input.coats > 1 ? [{ mix: coat }] : [];

  const kits = kitsIn(coat, input);
  const kit = scaleMix(coat, kits.inverse());
  const whole = kits.floor();
  const rest = kits.sub(whole);
  return [
    ...(whole.gt(0) ? [{ times: whole.n, mix: kit }] : []),
    ...(rest.gt(0) ? [{ mix: scaleMix(kit, rest) }] : []),
  ];
}

const toNumber = (value) => Number(shortDigits(value, MAX_TYPED_DECIMALS));

/**
 * The shortest base amount that shows the same figures as this mix. 10 kg at 2 : 1 is typed as
 * 6.667, as 6.67 would take 3.34 of hardener in place of 3.33.
 */
export function baseToType(mix, recipe) {
  const shown = (each) => JSON.stringify([toFigures(each, recipe), runningTotals(each, recipe)]);
  const wanted = shown(mix);
  for (let places = recipe.decimals; places <= MAX_TYPED_DECIMALS; places += 1) {
    // Upwards too: a figure that is exactly on a half changes with any base below the true one.
    for (const base of [mix.base.round(places), mix.base.ceil(places)]) {
      if (base.gt(0) && shown(scaleMix(mix, base.div(mix.base))) === wanted) return toNumber(base);
    }
  }
  return toNumber(mix.base);
}
