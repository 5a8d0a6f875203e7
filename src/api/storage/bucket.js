import { COLLECTIONS, bucketKey } from './collections';

// A bucket is one stored value: a JSON array of rows.

function parseArray(text) {
  try {
    const items = JSON.parse(text ?? '[]');
    return Array.isArray(items) ? items : null;
  } catch {
    return null;
  }
}

/** Each item of a bucket as a row, or as null if unusable. Null if the bucket itself is damaged. */
export function parseBucket(name, key, text) {
  const seen = new Set();
  const isUsable = (row) =>
    typeof row?.id === 'string' &&
    bucketKey(name, row.id) === key &&
    COLLECTIONS[name].isRow(row) &&
    !seen.has(row.id) &&
    seen.add(row.id);
  return parseArray(text)?.map((row) => (isUsable(row) ? row : null)) ?? null;
}

/** How many rows a damaged bucket appears to hold. */
export const countDamagedRows = (text) => Math.max(1, text.split('{"id":').length - 1);

const STRING_OR_PUNCTUATION = /"[^"\\]*(?:\\.[^"\\]*)*"|[[\]{},]/g;

/**
 * The source text of each item of a valid JSON array. Rows are written back from these, because
 * parsing and serialising a damaged one could alter it: 1e999 would come back as null.
 */
function itemTexts(text) {
  const items = [];
  let depth = 0;
  let start = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_PUNCTUATION)) {
    if (depth === 1 && (token === ',' || token === ']')) items.push(text.slice(start, index));
    if (token === '[' || token === '{') depth += 1;
    else if (token === ']' || token === '}') depth -= 1;
    if (depth === 1 && (token === ',' || token === '[')) start = index + 1;
  }
  return items;
}

/** A bucket's text with the item at `index` replaced by `replacements`, which may be none. */
export function withItemReplaced(text, index, replacements) {
  const items = itemTexts(text);
  items.splice(index, 1, ...replacements);
  return `[${items.join(',')}]`;
}

/** The text of a bucket that has items, with one more. */
export const withItemAdded = (text, item) => `${text.slice(0, text.lastIndexOf(']'))},${item}]`;
