import { Refusal } from '../../utils/Refusal';
import { nameFullStorage } from '../fullStorage';
import { TOO_LARGE, openReader } from './reader';

/** Android accepts a value of over 2 MB, and then cannot read it back. */
const MAX_VALUE_BYTES = 2000000;

// A character takes at most three bytes, so most values need no measuring.
const fits = (text) =>
  text.length * 3 <= MAX_VALUE_BYTES || new TextEncoder().encode(text).length <= MAX_VALUE_BYTES;

/** A reader that also collects changes, to be written together or not at all. */
export function openDraft(engine) {
  const reader = openReader(engine);
  const texts = new Map();
  const changed = new Set();
  let storedKeys;

  return {
    async keys() {
      storedKeys ??= await reader.keys();
      return [...new Set([...storedKeys, ...changed])];
    },

    async read(keys) {
      const unread = keys.filter((key) => !texts.has(key));
      if (unread.length > 0) {
        (await reader.read(unread)).forEach((text, index) => texts.set(unread[index], text));
      }
      return keys.map((key) => texts.get(key));
    },

    write(key, text) {
      const old = texts.get(key) ?? '';
      if (text === old) return;
      // If the old value was over the limit and could still be read, this device has no such limit.
      if (old === TOO_LARGE || (!fits(text) && fits(old))) throw new Refusal('valueTooLarge');
      texts.set(key, text);
      changed.add(key);
    },

    hasChanges: () => changed.size > 0,

    /** One `setMany`, which is atomic on every platform. */
    commit() {
      const entries = [...changed].map((key) => [key, texts.get(key)]);
      return engine.setMany(Object.fromEntries(entries)).catch(nameFullStorage);
    },
  };
}
