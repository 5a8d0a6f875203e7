import { Refusal } from '../Refusal';
import { BACKED_UP } from './backupFormat';
import { compareWith, withFreeNames } from './merge';

const OVER_THE_LIMIT = { materials: 'tooManyMaterials', records: 'tooManyRecords' };

async function planCollection(name, incoming, scan, rules) {
  const comparison = compareWith(incoming.rows);
  const heldDamage = new Set();
  const materials = [];
  let count = 0;
  await scan(name, ({ rows, damage }) => {
    comparison.meet(rows);
    count += rows.length;
    if (name === 'materials') materials.push(...rows);
    for (const { text } of damage.flatMap(rules.inPieces)) heldDamage.add(text);
  });

  const changes = comparison.changes();
  const added = changes.filter(({ old }) => !old).length;
  if (added > 0 && count + added > rules.limitOf(name)) throw new Refusal(OVER_THE_LIMIT[name]);
  return {
    changes: name === 'materials' ? await withFreeNames(changes, materials) : changes,
    damage: incoming.damage.flatMap(rules.inPieces).filter(({ text }) => !heldDamage.has(text)),
  };
}

/**
 * What restoring a checked backup would store: for each collection its `changes`, and the `damage`
 * that it carries and the app does not hold yet. `scan` and `rules` are the storage's.
 */
export async function planRestore(backup, scan, rules) {
  const plan = {};
  for (const name of BACKED_UP) plan[name] = await planCollection(name, backup[name], scan, rules);
  return plan;
}
