import { createFile } from '../api/files/newFiles';
import { decimalMark } from '../api/locale';
import { shareText } from '../api/shareText';
import { csvFileName, writeCsv } from '../utils/records/csv';
import { summaryText } from '../utils/words/summary';
import { withProgress } from './progress';
import { attempt, clearToast, reportFailure, reportSuccess } from './toasts';

// A share can report itself dismissed, or never report at all, so neither action waits on one.

export function shareMix(mix) {
  clearToast('share');
  shareText(summaryText(mix, decimalMark)).then(
    (copied) => copied && reportSuccess('share'),
    (error) => reportFailure('share', error),
  );
}

/** Resolves to whether the file was written. `useProgress` has how far 'exportCsv' has come. */
export const exportRecords = (records) =>
  attempt('exportCsv', async () => {
    const file = await withProgress('exportCsv', () =>
      createFile(csvFileName(new Date()), 'text/csv', (append) =>
        writeCsv(records, decimalMark, append),
      ),
    );
    clearToast('share');
    file.share().catch((error) => reportFailure('share', error));
  });
