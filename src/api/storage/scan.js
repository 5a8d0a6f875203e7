import { inTurns } from '../../utils/work/inTurns';
import { parseBucket } from './bucket';
import { bucketPrefix } from './collections';
import { asidePrefix, damagedRow, damagedValue, parseAside } from './damage';

// Reading whole collections. `source` is a reader or a draft.

/** Bounds what the native side hands over at once. */
const BATCH_SIZE = 16;

const ID = /"id"\s*:\s*"([^"]+)"/g;

/** Calls `visit(key, text)` for each key. */
export function eachValue(source, keys, visit, onProgress) {
  let batch;
  async function step(key, index) {
    if (index % BATCH_SIZE === 0) batch = await source.read(keys.slice(index, index + BATCH_SIZE));
    await visit(key, batch[index % BATCH_SIZE]);
  }
  return inTurns(keys, step, onProgress);
}

function contentsOf(name, key, text) {
  if (key.startsWith(asidePrefix(name))) return { rows: [], damage: parseAside(name, key, text) };
  const bucket = parseBucket(name, key, text);
  if (!bucket) return { rows: [], damage: [damagedValue(text)] };
  return { rows: [...bucket.rows.values()], damage: bucket.damaged.map(damagedRow) };
}

/** Calls `visit({ rows, damage }, key)` for each stored value of a collection. */
export async function scan(source, name, visit, onProgress) {
  const prefixes = [bucketPrefix(name), asidePrefix(name)];
  const keys = (await source.keys()).filter((key) => prefixes.some((p) => key.startsWith(p)));
  const step = (key, text) => text !== null && visit(contentsOf(name, key, text), key);
  await eachValue(source, keys, step, onProgress);
}

/** The ids that damage shows. Unless it is one row with its id, it could hide any of its bucket. */
function idStarts(name, key, text) {
  const ids = [...text.matchAll(ID)].map(([, id]) => id);
  const bucketDigits = key.split(bucketPrefix(name))[1].split(':')[0];
  return ids.length === 1 && text.trimStart().startsWith('{') ? ids : [...ids, bucketDigits];
}

/** `unreadableIds` are the ids of the `unreadable` rows, or as much of their start as is known. */
export async function getAll(source, name, onProgress) {
  const all = { rows: [], unreadable: 0, unreadableIds: [] };
  function collect({ rows, damage }, key) {
    for (const row of rows) all.rows.push(row);
    for (const { text, count } of damage) {
      all.unreadable += count;
      for (const id of idStarts(name, key, text)) all.unreadableIds.push(id);
    }
  }
  await scan(source, name, collect, onProgress);
  return all;
}
