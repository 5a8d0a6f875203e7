import { RECORDS_PER_PIECE, fileStamp } from '../records/csv';
import { inGroups, inTurns } from '../work/inTurns';

// A backup is one JSON object. It is written with a row to a line, so that it can be read in pieces
// too, and a file that was cut off lacks its last bracket. docs/files.md describes it.

export const FORMAT = 'paint-mix-backup';
export const BACKED_UP = ['materials', 'records'];

export const backupFileName = (now) => `mix-backup-${fileStamp(now)}.json`;

/** Gives the file's text to `append`, piece by piece. `scan` is the storage's. */
export async function writeBackup({ version, now, scan }, append) {
  let separator;
  const addItems = (items) =>
    inTurns(inGroups(items, RECORDS_PER_PIECE), async (piece) => {
      await append(separator + piece.map((item) => JSON.stringify(item)).join(',\n'));
      separator = ',\n';
    });
  async function addList(name, fill) {
    await append(`,\n"${name}":[`);
    separator = '\n';
    await fill();
    await append('\n]');
  }

  const damaged = [];
  await append(`{"format":"${FORMAT}","version":${version},"createdAt":"${now.toISOString()}"`);
  for (const collection of BACKED_UP) {
    await addList(collection, () =>
      scan(collection, ({ rows, damage }) => {
        damaged.push(damage.map(({ text, count }) => ({ collection, text, count })));
        return addItems(rows);
      }),
    );
  }
  await addList('damaged', () => addItems(damaged.flat()));
  await append('}\n');
}
