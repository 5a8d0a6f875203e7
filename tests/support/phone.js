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
  },
};

const CACHE = '/data/cache';
const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export const share = {
  async open(options) {
    const path = options.url?.replace(/^file:\/\//, '');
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
    if (!phone.folders.has(parentOf(path))) throw new Error('ENOENT');
    if (phone.diskIsFull) throw new DeviceFault('ENOSPC');
    phone.files.set(path, Buffer.from(text, encoding));
  },
  async readdir(path) {
    if (!phone.folders.has(path)) throw new Error('Folder does not exist');
    const inside = [...phone.folders].filter((folder) => parentOf(folder) === path);
    return inside.map((folder) => folder.slice(path.length + 1));
  },
  async unlink(path) {
    if (!phone.folders.delete(path)) throw new Error('File does not exist');
    for (const file of phone.files.keys()) if (parentOf(file) === path) phone.files.delete(file);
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
