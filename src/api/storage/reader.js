/** Stands for a value that Android holds but cannot hand over. Like any non-JSON, it is damage. */
export const TOO_LARGE = '(too large to read)';

/** Android reads a row through a CursorWindow of 2 MB, and names it when the row does not fit. */
const isTooLarge = (error) => /CursorWindow/.test(error?.message);

/** A browser's database can hold more than text. Written out, it is judged like any other value. */
function asText(value) {
  if (typeof value === 'string') return value;
  try {
    return JSON.stringify(value);
  } catch {
    return String(value);
  }
}

/** What is stored, as text. */
export function openReader(engine) {
  /** The text under each key, or null. */
  async function read(keys) {
    try {
      const values = await engine.getMany(keys);
      return keys.map((key) => ((values[key] ?? null) === null ? null : asText(values[key])));
    } catch (error) {
      if (!isTooLarge(error)) throw error;
      if (keys.length === 1) return [TOO_LARGE];
      return (await Promise.all(keys.map((key) => read([key])))).flat();
    }
  }

  return { read, keys: () => engine.getAllKeys() };
}
