import { Refusal } from '../../utils/Refusal';
import { SETTINGS_ID } from './collections';
import { openDraft } from './draft';
import { exclusively } from './exclusively';
import { openTransaction } from './transaction';

/**
 * The app's storage, over an AsyncStorage instance. Collections are 'materials' and 'records'.
 *
 * - `getAll(collection)` resolves to `{ rows, unreadable }`.
 * - `put(collection, row)` adds or replaces a row by its id; `remove(collection, id)` removes one.
 * - `transaction(work)` gives `work` those three, and `get(collection, id)`, `settings` and
 *   `putSettings(changes)`. What it changes is stored whole, or not at all if anything fails.
 */
export function createStorage(engine, migrations) {
  const schemaVersion = migrations.length + 1;
  const defaultSettings = {
    id: SETTINGS_ID,
    schemaVersion,
    lastMaterialId: null,
    lastMode: 'total',
    newestRecordIds: [],
  };

  async function migrate(settings) {
    const draft = openDraft(engine);
    for (let version = settings.schemaVersion; version < schemaVersion; version += 1) {
      const values = {};
      await draft.each(await draft.keys(), (key, text) => {
        values[key] = text;
      });
      const changes = migrations[version - 1](values);
      for (const [key, text] of Object.entries(changes)) draft.write(key, text);
    }
    const rows = openTransaction(draft);
    await rows.put('settings', { ...(await rows.get('settings', SETTINGS_ID)), schemaVersion });
    await draft.commit();
  }

  // The version is checked every time, as a newer release may have run in another browser tab.
  async function run(work) {
    const draft = openDraft(engine);
    const rows = openTransaction(draft);
    const stored = await rows.get('settings', SETTINGS_ID);
    const settings = { ...defaultSettings, ...stored };
    if (settings.schemaVersion > schemaVersion) throw new Refusal('newerData');
    if (settings.schemaVersion < schemaVersion) {
      await migrate(settings).catch((cause) => {
        throw new Refusal('migrationFailed', { cause });
      });
      return run(work);
    }

    const putSettings = (changes) => rows.put('settings', Object.assign(settings, changes));
    const result = await work({ ...rows, settings, putSettings });
    if (draft.hasChanges()) {
      // Data is never stored without its version.
      if (!stored) await putSettings({});
      await draft.commit();
    }
    return result;
  }

  const transaction = (work) => exclusively(() => run(work));

  return {
    transaction,
    getAll: (name) => transaction(({ getAll }) => getAll(name)),
    put: (name, row) => transaction(({ put }) => put(name, row)),
    remove: (name, id) => transaction(({ remove }) => remove(name, id)),
  };
}
