import { planBatches } from '../mix/batches';
import { areaUnitOf } from '../mix/coverage';
import { leadingText, toFigure } from '../mix/figures';
import { areaCovered } from '../mix/mix';
import { isByArea } from '../mix/modes';
import { threeDigits, withMark } from '../numbers/decimal';
import { describeKitSize } from './describe';
import { strings } from './strings';

// What a result means for the job. Without a `mix`, a sentence has a dash for its figure.

const words = strings.plan;

export const describeTotal = (mix, recipe, mark) =>
  leadingText(toFigure(mix.grandTotal, recipe), recipe.unit, mark);

export function describeCovers(mix, input, mark) {
  const area = mix ? withMark(threeDigits(areaCovered(mix, input)), mark) : strings.noAmount;
  return strings.describe.covers(`${area} ${areaUnitOf(input)}`);
}

/** `{ kits, batches }`: a sentence, or null without kits, and each batch's `mix` and `text`. */
export function describePlan(mix, input, mark) {
  const { kits = strings.noAmount, batches = [] } = mix ? planBatches(mix, input) : {};
  return {
    kits: input.kitSize && words.kits(kits, describeKitSize(input, mark)),
    batches: batches.map((batch) => {
      const total = describeTotal(batch.mix, input, mark);
      return { mix: batch.mix, text: batch.times ? words.whole(batch.times, total) : total };
    }),
  };
}

/** The kits and their batches in one line; null if the calculation counts no kits. */
export function describeKits(mix, input, mark) {
  if (!isByArea(input) || !input.kitSize) return null;
  const { kits, batches } = describePlan(mix, input, mark);
  return `${kits} ${words.mix(input.coats)} ${words.batches(batches.map(({ text }) => text))}.`;
}
