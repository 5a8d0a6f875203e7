import { visibleText } from './invisible';
import { isolate } from './isolate';
import { strings } from './strings';

const words = strings.backup;

const renamedLine = ({ from, to }) =>
  visibleText(from) === '' ? words.named(isolate(to)) : words.renamed(isolate(from), isolate(to));

const sentences = (...parts) => parts.filter(Boolean).join(' ');

/**
 * What to ask before a restore's plans are carried out: `{ title, paragraphs, recipes, yes, no }`.
 * Without `no` there is nothing to restore.
 */
export function restoreQuestion({ materials, records }) {
  const counted = (list, sentence) => {
    const counts = [materials[list].length, records[list].length];
    return counts.some(Boolean) && sentence(...counts);
  };
  const { recipes } = materials;
  const gains = sentences(
    counted('added', words.adds),
    counted('filled', words.fills),
    counted('carriedDamage', () => words.keepsDamage),
  );
  const leftOut = materials.leftOut + records.leftOut;
  const isNews = gains !== '' || recipes.length > 0;
  const summary = sentences(
    isNews ? gains : words.allHere,
    (isNews || leftOut > 0) && words.textStays,
    leftOut > 0 && words.leftOut(leftOut),
  );
  const paragraphs = [summary, ...materials.renamed.map(renamedLine)];
  if (recipes.length > 0) paragraphs.push(words.recipesDiffer(recipes.length));
  return { ...(isNews ? words.confirm : words.nothingNew), paragraphs, recipes };
}
