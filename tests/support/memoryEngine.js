import { DeviceFault } from './deviceFault';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS_PER_CALL = 999;

/** An in-memory AsyncStorage with Android's limits, an atomic `setMany`, and switches to fail. */
export function createMemoryEngine(initial = {}) {
  const engine = {
    reset(values = {}) {
      engine.values = { ...values };
      engine.calls = [];
      engine.mend();
    },
    mend() {
      engine.shouldFail = () => false;
    },
    /** Fails the Nth call from now: only that one, or it and all later ones. */
    failCall(n, forGood) {
      const first = engine.calls.length + n;
      engine.shouldFail = () =>
        forGood ? engine.calls.length >= first : engine.calls.length === first;
    },
    failNextWrite() {
      engine.shouldFail = (method) => {
        if (method === 'setMany') engine.mend();
        return method === 'setMany';
      };
    },
    /** Fails every write with `error`. */
    failWrites(error) {
      engine.shouldFail = (method) => method === 'setMany' && error;
    },
    failReads() {
      engine.shouldFail = (method) => method !== 'setMany';
    },

    async getAllKeys() {
      await call('getAllKeys', []);
      return Object.keys(engine.values);
    },
    async getMany(keys) {
      await call('getMany', keys);
      // Like the native module, it leaves out keys that hold nothing.
      const held = keys.filter((key) => key in engine.values);
      // Android takes a value of any size, and fails only when it is read.
      if (held.some((key) => Buffer.byteLength(String(engine.values[key])) > MAX_VALUE_BYTES)) {
        throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1');
      }
      return Object.fromEntries(held.map((key) => [key, engine.values[key]]));
    },
    async setMany(entries) {
      await call('setMany', Object.keys(entries));
      Object.assign(engine.values, entries);
    },
  };

  async function call(method, keys) {
    engine.calls.push({ method, keys });
    const fails = engine.shouldFail(method);
    // Lets other callers in, as real storage does.
    await Promise.resolve();
    if (fails) throw fails === true ? new DeviceFault(`${method} failed`) : fails;
    if (keys.length > MAX_KEYS_PER_CALL) throw new Error('too many SQL variables');
  }

  engine.reset(initial);
  return engine;
}

/** The one beneath the app's own storage. */
export const engine = createMemoryEngine();
