import { inGroups } from '../work/inTurns';

/**
 * @typedef {object} Damage Stored text that cannot be read. Backups carry it along.
 * @property {string} text
 * @property {number} count How many rows it appears to hold.
 */

/** JSON takes at most six bytes for a character, so a piece stays under a stored value's 2 MB. */
const PIECE_LENGTH = 100000;

export const isDamage = (item) =>
  typeof item?.text === 'string' && Number.isSafeInteger(item.count) && item.count >= 0;

/** The same damage, in pieces that can always be stored. The first one keeps the count. */
export function inPieces({ text, count }) {
  const [first = '', ...others] = inGroups(text, PIECE_LENGTH);
  return [{ text: first, count }, ...others.map((piece) => ({ text: piece, count: 0 }))];
}
