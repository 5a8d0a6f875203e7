/** Reading in batches bounds what the native side holds at once, and lets a tap in between. */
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

    /** Calls `visit(key, text)` for each key. */
    async each(keys, visit) {
      for (let start = 0; start < keys.length; start += BATCH_SIZE) {
        const batch = keys.slice(start, start + BATCH_SIZE);
        (await read(batch)).forEach((text, i) => visit(batch[i], text));
      }
    },

    write: (key, text) => changes.set(key, text),

    hasChanges: () => changes.size > 0,

    /** One `setMany`, which is atomic on every platform. */
    commit: () => engine.setMany(Object.fromEntries(changes)),
  };
}
