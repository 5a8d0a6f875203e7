import { MAX_BACKUP_MB, MAX_MATERIALS, MAX_RECORDS } from '../../fields/limits';
import { count } from './grammar';

/** "2 materials and 1 record", leaving out what there is none of. */
const rows = (materials, records) =>
  [materials && count(materials, 'material'), records && count(records, 'record')]
    .filter(Boolean)
    .join(' and ');

export const data = {
  blocked: { title: 'Could not open your data' },

  backup: {
    title: 'Backup',
    advice:
      'Back up before you change phones or remove the app. One file holds every material and record: keep it somewhere other than this phone.',
    backUp: 'Back up',
    restore: 'Restore',
    saved: 'Backup saved',
    offered: 'Backup offered as a download',
    confirm: { title: 'Restore this backup?', yes: 'Restore', no: 'Cancel' },
    nothingNew: { title: 'Nothing to restore', yes: 'Done' },
    allHere: 'Every material and record in this backup is here already.',
    adds: (materials, records) => `Adds ${rows(materials, records)}.`,
    fills: (materials, records) => `Adds text to ${rows(materials, records)}.`,
    keepsDamage: 'Keeps the damaged data that the backup carries.',
    textStays: 'Your names and notes stay.',
    leftOut: (fields) =>
      `The backup has other text in ${count(fields, 'field')}, which is left out.`,
    recipesDiffer: (number) => (number === 1 ? '1 recipe differs:' : `${number} recipes differ:`),
    onThisPhone: (label) => `${label} on this phone`,
    inTheBackup: 'In the backup',
    keep: 'Restore, and keep this phone’s',
    replace: 'Restore, and use the backup’s',
    unnamed: 'Material',
    nameSuffix: (number) => (number === 1 ? ' (restored)' : ` (restored ${number})`),
    nameSuffixPattern: / \(restored( \d+)?\)$/,
    renamed: (taken, free) => `“${taken}” is added as “${free}”, as its name is taken.`,
    named: (free) => `A material without a name is added as “${free}”.`,
  },

  /** A button's label while its long work goes on. */
  progress: {
    exportCsv: (percent) => `Exporting… ${percent} %`,
    backUp: (percent) => `Backing up… ${percent} %`,
    openBackup: (percent) => `Checking… ${percent} %`,
    restore: (percent) => `Restoring… ${percent} %`,
  },

  outcomes: {
    dismissDamage: { failed: 'Could not dismiss the notice' },
    exportCsv: { failed: 'Could not export the CSV file' },
    backUp: { failed: 'Could not back up' },
    restore: { done: 'Backup restored', failed: 'Could not restore' },
  },

  refusals: {
    fileEmpty: 'The file is empty.',
    fileTooLarge: `The file is too large: a backup is at most ${MAX_BACKUP_MB} MB.`,
    fileNotText: 'The file is not a backup: it is not plain UTF-8 text.',
    fileIsCsv: 'The file is a CSV export, not a backup.',
    notABackup: 'The file is not a backup from this app.',
    backupCutOff: 'The backup is incomplete: its end is cut off. Copy or send it again.',
    backupDamaged: 'The backup is damaged, or has been edited. Use another copy.',
    textAfterBackup: 'The file has other text after the end of the backup. Use another copy.',
    newerBackup: 'The backup is from a newer version of this app. Update the app to restore it.',
    recipeChanged: 'A recipe was changed while the question was open. Restore again to see it.',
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
