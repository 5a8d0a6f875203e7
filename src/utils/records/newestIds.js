// The settings keep the ids of the newest records, so that neither the list nor the save sheet has
// to wait for all of them. A damaged list counts as none.

const SCREENFUL = 7;

export const newestRecordIds = ({ newestRecordIds: ids }) =>
  Array.isArray(ids) ? ids.filter((id) => typeof id === 'string').slice(0, SCREENFUL) : [];

export const newestIdsAfterSaving = ({ id }, settings) => ({
  newestRecordIds: [...new Set([id, ...newestRecordIds(settings)])].slice(0, SCREENFUL),
});

/** For after a restore, whose records may be newer than any that the list names. */
export const NO_NEWEST_IDS = { newestRecordIds: [] };
