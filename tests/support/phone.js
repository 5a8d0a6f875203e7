import { DeviceFault } from './deviceFault';

// Stand-ins for the native modules, built from their published source and documentation.

export const phone = {
  reset() {
    phone.awake = false;
    phone.shares = [];
    /** What the user does with the next sheet: 'shares', 'dismisses', 'hangs' or 'breaks'. */
    phone.sheet = 'shares';
    phone.folders = new Set();
    phone.files = new Map();
    phone.diskIsFull = false;
    /** What writing to a file rejects with, if anything. */
    phone.writeError = null;
    /** What the save dialog has written, as `{ name, contents }`. */
    phone.saved = [];
    /** What comes of the next save dialog: 'saves', 'cancels' or 'fails'. */
    phone.saveDialog = 'saves';
    /** The file to choose in the next open dialog, as `{ contents, size }`, or null to cancel. */
    phone.chosen = null;
  },
};

const CACHE = '/data/cache';
const pathOf = (uri) => uri.replace(/^file:\/\//, '');
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export const share = {
  async open(options) {
    const path = options.url && pathOf(options.url);
    if (
      options.url &&
      (path === options.url || !path.startsWith(CACHE) || !phone.files.has(path))
    ) {
      throw new Error('Failed to find configured root');
    }
    if (phone.sheet === 'breaks') throw new DeviceFault('No activity');
    phone.shares.push({ ...options, contents: phone.files.get(path) });
    if (phone.sheet === 'hangs') await new Promise(() => {});
    if (phone.sheet === 'dismisses' && options.failOnCancel !== false) {
      throw new Error('User did not share');
    }
    return { success: phone.sheet === 'shares' };
  },
};

export const fileSystem = {
  CachesDirectoryPath: CACHE,
  async mkdir(path) {
    for (let folder = path; folder !== CACHE; folder = parentOf(folder)) phone.folders.add(folder);
  },
  async writeFile(path, text, encoding) {
    phone.files.delete(path);
    await fileSystem.appendFile(path, text, encoding);
  },
  async appendFile(path, text, encoding) {
    if (!phone.folders.has(parentOf(path))) throw new Error('ENOENT');
    if (phone.diskIsFull && text !== '') throw new DeviceFault('ENOSPC');
    if (phone.writeError && text !== '') throw phone.writeError;
    const before = phone.files.get(path) ?? Buffer.alloc(0);
    phone.files.set(path, Buffer.concat([before, Buffer.from(text, encoding)]));
  },
  stat: async (path) => ({ size: phone.files.get(pathOf(path)).length }),
  async read(path, length, start, encoding) {
    const piece = phone.files.get(pathOf(path)).subarray(start, start + length);
    if (piece.length === 0) throw new Error('Android cannot read past the end');
    return piece.toString(encoding);
  },
  async readdir(path) {
    if (!phone.folders.has(path)) throw new Error('Folder does not exist');
    const inside = [...phone.folders].filter((folder) => parentOf(folder) === path);
    return inside.map((folder) => folder.slice(path.length + 1));
  },
  async unlink(pathOrUri) {
    const path = pathOf(pathOrUri);
    if (!phone.folders.delete(path)) throw new Error('File does not exist');
    for (const file of phone.files.keys()) if (parentOf(file) === path) phone.files.delete(file);
  },
};

const cancelled = () => Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' });

export const documents = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  async saveDocuments({ sourceUris: [uri], fileName: name }) {
    if (phone.saveDialog === 'cancels') throw cancelled();
    // A failed write still resolves.
    if (phone.saveDialog === 'fails') return [{ name, error: 'No data was copied, on purpose' }];
    phone.saved.push({ name, contents: phone.files.get(pathOf(decodeURI(uri))) });
    return [{ name, error: null }];
  },
  async pick() {
    if (!phone.chosen) throw cancelled();
    const { contents, size = contents.length } = phone.chosen;
    return [{ uri: 'content://documents/1', size }];
  },
  async keepLocalCopy({ files: [{ fileName }] }) {
    const { contents } = phone.chosen;
    if (contents.length === 0) return [{ status: 'error', copyError: 'No data was copied' }];
    const folder = `${CACHE}/a copy`;
    phone.folders.add(folder);
    phone.files.set(`${folder}/${fileName}`, contents);
    return [{ status: 'success', localUri: encodeURI(`file://${folder}/${fileName}`) }];
  },
};

export const keepAwake = {
  activateKeepAwake() {
    phone.awake = true;
  },
  deactivateKeepAwake() {
    phone.awake = false;
  },
};
