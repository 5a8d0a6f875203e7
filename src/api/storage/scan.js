import { inTurns } from '../../utils/work/inTurns';
import { parseBucket } from './bucket';
import { bucketPrefix } from './collections';
import { damageTracker } from './damageLedger';
import { asidePrefix, damagedRow, damagedValue, parseAside } from './setAside';

// Reading whole collections. `source` is a reader or a draft, and `options` are those of `inTurns`.

/** Bounds what the native side hands over at once. */
const BATCH_SIZE = 16;

/** Calls `onValue(key, text)` for each key. */
export function eachValue(source, keys, onValue, options) {
  let batch;
  async function step(key, index) {
    if (index % BATCH_SIZE === 0) batch = await source.read(keys.slice(index, index + BATCH_SIZE));
    await onValue(key, batch[index % BATCH_SIZE]);
  }
  return inTurns(keys, step, options);
}

function contentsOf(name, key, text) {
  if (key.startsWith(asidePrefix(name))) return { rows: [], damage: parseAside(name, key, text) };
  const bucket = parseBucket(name, key, text);
  if (!bucket) return { rows: [], damage: [damagedValue(text)] };
  return { rows: [...bucket.rows.values()], damage: bucket.damaged.map(damagedRow) };
}

/** Calls `onValue({ rows, damage, bucketDigits })` for each stored value of a collection. */
export async function scan(source, name, onValue, options) {
  const prefixes = [bucketPrefix(name), asidePrefix(name)];
  const keys = (await source.keys()).filter((key) => prefixes.some((p) => key.startsWith(p)));
  let track;
  async function step(key, text) {
    const { rows, damage } = contentsOf(name, key, text);
    const bucketDigits = key.split(bucketPrefix(name))[1].split(':')[0];
    if (damage.length > 0) track ??= await damageTracker(source, name);
    await onValue({ rows, damage: damage.map((item) => track(item, bucketDigits)), bucketDigits });
  }
  return eachValue(source, keys, (key, text) => text !== null && step(key, text), options);
}

/**
 * A collection's `rows`, how many more are `unreadable`, the `unreadableIds` or as much of their
 * start as is known, and the fingerprints of the `newDamage`, which has not been dismissed.
 * Null if it was no longer wanted.
 */
export async function getAll(source, name, options) {
  const all = { rows: [], unreadable: 0, unreadableIds: [], newDamage: [] };
  function collect({ rows, damage, bucketDigits }) {
    for (const row of rows) all.rows.push(row);
    for (const { text, count, ids, fingerprint, dismissed } of damage) {
      for (const id of ids) all.unreadableIds.push(id);
      if (count === 0) continue;
      all.unreadable += count;
      if (!dismissed) all.newDamage.push(fingerprint);
      // Anything but a single row could hide any other row of its bucket.
      if (!text.trimStart().startsWith('{')) all.unreadableIds.push(bucketDigits);
    }
  }
  return (await scan(source, name, collect, options)) ? all : null;
}
