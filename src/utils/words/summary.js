import { finerText, leadingText, roundedText } from '../mix/figures';
import { AMOUNTS } from '../mix/mix';
import { amountLabel, describeInput, joinPhrases } from './describe';
import { strings } from './strings';

/** The text for the share sheet, from a record or from the like parts of a calculation. */
export function summaryText({ projectName, colorCode, materialName, inputs, figures }, mark) {
  const amountLine = (name) => {
    const finer = finerText(figures[name], inputs.unit, mark);
    const rounded = roundedText(figures[name], inputs.unit, mark);
    const amount = finer ? strings.share.finer(finer, rounded) : rounded;
    return `${strings.share.label(name, inputs.additiveName)}: ${amount}`;
  };
  const heading = [joinPhrases(projectName, colorCode), materialName].filter(Boolean);
  return [
    [...heading, ...describeInput(inputs, mark)],
    [
      ...(inputs.coats > 1 ? [strings.card.allCoats(inputs.coats)] : []),
      ...AMOUNTS.map(amountLine),
    ],
    [strings.disclaimer],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

/** What a screen reader says of a result. */
export const spokenSummary = (input, figures, mark) =>
  AMOUNTS.map(
    (name) => `${amountLabel(name, input)} ${leadingText(figures[name], input.unit, mark)}`,
  ).join('; ');
