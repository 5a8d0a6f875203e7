/** Long enough for any download of a local file to have started. */
const RELEASE_AFTER_MS = 60000;

const BLOB_LENGTH = 4000000;

export async function createFile(name, type, write) {
  // A Blob takes text out of the page's own memory, but is slow to make, so each holds a lot.
  let pieces = [];
  let length = 0;
  await write((text) => {
    pieces.push(text);
    length += text.length;
    if (length > BLOB_LENGTH) [pieces, length] = [[new Blob(pieces)], 0];
  });

  async function download() {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob(pieces, { type }));
    setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
    link.click();
    // A page never learns whether the user kept a download.
    return 'offered';
  }

  return { save: download, share: download };
}

/** A download belongs to the user, so there is nothing to clear. */
export async function clearOldFiles() {}
