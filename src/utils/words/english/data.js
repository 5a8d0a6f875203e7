import { count, list } from './grammar';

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
    nothingNew: {
      title: 'Nothing to restore',
      summary: 'Every material and record in this backup is here already.',
      yes: 'Done',
    },
    adds: (materials, records) => `Adds ${rows(materials, records)}.`,
    keepsDamage: 'Keeps the damaged data that the backup carries.',
    nothingElse: 'Nothing else changes.',
    differ: (number) =>
      `The backup has ${count(number, 'difference')}. Only what you choose changes.`,
    useAll: 'Use all the backup’s, keep my notes',
    toChange: (chosen, all) => `Changes ${chosen} of ${all}`,
    versions: { own: 'This phone’s', backup: 'The backup’s', both: 'Both' },
    empty: '(empty)',
    recipe: 'Recipe',
    differsIn: (labels) => `differs in ${list(labels).toLowerCase()}`,
    fieldOf: (label, row) => `${label} of ${row}`,
    spokenVersion: (version, subject, lines) => `${version}. ${subject}: ${lines.join(', ')}`,
    nameTaken: (free) => `That name is taken, so it becomes “${free}”.`,
    unnamed: 'Material',
    nameSuffix: (number) => (number === 1 ? ' (restored)' : ` (restored ${number})`),
    nameSuffixPattern: / \(restored( \d+)?\)$/,
    renamed: (taken, free) => `“${taken}” is added as “${free}”, as its name is taken.`,
    named: (free) => `A material without a name is added as “${free}”.`,
  },
};
