import { storage } from '../../src/api/storage';
import { backUp, chooseBackup, openBackup, restore } from '../../src/stores/backup';
import { useToasts } from '../../src/stores/toasts';
import { engine } from './memoryEngine';
import { phone } from './phone';
import { storedValues } from './sampleData';

/** The file that Back up makes of what is stored, or of `data` with any `raw` values. */
export async function backupOf(data, raw) {
  if (data) engine.reset({ ...storedValues(data), ...raw });
  await backUp();
  return phone.saved.pop().contents;
}

/** Chooses a file and checks it. Resolves to `{ backup, plan }`, or to null if it is refused. */
export async function open(contents, size) {
  phone.chosen = { contents: Buffer.from(contents), size };
  return openBackup(await chooseBackup());
}

/** Restores a file, and keeps this phone's recipes unless `replaceRecipes`. */
export async function restoreFrom(contents, { replaceRecipes } = {}) {
  const { backup, plan } = await open(contents);
  return restore(backup, replaceRecipes ? plan.materials.recipes : undefined);
}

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
