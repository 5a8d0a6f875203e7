import { storage } from '../api/storage';
import { Entry, withEntry, without } from '../utils/records/entries';
import { newestIdsAfterSaving } from '../utils/records/newestIds';
import { createRecord, recordText } from '../utils/records/record';
import { strings } from '../utils/words/strings';
import { withProgress } from './progress';
import { changeEntries } from './records';
import { attempt, orReport, reportSuccess } from './toasts';

// Each action resolves to whether it worked.

function showSaved(record) {
  const entry = new Entry(record);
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
      await putSettings(newestIdsAfterSaving(record, settings));
    });
    showSaved(record);
  });

/**
 * Stores the fields of `text` that differ from `record`. Another browser tab may have changed the
 * others, which stay, or deleted the record: then it is stored only if `evenIfDeleted`.
 */
async function storeText({ get, put }, record, text, evenIfDeleted) {
  const stored = await get('records', record.id);
  if (!stored && !evenIfDeleted) return null;
  const changes = Object.entries(recordText(text)).filter(
    ([name, value]) => value !== record[name],
  );
  if (stored && changes.every(([name, value]) => value === stored[name])) return stored;
  const updatedAt = new Date().toISOString();
  const edited = { ...(stored ?? record), ...Object.fromEntries(changes), updatedAt };
  await put('records', edited);
  return edited;
}

/** Changes a record's text. If the record is gone, it changes nothing and calls `onDeleted`. */
export const editRecord = (record, text, { onDeleted, evenIfDeleted } = {}) =>
  orReport('saveRecord', async () => {
    const edited = await storage.transaction((rows) =>
      storeText(rows, record, text, evenIfDeleted),
    );
    if (edited) {
      showSaved(edited);
      reportSuccess('saveRecord');
    } else {
      showDeleted([record.id]);
      onDeleted?.();
    }
    return Boolean(edited);
  });

/** Deletes all of them, or none. */
export function deleteRecords(ids) {
  const action = ids.length === 1 ? 'deleteRecord' : 'deleteRecords';
  return orReport(action, async () => {
    await withProgress('deleteRecords', () =>
      storage.transaction(({ removeMany }) => removeMany('records', ids)),
    );
    showDeleted(ids);
    reportSuccess(action, { text: strings.records.deleted(ids.length) });
    return true;
  });
}
