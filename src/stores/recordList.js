import { create } from 'zustand';
import { NO_FILTER, filterShowing, narrow } from '../utils/records/narrow';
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

let latestRun = 0;

export async function refreshListing() {
  const run = (latestRun += 1);
  const isWanted = () => run === latestRun;
  const { filter } = getState();
  const { status, entries, saved } = useRecords.getState();
  const found = await withProgress('searchRecords', (onProgress) =>
    narrow(entries, filter, Date.now(), { isWanted, onProgress }),
  );
  const listing = { ...found, filter, all: status === 'ready', saved };
  if (isWanted() && !looksTheSame(listing, getState().listing)) setState({ listing });
}

export function setFilter(changes) {
  setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
  return refreshListing();
}

useRecords.subscribe(({ saved }, previous) => {
  if (saved && saved !== previous.saved) {
    setState(({ filter }) => ({ filter: filterShowing(saved, filter, Date.now()) }));
  }
  refreshListing();
});
