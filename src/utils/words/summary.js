import { countsKits } from '../mix/batches';
import { finerText, leadingText, roundedText, toFigures } from '../mix/figures';
import { calculateMix, oneCoat, pouringOrder } from '../mix/mix';
import { amountLabel, describeMoment, joinPhrases } from './describe';
import { describeInput } from './describeInput';
import { describeParameters } from './describeParameters';
import { describeBatches, describeKits } from './describePlan';
import { isolate } from './isolate';
import { strings } from './strings';

const inOrder = (input) => [...pouringOrder(input), 'grandTotal'];

/** The figures to tell, each set with its `heading`: with several coats, all of them and one. */
function figureSets(input, figures, mix) {
  if (!(input.coats > 1)) return [{ figures }];
  return [
    { heading: strings.card.allCoats(input.coats), figures },
    { heading: strings.card.perCoat, figures: toFigures(oneCoat(mix, input), input) },
  ];
}

/** The same for each batch of a job that is mixed by the kit. */
const batchSets = (input, mix, mark) =>
  describeBatches(mix, input, mark).map((batch) => ({
    heading: batch.times > 1 ? strings.plan.eachOf(batch.times) : batch.title,
    figures: toFigures(batch.mix, input),
  }));

function amountLine(name, figure, { unit, additiveName }, mark) {
  const finer = finerText(figure, unit, mark);
  const rounded = roundedText(figure, unit, mark);
  const label = strings.share.label(name, additiveName && isolate(additiveName));
  return `${label}: ${finer ? strings.share.finer(finer, rounded) : rounded}`;
}

/** The text for the share sheet, from a record, or from a calculation with its `shownChanges`. */
export function summaryText(record, mark) {
  const {
    projectName = '',
    colorCode = '',
    createdAt,
    materialName,
    inputs,
    shownChanges,
  } = record;
  const mix = calculateMix(inputs);
  const linesOf = ({ heading, figures }) => [
    heading,
    ...inOrder(inputs).map((name) => amountLine(name, figures[name], inputs, mark)),
  ];
  return [
    [
      joinPhrases(isolate(projectName), isolate(colorCode)),
      createdAt && describeMoment(createdAt),
      isolate(materialName),
      ...describeInput(inputs, mark),
      shownChanges?.length > 0 &&
        strings.share.changed(describeParameters(shownChanges, inputs, mark)),
    ],
    ...figureSets(inputs, record.figures, mix).map(linesOf),
    [describeKits(mix, inputs, mark)],
    ...(countsKits(inputs) ? batchSets(inputs, mix, mark).map(linesOf) : []),
    [strings.disclaimer],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** What a screen reader says of a result. */
export function spokenSummary({ input, figures, mix }, mark) {
  const sets = figureSets(input, figures, mix).map((set) => {
    const amounts = inOrder(input)
      .map(
        (name) => `${amountLabel(name, input)} ${leadingText(set.figures[name], input.unit, mark)}`,
      )
      .join('; ');
    return set.heading ? `${set.heading}: ${amounts}` : amounts;
  });
  return [...sets, describeKits(mix, input, mark)].filter(Boolean).join('. ');
}
