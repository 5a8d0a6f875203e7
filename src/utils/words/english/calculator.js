import { list } from './grammar';

export const calculator = {
  calculator: {
    title: 'Calculator',
    material: 'Material',
    mode: 'Start from',
    materials: 'Materials',
    addMaterials: 'Add materials',
    materialsFailed: 'Materials could not be loaded. Custom still works.',
    needsCoverage: 'Set coverage in the material',
    reset: 'Reset',
    saveAsRecord: 'Save as record',
    saveAsMaterial: 'Save as material',
    saveToMaterial: 'Save to material',
    backTo: (phrases) => `Back to ${list(phrases)}`,
    ownCustom: 'Use mine',

    /** What a step that can be undone says of the typed work that it took away. */
    dropped: (phrases) => `Cleared ${list(phrases)}`,

    away: {
      question: (changes) => `Still ${list(changes)}?`,
      keep: (changes) => `Keep ${list(changes)}`,
      drop: 'Use the material’s',
    },

    /** By reason: why the calculation is not as the user left it, or as its record was. */
    notices: {
      deleted: (name) => `This is Custom, as “${name}” has been deleted.`,
      unreadable: (name) => `This is Custom, as “${name}” could not be loaded.`,
      otherFamily: (name, measure) => `This is Custom, as “${name}” is now mixed ${measure}.`,
      noCoverage: (name) => `This is Custom, as “${name}” no longer has a coverage.`,
      newFamily: (name, measure) =>
        `“${name}” is now mixed ${measure}, so the values that you had typed for it were dropped.`,
      endedChanges: (name, measure, ended) => `Editing “${name}” ended today’s ${list(ended)}.`,
    },
    ownKept: (notice) =>
      notice
        ? `${notice} Your own Custom recipe is kept.`
        : 'Your own Custom recipe is kept aside.',
  },
};
