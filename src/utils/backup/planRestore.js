import { RECORD_FIELDS } from '../fields/fields';
import { MAX_MATERIALS, MAX_RECORDS } from '../fields/limits';
import { recipeDifferences, withRecipeOf } from '../fields/settings';
import { sortByName } from '../materials/materialNames';
import { Refusal } from '../Refusal';
import { inPieces } from './damage';
import { mergeText } from './mergeText';
import { isRestoredName, withFreeNames } from './restoredNames';

/**
 * @typedef {object} Plan What a restore does to one collection.
 * @property {object[]} added The rows that this phone lacks.
 * @property {object[]} filled This phone's rows that gain text, with that text.
 * @property {number} leftOut How many of the backup's texts give way to this phone's.
 * @property {Damage[]} carriedDamage The backup's damage that this phone does not hold yet.
 * @property {MarkedDamage[]} ownDamage
 * @property {{ own: object, backup: object }[]} [recipes] The materials whose recipes differ.
 * @property {{ from: string, to: string }[]} [renamed] The added materials that need another name.
 */

const RECORD_TEXT = Object.keys(RECORD_FIELDS);

const RULES = {
  materials: {
    limit: MAX_MATERIALS,
    refusal: 'tooManyMaterials',
    textFields: (own, backup) =>
      isRestoredName(own.name, backup.name) ? ['notes'] : ['name', 'notes'],
  },
  records: { limit: MAX_RECORDS, refusal: 'tooManyRecords', textFields: () => RECORD_TEXT },
};

/** Calls `onStored(row)` with each of this phone's rows, as it will be once it is filled. */
async function planCollection(name, backup, scan, onStored) {
  const { limit, refusal, textFields } = RULES[name];
  const { rows, damage } = backup[name];
  const plan = { filled: [], leftOut: 0, ownDamage: [] };
  const storedIds = new Set();

  function fill(own) {
    const other = rows.get(own.id);
    if (!other) return own;
    const { changes, leftOut } = mergeText(own, other, textFields(own, other));
    plan.leftOut += leftOut;
    if (Object.keys(changes).length === 0) return own;
    const filled = { ...own, ...changes };
    plan.filled.push(filled);
    return filled;
  }

  await scan(name, (stored) => {
    for (const item of stored.damage) plan.ownDamage.push(item);
    for (const own of stored.rows) {
      const row = fill(own);
      storedIds.add(row.id);
      onStored?.(row);
    }
  });

  const added = [...rows.values()].filter(({ id }) => !storedIds.has(id));
  if (added.length > 0 && storedIds.size + added.length > limit) throw new Refusal(refusal);
  const held = new Set(plan.ownDamage.flatMap(inPieces).map(({ text }) => text));
  const carriedDamage = damage.flatMap(inPieces).filter(({ text }) => !held.has(text));
  return { ...plan, added, carriedDamage };
}

const differ = (a, b) => recipeDifferences(a, b).length > 0;

/** The Plan for a checked backup's materials. `scan` is the storage's. */
export async function planMaterials(backup, scan) {
  const stored = [];
  const plan = await planCollection('materials', backup, scan, (row) => stored.push(row));
  const recipes = sortByName(stored)
    .map((own) => ({ own, backup: backup.materials.rows.get(own.id) }))
    .filter((pair) => pair.backup && differ(pair.own, pair.backup));
  return { ...plan, ...(await withFreeNames(plan.added, stored)), recipes };
}

export const planRecords = (backup, scan) => planCollection('records', backup, scan);

/**
 * This phone's materials with the backup's recipes, for the user who chose those on seeing the
 * recipes `shown`. It refuses if there is now a recipe to replace that was not shown.
 */
export function withBackupRecipes(recipes, shown) {
  const seen = new Map(shown.map(({ own }) => [own.id, own]));
  return recipes.map(({ own, backup }) => {
    if (!seen.has(own.id) || differ(own, seen.get(own.id))) throw new Refusal('recipeChanged');
    return withRecipeOf(own, backup);
  });
}
