import { finerText, leadingText, roundedText, toFigures } from '../mix/figures';
import { AMOUNTS, calculateMix } from '../mix/mix';
import { oneCoat } from '../mix/sideColumn';
import { amountLabel, describeInput, describeMoment, joinPhrases } from './describe';
import { describeKits } from './describePlan';
import { isolate } from './isolate';
import { strings } from './strings';

/** The figures to tell, each set with its `heading`: with several coats, all of them and one. */
function figureSets(input, figures, mix) {
  if (!(input.coats > 1)) return [{ figures }];
  return [
    { heading: strings.card.allCoats(input.coats), figures },
    { heading: strings.card.perCoat, figures: toFigures(oneCoat(mix, input), input) },
  ];
}

function amountLine(name, figure, { unit, additiveName }, mark) {
  const finer = finerText(figure, unit, mark);
  const rounded = roundedText(figure, unit, mark);
  const label = strings.share.label(name, additiveName && isolate(additiveName));
  return `${label}: ${finer ? strings.share.finer(finer, rounded) : rounded}`;
}

/** The text for the share sheet, from a record or from the like parts of a calculation. */
export function summaryText(record, mark) {
  const { projectName = '', colorCode = '', createdAt, materialName, inputs } = record;
  const mix = calculateMix(inputs);
  return [
    [
      joinPhrases(isolate(projectName), isolate(colorCode)),
      createdAt && describeMoment(createdAt),
      isolate(materialName),
      ...describeInput(inputs, mark),
    ],
    ...figureSets(inputs, record.figures, mix).map(({ heading, figures }) => [
      heading,
      ...AMOUNTS.map((name) => amountLine(name, figures[name], inputs, mark)),
    ]),
    [describeKits(mix, inputs, mark)],
    [strings.disclaimer],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** What a screen reader says of a result. */
export function spokenSummary({ input, figures, mix }, mark) {
  const sets = figureSets(input, figures, mix).map((set) => {
    const amounts = AMOUNTS.map(
      (name) => `${amountLabel(name, input)} ${leadingText(set.figures[name], input.unit, mark)}`,
    ).join('; ');
    return set.heading ? `${set.heading}: ${amounts}` : amounts;
  });
  return [...sets, describeKits(mix, input, mark)].filter(Boolean).join('. ');
}
