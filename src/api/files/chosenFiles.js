import { read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { nameFullStorage } from '../fullStorage';
import { createDecoder } from './base64';
import { unlessCancelled } from './dialog';
import { checkSize, readPieces } from './readPieces';

/** Asks for a file of any type, as mail can change that. Null if the user chose none. */
export const chooseFile = () => unlessCancelled(pick());

/** Gives a chosen file to `onText` piece by piece, as `readPieces` describes. */
export async function readFile(file, onText) {
  // The size is checked first, as on Android copying an empty file fails.
  checkSize(file.size);
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'chosen' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') nameFullStorage(new Error(copy.copyError));
  const path = decodeURIComponent(copy.localUri);
  try {
    const source = {
      // The file dialog does not always tell the size.
      size: Number((await stat(path)).size),
      read: (start, length) => read(path, length, start, 'base64'),
      decode: createDecoder(),
    };
    await readPieces(source, onText);
  } finally {
    // The copy has a folder of its own, in a cache that the system clears if this cannot.
    await unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
  }
}
