import { create } from 'zustand';
import { storage } from '../api/storage';
import { newestRecordIds } from '../utils/fields/rowChecks';
import { createRecord, recordText, sortNewestFirst } from '../utils/records/record';
import { attempt } from './toasts';

const SCREENFUL = 7;

/**
 * `status` is 'loading', 'ready' or 'failed'. `rows` are newest first. They are read when the list
 * is first opened, so that starting the app and saving a record cost the same however many exist.
 */
export const useRecords = create(() => ({ status: 'loading', rows: [], unreadable: 0 }));

const changeRows = (change) => useRecords.setState(({ rows }) => ({ rows: change(rows) }));

async function readNewest({ get, settings }) {
  const rows = [];
  for (const id of newestRecordIds(settings)) rows.push(await get('records', id));
  return rows.filter(Boolean);
}

/** Shows the newest few at once, and the whole list when it has been read. */
export async function loadRecords() {
  useRecords.setState({ status: 'loading' });
  const loaded = await attempt('loadRecords', async () => {
    useRecords.setState({ rows: sortNewestFirst(await storage.transaction(readNewest)) });
    const { rows, unreadable } = await storage.getAll('records');
    useRecords.setState({ status: 'ready', rows: sortNewestFirst(rows), unreadable });
  });
  if (!loaded) useRecords.setState({ status: 'failed', rows: [] });
}

/** Saves a calculation. The same `id` twice makes one record. Resolves to whether it was saved. */
export const addRecord = (id, text, mix) =>
  attempt('saveRecord', async () => {
    const record = createRecord({ ...mix, id, text, now: new Date().toISOString() });
    await storage.transaction(async ({ put, settings, putSettings }) => {
      await put('records', record);
      const ids = [...new Set([id, ...newestRecordIds(settings)])];
      await putSettings({ newestRecordIds: ids.slice(0, SCREENFUL) });
    });
    changeRows((rows) => [record, ...rows.filter((row) => row.id !== id)]);
  });

/** Changes a record's text, and only the fields of it that differ from `record`. */
export const editRecord = (record, text) =>
  attempt('saveRecord', async () => {
    const changes = Object.entries(recordText(text)).filter(
      ([field, value]) => value !== record[field],
    );
    const edited = await storage.transaction(async ({ get, put }) => {
      // Another browser tab may have edited or deleted it since it was shown.
      const stored = (await get('records', record.id)) ?? record;
      const row = {
        ...stored,
        ...Object.fromEntries(changes),
        updatedAt: new Date().toISOString(),
      };
      await put('records', row);
      return row;
    });
    changeRows((rows) => rows.map((row) => (row.id === edited.id ? edited : row)));
  });

export const deleteRecord = (id) =>
  attempt('deleteRecord', async () => {
    await storage.remove('records', id);
    changeRows((rows) => rows.filter((row) => row.id !== id));
  });
