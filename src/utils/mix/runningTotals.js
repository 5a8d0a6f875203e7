import { countOf, countToDigits, powerOfTen } from '../numbers/decimal';
import { pouringOrder, scaleMix } from './mix';
import { UNITS, convert } from './units';

/** A site scale shows at most about this many steps over its range. */
const DIVISIONS = 30000n;

/**
 * What the pail holds after each component of the mix, to `places`. A component that this would
 * pour over 1 % off has null: it is measured apart, and added in its turn.
 */
function readingsAt(mix, order, places) {
  const scale = powerOfTen(places);
  const readings = {};
  // In steps of the last place. `miss` is how far the last reading was from the true total.
  let total = mix.base.mul(0);
  let miss = total;
  for (const name of order.filter((each) => mix[each].gt(0))) {
    const step = mix[name].mul(scale);
    total = total.add(step);
    const count = countOf(total, 0);
    const nextMiss = total.sub(count);
    const isClose = nextMiss.sub(miss).abs().mul(100).lte(step);
    readings[name] = isClose ? countToDigits(count, places) : null;
    if (isClose) miss = nextMiss;
  }
  return readings;
}

const countApart = ({ readings }) => Object.values(readings).filter((each) => !each).length;

/**
 * `{ readings, unit }`, with the fewest decimals that leave the fewest components apart.
 * 1 kg at 100:1.4 reads 1.000, 1.014; at two decimals the step to 1.01 would be 29 % short.
 */
export function runningTotals(mix, input) {
  const { unit, decimals } = input;
  const order = pouringOrder(input);
  let best = { readings: readingsAt(mix, order, decimals), unit };
  if (countApart(best) === 0) return best;

  const finerUnit = (mix.grandTotal.lt(1) && UNITS[unit].smaller) || unit;
  const finerMix = scaleMix(mix, convert(mix.grandTotal, unit, finerUnit).div(mix.grandTotal));
  const stepsAt = (places) => finerMix.grandTotal.mul(powerOfTen(places));
  const ownSteps = mix.grandTotal.mul(powerOfTen(decimals));
  for (let places = 0; countApart(best) > 0 && stepsAt(places).lte(DIVISIONS); places += 1) {
    if (stepsAt(places).lte(ownSteps)) continue;
    const finer = { readings: readingsAt(finerMix, order, places), unit: finerUnit };
    if (countApart(finer) < countApart(best)) best = finer;
  }
  return best;
}
