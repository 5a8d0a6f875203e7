import { create } from 'zustand';
import { chooseFile, readFile } from '../api/files/chosenFiles';
import { createFile } from '../api/files/newFiles';
import { keepAwake } from '../api/keepAwake';
import { storage } from '../api/storage';
import { backupFileName, writeBackup } from '../utils/backup/backupFormat';
import { checkBackup } from '../utils/backup/checkBackup';
import { parseBackup } from '../utils/backup/parseBackup';
import {
  compareMaterials,
  compareRecords,
  planMaterials,
  planRecords,
} from '../utils/backup/planRestore';
import { NO_NEWEST_IDS } from '../utils/records/newestIds';
import { restoreQuestion } from '../utils/words/restoreQuestion';
import { strings } from '../utils/words/strings';
import { showMaterials } from './materials';
import { withProgress } from './progress';
import { reloadRecords } from './records';
import { clearToast, orReport, reportSuccess } from './toasts';

/**
 * Kept outside the pages, so that the work and its question outlast the page that began them.
 * `question` is about the checked `backup`, which is large: no component may hold on to it.
 */
export const useBackup = create(() => ({ busy: false, question: null, backup: null }));

const { getState, setState } = useBackup;

/**
 * Resolves to what `work` does, or to null if it fails or other work is under way. The screen stays
 * on, as Android stops timers while it sleeps.
 */
async function whileBusy(action, work) {
  if (getState().busy) return null;
  clearToast(action);
  const release = keepAwake();
  setState({ busy: true });
  const result = await orReport(action, work);
  release();
  setState({ busy: false });
  return result || null;
}

function writeFile(scan) {
  const now = new Date();
  return createFile(backupFileName(now), 'application/json', (append) =>
    writeBackup({ version: storage.schemaVersion, now, scan }, append),
  );
}

/** Writes every material and record to a file, and asks where to keep it. */
export const backUp = () =>
  whileBusy('backUp', async () => {
    const file = await withProgress('backUp', () => storage.whileUnchanged(writeFile));
    const outcome = await file.save();
    if (outcome) reportSuccess('backUp', { text: strings.backup[outcome] });
  });

/** Resolves to the user's file, if any. It is not `busy`, as a browser's dialog may never answer. */
export function chooseBackup() {
  clearToast('restore');
  return orReport('restore', chooseFile);
}

async function checkFile(file, upTo) {
  upTo(0.4);
  const parsed = await parseBackup((onText) => readFile(file, onText), storage.schemaVersion);
  upTo(0.7);
  const backup = await checkBackup(parsed, storage.rowReader);
  const materials = await compareMaterials(backup, storage.scan);
  upTo(1);
  return { backup, comparison: { materials, records: await compareRecords(backup, storage.scan) } };
}

/** Checks a whole file and changes nothing. Resolves to `{ backup, comparison }`, or to null. */
export const openBackup = (file) =>
  whileBusy('restore', () => withProgress('openBackup', (upTo) => checkFile(file, upTo)));

async function storePlan(transaction, name, plan) {
  const updatedAt = new Date().toISOString();
  const changed = plan.changed.map((row) => ({ ...row, updatedAt }));
  const addedIds = plan.added.map(({ id }) => id);
  await transaction.putMany(name, [...plan.added, ...changed]);
  await transaction.noteRecovered(name, plan.ownDamage, addedIds);
  await transaction.keepDamage(name, plan.carriedDamage);
}

async function storeBackup(transaction, backup, choices, upTo) {
  upTo(0.05);
  await storePlan(transaction, 'materials', await planMaterials(backup, transaction.scan, choices));
  upTo(0.3);
  const records = await planRecords(backup, transaction.scan, choices);
  upTo(1);
  await storePlan(transaction, 'records', records);
  if (records.added.length > 0) await transaction.putSettings(NO_NEWEST_IDS);
  return transaction.getAll('materials');
}

/** Stores all that is missing and all the user's Choices, or nothing. Resolves to whether it did. */
export async function restore(backup, choices) {
  const materials = await whileBusy('restore', () =>
    withProgress('restore', (upTo) =>
      storage.transaction((rows) => storeBackup(rows, backup, choices, upTo)),
    ),
  );
  if (!materials) return false;
  showMaterials(materials);
  reportSuccess('restore');
  await reloadRecords();
  return true;
}

/** Lets the user choose a backup, checks it, and asks the `question`. */
export async function askToRestore() {
  const file = await chooseBackup();
  const opened = file && (await openBackup(file));
  if (opened) setState({ question: restoreQuestion(opened.comparison), backup: opened.backup });
}

export const closeQuestion = () => setState({ question: null, backup: null });

export function confirmRestore(choices) {
  const { question, backup } = getState();
  closeQuestion();
  if (question?.no) restore(backup, choices);
}
