import { count } from './grammar';

const confirmDelete = (what) => ({
  title: `Delete ${what}?`,
  body: 'This cannot be undone.',
  yes: 'Delete',
  no: 'Cancel',
});

export const records = {
  records: {
    title: 'Records',
    search: 'Search records',
    select: 'Select',
    selectAll: 'Select all',
    selectNone: 'Select none',
    period: 'Period',
    allDates: 'All dates',
    today: 'Today',
    yesterday: 'Yesterday',
    onlyProject: (name) => `Only ${name}. Show all projects`,
    totalsMixed: 'Mixed',
    mixes: (number) => (number === 1 ? '1 mix' : `${number} mixes`),
    estimates: (number) => count(number, 'estimate'),
    totalsByArea: 'Worked out by area',
    moreTotals: (number) => `Show more totals (${number})`,
    shareReport: 'Share report',
    found: (records, projects) =>
      `${count(records, 'record')} in ${count(projects, 'project')}. Tap a project for its totals.`,
    foundInProject: (records) =>
      `${count(records, 'record')} in this project. Clear the search for its totals.`,
    hiddenTicks: (number) =>
      `${count(number, 'ticked record')} ${number === 1 ? 'is' : 'are'} hidden and left out.`,
    showAll: 'Show all records',
    deleted: (number) => (number === 1 ? 'Record deleted' : `${number} records deleted`),
    confirmDelete: (number) => confirmDelete(count(number, 'record')),
    export: (number) => (number === 0 ? 'Export CSV' : `Export CSV (${number})`),
    empty: 'No saved records',
    emptyHint: 'Work out a mix in the calculator, then tap “Save as record”.',
    noMatch: 'No records match',
    noMatchHint: 'The search looks in the project, colour, material and notes.',
    loadFailed: 'Your records did not open',
    unreadable: (number) => `${count(number, 'record')} could not be loaded`,
    deletedMaterial: (name) => `${name} (deleted)`,
  },

  report: {
    allProjects: 'All projects',
    savedAs: (name, recorded) => `${name} (saved as ${recorded})`,
    estimate: (total, area) => `${total} (estimate for ${area})`,
    totalsOnly: (records, most) =>
      `Totals only: there are ${records} records, and a report lists up to ${most}.`,
  },

  search: { tooLong: (max) => `Too long to search for. Use at most ${max} characters.` },

  record: {
    title: 'Record',
    delete: 'Delete record',
    recalculate: 'Recalculate',
    sameNotes: (notes) => `Same notes: ${notes}`,
    sameNotesAs: (project, notes) => `Same notes as ${project}: ${notes}`,
    confirmSaveDeleted: {
      title: 'This record has been deleted',
      body: 'It was deleted elsewhere while it was open here. You can save it again, with what you typed.',
      yes: 'Save it again',
      no: 'Cancel',
    },
    edited: (moment) => `Text edited ${moment}`,
    confirmDelete: (name) => confirmDelete(`the record “${name}”`),
  },
};
