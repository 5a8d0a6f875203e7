import { storage } from '../api/storage';
import { entryMaker, withEntry, without } from '../utils/records/entries';
import { NO_JOBS_HINT, hintsAfterSaving, latestJobs } from '../utils/records/hints';
import { jobKey } from '../utils/records/jobs';
import { createRecord, recordText } from '../utils/records/record';
import { strings } from '../utils/words/strings';
import { jobsOfAllRecords } from './jobs';
import { withProgress } from './progress';
import { changeEntries } from './records';
import { attempt, reportFailure, reportSuccess } from './toasts';

// Each action resolves to whether it worked.

function showSaved(record) {
  const entry = entryMaker()(record);
  changeEntries((entries) => withEntry(entries, entry), entry);
}

function showDeleted(ids) {
  const gone = new Set(ids);
  changeEntries((entries) => without(entries, gone));
}

/** Saves a calculation. The same `id` twice makes one record. */
export const addRecord = (id, text, mix) =>
  attempt('saveRecord', async () => {
    const record = createRecord({ ...mix, id, text, now: new Date().toISOString() });
    await storage.transaction(async ({ put, settings, putSettings }) => {
      await put('records', record);
      const jobs = latestJobs(settings) ?? (await jobsOfAllRecords());
      await putSettings(hintsAfterSaving(record, settings, jobs));
    });
    showSaved(record);
  });

/**
 * Stores the fields of `text` that differ from `record`. Another browser tab may have changed the
 * others, which stay, or deleted the record: then it is stored only if `evenIfDeleted`.
 */
async function storeText({ get, put, putSettings }, record, text, evenIfDeleted) {
  const stored = await get('records', record.id);
  if (!stored && !evenIfDeleted) return null;
  const changes = Object.entries(recordText(text)).filter(
    ([name, value]) => value !== record[name],
  );
  const updatedAt = new Date().toISOString();
  const edited = { ...(stored ?? record), ...Object.fromEntries(changes), updatedAt };
  await put('records', edited);
  if (!stored || jobKey(stored) !== jobKey(edited)) await putSettings(NO_JOBS_HINT);
  return edited;
}

/** Changes a record's text. If the record is gone, it changes nothing and calls `onDeleted`. */
export async function editRecord(record, text, { onDeleted, evenIfDeleted } = {}) {
  let edited;
  try {
    edited = await storage.transaction((rows) => storeText(rows, record, text, evenIfDeleted));
  } catch (error) {
    reportFailure('saveRecord', error);
    return false;
  }
  if (edited) {
    showSaved(edited);
    reportSuccess('saveRecord');
  } else {
    showDeleted([record.id]);
    onDeleted?.();
  }
  return Boolean(edited);
}

/** Deletes all of them, or none. */
export async function deleteRecords(ids) {
  const action = ids.length === 1 ? 'deleteRecord' : 'deleteRecords';
  const deleted = await attempt(action, async () => {
    await withProgress('deleteRecords', (onProgress) =>
      storage.transaction(async ({ removeMany, putSettings }) => {
        await removeMany('records', ids, onProgress);
        await putSettings(NO_JOBS_HINT);
      }),
    );
    showDeleted(ids);
  });
  if (deleted) reportSuccess(action, { text: strings.records.deleted(ids.length) });
  return deleted;
}
