import { BACKED_UP } from '../backup/backupFormat';
import { formatNumber } from '../numbers/decimal';
import { describeCoverageValue, describeKit, joinPhrases } from './describe';
import { describeRecipe } from './describeSettings';
import { isolate } from './isolate';
import { strings } from './strings';

const words = strings.backup;

/** All of a material that bears on an amount. Coats and waste only where they differ in `other`. */
function recipeLine(material, other, mark) {
  const coverage = describeCoverageValue(material, mark);
  const differs = (...names) => names.some((name) => material[name] !== other[name]);
  return joinPhrases(
    describeRecipe(material, mark),
    differs('unit', 'decimals') && words.unit(material.unit, material.decimals),
    coverage,
    describeKit(material, mark),
    differs('defaultCoats', 'defaultWastePct') &&
      words.coats(material.defaultCoats, formatNumber(material.defaultWastePct, mark)),
  );
}

function materialLines({ row, old, takenName }, mark) {
  const name = isolate(row.name);
  if (!old) return takenName ? [words.renamed(isolate(takenName), name)] : [];
  const [before, after] = [recipeLine(old, row, mark), recipeLine(row, old, mark)];
  const title = old.name === row.name ? name : words.newName(isolate(old.name), name);
  return [before === after ? words.sameRecipe(title) : words.newRecipe(title, before, after)];
}

/** What to ask before a plan is carried out: all that it would add and update. */
export function restoreQuestion(plan, mark) {
  const tally = (amountOf) => BACKED_UP.map((name) => amountOf(plan[name]));
  const updates = tally(({ changes }) => changes.filter(({ old }) => old).length);
  const additions = tally(({ changes }) => changes.filter(({ old }) => !old).length);
  const carriesDamage = BACKED_UP.some((name) => plan[name].damage.length > 0);
  const summary = [
    additions.some(Boolean) && words.adds(...additions),
    updates.some(Boolean) && words.updates(...updates),
    carriesDamage && words.keepsDamage,
  ].filter(Boolean);
  if (summary.length === 0) return words.nothingNew;
  const details = plan.materials.changes.flatMap((change) => materialLines(change, mark));
  const body = [[...summary, words.deletesNothing].join(' '), ...details].join('\n\n');
  return { ...words.confirm, body };
}
