import { createFile } from '../api/files/newFiles';
import { decimalMark } from '../api/locale';
import { shareText } from '../api/shareText';
import { csvFileName, writeCsv } from '../utils/records/csv';
import { reportText } from '../utils/records/report';
import { summaryText } from '../utils/words/summary';
import { withProgress } from './progress';
import { attempt, clearToast, orReport, reportFailure, reportSuccess } from './toasts';

// A share can report itself dismissed, or never report at all, so no action waits on one.

function share(text) {
  clearToast('share');
  shareText(text).then(
    (copied) => copied && reportSuccess('share'),
    (error) => reportFailure('share', error),
  );
}

export const shareMix = (mix) => share(summaryText(mix, decimalMark));

/** Resolves once the report has been handed over. `materials` is as for describeTotals.js. */
export const shareReport = (listing, materials) =>
  orReport('share', async () => share(await reportText(listing, materials, decimalMark)));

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
