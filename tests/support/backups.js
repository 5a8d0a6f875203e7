import { storage } from '../../src/api/storage';
import { backUp, chooseBackup, openBackup, restore } from '../../src/stores/backup';
import { useToasts } from '../../src/stores/toasts';
import { choicesAmong } from '../../src/utils/backup/differences';
import { restoreQuestion } from '../../src/utils/words/restoreQuestion';
import { engine } from './memoryEngine';
import { phone } from './phone';
import { storedValues } from './sampleData';

/** The file that Back up makes of what is stored, or of `data` with any `raw` values. */
export async function backupOf(data, raw) {
  if (data) engine.reset({ ...storedValues(data), ...raw });
  await backUp();
  return phone.saved.pop().contents;
}

/** Chooses a file and checks it. Resolves to `{ backup, comparison }`, or to null if it is refused. */
export async function open(contents, size) {
  phone.chosen = { contents: Buffer.from(contents), size };
  return openBackup(await chooseBackup());
}

export const differencesIn = ({ comparison }) => restoreQuestion(comparison).differences;

/** Restores an opened file, with the version that `pick(difference, index)` names for each. */
export function restoreOpened(opened, pick = () => 'own') {
  const differences = differencesIn(opened);
  return restore(opened.backup, choicesAmong(differences, differences.map(pick)));
}

export const restoreFrom = async (contents, pick) => restoreOpened(await open(contents), pick);

export const toast = () => useToasts.getState().toast?.text;

export const byId = (rows) => [...rows].sort((a, b) => (a.id < b.id ? -1 : 1));

/** All that the app holds, in a form that two apps can be compared by. */
export async function contents() {
  const [materials, records] = [await storage.getAll('materials'), await storage.getAll('records')];
  return {
    materials: byId(materials.rows),
    records: byId(records.rows),
    unreadable: [materials.unreadable, records.unreadable],
  };
}
