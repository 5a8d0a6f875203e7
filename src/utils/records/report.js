import { leadingText } from '../mix/figures';
import { describeArea, describeMoment, joinPhrases } from '../words/describe';
import { isolate } from '../words/isolate';
import { strings } from '../words/strings';
import { inTurns } from '../work/inTurns';
import { describeLine, nameInTotals, underHeadings } from './describeTotals';
import { datesOf } from './periods';

const words = strings.report;

/** More would be too long for a message. The CSV has them all. */
const MOST_RECORDS = 100;

const LINE_BREAK = /\s*[\n\v\f\r\u0085\u2028\u2029]\s*/g;

async function totalsParagraphs(totals, materials, mark) {
  const described = [];
  await inTurns(totals, (line) => described.push(describeLine(line, materials, mark)));
  return underHeadings(described).map(({ heading, lines }) => [
    heading,
    ...lines.map(({ name, count, amounts }) => joinPhrases(name, count, amounts.join(''))),
  ]);
}

/** The material is named as in the totals, so that a reader can add the lines up. */
function recordLine(record, materials, mark, { withProject }) {
  const { materialId, materialName } = record;
  const name = nameInTotals(record, materials, mark);
  const isRenamed = (materials.byId.get(materialId)?.name ?? materialName) !== materialName;
  const total = leadingText(record.figures.grandTotal, record.unit, mark);
  const area = describeArea(record.inputs, mark);
  return joinPhrases(
    describeMoment(record.createdAt),
    withProject && isolate(record.projectName),
    isRenamed ? words.savedAs(name, isolate(materialName)) : name,
    area ? words.estimate(total, area) : total,
    isolate(record.colorCode),
    isolate(record.notes.trim().replace(LINE_BREAK, ' / ')),
  );
}

/** Resolves to the text of Share report, for a listing that has totals. */
export async function reportText(
  { filter: { project, period }, matches, totals },
  materials,
  mark,
) {
  const title = joinPhrases(
    project ? isolate(project.name) : words.allProjects,
    datesOf(period, matches[0].record),
  );
  const records =
    matches.length > MOST_RECORDS
      ? [words.totalsOnly(matches.length, MOST_RECORDS)]
      : matches
          .map(({ record }) => recordLine(record, materials, mark, { withProject: !project }))
          .reverse();
  return [
    [title],
    ...(await totalsParagraphs(totals, materials, mark)),
    [strings.disclaimer],
    records,
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
