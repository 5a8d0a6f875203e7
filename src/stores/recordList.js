import { create } from 'zustand';
import { NO_FILTER, changesToShow, narrow } from '../utils/records/narrow';
import { useMaterials } from './materials';
import { withProgress } from './progress';
import { useRecords } from './records';

/**
 * What the Records page lists. The `listing` is what `narrow` makes of the `filter` and the records,
 * and lags a little when they are many. So it also says which `filter` it is for, whether `all`
 * records had been read, and which was the last to be `saved`.
 */
export const useRecordList = create(() => ({
  filter: NO_FILTER,
  listing: { filter: NO_FILTER, all: false, matches: [], projects: [], totals: [], saved: null },
}));

const { getState, setState } = useRecordList;

const materialsById = () => useMaterials.getState().byId;

const sameItems = (a, b, keyOf = (item) => item) =>
  a.length === b.length && a.every((item, index) => keyOf(item) === keyOf(b[index]));

/** A search key often finds what the one before it found. The list then need not be drawn again. */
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
  const found = await withProgress('searchRecords', () =>
    narrow(entries, filter, Date.now(), materialsById()),
  );
  if (!found) return;
  const listing = { ...found, filter, all: status === 'ready', saved };
  if (!looksTheSame(listing, getState().listing)) setState({ listing });
}

export function setFilter(changes) {
  setState(({ filter }) => ({ filter: { ...filter, ...changes } }));
  return refreshListing();
}

// A filter is cleared if it would hide a record that has just been saved. All are cleared when the
// last record goes, as the empty page has no controls for them.
useRecords.subscribe(async ({ listed, status, entries, saved }, previous) => {
  if (!listed) return;
  if (status === 'ready' && entries.length === 0) setFilter(NO_FILTER);
  else if (!saved || saved === previous.saved) refreshListing();
  else
    setFilter(await changesToShow(saved, entries, getState().filter, Date.now(), materialsById()));
});

// A search also looks in each material's present name.
useMaterials.subscribe(() => getState().filter.query !== '' && refreshListing());
