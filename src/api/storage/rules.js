import { COLLECTIONS, readRow } from './collections';
import { inPieces, isDamage } from './damage';
import { isVersion, upgradeFrom } from './migrations';

/** The storage's own rules, for data that comes from a file. */
export const rules = {
  isVersion,
  isDamage,
  inPieces,
  limitOf: (name) => COLLECTIONS[name].limit,
  /** A function from an item of that version to a row of today's, or to null if it is unreadable. */
  rowReader(name, version) {
    const upgrade = upgradeFrom(version, name);
    return (item) => readRow(name, item, upgrade);
  },
};
