import { parseJson } from '../../utils/work/parseJson';

// Damage is never changed or deleted. What has become of it is kept in a ledger of its own: which
// of it the user has `dismissed`, and which of its rows a restore has `recovered`.

/**
 * @typedef {object} TrackedDamage
 * @property {string} text
 * @property {number} count How many rows it appears to hold that have not been recovered.
 * @property {string[]} ids Their ids, or as much of their start as is known.
 * @property {string} fingerprint
 * @property {boolean} dismissed
 */

const ID = /"id"\s*:\s*"([^"]+)/g;
const WHOLE_ID_LENGTH = 36;

const ledgerKey = (name) => `marks:${name}`;
const dismissedLine = (fingerprint) => `dismissed ${fingerprint}`;
const recoveredLine = (fingerprint, id) => `recovered ${fingerprint} ${id}`;

async function readLedger(source, name) {
  const lines = parseJson((await source.read([ledgerKey(name)]))[0]);
  return new Set(Array.isArray(lines) ? lines : []);
}

async function addToLedger(draft, name, lines) {
  if (lines.length === 0) return;
  const all = new Set([...(await readLedger(draft, name)), ...lines]);
  draft.write(ledgerKey(name), JSON.stringify([...all]));
}

function hashOf(text) {
  let hash = 0;
  for (let i = 0; i < text.length; i += 1) hash = (Math.imul(hash, 31) + text.charCodeAt(i)) | 0;
  return hash.toString(36);
}

/**
 * For one pass over a collection: resolves to a function from each damage that is found, and the
 * digits of its bucket, to its TrackedDamage.
 */
export async function damageTracker(source, name) {
  const lines = await readLedger(source, name);
  const timesFound = new Map();
  return ({ text, count }, bucketDigits) => {
    // The same text found a second time is new damage.
    const hash = hashOf(text);
    timesFound.set(hash, (timesFound.get(hash) ?? 0) + 1);
    const fingerprint = `${hash}.${timesFound.get(hash)}`;

    const legible = [...text.matchAll(ID)].map(([, id]) => id);
    const held = legible.length > 0 ? legible : [bucketDigits];
    const ids = held.filter((id) => !lines.has(recoveredLine(fingerprint, id)));
    const dismissed = lines.has(dismissedLine(fingerprint));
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
  addToLedger(draft, name, fingerprints.map(dismissedLine));

/** Notes which rows of the TrackedDamage are among those that were added under `addedIds`. */
export function noteRecovered(draft, name, damage, addedIds) {
  const added = new Set(addedIds);
  const isBack = (start) =>
    added.has(start) ||
    (start.length < WHOLE_ID_LENGTH && addedIds.some((id) => id.startsWith(start)));
  const lines = damage.flatMap(({ fingerprint, ids }) =>
    ids.filter(isBack).map((id) => recoveredLine(fingerprint, id)),
  );
  return addToLedger(draft, name, lines);
}
