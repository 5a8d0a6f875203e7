/** Reading in batches bounds what the native side holds at once. */
const BATCH_SIZE = 32;

/** A view of the engine that collects changes, to be written together or not at all. */
export function openDraft(engine) {
  const stored = new Map();
  const changes = new Map();
  let storedKeys;

  /** The text under each key, or null. */
  async function read(keys) {
    const unread = keys.filter((key) => !stored.has(key));
    if (unread.length > 0) {
      const values = await engine.getMany(unread);
      for (const key of unread) stored.set(key, values[key] ?? null);
    }
    return keys.map((key) => changes.get(key) ?? stored.get(key));
  }

  return {
    async keys() {
      storedKeys ??= await engine.getAllKeys();
      return [...new Set([...storedKeys, ...changes.keys()])];
    },

    read,

    /** Calls `visit(key, text)` for each key, on one batch while the next is being fetched. */
    async each(keys, visit) {
      const batchAt = (start) => read(keys.slice(start, start + BATCH_SIZE));
      let texts = await batchAt(0);
      for (let start = 0; start < keys.length; start += BATCH_SIZE) {
        const visitBatch = async () => texts.forEach((text, i) => visit(keys[start + i], text));
        [texts] = await Promise.all([
          batchAt(start + BATCH_SIZE),
          Promise.resolve().then(visitBatch),
        ]);
      }
    },

    write: (key, text) => changes.set(key, text),

    hasChanges: () => changes.size > 0,

    /** One `setMany`, which is atomic on every platform. */
    commit: () => engine.setMany(Object.fromEntries(changes)),
  };
}
