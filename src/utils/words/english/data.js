import { MAX_BACKUP_MB, MAX_MATERIALS, MAX_RECORDS } from '../../fields/limits';
import { count } from './count';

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
    confirm: { title: 'Restore this backup?', yes: 'Restore', no: 'Cancel' },
    nothingNew: {
      title: 'Nothing to restore',
      body: 'Everything in this backup is here already, or has been changed here since.',
      yes: 'Done',
    },
    adds: (materials, records) => `Adds ${rows(materials, records)}.`,
    updates: (materials, records) => `Updates ${rows(materials, records)}.`,
    keepsDamage: 'Keeps the damaged data that the backup carries.',
    deletesNothing: 'Nothing is deleted.',
    nameSuffix: (number) => (number === 1 ? ' (restored)' : ` (restored ${number})`),
    renamed: (taken, free) => `“${taken}” is added as “${free}”, as another material has its name.`,
    newName: (old, name) => `${old}, renamed “${name}”`,
    sameRecipe: (name) => `${name}\nIts recipe stays the same.`,
    newRecipe: (name, before, after) => `${name}\nOld: ${before}\nNew: ${after}`,
    unit: (unit, decimals) => `in ${unit} to ${count(decimals, 'decimal')}`,
    coats: (coats, waste) => `${count(coats, 'coat')}, ${waste} % waste`,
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
    backUp: { done: 'Backup saved', failed: 'Could not back up' },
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
    newerBackup: 'The backup is from a newer version of this app. Update the app to restore it.',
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
