import { MAX_MATERIALS, MAX_RECORDS } from '../../utils/fields/limits';
import {
  asMaterial,
  asRecord,
  materialVersionCheck,
  recordVersionCheck,
} from '../../utils/fields/rowChecks';
import { isVersion } from './migrations';

/** Only the version is demanded, so that a newer app's settings are still recognised as newer. */
const asSettings = (row) => (isVersion(row.schemaVersion) ? row : null);

/**
 * A collection is spread over buckets by the first `idDigits` hex digits of each row's id, which
 * keeps every value under the 2 MB that Android can read back. Materials are read at every start
 * and are few, so they take 16 buckets to the records' 256.
 */
export const COLLECTIONS = {
  settings: { idDigits: 0, asRow: asSettings },
  materials: {
    idDigits: 1,
    asRow: asMaterial,
    versionCheck: materialVersionCheck,
    limit: MAX_MATERIALS,
    refusal: 'materialsFull',
  },
  records: {
    idDigits: 2,
    asRow: asRecord,
    versionCheck: recordVersionCheck,
    limit: MAX_RECORDS,
    refusal: 'recordsFull',
  },
};

export const SETTINGS_ID = 'app';

export const bucketPrefix = (name) => `${name}:`;
export const bucketKey = (name, id) => bucketPrefix(name) + id.slice(0, COLLECTIONS[name].idDigits);
export const countKey = (name) => `count:${name}`;

/** The row as the app uses it, or null if it is unreadable. `upgrade` comes before the check. */
export const readRow = (name, item, upgrade) =>
  typeof item?.id === 'string' ? COLLECTIONS[name].asRow(upgrade ? upgrade(item) : item) : null;
