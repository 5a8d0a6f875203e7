import { MAX_MATERIALS, MAX_RECORDS } from '../fields/limits';
import { formatNumber } from '../numbers/decimal';

// Every word the user reads.

const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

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

export const strings = {
  disclaimer:
    'Reference values only. Confirm against the manufacturer’s specification and site conditions.',
  amounts,
  fields,
  coverageBases,
  noAmount: '—',
  custom: 'Custom',
  modes: { total: 'Total', base: 'Base', area: 'Area' },

  actions: {
    back: 'Back',
    cancel: 'Cancel',
    clearSearch: 'Clear search',
    delete: 'Delete',
    dismiss: 'Dismiss',
    done: 'Done',
    retry: 'Retry',
    save: 'Save',
    search: 'Search',
    share: 'Share',
  },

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

  materials: {
    title: 'Materials',
    search: 'Search materials',
    add: 'Add material',
    edit: 'Edit',
    duplicate: 'Duplicate',
    empty: 'No materials yet',
    emptyHint: 'Enter a product’s ratio once, then pick it in the calculator.',
    noMatch: 'No materials match',
    noMatchHint: 'Try another part of the name.',
    loadFailed: 'Your materials did not open',
    unreadable: (number) => `${count(number, 'material')} could not be loaded`,
    copySuffix: (number) => (number === 1 ? ' (copy)' : ` (copy ${number})`),
    copySuffixPattern: / \(copy( \d+)?\)$/,
    confirmDelete: (name) => ({
      title: `Delete “${name}”?`,
      body: 'This cannot be undone. Records made with it are kept.',
      yes: 'Delete',
      no: 'Cancel',
    }),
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

  confirmDiscard: {
    title: 'Discard your changes?',
    body: 'What you typed has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
  },

  loading: 'Loading',
  loadFailedHint: 'Nothing was changed or lost.',

  /** By action: what its toast says when it is `done` (if anything) and when it has `failed`. */
  outcomes: {
    saveMaterial: { done: 'Material saved', failed: 'Could not save material' },
    duplicateMaterial: { done: 'Material duplicated', failed: 'Could not duplicate material' },
    deleteMaterial: { done: 'Material deleted', failed: 'Could not delete material' },
    loadMaterials: { failed: 'Could not load materials' },
    saveRecord: { done: 'Record saved', failed: 'Could not save record' },
    deleteRecord: { done: 'Record deleted', failed: 'Could not delete record' },
    loadRecords: { failed: 'Could not load records' },
    remember: { failed: 'Could not remember the material and mode' },
    share: { done: 'Copied to the clipboard', failed: 'Could not share' },
    exportCsv: { failed: 'Could not export the CSV file' },
  },

  refusals: {
    nameTaken,
    materialsFull: `The app holds up to ${MAX_MATERIALS} materials. Delete one that you no longer use.`,
    recordsFull: `The app holds up to ${MAX_RECORDS} records. Export them as CSV, then delete some old ones.`,
    newerData:
      'Your data was saved by a newer version of this app, and is untouched. Update the app to open it.',
    migrationFailed:
      'Your data could not be updated for this version of the app, and is untouched. Free some storage space, then retry.',
  },

  share: {
    label: (name, additiveName) =>
      name === 'additive' && additiveName ? `${amounts[name]} (${additiveName})` : amounts[name],
    finer: (finer, rounded) => `${finer} (rounds to ${rounded})`,
  },

  blocked: { title: 'Could not open your data' },

  crash: {
    title: 'Something went wrong',
    body: 'Your saved materials and records are safe.',
    back: 'Back to the calculator',
  },

  about: {
    title: 'About',
    version: (version) => `Paint Mix Calculator ${version}`,
    disclaimerInFull:
      'The amounts are only as right as the figures you enter. Before you mix, check the ratio, the thinning limit and the coverage against the current data sheet, and allow for temperature, humidity and the surface.',
    sections: [
      {
        heading: 'Formulas',
        paragraphs: [
          '“Mix” is base + hardener. Thinner and additive are percentages of it.',
          'In every mode\nbase = mix × base parts ÷ all parts\nhardener = mix × hardener parts ÷ all parts\nthinner = mix × thinner %\nadditive = mix × additive %',
          'Total mode\nmix = total ÷ (1 + thinner % + additive %)',
          'Base mode\nhardener = base × hardener parts ÷ base parts',
          'Area mode\nrequired total = area × coverage × coats × (1 + waste %)\nThe rest follows Total mode. With a coverage “before thinning”, that figure is the mix, and thinner and additive go on top.',
        ],
      },
      {
        heading: 'Rounding',
        paragraphs: [
          'Amounts are calculated exactly. Each is rounded on its own, half up, only to be shown, so the parts may not add up to the total’s last digit.',
          'Where rounding would move an amount by more than 1 %, a finer figure leads on a dark label. Mix by that one.',
        ],
      },
      {
        heading: 'Privacy',
        paragraphs: [
          'The app collects nothing. No data leaves this device except when you share or export it.',
          'Your data is kept out of cloud backups, so export your records before you remove the app or change phones. On Android, a direct phone-to-phone transfer that you start can carry it over.',
        ],
      },
    ],
  },
};
