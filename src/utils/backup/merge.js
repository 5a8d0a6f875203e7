import { freeName, nameIsTaken } from '../materials/materialNames';
import { strings } from '../words/strings';
import { inTurns } from '../work/inTurns';

/**
 * @typedef {object} Change A row of a backup that is to be stored.
 * @property {object} row
 * @property {object} [old] The stored row that it replaces.
 * @property {string} [takenName] A material's name in the backup, where it needs another.
 */

/**
 * Sets a backup's `incoming` rows, by id, against the stored ones. Give each piece of those to
 * `meet`; then `changes()` has the rows that are new, or were changed later than the stored ones.
 */
export function compareWith(incoming) {
  const stored = new Map();
  return {
    meet(rows) {
      for (const row of rows) {
        const other = incoming.get(row.id);
        // Only a row that loses is worth its memory.
        if (other) stored.set(row.id, other.updatedAt > row.updatedAt ? row : null);
      }
    },
    changes() {
      const changes = [];
      incoming.forEach((row, id) => {
        const old = stored.get(id);
        if (old !== null) changes.push({ row, old });
      });
      return changes;
    },
  };
}

/**
 * The changes to materials, with a free name for each whose name another stored material keeps.
 * Its `updatedAt` stays, so that the same backup does not win over it next time.
 */
export async function withFreeNames(changes, stored) {
  const changed = new Set(changes.map(({ row }) => row.id));
  const staying = stored.filter(({ id }) => !changed.has(id));
  const isTaken = nameIsTaken(staying);
  const named = [...staying, ...changes.map(({ row }) => row)];
  const result = [];
  await inTurns(changes, ({ row, old }) => {
    if (row.name === old?.name || !isTaken(row.name)) return result.push({ row, old });
    const renamed = { ...row, name: freeName(row.name, named, strings.backup.nameSuffix) };
    named.push(renamed);
    result.push({ row: renamed, old, takenName: row.name });
  });
  return result;
}
