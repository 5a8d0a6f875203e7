import { chooseFile, readFile } from '../api/files/chosenFiles';
import { createFile } from '../api/files/newFiles';
import { storage } from '../api/storage';
import { rules } from '../api/storage/rules';
import { BACKED_UP, backupFileName, writeBackup } from '../utils/backup/backupFormat';
import { planRestore } from '../utils/backup/planRestore';
import { checkBackup, parseBackup } from '../utils/backup/readBackup';
import { MAX_BACKUP_MB } from '../utils/fields/limits';
import { NO_HINTS } from '../utils/records/hints';
import { showMaterials } from './materials';
import { stage, withProgress } from './progress';
import { loadRecords } from './records';
import { attempt, clearToast, reportFailure, reportSuccess } from './toasts';

/** Records are nearly all of the work, so progress is theirs. */
const ofRecords = (name, onProgress) => (name === 'records' ? onProgress : undefined);

const scanOf = (source, onProgress) => (name, visit) =>
  source.scan(name, visit, ofRecords(name, onProgress));

/** Resolves to what `work` does, or reports its failure and resolves to null. */
function orReport(action, work) {
  clearToast(action);
  return work().catch((error) => {
    reportFailure(action, error);
    return null;
  });
}

/** Writes every material and record to a file, and asks where to keep it. */
export const backUp = () =>
  orReport('backUp', async () => {
    const now = new Date();
    const file = await withProgress('backUp', (onProgress) =>
      createFile(backupFileName(now), 'application/json', (append) =>
        writeBackup(
          { version: storage.schemaVersion, now, scan: scanOf(storage, onProgress) },
          append,
        ),
      ),
    );
    if (await file.save()) reportSuccess('backUp');
  });

/** Resolves to the file that the user chose, or to null. */
export const chooseBackup = () => orReport('restore', chooseFile);

/** Checks a whole file and changes nothing. Resolves to `{ backup, plan }`, or to null. */
export const openBackup = (file) =>
  orReport('restore', () =>
    withProgress('openBackup', async (onProgress) => {
      const readText = (onText) =>
        readFile(file, MAX_BACKUP_MB * 1e6, onText, stage(onProgress, 0, 0.4));
      const parsed = await parseBackup(readText, storage.schemaVersion);
      const backup = await checkBackup(parsed, rules, stage(onProgress, 0.4, 0.7));
      const scan = scanOf(storage, stage(onProgress, 0.7, 1));
      return { backup, plan: await planRestore(backup, scan, rules) };
    }),
  );

async function store(backup, transaction, onProgress) {
  // Planned again, as the data may have changed while the question was open.
  const plan = await planRestore(backup, scanOf(transaction, stage(onProgress, 0, 0.3)), rules);
  for (const name of BACKED_UP) {
    const rows = plan[name].changes.map(({ row }) => row);
    await transaction.putMany(name, rows, ofRecords(name, stage(onProgress, 0.3, 1)));
    await transaction.keepDamage(name, plan[name].damage);
  }
  if (plan.records.changes.length > 0) await transaction.putSettings(NO_HINTS);
  return transaction.getAll('materials');
}

/** Stores all that is new in an opened backup, or nothing. Resolves to whether it did. */
export async function restore(backup) {
  const restored = await attempt('restore', async () => {
    const materials = await withProgress('restore', (onProgress) =>
      storage.transaction((transaction) => store(backup, transaction, onProgress)),
    );
    showMaterials(materials);
  });
  if (restored) await loadRecords();
  return restored;
}
