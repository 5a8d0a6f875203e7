import { formatNumber } from '../../numbers/decimal';
import { count } from './count';

const amounts = {
  base: 'Base',
  hardener: 'Hardener',
  thinner: 'Thinner',
  additive: 'Additive',
  grandTotal: 'Total',
};

const fields = {
  totalAmount: 'Target total',
  baseAmount: 'Base amount',
  areaM2: 'Area',
  coats: 'Coats',
  wastePct: 'Waste',
  baseParts: 'Base parts',
  hardenerParts: 'Hardener parts',
  thinnerPct: 'Thinner',
  additivePct: 'Additive',
  coveragePerCoat: 'Coverage per coat',
  coverageUnit: 'Coverage unit',
  coverageBasis: 'This coverage is for',
  unit: 'Unit',
  decimals: 'Decimals',
  name: 'Name',
  additiveName: 'Additive name',
  materialNotes: 'Notes',
  projectName: 'Project name',
  colorCode: 'Colour or code',
  notes: 'Notes',
};

const coverageBases = { ready: 'Ready mix', unthinned: 'Before thinning' };
const nameTaken = 'Another material has this name.';

export const calculator = {
  disclaimer:
    'Reference values only. Confirm against the manufacturer’s specification and site conditions.',
  amounts,
  fields,
  coverageBases,
  noAmount: '—',
  custom: 'Custom',
  modes: { total: 'Total', base: 'Base', area: 'Area' },

  form: {
    waste: 'Waste, on top',
    ratioHint: (measure) => `Use the data sheet’s ratio ${measure}.`,
    singleComponent: (measure) => `Single-component, measured ${measure}.`,
    extrasHint: 'Both are percentages of base + hardener.',
    converted: (coverage) => `That is ${coverage}.`,
    basisHint: {
      ready: 'Thinner and additive are included in it.',
      unthinned: 'It counts base + hardener; thinner and additive go on top.',
    },
    restore: (value) => `Restore ${value}`,
    restoreLabel: (value, field) => `Restore ${value}: ${field} differs from the preset`,
    useReading: (value) => `Use ${value}`,
  },

  errors: {
    ambiguous: ([decimal, thousands], mark) =>
      `Do you mean ${formatNumber(decimal, mark)} or ${thousands}?`,
    decimals: (max) => `Use at most ${max} decimals.`,
    empty: 'Enter a name.',
    format: (mark) => `Type one number, such as 2${mark}5, with no letters or unit.`,
    hardenerEmpty: 'Enter the parts, or 0 for no hardener.',
    nameTaken,
    range: ({ min, aboveMin, max, whole }) => {
      if (whole) return `Enter a whole number, ${min} to ${max}.`;
      return aboveMin ? `Enter more than ${min}, up to ${max}.` : `Enter ${min} to ${max}.`;
    },
    tooLong: (max, length) => `Use at most ${max} characters. This has ${length}.`,
  },

  obstacle: {
    enter: (field) => `Enter ${fields[field].toLowerCase()}`,
    fix: (field) => `Fix ${fields[field].toLowerCase()}`,
    toSave: (obstacle) => `${obstacle} to save.`,
  },

  describe: {
    measure: { weight: 'by weight', volume: 'by volume' },
    singleComponent: 'Single-component',
    thinner: (percent) => `${percent} % thinner`,
    additive: (percent, name) => `${percent} % ${name ?? 'additive'}`,
    coverage: (typed, converted, basis) =>
      `Coverage ${typed} per coat (${converted}), ${coverageBases[basis].toLowerCase()}`,
    start: {
      total: (amount, unit) => `Total mode: target total ${amount} ${unit}`,
      base: (amount, unit) => `Base mode: base amount ${amount} ${unit}`,
      area: (area, coats, waste) =>
        `Area mode: ${area} m², ${count(coats, 'coat')}, ${waste} % waste on top`,
    },
  },

  card: {
    required: 'required',
    perCoat: 'Per coat',
    allCoats: (coats) => `For all ${coats} coats`,
    running: { weight: 'Scale reads', volume: 'Fill to' },
  },

  calculator: {
    title: 'Calculator',
    material: 'Material',
    mode: 'Start from',
    addMaterial: 'Add materials',
    materialsFailed: 'Materials could not be loaded. Custom still works.',
    needsCoverage: 'Set coverage in the material',
    reset: 'Reset',
    saveAsRecord: 'Save as record',
  },

  editor: {
    newTitle: 'New material',
    editTitle: 'Edit material',
    defaultCoats: 'Default coats',
    defaultWaste: 'Default waste, on top',
    coverageHint: 'Optional. Area mode needs it.',
    confirmMeasure: (measure, from, to) => ({
      title: `Mix ${measure}?`,
      body: `A product’s ratios by weight and by volume differ. Confirm the ratio ${measure} against the data sheet, and enter the coverage again.`,
      yes: `Change to ${to}`,
      no: `Keep ${from}`,
    }),
  },

  share: {
    label: (name, additiveName) =>
      name === 'additive' && additiveName ? `${amounts[name]} (${additiveName})` : amounts[name],
    finer: (finer, rounded) => `${finer} (rounds to ${rounded})`,
  },

  outcomes: { remember: { failed: 'Could not remember the material and mode' } },
};
