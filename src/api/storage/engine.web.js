import { openDB } from 'idb';

const TABLE = 'entries';

/**
 * AsyncStorage's calls, on its own browser database. The library itself keeps one connection for
 * good, so that once the browser has closed it, every call fails until the page is reloaded.
 */
export function openEngine(name) {
  let connection = null;

  function disconnect() {
    connection?.then((database) => database.close()).catch(() => {});
    connection = null;
  }

  async function inTransaction(mode, work) {
    connection ??= openDB(name, 1, {
      upgrade: (database) => database.createObjectStore(TABLE),
      blocking: disconnect,
      terminated: disconnect,
    });
    try {
      const transaction = (await connection).transaction(TABLE, mode);
      const [result] = await Promise.all([work(transaction), transaction.done]);
      return result;
    } catch (error) {
      disconnect();
      throw error;
    }
  }

  /** One after another, so that the page can draw between the values of a large restore. */
  async function putAll(transaction, entries) {
    for (const [key, text] of Object.entries(entries)) {
      let request;
      try {
        request = transaction.store.put(text, key);
      } catch (error) {
        // A failed request rolls the transaction back by itself, but a `put` that throws does not.
        transaction.abort();
        throw error;
      }
      await request;
    }
  }

  return {
    getAllKeys: () =>
      inTransaction('readonly', async ({ store }) => (await store.getAllKeys()).map(String)),
    getMany: (keys) =>
      inTransaction('readonly', async ({ store }) => {
        const values = await Promise.all(keys.map(async (key) => store.get(key)));
        return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
      }),
    setMany: (entries) => inTransaction('readwrite', (transaction) => putAll(transaction, entries)),
  };
}
