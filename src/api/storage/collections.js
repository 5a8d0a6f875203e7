import { MAX_MATERIALS, MAX_RECORDS } from '../../utils/fields/limits';
import { isMaterial, isRecord, isSettings } from '../../utils/fields/rowChecks';

/**
 * A collection is spread over buckets by the first `idDigits` hex digits of each row's id, which
 * keeps every value under the 2 MB that Android can read back. Materials are read at every start
 * and are few, so they take 16 buckets to the records' 256.
 */
export const COLLECTIONS = {
  settings: { idDigits: 0, isRow: isSettings },
  materials: { idDigits: 1, isRow: isMaterial, limit: MAX_MATERIALS, refusal: 'materialsFull' },
  records: { idDigits: 2, isRow: isRecord, limit: MAX_RECORDS, refusal: 'recordsFull' },
};

export const SETTINGS_ID = 'app';

export const bucketPrefix = (name) => `${name}:`;
export const bucketKey = (name, id) => bucketPrefix(name) + id.slice(0, COLLECTIONS[name].idDigits);
export const countKey = (name) => `count:${name}`;
export const asidePrefix = (keyOrPrefix) => `damaged:${keyOrPrefix}`;
