import { Refusal } from '../../utils/Refusal';
import { bucketText, parseBucket } from './bucket';
import { COLLECTIONS, SETTINGS_ID, bucketPrefix, readRow } from './collections';
import { openDraft } from './draft';
import { exclusively } from './exclusively';
import { upgradeFrom } from './migrations';
import { openReader } from './reader';
import { eachValue, getAll, scan } from './scan';
import { openTransaction } from './transaction';

/**
 * The app's storage, over an AsyncStorage instance. Collections are 'materials' and 'records'.
 *
 * - `getAll(collection)` and `scan(collection, onValue)` are described in scan.js. They keep no save
 *   waiting, so a change that is made meanwhile may or may not be in what they give.
 * - `whileUnchanged(work)` gives `work` a `scan`, and keeps every change waiting until it ends.
 * - `put(collection, row)` adds or replaces a row by its id; `remove(collection, id)` removes one.
 * - `transaction(work)` gives `work` the calls of transaction.js, `settings` and
 *   `putSettings(changes)`. What it changes is stored whole, or not at all.
 */
export function createStorage(engine, migrations) {
  const schemaVersion = migrations.length + 1;
  const defaultSettings = {
    id: SETTINGS_ID,
    lastMaterialId: null,
    lastMode: 'total',
    newestRecordIds: [],
  };

  async function upgradeRows(draft, version) {
    for (const name of Object.keys(COLLECTIONS)) {
      const upgrade = upgradeFrom(version, name, migrations);
      if (!upgrade) continue;
      const keys = (await draft.keys()).filter((key) => key.startsWith(bucketPrefix(name)));
      await eachValue(draft, keys, (key, text) => {
        const bucket = parseBucket(name, key, text, upgrade);
        if (bucket?.rows.size) draft.write(key, bucketText(bucket));
      });
    }
  }

  async function migrate(draft, version) {
    await upgradeRows(draft, version);
    const { get, put } = openTransaction(draft);
    await put('settings', { ...(await get('settings', SETTINGS_ID)), schemaVersion });
    await draft.commit();
  }

  // The version is checked every time, as a newer release may have run in another browser tab.
  async function run(work) {
    const draft = openDraft(engine);
    const rows = openTransaction(draft);
    const stored = await rows.get('settings', SETTINGS_ID);
    if (stored?.schemaVersion > schemaVersion) throw new Refusal('newerData');
    if (stored?.schemaVersion < schemaVersion) {
      await migrate(draft, stored.schemaVersion).catch((cause) => {
        throw new Refusal('migrationFailed', { cause });
      });
      return run(work);
    }
    // Without a version there is either no data, or data of any age.
    if (!stored) await upgradeRows(draft, 1);

    const settings = { ...defaultSettings, ...stored, schemaVersion };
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

  // Unlike a draft, a reader keeps nothing of what it has read.
  const reader = openReader(engine);
  const checkVersion = () => run(() => {});

  return {
    schemaVersion,
    /** A function from a row of a backup of this `version` to a present one, or to null if it is damaged. */
    rowReader(name, version) {
      const upgrade = upgradeFrom(version, name, migrations);
      const hasItsFields = COLLECTIONS[name].versionCheck(version);
      return (item) => (hasItsFields(item) ? readRow(name, item, upgrade) : null);
    },
    transaction,
    getAll: (...args) => exclusively(checkVersion).then(() => getAll(reader, ...args)),
    scan: (...args) => exclusively(checkVersion).then(() => scan(reader, ...args)),
    whileUnchanged: (work) =>
      exclusively(() => checkVersion().then(() => work((...args) => scan(reader, ...args)))),
    put: (name, row) => transaction(({ put }) => put(name, row)),
    remove: (name, id) => transaction(({ remove }) => remove(name, id)),
  };
}
