import { MAX_BACKUP_MB } from '../../utils/fields/limits';
import { Refusal } from '../../utils/Refusal';
import { inTurns } from '../../utils/work/inTurns';

const PIECE_BYTES = 256 * 1024;

export function checkSize(size) {
  if (size === 0) throw new Refusal('fileEmpty');
  if (size > MAX_BACKUP_MB * 1e6) throw new Refusal('fileTooLarge');
}

/** Calls `onText` with each piece of a file. Refuses one that is empty, too large or not text. */
export async function readPieces({ size, read, decode }, onText) {
  checkSize(size);
  const starts = Array.from({ length: Math.ceil(size / PIECE_BYTES) }, (_, i) => i * PIECE_BYTES);

  function textOf(piece) {
    try {
      return decode(piece);
    } catch {
      throw new Refusal('fileNotText');
    }
  }

  await inTurns(starts, async (start) => onText(textOf(await read(start, PIECE_BYTES))));
}
