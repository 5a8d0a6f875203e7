import { create } from 'zustand';
import { NO_FILTER, changesToShow, narrow } from '../utils/records/narrow';
import { useMaterials } from './materials';
import { withProgress } from './progress';
import { useRecords } from './records';

/** A search is watched as it is typed, so it shows its progress sooner than other work does. */
const SLOW_SEARCH_MS = 400;

/**
 * What the Records page lists. The `listing` is what `narrow` makes of the `filter` and the records,
 * and lags when they are many. So it also says which `filter` it is for, whether `all` records had
 * been read, and which was the last to be `saved`. While it lags, `pending` stands for the work on
 * the next one. Replacing `pending` ends that work.
 */
export const useRecordList = create(() => ({
  filter: NO_FILTER,
  listing: {
    filter: NO_FILTER,
    all: false,
    matches: [],
    projects: [],
    projectCount: 0,
    totals: [],
    saved: null,
  },
  pending: null,
}));

/** Whether the listing is of all records and the present filter. Nothing may act on any other. */
export const isUpToDate = ({ listing, pending }) => listing.all && pending === null;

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
  a.projectCount === b.projectCount &&
  sameItems(a.projects, b.projects, ({ label }) => label) &&
  sameItems(a.matches, b.matches);

async function list(filter) {
  const { status, entries, saved } = useRecords.getState();
  const pending = {};
  const isWanted = () => getState().pending === pending;
  setState({ filter, pending });
  const found = await withProgress(
    'searchRecords',
    () => narrow(entries, filter, Date.now(), materialsById(), isWanted),
    { quietMs: SLOW_SEARCH_MS },
  );
  if (!isWanted()) return;
  const [shown, next] = [getState().listing, { ...found, filter, all: status === 'ready', saved }];
  setState({ listing: looksTheSame(next, shown) ? shown : next, pending: null });
}

export const setFilter = (changes) => list({ ...getState().filter, ...changes });

export const refreshListing = () => list(getState().filter);

/** Clears each filter that would hide a record that has just been saved. */
async function reveal(saved, entries) {
  setState({ pending: {} });
  setFilter(await changesToShow(saved, entries, getState().filter, Date.now(), materialsById()));
}

// All filters are cleared when the last record goes, as the empty page has no controls for them.
useRecords.subscribe(({ listed, status, entries, saved }, previous) => {
  if (!listed) return;
  if (status === 'ready' && entries.length === 0) setFilter(NO_FILTER);
  else if (!saved || saved === previous.saved) refreshListing();
  else reveal(saved, entries);
});

// A search also looks in each material's present name.
useMaterials.subscribe(() => getState().filter.query !== '' && refreshListing());
