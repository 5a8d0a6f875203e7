import { amountFieldOf, isByArea, isByKits } from '../mix/modes';
import { extrasIn, measureOf } from '../mix/recipe';
import { formatNumber } from '../numbers/decimal';
import {
  describeConvertedCoverage,
  describeCounted,
  describeCoverageValue,
  describeKitContents,
  describeKitSize,
  describeTyped,
} from './describe';
import { describeRecipe } from './describeParameters';
import { strings } from './strings';

const words = strings.describe;

function describeStart(input, mark) {
  const mode = strings.modes[input.mode];
  const name = amountFieldOf(input);
  const amount = describeTyped(name, input, mark);
  if (isByKits(input)) return words.startByKits(mode, amount, describeKitSize(input, mark));
  if (!isByArea(input)) return words.start(mode, strings.fields[name], amount);
  const thickness = describeTyped('thickness', input, mark);
  return words.startByArea(
    mode,
    amount,
    input.coats,
    thickness,
    formatNumber(input.wastePct, mark),
  );
}

const describeCoverage = (input, mark) =>
  words.coverage(describeCoverageValue(input, mark), describeConvertedCoverage(input, mark));

/** All that went into a calculation, as lines. */
export function describeInput(input, mark) {
  const inPercent = extrasIn(input).some((name) => measureOf(name, input) === '%');
  return [
    describeRecipe(input, mark),
    inPercent && words.percentOf,
    describeStart(input, mark),
    isByKits(input) && describeKitContents(input),
    isByArea(input) && describeCoverage(input, mark),
    isByArea(input) && describeCounted(input),
  ].filter(Boolean);
}
