import { inPieces, isDamage } from '../../utils/backup/damagedText';
import { parseJson } from '../../utils/work/parseJson';

/** The start of the keys under which a collection's damage is set aside. */
export const asidePrefix = (name) => `damaged:${name}:`;

/** A key that has this in place of a bucket's digits holds a list of damage, not one value. */
const LIST = 'list';

/** Room for the longest piece of damage, and under 2 MB at three bytes for a character. */
const LIST_LENGTH = 650000;

export const damagedRow = (text) => ({ text, count: 1 });
/** A whole value that cannot be parsed. Its rows are counted by their ids. */
export const damagedValue = (text) => ({
  text,
  count: Math.max(1, text.split('"id":').length - 1),
});

/** The damage under a key that starts with `asidePrefix`. */
export function parseAside(name, key, text) {
  const list = key.startsWith(asidePrefix(name) + LIST) && parseJson(text);
  return Array.isArray(list) && list.every(isDamage) ? list : [damagedValue(text)];
}

async function writeUnderFreeKey(draft, prefix, text) {
  const taken = new Set(await draft.keys());
  let number = 1;
  while (taken.has(`${prefix}:${number}`)) number += 1;
  draft.write(`${prefix}:${number}`, text);
}

/** Keeps damage that belongs to no bucket, in as few values as will hold it. */
export async function keepDamage(draft, name, damage) {
  const lists = [];
  let room = 0;
  for (const piece of damage.flatMap(inPieces)) {
    const json = JSON.stringify(piece);
    if (json.length >= room) {
      lists.push([]);
      room = LIST_LENGTH;
    }
    lists[lists.length - 1].push(json);
    room -= json.length + 1;
  }
  for (const list of lists) await writeUnderFreeKey(draft, asidePrefix(name) + LIST, `[${list}]`);
}

/** Keeps a bucket's damaged value byte for byte, so that its key can be used again. */
export const setAside = (draft, name, key, text) =>
  text.length <= LIST_LENGTH
    ? writeUnderFreeKey(draft, `damaged:${key}`, text)
    : keepDamage(draft, name, [damagedValue(text)]);
