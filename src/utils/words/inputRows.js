import { countsKits } from '../mix/batches';
import { amountFieldOf, isByArea, isByKits } from '../mix/modes';
import { extrasIn, measureOf } from '../mix/recipe';
import { formatNumber } from '../numbers/decimal';
import {
  amountLabel,
  describeCounted,
  describeCoverageValue,
  describeKitContents,
  describeKitSize,
  describeMeasure,
  describeParts,
  describeShare,
  describeTyped,
} from './describe';
import { describeBatchList, describeKitCount } from './describePlan';
import { strings } from './strings';

const words = strings.describe;

/** What a share of thinner or additive is of, where the ratio does not show that. */
function shareNote(name, input, mark) {
  if (measureOf(name, input) === '%') return words.ofResin;
  return input.hardenerParts === 0 && words.toBaseParts(formatNumber(input.baseParts, mark));
}

/** All that went into a calculation with this `mix`, as rows of `{ label, value, note }`. */
export function inputRows(input, mix, mark) {
  const typed = (name) => ({
    label: strings.fields[name],
    value: describeTyped(name, input, mark),
  });
  const job = [
    { label: strings.fields.coats, value: String(input.coats) },
    typed('thickness'),
    typed('wastePct'),
    {
      label: strings.fields.coveragePerCoat,
      value: describeCoverageValue(input, mark),
      note: describeCounted(input),
    },
  ];
  return [
    {
      label: strings.parameters.ratio,
      value: `${describeParts({ ...input, thinnerParts: null }, mark)} ${describeMeasure(input.unit)}`,
    },
    ...extrasIn(input).map((name) => ({
      label: amountLabel(name, input),
      value: [describeShare(name, input, mark), shareNote(name, input, mark)]
        .filter(Boolean)
        .join(' '),
    })),
    { label: words.mode, value: strings.modes[input.mode] },
    typed(amountFieldOf(input)),
    ...(isByArea(input) ? job : []),
    (isByKits(input) || countsKits(input)) && {
      label: strings.fields.kitSize,
      value: describeKitSize(input, mark),
      note: describeKitContents(input),
    },
    countsKits(input) && {
      label: strings.plan.forTheJob,
      value: describeKitCount(mix, input),
      note: describeBatchList(mix, input, mark),
    },
  ].filter((row) => row.value);
}
