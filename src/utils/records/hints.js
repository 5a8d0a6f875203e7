// The settings keep the ids of the newest records, so that neither the list nor the save sheet has
// to wait for all of them. A damaged list counts as none.

const SCREENFUL = 7;

export const newestRecordIds = ({ newestRecordIds: ids }) =>
  Array.isArray(ids) ? ids.filter((id) => typeof id === 'string').slice(0, SCREENFUL) : [];

export const hintsAfterSaving = ({ id }, settings) => ({
  newestRecordIds: [...new Set([id, ...newestRecordIds(settings)])].slice(0, SCREENFUL),
});

/** For after records of any age have been added. */
export const NO_HINTS = { newestRecordIds: [] };
