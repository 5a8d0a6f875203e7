import { count, list } from './grammar';

const amounts = {
  base: 'Base',
  hardener: 'Hardener',
  thinner: 'Thinner',
  additive: 'Additive',
  grandTotal: 'Total',
};

const basis = { unthinned: 'of base + hardener', ready: 'of the whole mix' };

const measure = (name, number) => (name === 'parts' && number === '1' ? 'part' : name);

export const mix = {
  disclaimer:
    'Reference values only. Confirm against the manufacturer’s specification and site conditions.',
  shortDisclaimer: 'Reference values only.',
  amounts,
  noAmount: '—',
  custom: 'Custom',
  modes: { total: 'Total', base: 'Base', area: 'Area' },

  describe: {
    family: { weight: 'by weight', volume: 'by volume' },
    singleComponent: 'Single-component',
    measure,
    quantity: (number, name) => `${number} ${measure(name, number)}`,
    extras: { thinner: 'thinner', additive: 'additive' },
    none: (extra) => `no ${extra}`,
    toBase: (phrase, baseParts) => `${phrase} to ${baseParts} of base`,
    percentOf: 'Percentages are of base + hardener.',
    basis,
    coverage: (typed, converted) => `Coverage per coat: ${typed} (${converted})`,
    coverageOf: (answer) => `a coverage ${basis[answer]}`,
    at: (what, condition) => `${what} at ${condition}`,
    kit: (size) => `${size} kit`,
    kits: (number) => (number === '1' ? 'kit' : 'kits'),
    noKit: 'no kit size',
    inUnit: (unit) => `${unit} as the unit`,
    decimals: (number) => count(number, 'decimal'),
    coats: (number) => count(number, 'coat'),
    waste: (percent) => `${percent} % waste`,
    the: (noun) => `the ${noun}`,
    notSet: 'not set',
    start: (mode, label, amount) => `${mode} mode: ${label.toLowerCase()} ${amount}`,
    startByKits: (mode, kits, size) => `${mode} mode: ${kits} of ${size}`,
    startByArea: (mode, area, coats, thickness, waste) =>
      `${mode} mode: ${area}, ${count(coats, 'coat')}${thickness ? ` of ${thickness}` : ''}, ${waste} % waste on top`,
    covers: (area, thickness, coverage) =>
      `One coat covers ${area} at ${[thickness, coverage].filter(Boolean).join(', from ')}, before waste.`,
  },

  plan: {
    kitCount: (kits) => count(kits, 'kit'),
    kits: (kits, size) => `The job takes ${count(kits, 'kit')} of ${size}.`,
    otherRatio: 'Kits are not counted while the ratio differs from the material’s.',
    inCustom: 'A saved material can also count kits.',
    mix: (coats) => (coats > 1 ? 'Each coat:' : 'Mix:'),
    none: 'No batch yet',
    whole: (times) => count(times, 'whole kit'),
    each: (amount, times) => (times > 1 ? `${amount} each` : amount),
    eachOf: (kits) => `Each of the ${kits}`,
    rest: 'The rest',
    partOfKit: 'Part of a kit',
    oneCoat: 'One coat',
    batches: (batches) =>
      list(batches.map(({ title, amount }) => `${title.toLowerCase()} (${amount})`)),
    open: (title, amount) => `${title}, ${amount}. Show its amounts`,
  },

  card: {
    required: 'Required total',
    shortRequired: 'Required',
    perCoat: 'Per coat',
    allCoats: (coats) => `All ${coats} coats`,
    running: { weight: 'Scale reads', volume: 'Fill to' },
    separately: 'Separately',
    typed: 'typed',
    changed: (phrase) => `${phrase} (changed)`,
  },

  share: {
    label: (name, additiveName) =>
      name === 'additive' && additiveName ? `${amounts[name]} (${additiveName})` : amounts[name],
    changed: (phrases) => `Changed for this mix: ${list(phrases)}`,
    finer: (finer, rounded) => `${finer} (rounds to ${rounded})`,
  },
};
