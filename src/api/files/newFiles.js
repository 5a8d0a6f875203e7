import {
  CachesDirectoryPath,
  appendFile,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { nameFullStorage } from '../fullStorage';
import { newId } from '../ids';
import { toBase64 } from './base64';
import { unlessCancelled } from './dialog';

// Only the cache directory is open to other apps through the share library's file provider.
const EXPORTS = `${CachesDirectoryPath}/exports`;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Each write is a round trip to the native side, so short pieces wait for more. */
const CHARACTERS_PER_WRITE = 24000;

/** A failure is not reported, as `clearOldFiles` will try again. */
const remove = (folder) => unlink(folder).catch(() => {});

async function fill(path, write) {
  let waiting = '';
  async function flush() {
    await appendFile(path, toBase64(waiting), 'base64');
    waiting = '';
  }
  await writeFile(path, '', 'base64');
  await write(async (text) => {
    waiting += text;
    if (waiting.length >= CHARACTERS_PER_WRITE) await flush();
  });
  if (waiting !== '') await flush();
}

/**
 * Makes a file from the pieces of text that `write(append)` gives. Resolves to two ways of handing
 * it over: `share()` through the share sheet, and `save()`, which resolves to 'saved', to null if
 * the user cancelled, or in a browser to 'offered'.
 */
export async function createFile(name, type, write) {
  await clearOldFiles();
  // A folder each, as two exports in one minute have the same name. Its name starts with its time.
  const folder = `${EXPORTS}/${Date.now()}-${newId()}`;
  const path = `${folder}/${name}`;
  try {
    await mkdir(folder);
    await fill(path, write);
  } catch (error) {
    await remove(folder);
    nameFullStorage(error);
  }

  async function save() {
    const sourceUris = [encodeURI(`file://${path}`)];
    const saving = saveDocuments({ sourceUris, fileName: name, mimeType: type, copy: true });
    const saved = await unlessCancelled(saving)
      .catch(nameFullStorage)
      .finally(() => remove(folder));
    if (saved?.error) nameFullStorage(new Error(saved.error));
    return saved && 'saved';
  }

  return { save, share: () => Share.open({ url: `file://${path}`, type, failOnCancel: false }) };
}

/** Shared files stay for a day, as on Android the share call returns before one has been read. */
export async function clearOldFiles() {
  // There is no folder before the first file.
  for (const folder of await readdir(EXPORTS).catch(() => [])) {
    if (Date.now() - parseInt(folder, 10) >= DAY_MS) await remove(`${EXPORTS}/${folder}`);
  }
}
