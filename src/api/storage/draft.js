/** Reading in batches bounds what the native side holds at once. */
const BATCH_SIZE = 32;

/** A view of the engine that collects changes, to be written together or not at all. */
export function openDraft(engine) {
  const stored = new Map();
  const changes = new Map();
  let storedKeys;

  return {
    async keys() {
      storedKeys ??= await engine.getAllKeys();
      return [...new Set([...storedKeys, ...changes.keys()])];
    },

    /** The text under each key, or null. */
    async read(keys) {
      const unread = keys.filter((key) => !stored.has(key));
      for (let start = 0; start < unread.length; start += BATCH_SIZE) {
        const batch = unread.slice(start, start + BATCH_SIZE);
        const values = await engine.getMany(batch);
        for (const key of batch) stored.set(key, values[key] ?? null);
      }
      return keys.map((key) => changes.get(key) ?? stored.get(key));
    },

    write: (key, text) => changes.set(key, text),

    hasChanges: () => changes.size > 0,

    /** One `setMany`, which is atomic on every platform. */
    commit: () => engine.setMany(Object.fromEntries(changes)),
  };
}
