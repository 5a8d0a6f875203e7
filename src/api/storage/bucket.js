import { jsonTokens, parseJson } from '../../utils/work/parseJson';
import { bucketKey, readRow } from './collections';

/**
 * @typedef {object} Bucket One stored value: a JSON array of rows.
 * @property {Map<string, object>} rows The readable ones, by id.
 * @property {string[]} damaged The source text of the others. They are written back from it, as
 *   parsing and serialising could alter one: 1e999 would come back as null.
 */

/** The source text of each item of a valid JSON array that is not empty. */
function itemTexts(text) {
  const items = [];
  let start = text.indexOf('[') + 1;
  for (const { token, depth, end } of jsonTokens(text)) {
    if (depth === 0 || (depth === 1 && token === ',')) {
      items.push(text.slice(start, end - 1));
      start = end;
    }
  }
  return items;
}

/** The bucket in a stored text, or null if that is damaged as a whole. */
export function parseBucket(name, key, text, upgrade) {
  const items = parseJson(text ?? '[]');
  if (!Array.isArray(items)) return null;
  const rows = new Map();
  const damaged = [];
  let sources;
  items.forEach((item, index) => {
    const row = readRow(name, item, upgrade);
    if (row && bucketKey(name, row.id) === key && !rows.has(row.id)) rows.set(row.id, row);
    else damaged.push((sources ??= itemTexts(text))[index]);
  });
  return { rows, damaged };
}

/** Readable rows come first, so that one stays ahead of a second row with its id. */
export function bucketText({ rows, damaged }) {
  const readable = JSON.stringify([...rows.values()]);
  if (damaged.length === 0) return readable;
  return `${readable.slice(0, -1)}${rows.size > 0 ? ',' : ''}${damaged.join(',')}]`;
}
