import { parseJson } from '../../utils/work/parseJson';

// Damage is never changed or deleted. What has become of it is noted under a key of its own: which
// of it the user has `dismissed`, and which of its rows a restore has `recovered`.

/**
 * @typedef {object} MarkedDamage
 * @property {string} text
 * @property {number} count How many rows it appears to hold that have not been recovered.
 * @property {string[]} ids Their ids, or as much of their start as is known.
 * @property {string} fingerprint
 * @property {boolean} dismissed
 */

const ID = /"id"\s*:\s*"([^"]+)/g;
const WHOLE_ID_LENGTH = 36;

const marksKey = (name) => `marks:${name}`;
const dismissedMark = (fingerprint) => `dismissed ${fingerprint}`;
const recoveredMark = (fingerprint, id) => `recovered ${fingerprint} ${id}`;

async function readMarks(source, name) {
  const marks = parseJson((await source.read([marksKey(name)]))[0]);
  return new Set(Array.isArray(marks) ? marks : []);
}

async function addMarks(draft, name, marks) {
  if (marks.length === 0) return;
  const all = new Set([...(await readMarks(draft, name)), ...marks]);
  draft.write(marksKey(name), JSON.stringify([...all]));
}

function hashOf(text) {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) | 0;
  return hash.toString(36);
}

/**
 * For one pass over a collection: resolves to a function from each damage that is found, and the
 * digits of its bucket, to its MarkedDamage.
 */
export async function damageMarker(source, name) {
  const marks = await readMarks(source, name);
  const timesFound = new Map();
  return ({ text, count }, bucketDigits) => {
    // The same text found a second time is new damage.
    const hash = hashOf(text);
    timesFound.set(hash, (timesFound.get(hash) ?? 0) + 1);
    const fingerprint = `${hash}.${timesFound.get(hash)}`;

    const legible = [...text.matchAll(ID)].map(([, id]) => id);
    const held = legible.length > 0 ? legible : [bucketDigits];
    const ids = held.filter((id) => !marks.has(recoveredMark(fingerprint, id)));
    const dismissed = marks.has(dismissedMark(fingerprint));
    return {
      text,
      count: Math.max(0, count - held.length + ids.length),
      ids,
      fingerprint,
      dismissed,
    };
  };
}

export const dismissDamage = (draft, name, fingerprints) =>
  addMarks(draft, name, fingerprints.map(dismissedMark));

/** Notes which rows of the marked `damage` are among those that were added under `addedIds`. */
export function markRecovered(draft, name, damage, addedIds) {
  const added = new Set(addedIds);
  const isBack = (start) =>
    added.has(start) ||
    (start.length < WHOLE_ID_LENGTH && addedIds.some((id) => id.startsWith(start)));
  const marks = damage.flatMap(({ fingerprint, ids }) =>
    ids.filter(isBack).map((id) => recoveredMark(fingerprint, id)),
  );
  return addMarks(draft, name, marks);
}
