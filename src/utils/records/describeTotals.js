import { isByArea } from '../mix/modes';
import { withMark } from '../numbers/decimal';
import { describeParts } from '../words/describe';
import { isolate } from '../words/isolate';
import { strings } from '../words/strings';
import { amountsOf } from './totals';

// The words and figures of the totals, for the screen and the report alike. `materials` is
// `{ byId, isDeleted(id) }`.

const words = strings.records;

/** The material's name as the record has it, with "(deleted)" if that material is gone. */
export const recordedName = ({ materialName }, isDeleted) =>
  isDeleted ? words.deletedMaterial(isolate(materialName)) : isolate(materialName);

/** A material's present name, or else the one in the record. Custom is named with its ratio. */
export function nameInTotals(record, materials, mark) {
  const { materialId, inputs } = record;
  const present = materials.byId.get(materialId);
  if (present) return isolate(present.name);
  const recorded = recordedName(record, materials.isDeleted(materialId));
  if (materialId !== null) return recorded;
  return `${recorded} ${describeParts({ ...inputs, thinnerParts: null }, mark)}`;
}

/** `{ name: 'Primer', count: '4 mixes', amounts: ['18.25 kg', ' + 3.00 lb'] }`, and its `heading`. */
export function describeLine(line, materials, mark) {
  const [{ record }] = line;
  return {
    heading: isByArea(record) ? words.totalsByArea : words.totalsMixed,
    name: nameInTotals(record, materials, mark),
    count: isByArea(record) ? words.estimates(line.length) : words.mixes(line.length),
    amounts: amountsOf(line).map(
      ({ digits, unit }, index) => `${index > 0 ? ' + ' : ''}${withMark(digits, mark)} ${unit}`,
    ),
  };
}

/** Described lines as a `{ heading, lines }` for each heading that they have. */
export const underHeadings = (lines) =>
  [...new Set(lines.map(({ heading }) => heading))].map((heading) => ({
    heading,
    lines: lines.filter((line) => line.heading === heading),
  }));
