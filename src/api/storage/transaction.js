import { Refusal } from '../../utils/Refusal';
import { countDamagedRows, parseBucket, withItemAdded, withItemReplaced } from './bucket';
import { COLLECTIONS, asidePrefix, bucketKey, bucketPrefix, countKey } from './collections';

/** Rows and collections on top of a draft. Await each call before making the next. */
export function openTransaction(draft) {
  const keysFrom = async (prefix) => (await draft.keys()).filter((key) => key.startsWith(prefix));

  async function getAll(name) {
    const rows = [];
    let unreadable = 0;
    await draft.each(await keysFrom(bucketPrefix(name)), (key, text) => {
      const items = parseBucket(name, key, text);
      if (!items) unreadable += countDamagedRows(text);
      for (const row of items ?? []) {
        if (row) rows.push(row);
        else unreadable += 1;
      }
    });
    await draft.each(await keysFrom(asidePrefix(bucketPrefix(name))), (key, text) => {
      unreadable += countDamagedRows(text);
    });
    return { rows, unreadable };
  }

  async function locate(name, id) {
    const key = bucketKey(name, id);
    const [text] = await draft.read([key]);
    const items = parseBucket(name, key, text);
    return { key, text, items, index: items?.findIndex((row) => row?.id === id) ?? -1 };
  }

  /** A stored count spares each save from reading every row. An impossible one is redone. */
  async function changeCount(name, change) {
    const { limit, refusal } = COLLECTIONS[name];
    if (!limit) return;
    const [text] = await draft.read([countKey(name)]);
    const trusted = /^[1-9]\d*$/.test(text) && Number(text) <= limit;
    const count = change + (trusted ? Number(text) : (await getAll(name)).rows.length);
    if (change > 0 && count > limit) throw new Refusal(refusal);
    draft.write(countKey(name), String(count));
  }

  async function setAside(key, text) {
    const taken = await keysFrom(asidePrefix(key));
    let number = 1;
    while (taken.includes(`${asidePrefix(key)}:${number}`)) number += 1;
    draft.write(`${asidePrefix(key)}:${number}`, text);
  }

  async function get(name, id) {
    const { items, index } = await locate(name, id);
    return items?.[index];
  }

  async function put(name, row) {
    if (!COLLECTIONS[name].isRow(row)) throw new Error(`This row of ${name} would not load again`);
    const { key, text, items, index } = await locate(name, row.id);
    if (index < 0) await changeCount(name, 1);
    if (!items) await setAside(key, text);
    const json = JSON.stringify({ id: row.id, ...row });
    if (index >= 0) draft.write(key, withItemReplaced(text, index, [json]));
    else draft.write(key, items?.length ? withItemAdded(text, json) : `[${json}]`);
  }

  async function remove(name, id) {
    const { key, text, index } = await locate(name, id);
    if (index < 0) return;
    await changeCount(name, -1);
    draft.write(key, withItemReplaced(text, index, []));
  }

  return { getAll, get, put, remove };
}
