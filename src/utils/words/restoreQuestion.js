import { describeMoment, joinPhrases } from './describe';
import { describeDifferences } from './describeParameters';
import { hasText } from './invisible';
import { isolate } from './isolate';
import { strings } from './strings';

const words = strings.backup;

const spaced = (...parts) => parts.filter(Boolean).join(' ');

/**
 * What to ask about a backup that was compared with this phone: `{ title, summary, yes, no }`, the
 * `differences`, and the stored and added `materials`. Without `no` there is nothing to restore.
 */
export function restoreQuestion({ materials, records }) {
  const counted = (list, sentence) => {
    const counts = [materials[list].length, records[list].length];
    return counts.some(Boolean) && sentence(...counts);
  };
  const differences = materials.differences.concat(records.differences);
  const gains = spaced(
    counted('added', words.adds),
    counted('carriedDamage', () => words.keepsDamage),
  );
  const subject = { differences, materials: { stored: materials.stored, added: materials.added } };
  if (gains === '' && differences.length === 0) return { ...words.nothingNew, ...subject };
  const rest = differences.length > 0 ? words.differ(differences.length) : words.nothingElse;
  return { ...words.confirm, summary: spaced(gains, rest), ...subject };
}

export const describeAddedName = ({ from, to }) =>
  hasText(from) ? words.renamed(isolate(from), isolate(to)) : words.named(isolate(to));

export const describeTakenName = (freeName) => words.nameTaken(isolate(freeName));

function recipeWords({ own, backup }, mark) {
  const parameters = describeDifferences(own, backup, mark);
  const linesOf = (side) =>
    parameters.map(({ label, texts, differs }) => ({ label, text: texts[side], differs }));
  const differing = parameters.filter(({ differs }) => differs).map(({ label }) => label);
  return {
    label: words.recipe,
    detail: words.differsIn(differing),
    lines: { own: linesOf(0), backup: linesOf(1) },
  };
}

function textWords(field, versions) {
  const lines = Object.entries(versions).map(([version, text]) => [
    version,
    [hasText(text) ? { text } : { text: words.empty, isEmpty: true }],
  ]);
  return { label: strings.fields[field], lines: Object.fromEntries(lines) };
}

/**
 * The words for one Difference: its row's `title` and `subtitle`, the `heading` that says what
 * differs, a `spokenLabel` for all three, and the `options`, each with its version in `lines`.
 * A text is one line, and a recipe has one with a `label` for each parameter.
 */
export function differenceWords({ row, field, versions }, mark) {
  const { label, detail, lines } =
    field === 'recipe' ? recipeWords(versions, mark) : textWords(field, versions);
  const subtitle =
    row.createdAt && joinPhrases(describeMoment(row.createdAt), isolate(row.materialName));
  const spokenLabel = joinPhrases(words.fieldOf(label, isolate(row.name)), subtitle, detail);
  // Each option names its row, as a phone's screen reader does not read out the group's label.
  const options = Object.keys(versions).map((version) => ({
    value: version,
    label: words.versions[version],
    lines: lines[version],
    spokenLabel: words.spokenVersion(
      words.versions[version],
      spokenLabel,
      lines[version].map((line) => spaced(line.label, line.text)),
    ),
  }));
  return { title: row.name, subtitle, heading: joinPhrases(label, detail), spokenLabel, options };
}
