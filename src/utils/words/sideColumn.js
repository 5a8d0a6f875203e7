import { countsKits, kitsIn } from '../mix/batches';
import { leadingText, toFigures } from '../mix/figures';
import { byAmount, oneCoat } from '../mix/mix';
import { runningTotals } from '../mix/runningTotals';
import { familyOf } from '../mix/units';
import { withMark } from '../numbers/decimal';
import { strings } from './strings';

function runningTexts(mix, input, mark) {
  const { readings, unit } = runningTotals(mix, input);
  const suffix = unit === input.unit ? '' : ` ${unit}`;
  return byAmount((name) => {
    if (!(name in readings)) return '';
    return readings[name] ? withMark(readings[name], mark) + suffix : strings.card.separately;
  });
}

function perCoatTexts(mix, input, mark) {
  const figures = toFigures(oneCoat(mix, input), input);
  return byAmount((name) =>
    mix[name].equals(0) ? '' : leadingText(figures[name], input.unit, mark),
  );
}

/**
 * The column beside the amounts: `running` readings, or one coat's amounts. A reading carries a
 * unit where that is not the amounts' own. A component that the recipe lacks has an empty text.
 * Null for one coat of several batches, which no scale ever holds.
 */
export function sideColumn(mix, input, mark) {
  if (input.coats > 1) {
    return { running: false, heading: strings.card.perCoat, texts: perCoatTexts(mix, input, mark) };
  }
  if (countsKits(input) && kitsIn(mix, input).gt(1)) return null;
  const heading = strings.card.running[familyOf(input.unit)];
  return { running: true, heading, texts: runningTexts(mix, input, mark) };
}
