import { create } from 'zustand';
import { logError } from '../api/log';
import { storage } from '../api/storage';
import { Entry, newestFirst } from '../utils/records/entries';
import { newestRecordIds } from '../utils/records/newestIds';
import { sortInTurns } from '../utils/work/sortInTurns';
import { withProgress } from './progress';
import { clearToast, reportFailure } from './toasts';

/**
 * Records are read only when needed, so that starting the app and saving a record cost the same
 * however many exist.
 *
 * - `status` is 'unread', 'newest' (only those are read), 'loading', 'ready' or 'failed'.
 * - `entries` are newest first, and `saved` is the one that was saved last.
 * - `listed` says that the Records page has asked for them.
 * - `missed` holds the changes made since the read under way began. Replacing it ends that read.
 */
export const useRecords = create(() => ({
  status: 'unread',
  entries: [],
  unreadable: 0,
  newDamage: [],
  saved: null,
  listed: false,
  missed: null,
}));

const { getState, setState } = useRecords;

export const findRecord = ({ entries }, id) => entries.find((entry) => entry.id === id)?.record;

/** Shows a stored change. It must be safe to repeat, as a read under way applies it again. */
export function changeEntries(change, saved = getState().saved) {
  getState().missed?.push(change);
  setState({ entries: change(getState().entries), saved });
}

const toEntry = (record) => new Entry(record);

async function readNewest({ get, settings }) {
  const records = [];
  for (const id of newestRecordIds(settings)) records.push(await get('records', id));
  return records.filter(Boolean).sort(newestFirst).map(toEntry);
}

/** Null if it has ended early, as it no longer `isWanted()`. */
async function readAll(isWanted) {
  const stored = await storage.getAll('records', { isWanted });
  if (!stored) return null;
  const { rows, unreadable, newDamage } = stored;
  return { entries: (await sortInTurns(rows, newestFirst)).map(toEntry), unreadable, newDamage };
}

/** Shows the newest few at once, and the whole list when it has been read. Ends an earlier read. */
async function read(onFailure) {
  const missed = [];
  const isWanted = () => getState().missed === missed;
  const caughtUp = (entries) => missed.reduce((changed, change) => change(changed), entries);
  const hasNewest = ['newest', 'ready'].includes(getState().status);
  setState({ status: 'loading', missed });
  try {
    if (!hasNewest) {
      const newest = await storage.transaction(readNewest);
      if (!isWanted()) return;
      setState({ entries: caughtUp(newest) });
    }
    const all = await withProgress('loadRecords', () => readAll(isWanted));
    if (!isWanted()) return;
    setState({ ...all, status: 'ready', entries: caughtUp(all.entries), missed: null });
    clearToast('loadRecords');
  } catch (error) {
    if (!isWanted()) return;
    setState({ status: 'failed', missed: null });
    onFailure('loadRecords', error);
  }
}

/** Reads all records for the Records page. */
export function loadRecords() {
  setState({ listed: true });
  return read(reportFailure);
}

/** For after a restore. Unless the records are on show, they are read when they are next needed. */
export const reloadRecords = async () =>
  getState().listed ? loadRecords() : setState(useRecords.getInitialState());

// The save sheet's offers are only a help, so the user hears of no failure to read for them.

export async function loadNewestQuietly() {
  const isNeeded = () => ['unread', 'newest'].includes(getState().status);
  try {
    const entries = isNeeded() && (await storage.transaction(readNewest));
    if (isNeeded()) setState({ status: 'newest', entries });
  } catch (error) {
    logError('loadRecords', error);
  }
}

export const loadRestQuietly = () => getState().status === 'newest' && read(logError);

export function stopQuietLoad() {
  const { status, listed } = getState();
  if (status === 'loading' && !listed) setState({ status: 'newest', missed: null });
}
