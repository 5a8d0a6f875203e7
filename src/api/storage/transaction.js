import { Refusal } from '../../utils/Refusal';
import { inTurns } from '../../utils/work/inTurns';
import { parseJson } from '../../utils/work/parseJson';
import { bucketText, parseBucket } from './bucket';
import { COLLECTIONS, bucketKey, countKey, readRow } from './collections';
import { dismissDamage, noteRecovered } from './damageLedger';
import { eachValue, getAll, scan } from './scan';
import { damagedRow, keepDamage, setAside } from './setAside';

/** Rows and collections on top of a draft. Await each call before making the next. */
export function openTransaction(draft) {
  async function get(name, id) {
    const key = bucketKey(name, id);
    const [text] = await draft.read([key]);
    return parseBucket(name, key, text)?.rows.get(id);
  }

  /** A stored count spares a save from reading every row. Before a refusal, they are counted anew. */
  async function changeCount(name, change) {
    const { limit, refusal } = COLLECTIONS[name];
    if (!limit || change === 0) return;
    const [text] = await draft.read([countKey(name)]);
    let count = /^\d+$/.test(text) ? Number(text) + change : -1;
    if (count < 0 || count > limit) {
      count = 0;
      await scan(draft, name, ({ rows }) => (count += rows.length));
    }
    if (change > 0 && count > limit) throw new Refusal(refusal);
    draft.write(countKey(name), String(count));
  }

  /** Calls `change(key, text, its items)` once for each bucket that `items` fall into. */
  async function eachBucket(name, items, change) {
    const byKey = new Map();
    await inTurns(items, (item) => {
      const key = bucketKey(name, item.id ?? item);
      if (!byKey.has(key)) byKey.set(key, []);
      byKey.get(key).push(item);
    });
    await eachValue(draft, [...byKey.keys()], (key, text) => change(key, text, byKey.get(key)));
  }

  async function putMany(name, rows) {
    let added = 0;
    async function putInto(key, text, own) {
      let bucket = parseBucket(name, key, text);
      if (!bucket) await setAside(draft, name, key, text);
      bucket ??= parseBucket(name, key, null);
      for (const row of own) {
        if (!readRow(name, row)) throw new Error(`This row of ${name} would not load again`);
        if (!bucket.rows.has(row.id)) added += 1;
        // The id is written first, so that even a row that is cut off can be counted by it.
        bucket.rows.set(row.id, { id: row.id, ...row });
      }
      draft.write(key, bucketText(bucket));
    }
    await eachBucket(name, rows, putInto);
    await changeCount(name, added);
  }

  async function removeMany(name, ids) {
    let removed = 0;
    const doubles = [];
    function removeFrom(key, text, own) {
      const bucket = parseBucket(name, key, text);
      const gone = new Set(own.filter((id) => bucket?.rows.delete(id)));
      if (gone.size === 0) return;
      removed += gone.size;
      // Left in the bucket, a second row with a removed id would take the first one's place.
      const damaged = [];
      for (const row of bucket.damaged)
        (gone.has(parseJson(row)?.id) ? doubles : damaged).push(row);
      draft.write(key, bucketText({ ...bucket, damaged }));
    }
    await eachBucket(name, ids, removeFrom);
    await keepDamage(draft, name, doubles.map(damagedRow));
    await changeCount(name, -removed);
  }

  return {
    get,
    getAll: (name) => getAll(draft, name),
    scan: (name, onValue) => scan(draft, name, onValue),
    put: (name, row) => putMany(name, [row]),
    putMany,
    remove: (name, id) => removeMany(name, [id]),
    removeMany,
    keepDamage: (name, damage) => keepDamage(draft, name, damage),
    dismissDamage: (name, fingerprints) => dismissDamage(draft, name, fingerprints),
    noteRecovered: (name, damage, ids) => noteRecovered(draft, name, damage, ids),
  };
}
