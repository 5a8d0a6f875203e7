import { count, list } from './count';

const amounts = {
  base: 'Base',
  hardener: 'Hardener',
  thinner: 'Thinner',
  additive: 'Additive',
  grandTotal: 'Total',
};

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
    basis: { unthinned: 'of base + hardener', ready: 'of the whole mix' },
    coverage: (typed, converted) => `Coverage per coat: ${typed} (${converted})`,
    kit: (size) => `${size} kit`,
    start: (mode, label, amount) => `${mode} mode: ${label.toLowerCase()} ${amount}`,
    startByArea: (mode, area, coats, waste) =>
      `${mode} mode: ${area}, ${count(coats, 'coat')}, ${waste} % waste on top`,
    covers: (area) => `Covers ${area} in one coat, before waste.`,
  },

  plan: {
    kits: (kits, size) => `The job takes ${count(kits, 'kit')} of ${size}.`,
    otherRatio: 'Kits are not counted while the ratio differs from the material’s.',
    mix: (coats) => (coats > 1 ? 'For each coat, mix:' : 'Mix:'),
    batches: list,
    none: 'No batch yet',
    whole: (times, amount) => `${times} × ${amount}`,
    rest: (amount) => `and ${amount}`,
    open: (batch) => `Open ${batch} in Total`,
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
    finer: (finer, rounded) => `${finer} (rounds to ${rounded})`,
  },
};
