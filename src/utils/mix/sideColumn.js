import {
  countOf,
  countToDigits,
  isWithinOnePercent,
  shiftDigits,
  withMark,
} from '../numbers/decimal';
import { strings } from '../words/strings';
import { leadingText, toFigure } from './figures';
import { AMOUNTS, COMPONENTS, byAmount } from './mix';
import { PLACES_TO_SMALLER, familyOf, smallerUnit } from './units';

/**
 * What is in the pail after each component, with as many decimals as keep every step within 1 %.
 * 1 kg at 100:1.4 reads 1.000, 1.014; at two decimals the step to 1.01 would be 29 % short.
 */
function runningTotals(mix, { unit, decimals }, mark) {
  const totals = [];
  for (const name of COMPONENTS) totals.push(mix[name].add(totals[totals.length - 1] ?? 0));

  let places = decimals;
  let counts;
  const stepIsClose = (name, i) =>
    isWithinOnePercent(counts[i] - (counts[i - 1] ?? 0n), places, mix[name]);
  for (; ; places += 1) {
    counts = totals.map((total) => countOf(total, places));
    if (COMPONENTS.every(stepIsClose)) break;
  }

  const smaller = places > decimals && mix.grandTotal.lt(1) && smallerUnit(unit);
  const texts = counts.map((count) => {
    const digits = countToDigits(count, places);
    return smaller
      ? `${withMark(shiftDigits(digits, PLACES_TO_SMALLER), mark)} ${smaller}`
      : withMark(digits, mark);
  });
  return byAmount((name) => texts[COMPONENTS.indexOf(name)] ?? '');
}

function perCoat(mix, { unit, decimals, coats }, mark) {
  const figures = byAmount((name) => toFigure(mix[name].div(coats), decimals));
  const needsUnits = AMOUNTS.some((name) => figures[name].finer);
  return byAmount((name) =>
    needsUnits ? leadingText(figures[name], unit, mark) : withMark(figures[name].rounded, mark),
  );
}

/** The column beside the amounts. Its texts carry a unit wherever that could be in doubt. */
export function sideColumn(mix, input, mark) {
  return input.coats > 1
    ? { heading: strings.card.perCoat, texts: perCoat(mix, input, mark) }
    : {
        heading: strings.card.running[familyOf(input.unit)],
        texts: runningTotals(mix, input, mark),
      };
}
