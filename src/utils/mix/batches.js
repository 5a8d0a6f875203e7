import { MAX_TYPED_DECIMALS, shortDigits } from '../numbers/decimal';
import { toFigures } from './figures';
import { kitAmount } from './kits';
import { oneCoat, scaleMix } from './mix';
import { runningTotals } from './runningTotals';

/**
 * How an Area job is mixed: `{ kits, batches }`. `kits` is how many the job takes, or null with
 * no kit size. `batches` make up one coat, each `{ times, mix }`: whole kits with their thinner and
 * additive, then the rest, which has no `times`. One coat without kits needs no batches.
 */
export function planBatches(mix, input) {
  const coat = oneCoat(mix, input);
  if (input.kitSize === null)
    return { kits: null, batches: input.coats > 1 ? [{ mix: coat }] : [] };

  const kitsPerCoat = coat.base.add(coat.hardener).div(kitAmount(input));
  const kit = scaleMix(coat, kitsPerCoat.inverse());
  const whole = kitsPerCoat.floor();
  const rest = kitsPerCoat.sub(whole);
  return {
    kits: kitsPerCoat.mul(input.coats).ceil().n,
    batches: [
      ...(whole.gt(0) ? [{ times: whole.n, mix: kit }] : []),
      ...(rest.gt(0) ? [{ mix: scaleMix(kit, rest) }] : []),
    ],
  };
}

const toNumber = (value) => Number(shortDigits(value, MAX_TYPED_DECIMALS));

/**
 * The shortest target total that shows the same figures as the batch. 28.035 kg at 79 : 21 with
 * 5 % thinner takes 21.09 of base, where 28.04 would give 21.10.
 */
export function totalToType(mix, recipe) {
  const shown = (each) => JSON.stringify([toFigures(each, recipe), runningTotals(each, recipe)]);
  const wanted = shown(mix);
  for (let places = recipe.decimals; places <= MAX_TYPED_DECIMALS; places += 1) {
    // Upwards too: a figure that is exactly on a half changes with any total below the true one.
    for (const total of [mix.grandTotal.round(places), mix.grandTotal.ceil(places)]) {
      if (total.gt(0) && shown(scaleMix(mix, total.div(mix.grandTotal))) === wanted) {
        return toNumber(total);
      }
    }
  }
  return toNumber(mix.grandTotal);
}
