/** Long enough for any download of a local file to have started. */
const RELEASE_AFTER_MS = 60000;

export async function createFile(name, type, write) {
  // A Blob each, which takes the piece out of the page's own memory.
  const pieces = [];
  await write((text) => pieces.push(new Blob([text])));

  async function download() {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob(pieces, { type }));
    setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_AFTER_MS);
    link.click();
    return true;
  }

  return { save: download, share: download };
}

/** A download belongs to the user, so there is nothing to clear. */
export async function clearOldFiles() {}
