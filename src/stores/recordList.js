import { create } from 'zustand';
import { NO_FILTER, changesToShow, narrow } from '../utils/records/narrow';
import { withProgress } from './progress';
import { useRecords } from './records';

/**
 * What the Records page lists. The `listing` follows the `filter` and the records, a little behind
 * when they are many. So it says which `filter` it is for, whether it is of `all` records, and
 * which was the last to be `saved`.
 */
export const useRecordList = create(() => ({
  filter: NO_FILTER,
  listing: { filter: NO_FILTER, all: false, matches: [], projects: [], totals: [], saved: null },
}));

const { getState, setState } = useRecordList;

const sameItems = (a, b, keyOf = (item) => item) =>
  a.length === b.length && a.every((item, index) => keyOf(item) === keyOf(b[index]));

/** Many keys, such as the last ones of a word, find what the one before found. */
const looksTheSame = (a, b) =>
  a.all === b.all &&
  a.filter.project === b.filter.project &&
  a.filter.period === b.filter.period &&
  a.totals.length === b.totals.length &&
  sameItems(a.projects, b.projects, ({ key }) => key) &&
  sameItems(a.matches, b.matches);

export async function refreshListing() {
  const { filter } = getState();
  const { status, entries, saved } = useRecords.getState();
  const found = await withProgress('searchRecords', () => narrow(entries, filter, Date.now()));
  if (!found) return;
  const listing = { ...found, filter, all: status === 'ready', saved };
  if (!looksTheSame(listing, getState().listing)) setState({ listing });
}

export function setFilter(changes) {
  setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
  return refreshListing();
}

// No filter hides what has just been saved, or stays out of sight when the last record has gone.
useRecords.subscribe(async ({ listed, status, entries, saved }, previous) => {
  if (!listed) return;
  if (status === 'ready' && entries.length === 0) setFilter(NO_FILTER);
  else if (!saved || saved === previous.saved) refreshListing();
  else setFilter(await changesToShow(saved, entries, getState().filter, Date.now()));
});
