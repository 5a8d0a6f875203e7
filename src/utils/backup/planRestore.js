import { MAX_MATERIALS, MAX_RECORDS } from '../fields/limits';
import { sortByName } from '../materials/materialNames';
import { Refusal } from '../Refusal';
import { inTurns } from '../work/inTurns';
import { sortInTurns } from '../work/sortInTurns';
import { inPieces } from './damagedText';
import { differencesOf, withChoices } from './differences';
import { isSettledName, renamings } from './restoredNames';

// A checked backup is set against the stored rows twice: it is compared for the question, and
// planned within the write, as the rows may have changed meanwhile. `scan` is the storage's.

/**
 * @typedef {object} Missing What a restore adds to one collection, whatever is chosen.
 * @property {object[]} added The rows that this phone lacks.
 * @property {Damage[]} carriedDamage The backup's damage that this phone does not hold yet.
 * @property {object[]} ownDamage This phone's damage, whose rows may be among the added ones.
 */

const LIMITS = {
  materials: { limit: MAX_MATERIALS, refusal: 'tooManyMaterials' },
  records: { limit: MAX_RECORDS, refusal: 'tooManyRecords' },
};

/** Resolves to what is Missing, and calls `onStored(row)` with each of this phone's rows. */
async function findMissing(name, backup, scan, onStored) {
  const { limit, refusal } = LIMITS[name];
  const { rows, damage } = backup[name];
  const ownDamage = [];
  const storedIds = new Set();

  await scan(name, (stored) => {
    for (const item of stored.damage) ownDamage.push(item);
    for (const row of stored.rows) {
      storedIds.add(row.id);
      onStored(row);
    }
  });

  const added = [...rows.values()].filter(({ id }) => !storedIds.has(id));
  if (added.length > 0 && storedIds.size + added.length > limit) throw new Refusal(refusal);
  const held = new Set(ownDamage.flatMap(inPieces).map(({ text }) => text));
  const carriedDamage = damage.flatMap(inPieces).filter(({ text }) => !held.has(text));
  return { added, carriedDamage, ownDamage };
}

function differencesFrom(backup, name, row) {
  const other = backup[name].rows.get(row.id);
  return other ? differencesOf(name, row, other) : [];
}

/** What is Missing, the `stored` materials, and their `differences` in the order of their names. */
export async function compareMaterials(backup, scan) {
  const stored = [];
  const missing = await findMissing('materials', backup, scan, (row) => stored.push(row));
  const isSettled = isSettledName(stored, backup.materials.rows);
  const found = [];
  await inTurns(sortByName(stored), (row) =>
    found.push(...differencesFrom(backup, 'materials', row)),
  );
  return { ...missing, stored, differences: found.filter((each) => !isSettled(each)) };
}

/** What is Missing, and the records' `differences`, the newest record's first. */
export async function compareRecords(backup, scan) {
  const byRecord = [];
  const missing = await findMissing('records', backup, scan, (row) => {
    const found = differencesFrom(backup, 'records', row);
    if (found.length > 0) byRecord.push({ time: Date.parse(row.createdAt), found });
  });
  const sorted = await sortInTurns(byRecord, (a, b) => b.time - a.time);
  return { ...missing, differences: sorted.flatMap(({ found }) => found) };
}

/** What is Missing, and the rows that are `changed` by the user's Choices. */
async function plan(name, backup, scan, choices, onStored) {
  const byId = new Map();
  await inTurns(choices, (choice) => {
    const { collection, row } = choice.difference;
    if (collection === name) byId.set(row.id, [...(byId.get(row.id) ?? []), choice]);
  });
  const changed = [];
  const missing = await findMissing(name, backup, scan, (row) => {
    if (byId.has(row.id)) changed.push(withChoices(row, byId.get(row.id)));
    onStored?.(row);
  });
  return { ...missing, changed };
}

export const planRecords = (backup, scan, choices) => plan('records', backup, scan, choices);

/** Each added or changed material has a name that the editor would accept. */
export async function planMaterials(backup, scan, choices) {
  const stored = [];
  const { added, changed, ...damage } = await plan('materials', backup, scan, choices, (row) =>
    stored.push(row),
  );
  const renamed = renamings({ stored, added }, choices);
  const withFreeName = (row) => ({ ...row, name: renamed.get(row.id)?.to ?? row.name });
  return { ...damage, added: added.map(withFreeName), changed: changed.map(withFreeName) };
}
