import { list } from './count';

export const calculator = {
  calculator: {
    title: 'Calculator',
    material: 'Material',
    mode: 'Start from',
    addMaterial: 'Add materials',
    materialsFailed: 'Materials could not be loaded. Custom still works.',
    needsCoverage: 'Set coverage in the material',
    wasteOnTop: (coverage) => `${coverage}. Waste is on top.`,
    reset: 'Reset',
    saveAsRecord: 'Save as record',
    saveAsMaterial: 'Save as material',
    ownCustom: 'Use mine',

    away: {
      question: 'This change is over an hour old.',
      keep: (changes) => `Keep ${changes.length > 0 ? list(changes) : 'what I typed'}`,
      drop: 'Use the material’s',
    },

    /** Why the calculation is not as the user left it, or as its record was. */
    notices: {
      custom: (reason) => `This is Custom, as ${reason}.`,
      deleted: (name) => `“${name}” has been deleted`,
      unreadable: (name) => `“${name}” could not be loaded`,
      otherUnit: (name) => `“${name}” now has another unit`,
      otherCoverage: (name) => `“${name}” now has another coverage`,
      ofRecord: 'This is the record’s recipe.',
      ownKept: (notice) => `${notice} Your own Custom recipe is kept.`,
      family: (name, measure) =>
        `“${name}” is now mixed ${measure}, so the values that you had typed for it were dropped.`,
    },
  },

  outcomes: {
    remember: { failed: 'Could not remember this calculation', minor: true },
    reset: { done: 'Calculator reset' },
  },
};
