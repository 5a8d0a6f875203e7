import { list } from './grammar';

const fields = {
  totalAmount: 'Target total',
  baseAmount: 'Base amount',
  hardenerAmount: 'Hardener amount',
  kits: 'Kits',
  given: 'I have',
  areaM2: 'Area',
  areaFt2: 'Area',
  thickness: 'Thickness per coat',
  coats: 'Coats',
  wastePct: 'Extra waste',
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
  coverageThickness: 'Thickness',
  thicknessUnit: 'Thickness unit',
  unit: 'Unit',
  decimals: 'Decimals',
  name: 'Name',
  kitSize: 'Kit size',
  kitUnit: 'Kit unit',
  defaultCoats: 'Default coats',
  defaultWastePct: 'Default waste',
  notes: 'Notes',
  projectName: 'Project name',
  colorCode: 'Colour or code',
};

/** A gallon is a fifth more in Britain, so wherever a unit is chosen it says whose it is. */
const OPTIONS = {
  gal: 'US gal',
  qt: 'US qt',
  'fl oz': 'US fl oz',
  'ft²/gal': 'ft²/US gal',
  base: 'Base',
  hardener: 'Hardener',
  kits: 'Kits',
};

export const form = {
  fields,
  optionLabel: (value) => OPTIONS[value] ?? String(value),

  /** The parameters that are not named after one field. */
  parameters: {
    ratio: 'Ratio',
    thinner: 'Thinner',
    additive: 'Additive',
    coverage: 'Coverage',
    additiveCounted: 'Additive in the coverage',
    thinnerCounted: 'Thinner in the coverage',
    kit: 'Kit size',
    wastePct: 'Waste',
  },

  form: {
    clear: (label) => `Clear ${label.toLowerCase()}`,
    ratio: 'Base : hardener',
    hardenerOrNone: 'Hardener parts (0 for none)',
    extrasHint: '% is of base + hardener, so “filled 1 : 0.5” is 50 %. Parts are as in 4 : 1 : 1.',
    coverageHint: 'As the data sheet prints it. For “per mm”, type 1 mm.',
    coverageAt: (thickness) => `Coverage at ${thickness}`,
    kitsOf: (size) => `Kits of ${size}`,
    converted: (coverage) => `That is ${coverage}.`,
    use: (...values) => `Use ${list(values)}`,
    change: 'Change',
    counted: {
      question: (extra) => `Does this coverage count the ${extra}?`,
      yes: 'Yes: it is counted',
      /** Data sheets usually leave thinner out, but differ on a filler. */
      no: { thinner: 'No: on top (most data sheets)', additive: 'No: it goes on top' },
      change: 'Change what the coverage counts',
    },
    confirmFamily: ({ measure, ratio, shares, lost }) => ({
      title: ratio ? `Is ${ratio} the ratio ${measure}?` : `Mix ${measure}?`,
      body: [
        'A product’s figures by weight and by volume differ.',
        shares.length > 0 && `Keep ${list(shares)} only if the data sheet gives that ${measure}.`,
        lost.length > 0 &&
          `The ${list(lost)} will be emptied${shares.length > 0 ? ' either way' : ''}.`,
      ]
        .filter(Boolean)
        .join(' '),
      keep: shares.length > 0 && `Keep ${shares[0]}`,
      yes: 'Empty',
      no: 'Cancel',
    }),
  },

  errors: {
    ambiguous: ([smaller, larger]) => `Do you mean ${smaller} or ${larger}?`,
    decimals: (max) => `Use at most ${max} decimals.`,
    empty: 'Enter a name.',
    format: (mark) => `Type one number, such as 2${mark}5, with no letters or unit.`,
    /** By field, where its range would not say enough. */
    missing: { hardenerParts: 'Enter the parts, or 0 for no hardener.' },
    kitHolds: (shares) => `A kit holds ${list(shares)}. For another recipe, start from the base.`,
    lacksCoverage: 'Enter the coverage at that thickness, or empty the thickness.',
    nameReserved: '“Custom” is the calculator’s own. Choose another name.',
    range: ({ positive, whole }, min, max) => {
      if (whole) return `Enter a whole number, ${min} to ${max}.`;
      return positive ? `Enter more than 0, up to ${max}.` : `Enter ${min} to ${max}.`;
    },
    retype: (measure) => `Type it again, in ${measure}.`,
    tooLong: (max, length) => `Use at most ${max} characters. This has ${length}.`,
    unlikelyCoverage: (coverage, hasTwoUnits) =>
      `${coverage} is unusual for one coat. Which ${hasTwoUnits ? 'units' : 'unit'} does the data sheet print?`,
  },

  /** What a form waits for, in few enough words for one line of the card. */
  obstacle: {
    confirm: ([first, ...others]) =>
      `Confirm ${others.length > 1 ? `${first} and ${others.length} more` : list([first, ...others])}`,
    counted: (extra) => `Is the ${extra} in the coverage?`,
    coverageUnit: 'Confirm the coverage’s unit',
    enter: (noun) => `Enter ${noun}`,
    enterRatio: (measure) => `Enter the ratio ${measure}`,
    fix: (noun) => `Fix ${noun}`,
    inKit: (additive) => `Is the ${additive} in the kit?`,
    kitHolds: { ratio: 'A kit holds another ratio', additive: 'A kit holds another share' },
    toSave: (obstacle) => `${obstacle}${obstacle.endsWith('?') ? ' Answer' : ''} to save.`,
  },

  editor: {
    newTitle: 'New material',
    editTitle: 'Edit material',
    groups: { ratio: (measure) => `Mixing ratio ${measure}`, area: 'Coverage' },
    change(label, from, to) {
      if (from && to) return `${label} ${from} to ${to}.`;
      return to ? `${label} ${to} added.` : `${label} ${from} removed.`;
    },
    optional: (label) => `${label} (optional)`,
    atThickness: 'At a thickness of',
    areaHint: 'Area mode needs a coverage. Waste is added on top.',
    kitHint: 'The kit size is the whole kit, as sold.',
    inKit: {
      question: (additive, size) => `Is the ${additive} part of the ${size} kit?`,
      yes: 'Yes: it is in the kit',
      no: 'No: it is added',
      base: (amount) => `Base ${amount}`,
      change: 'Change what the kit holds',
    },
    preview: {
      kit: (size) => `One ${size} kit takes`,
      round: (amount) => `${amount} of base + hardener takes`,
      waiting: 'The amounts show here once the recipe is whole.',
    },
    confirmRevive: (name) => ({
      title: `“${name}” has been deleted`,
      body: 'It was deleted elsewhere while you were editing it. Save it again as you have it here?',
      yes: 'Save it again',
      no: 'Not now',
    }),
  },
};
