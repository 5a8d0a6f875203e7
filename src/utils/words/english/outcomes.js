import { MAX_BACKUP_MB, MAX_MATERIALS, MAX_RECORDS } from '../../fields/limits';

export const outcomes = {
  /** By action: what its toast says when it is `done` (if anything) and when it has `failed`. */
  outcomes: {
    share: { done: 'Copied to the clipboard', failed: 'Could not share' },
    remember: { failed: 'Could not remember this calculation' },
    undo: {},
    saveMaterial: { done: 'Material saved', failed: 'Could not save material' },
    duplicateMaterial: { done: 'Material duplicated', failed: 'Could not duplicate material' },
    deleteMaterial: { done: 'Material deleted', failed: 'Could not delete material' },
    loadMaterials: { failed: 'Could not load materials' },
    saveRecord: { done: 'Record saved', failed: 'Could not save record' },
    deleteRecord: { failed: 'Could not delete record' },
    deleteRecords: { failed: 'Could not delete the records. All are still there' },
    loadRecords: { failed: 'Could not load records' },
    dismissDamage: { failed: 'Could not dismiss the notice' },
    exportCsv: { failed: 'Could not export the CSV file' },
    backUp: { failed: 'Could not back up' },
    restore: { done: 'Backup restored', failed: 'Could not restore' },
  },

  /** By action: its button's label while it takes long. */
  progress: {
    loadRecords: (percent) => `Reading records… ${percent} %`,
    searchRecords: (percent) => `Searching… ${percent} %`,
    deleteRecords: (percent) => `Deleting… ${percent} %`,
    exportCsv: (percent) => `Exporting… ${percent} %`,
    backUp: (percent) => `Backing up… ${percent} %`,
    openBackup: (percent) => `Checking… ${percent} %`,
    restore: (percent) => `Restoring… ${percent} %`,
  },

  /** By a Refusal's reason. */
  refusals: {
    nameTaken: 'Another material has this name.',
    materialsFull: `The app holds up to ${MAX_MATERIALS} materials. Delete one that you no longer use.`,
    materialGone: 'It has been deleted elsewhere.',
    unitChanged: 'Its unit was changed elsewhere meanwhile. Go back, and open it again.',
    recordsFull: `The app holds up to ${MAX_RECORDS} records. Export them as CSV, then delete some old ones.`,
    fileEmpty: 'The file is empty.',
    fileTooLarge: `The file is too large: a backup is at most ${MAX_BACKUP_MB} MB.`,
    fileNotText: 'The file is not a backup: it is not plain UTF-8 text.',
    fileIsCsv: 'The file is a CSV export, not a backup.',
    notABackup: 'The file is not a backup from this app.',
    backupCutOff: 'The backup is incomplete: its end is cut off. Copy or send it again.',
    backupDamaged: 'The backup is damaged, or has been edited. Use another copy.',
    textAfterBackup: 'The file has other text after the end of the backup. Use another copy.',
    newerBackup: 'The backup is from a newer version of this app. Update the app to restore it.',
    changedSinceShown:
      'Something that you chose to change was edited meanwhile. Nothing was stored. Restore again to see it.',
    tooManyMaterials: `It would pass the limit of ${MAX_MATERIALS} materials. Delete some first.`,
    tooManyRecords: `It would pass the limit of ${MAX_RECORDS} records. Delete some first.`,
    storageFull: 'The storage is full. Free some space on this device, then try again.',
    valueTooLarge: 'The data is too large to be stored in one place. Nothing was changed.',
    newerData:
      'Your data was saved by a newer version of this app, and is untouched. Update the app to open it.',
    migrationFailed:
      'Your data could not be updated for this version of the app, and is untouched. Free some storage space, then retry.',
  },
};
