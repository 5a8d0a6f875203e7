import { MAX_RECORDS } from '../../fields/limits';
import { count } from './count';

export const records = {
  records: {
    title: 'Records',
    search: 'Search project or colour',
    select: 'Select',
    export: (number) => (number === 0 ? 'Export CSV' : `Export CSV (${number})`),
    empty: 'No saved records',
    emptyHint: 'Work out a mix in the calculator, then tap “Save as record”.',
    noMatch: 'No records match',
    noMatchHint: 'Try another part of the project name or colour.',
    loadFailed: 'Your records did not open',
    unreadable: (number) => `${count(number, 'record')} could not be loaded`,
    deletedMaterial: (name) => `${name} (deleted)`,
  },

  record: {
    title: 'Record',
    delete: 'Delete record',
    recalculate: 'Recalculate',
    required: 'Required total',
    edited: (moment) => `Text edited ${moment}`,
    confirmDelete: (name) => ({
      title: `Delete the record “${name}”?`,
      body: 'This cannot be undone.',
      yes: 'Delete',
      no: 'Cancel',
    }),
  },

  outcomes: {
    saveRecord: { done: 'Record saved', failed: 'Could not save record' },
    deleteRecord: { done: 'Record deleted', failed: 'Could not delete record' },
    loadRecords: { failed: 'Could not load records' },
  },

  refusals: {
    recordsFull: `The app holds up to ${MAX_RECORDS} records. Export them as CSV, then delete some old ones.`,
  },
};
