import { list } from './count';

const fields = {
  totalAmount: 'Target total',
  baseAmount: 'Base amount',
  hardenerAmount: 'Hardener amount',
  given: 'I have',
  areaM2: 'Area',
  areaFt2: 'Area',
  coats: 'Coats',
  wastePct: 'Waste',
  baseParts: 'Base parts',
  hardenerParts: 'Hardener parts',
  thinnerMeasure: 'Thinner measure',
  thinnerPct: 'Thinner',
  thinnerParts: 'Thinner',
  additiveMeasure: 'Additive measure',
  additivePct: 'Additive',
  additiveParts: 'Additive',
  additiveName: 'Additive name',
  coveragePerCoat: 'Coverage per coat',
  coverageUnit: 'Coverage unit',
  unit: 'Unit',
  decimals: 'Decimals',
  name: 'Name',
  kitSize: 'Kit size',
  defaultCoats: 'Default coats',
  defaultWastePct: 'Default waste',
  notes: 'Notes',
  projectName: 'Project name',
  colorCode: 'Colour or code',
};

export const form = {
  fields,

  form: {
    clear: (label) => `Clear ${label.toLowerCase()}`,
    ratioHint: (measure) => `The data sheet’s ratio ${measure}. For no hardener, type 0.`,
    singleComponent: (measure) => `Single-component, measured ${measure}.`,
    extrasHint: '% is of base + hardener. Parts are as in 4 : 1 : 1.',
    coverageHint: 'As the data sheet prints it. Area mode needs it.',
    converted: (coverage) => `That is ${coverage}.`,
    restore: (label, value) => `Restore ${label.toLowerCase()} to ${value}`,
    use: (value) => `Use ${value}`,
    basis: {
      question: (extras) => `Does this coverage count the ${list(extras)}?`,
      optional: 'If you add thinner, does this coverage count it?',
      unthinned: 'No: base + hardener',
      unthinnedAsUsual: 'No: base + hardener (most data sheets)',
      ready: 'Yes: the whole mix',
    },
    confirmMeasure: (measure, from, to, dropsCoverage) => ({
      title: `Mix ${measure}?`,
      body: `A product’s ratios by weight and by volume differ. Confirm the ratio ${measure} against the data sheet${dropsCoverage ? ', and enter the coverage again' : ''}.`,
      yes: `Change to ${to}`,
      no: `Keep ${from}`,
    }),
  },

  errors: {
    ambiguous: ([smaller, larger]) => `Do you mean ${smaller} or ${larger}?`,
    decimals: (max) => `Use at most ${max} decimals.`,
    empty: 'Enter a name.',
    format: (mark) => `Type one number, such as 2${mark}5, with no letters or unit.`,
    /** By field, where its range would not say enough. */
    missing: { hardenerParts: 'Enter the parts, or 0 for no hardener.' },
    nameReserved: '“Custom” is the calculator’s own. Choose another name.',
    range: ({ min, positive, max, whole }) => {
      if (whole) return `Enter a whole number, ${min} to ${max}.`;
      return positive ? `Enter more than 0, up to ${max}.` : `Enter ${min} to ${max}.`;
    },
    retype: (measure) => `Type it again, in ${measure}.`,
    tooLong: (max, length) => `Use at most ${max} characters. This has ${length}.`,
    unlikelyCoverage: (coverage) =>
      `${coverage} is unusual for one coat. Which unit does the data sheet print?`,
  },

  obstacle: {
    answer: 'Answer the question',
    enter: (label) => `Enter ${label.toLowerCase()}`,
    fix: (label) => `Fix ${label.toLowerCase()}`,
    toSave: (obstacle) => `${obstacle} to save.`,
  },

  editor: {
    newTitle: 'New material',
    editTitle: 'Edit material',
    groups: {
      ratio: 'Mixing ratio',
      extras: 'Thinner and additive',
      area: 'Coverage',
      more: 'Kit and notes',
    },
    optional: 'Optional',
    wasteHint: 'Waste is added on top.',
    kitHint: 'A kit is base + hardener, as sold.',
    confirmRevive: (name) => ({
      title: `“${name}” has been deleted`,
      body: 'It was deleted elsewhere while you were editing it. Save it again as you have it here?',
      yes: 'Save it again',
      no: 'Not now',
    }),
  },

  outcomes: { clearKit: { done: 'The kit size was in another unit. Type it again.' } },

  refusals: {
    materialGone: 'It has been deleted elsewhere.',
    unitChanged: 'Its unit was changed elsewhere meanwhile. Go back, and open it again.',
  },
};
