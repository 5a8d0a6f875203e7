import { countsKits, kitsIn, planBatches } from '../mix/batches';
import { areaUnitOf } from '../mix/coverage';
import { leadingText, toFigure } from '../mix/figures';
import { resinPerKit } from '../mix/kits';
import { COMPONENTS, areaCovered, scaleMix } from '../mix/mix';
import { extrasIn, hasShares, sharesOf } from '../mix/recipe';
import { UNITS } from '../mix/units';
import { threeDigits, withMark } from '../numbers/decimal';
import {
  amountLabel,
  describeAnswer,
  describeCoverageValue,
  describeKitContents,
  describeKitSize,
  describeTyped,
  extraName,
} from './describe';
import { strings } from './strings';

// What a result means for the job.

const words = strings.plan;

export const describeAmount = (amount, recipe, mark) =>
  leadingText(toFigure(amount, recipe), recipe.unit, mark);

/** The sentence has room for an area of this length, so that typing does not change its height. */
const AREA_DIGITS = 7;

/**
 * The `text` on the area that a mix covers, with the thickness or the coverage that it used, and
 * what that has `counted`. A coverage that `isChanged` for today is always named. Without a `mix`
 * the text gives the coverage alone. `room` is a text as long as it usually gets.
 */
export function describeCovers(mix, input, mark, isChanged) {
  const area = mix ? withMark(threeDigits(areaCovered(mix, input)), mark) : '';
  const thickness = describeTyped(
    'thickness',
    { ...input, thickness: input.thickness ?? input.coverageThickness },
    mark,
  );
  const coverage = describeCoverageValue(input, mark);
  const sentenceFor = (digits) =>
    words.covers(
      `${digits} ${areaUnitOf(input)}`,
      thickness,
      (isChanged || !thickness) && coverage,
    );
  return {
    text: mix ? sentenceFor(area) : words.coversNothingYet(coverage),
    room: sentenceFor(area.padEnd(AREA_DIGITS, '0')),
    counted: words.coversWith(extrasIn(input).map((name) => describeAnswer(name, input))),
  };
}

export const oneKit = (recipe) => scaleMix(sharesOf(recipe), resinPerKit(recipe));

/** What a recipe takes for one kit, or for a round amount: `{ title, amounts }`. */
export function describePreview(recipe, mark) {
  const { preview } = strings.editor;
  const { unit, kitSize } = recipe;
  if (!hasShares(recipe)) return { title: preview.waiting, amounts: [] };
  const round = UNITS[unit].smaller ? 10 : 100;
  const mix = kitSize ? oneKit(recipe) : scaleMix(sharesOf(recipe), round);
  return {
    title: kitSize ? preview.kit(describeKitSize(recipe, mark)) : preview.round(`${round} ${unit}`),
    amounts: COMPONENTS.filter((name) => mix[name].gt(0)).map((name) => ({
      name,
      label: amountLabel(name, recipe),
      amount: describeAmount(mix[name], recipe, mark),
    })),
  };
}

/** Whole kits say what is added to each. Any other batch gives its total, and what of that is added. */
function describeBatch({ times, mix }, isAlone, input, mark) {
  const amountOf = (name) => describeAmount(mix[name], input, mark);
  const added = extrasIn(input)
    .filter((name) => !(times && name === 'additive' && input.additiveInKit))
    .map((name) => `${amountOf(name)} ${extraName(name, input)}`);
  const total = amountOf('grandTotal');
  if (times) return { title: words.whole(times), contents: words.eachKit(times, total, added) };
  const alone = input.kitSize ? words.partOfKit : words.oneCoat;
  return { title: isAlone ? alone : words.rest, contents: words.including(total, added) };
}

/** The batches of one coat, each with its `title` and `contents`. */
export const describeBatches = (mix, input, mark) =>
  planBatches(mix, input).map((batch, _, all) => ({
    ...batch,
    ...describeBatch(batch, all.length === 1, input, mark),
  }));

/** "12 kits", for beside the total; null if the calculation counts no kits. */
export const describeKitCount = (mix, input) =>
  countsKits(input) ? words.kitCount(kitsIn(mix, input).ceil().n) : null;

export const describeJobKits = (mix, input, mark) =>
  words.kits(describeKitCount(mix, input), describeKitSize(input, mark));

export const describeBatchList = (mix, input, mark) =>
  words.batches(input.coats, describeBatches(mix, input, mark));

/** The kits, what they hold and their batches; null if the calculation counts no kits. */
export function describeKits(mix, input, mark) {
  if (!countsKits(input)) return null;
  const batches = describeBatchList(mix, input, mark);
  return `${describeJobKits(mix, input, mark)} ${describeKitContents(input)} ${batches}`;
}
