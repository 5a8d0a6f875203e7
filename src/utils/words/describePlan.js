import { planBatches } from '../mix/batches';
import { areaUnitOf, hasThickness } from '../mix/coverage';
import { leadingText, toFigure } from '../mix/figures';
import { kitAmount } from '../mix/kits';
import { COMPONENTS, areaCovered, scaleMix } from '../mix/mix';
import { isByArea } from '../mix/modes';
import { numberOf, sharesOf } from '../mix/recipe';
import { UNITS } from '../mix/units';
import { threeDigits, withMark } from '../numbers/decimal';
import {
  amountLabel,
  describeCoverageValue,
  describeKit,
  describeKitSize,
  describeTyped,
} from './describe';
import { strings } from './strings';

// What a result means for the job. Without a `mix`, a sentence has a dash for its figure.

const words = strings.plan;

export const describeTotal = (mix, recipe, mark) =>
  leadingText(toFigure(mix.grandTotal, recipe), recipe.unit, mark);

/** It names the thickness that it used, or the coverage. What is among today's `changes` is always named. */
export function describeCovers(mix, input, mark, changes) {
  const area = mix ? withMark(threeDigits(areaCovered(mix, input)), mark) : strings.noAmount;
  const thickness = describeTyped(
    'thickness',
    { ...input, thickness: input.thickness ?? input.coverageThickness },
    mark,
  );
  const basis = changes.includes('coverageBasis') && strings.describe.basis[input.coverageBasis];
  const namesCoverage = basis || changes.includes('coverage') || !hasThickness(input);
  const coverage =
    namesCoverage && [describeCoverageValue(input, mark), basis].filter(Boolean).join(' ');
  return strings.describe.covers(`${area} ${areaUnitOf(input)}`, thickness, coverage);
}

/** What a recipe takes for one kit, or for a round amount: `{ title, amounts }`. */
export function describePreview(recipe, mark) {
  const { preview } = strings.editor;
  const { unit, kitSize } = recipe;
  if (COMPONENTS.some((name) => numberOf(name, recipe) === null)) {
    return { title: preview.waiting, amounts: [] };
  }
  const round = UNITS[unit].smaller ? 10 : 100;
  const mix = scaleMix(sharesOf(recipe), kitSize ? kitAmount(recipe) : round);
  return {
    title: kitSize ? preview.kit(describeKit(recipe, mark)) : preview.round(`${round} ${unit}`),
    amounts: COMPONENTS.filter((name) => mix[name].gt(0)).map((name) => ({
      name,
      label: amountLabel(name, recipe),
      amount: leadingText(toFigure(mix[name], recipe), unit, mark),
    })),
  };
}

function describeBatch({ times, mix }, isAlone, input, mark) {
  const total = describeTotal(mix, input, mark);
  if (times) return { title: words.whole(times), amount: words.each(total, times) };
  if (!isAlone) return { title: words.rest, amount: total };
  return { title: input.kitSize ? words.partOfKit : words.oneCoat, amount: total };
}

/** `{ kits, batches }`: a sentence, or null without kits, and each batch with a `title` and `amount`. */
export function describePlan(mix, input, mark) {
  const { kits = strings.noAmount, batches = [] } = mix ? planBatches(mix, input) : {};
  return {
    kits: input.kitSize && words.kits(kits, describeKitSize(input, mark)),
    batches: batches.map((batch) => ({
      ...batch,
      ...describeBatch(batch, batches.length === 1, input, mark),
    })),
  };
}

export const countsKits = (input) => isByArea(input) && input.kitSize !== null;

/** The kits and their batches in one line; null if the calculation counts no kits. */
export function describeKits(mix, input, mark) {
  if (!countsKits(input)) return null;
  const { kits, batches } = describePlan(mix, input, mark);
  return `${kits} ${words.mix(input.coats)} ${words.batches(batches)}.`;
}

/** "12 kits", for beside the total; null if the calculation counts no kits. */
export const describeKitCount = (mix, input) =>
  countsKits(input) ? words.kitCount(planBatches(mix, input).kits) : null;
