/** Long enough for any download of a local file to have started. */
const RELEASE_AFTER_MS = 60000;

export async function prepareCsvFile(fileName, text) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
  return async () => link.click();
}

/** A download belongs to the user, so there is nothing to clear. */
export async function clearOldCsvFiles() {}
