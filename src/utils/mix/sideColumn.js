import { withMark } from '../numbers/decimal';
import { strings } from '../words/strings';
import { leadingText, toFigures } from './figures';
import { AMOUNTS, byAmount } from './mix';
import { runningTotals } from './runningTotals';
import { familyOf } from './units';

function runningTexts(mix, input, mark) {
  const { readings, unit } = runningTotals(mix, input);
  const suffix = unit === input.unit ? '' : ` ${unit}`;
  return byAmount((name) => {
    if (!(name in readings)) return '';
    return readings[name] ? withMark(readings[name], mark) + suffix : strings.card.separately;
  });
}

export const oneCoat = (mix, { coats }) => byAmount((name) => mix[name].div(coats));

function perCoatTexts(mix, input, mark) {
  const figures = toFigures(oneCoat(mix, input), input);
  const needsUnits = AMOUNTS.some((name) => figures[name].finer);
  return byAmount((name) => {
    if (mix[name].equals(0)) return '';
    const figure = figures[name];
    return needsUnits ? leadingText(figure, input.unit, mark) : withMark(figure.rounded, mark);
  });
}

/**
 * The column beside the amounts. Its texts carry a unit wherever that could be in doubt, and are
 * empty for a component that the recipe lacks.
 */
export const sideColumn = (mix, input, mark) =>
  input.coats > 1
    ? { heading: strings.card.perCoat, texts: perCoatTexts(mix, input, mark) }
    : {
        heading: strings.card.running[familyOf(input.unit)],
        texts: runningTexts(mix, input, mark),
      };
