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
};
