import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { newId } from './ids';

// Only the cache directory is open to other apps through the share library's file provider.
const EXPORTS = `${CachesDirectoryPath}/exports`;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Writes the file, and resolves to a function that offers it in the share sheet. */
export async function prepareCsvFile(fileName, text) {
  // A folder each, as two exports in one minute have the same name. Its name starts with its time.
  const folder = `${EXPORTS}/${Date.now()}-${newId()}`;
  await mkdir(folder);
  await writeFile(`${folder}/${fileName}`, text, 'utf8');
  return () =>
    Share.open({ url: `file://${folder}/${fileName}`, type: 'text/csv', failOnCancel: false });
}

/** Exports stay for a day, as on Android the share call returns before the file has been read. */
export async function clearOldCsvFiles() {
  try {
    for (const folder of await readdir(EXPORTS)) {
      if (Date.now() - parseInt(folder, 10) >= DAY_MS) await unlink(`${EXPORTS}/${folder}`);
    }
  } catch {
    // There is no folder before the first export, and anything missed is cleared next time.
  }
}
