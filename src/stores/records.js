import { create } from 'zustand';
import { logError } from '../api/log';
import { storage } from '../api/storage';
import { entryMaker, newestFirst } from '../utils/records/entries';
import { newestRecordIds } from '../utils/records/hints';
import { inGroups, inTurns } from '../utils/work/inTurns';
import { sortInTurns } from '../utils/work/sortInTurns';
import { stage, withProgress } from './progress';
import { clearToast, reportFailure } from './toasts';

/**
 * `status` is 'unread', 'loading', 'ready' or 'failed'. `entries` are newest first. They are read
 * only when needed, so that starting the app and saving a record cost the same however many exist.
 * `missed` holds the changes made since the read under way began. `saved` is the latest save.
 */
export const useRecords = create(() => ({
  status: 'unread',
  entries: [],
  unreadable: 0,
  missed: null,
  saved: null,
}));

const { getState, setState } = useRecords;

export const findRecord = ({ entries }, id) => entries.find((entry) => entry.id === id)?.record;

/** Shows a change that has been stored. Making it twice must do no more than making it once. */
export function changeEntries(change, saved = getState().saved) {
  getState().missed?.push(change);
  setState({ entries: change(getState().entries), saved });
}

async function readNewest({ get, settings }) {
  const records = [];
  for (const id of newestRecordIds(settings)) records.push(await get('records', id));
  return records.filter(Boolean).sort(newestFirst).map(entryMaker());
}

async function readAll(onProgress) {
  const { rows, unreadable } = await storage.getAll('records', stage(onProgress, 0, 0.75));
  const toEntry = entryMaker();
  const entries = [];
  const step = (group) => entries.push(...group.map(toEntry));
  // Made in the order in which a search goes through them, they lie side by side in memory.
  await inTurns(
    inGroups(await sortInTurns(rows, newestFirst), 50),
    step,
    stage(onProgress, 0.75, 1),
  );
  return { entries, unreadable };
}

async function read(onFailure) {
  const missed = [];
  // A later read takes over from this one.
  const isLatest = () => getState().missed === missed;
  const caughtUp = (entries) => missed.reduce((changed, change) => change(changed), entries);
  const wasRead = getState().status === 'ready';
  setState({ status: 'loading', missed });
  try {
    if (!wasRead) {
      const newest = await storage.transaction(readNewest);
      if (!isLatest()) return;
      setState({ entries: caughtUp(newest) });
    }
    const { entries, unreadable } = await withProgress('loadRecords', readAll);
    if (!isLatest()) return;
    setState({ status: 'ready', entries: caughtUp(entries), unreadable, missed: null });
    clearToast('loadRecords');
  } catch (error) {
    if (!isLatest()) return;
    setState({ status: 'failed', entries: [], missed: null });
    onFailure('loadRecords', error);
  }
}

/** Shows the newest few at once, and the whole list when it has been read. */
export const loadRecords = () => read(reportFailure);

/** For what can do without the records: reads them once, and tells the user of no failure. */
export const loadRecordsQuietly = () => getState().status === 'unread' && read(logError);
