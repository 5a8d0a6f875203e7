import { clearOldCsvFiles, prepareCsvFile } from '../api/csvFiles';
import { decimalMark } from '../api/locale';
import { shareText } from '../api/shareText';
import { csvFileName, recordsToCsv } from '../utils/records/csv';
import { summaryText } from '../utils/words/summary';
import { attempt, clearToast, reportFailure, reportSuccess } from './toasts';

// A share can report itself dismissed, or never report at all, so neither action waits on one.

export function shareMix(mix) {
  clearToast('share');
  shareText(summaryText(mix, decimalMark)).then(
    (copied) => copied && reportSuccess('share'),
    (error) => reportFailure('share', error),
  );
}

/** Resolves once the file is written. */
export const exportRecords = (records) =>
  attempt('exportCsv', async () => {
    await clearOldCsvFiles();
    const offer = await prepareCsvFile(csvFileName(new Date()), recordsToCsv(records));
    clearToast('share');
    offer().catch((error) => reportFailure('share', error));
  });
