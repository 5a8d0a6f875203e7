import { count, list } from './grammar';

const amounts = {
  base: 'Base',
  hardener: 'Hardener',
  thinner: 'Thinner',
  additive: 'Additive',
  grandTotal: 'Total',
};

const batchesHeading = (coats) => (coats > 1 ? 'Each coat:' : 'Mix:');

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
    toBaseParts: (baseParts) => `to ${baseParts} of base`,
    ofResin: 'of base + hardener',
    mode: 'Mode',
    percentOf: 'Percentages are of base + hardener.',
    counted(inIt, onTop) {
      const start = inIt.length > 0 ? `counts the ${list(inIt)}` : 'is of base + hardener';
      return `The coverage ${start}${onTop.length > 0 ? `, with the ${list(onTop)} on top` : ''}.`;
    },
    answer: (extra, isCounted) => `${extra} ${isCounted ? 'in the coverage' : 'on top'}`,
    yesOrNo: (isSo) => (isSo ? 'yes' : 'no'),
    coverage: (typed, converted) => `Coverage per coat: ${typed} (${converted})`,
    at: (rate, thickness) => (thickness ? `${rate} at ${thickness}` : rate),
    kit: (size, additive) => (additive ? `${size} kit with ${additive}` : `${size} kit`),
    withOrWithout: (size, additive, isIn) => `${size} ${isIn ? 'with' : 'without'} the ${additive}`,
    kitHolds(additive, isIn) {
      if (!additive) return 'A kit holds base + hardener.';
      return `A kit holds base + hardener${isIn ? ' +' : ', without the'} ${additive}.`;
    },
    kits: (number) => (number === '1' ? 'kit' : 'kits'),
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
  },

  plan: {
    kitCount: (kits) => count(kits, 'kit'),
    kits: (kits, size) => `The job takes ${kits} of ${size}.`,
    forTheJob: 'The job takes',
    notCounted: (parameters) => `Kits are not counted, as a kit holds ${list(parameters)}.`,
    inCustom: 'A saved material can also count kits.',
    mix: batchesHeading,
    whole: (times) => (times > 1 ? `${times} × 1 kit` : '1 kit'),
    eachKit(times, total, added) {
      if (added.length === 0) return times > 1 ? `${total} each` : total;
      return `${times > 1 ? 'each with' : 'with'} ${list(added)}`;
    },
    including: (total, added) => (added.length > 0 ? `${total} including ${list(added)}` : total),
    eachOf: (times) => `Each of the ${times} whole kits`,
    rest: 'The rest',
    partOfKit: 'Part of a kit',
    oneCoat: 'One coat',
    batches(coats, batches) {
      const each = batches.map(({ title, contents }) => `${title.toLowerCase()}, ${contents}`);
      return `${batchesHeading(coats)} ${each.join('; then ')}.`;
    },
    open: (title, contents) => `${title}, ${contents}. Show its amounts`,
    covers: (area, thickness, coverage) =>
      `One coat covers ${area} at ${[thickness, coverage].filter(Boolean).join(', from ')}, before waste.`,
    coversWith: (answers) => answers.length > 0 && `That is with ${list(answers)}.`,
    coversNothingYet: (coverage) => `The coverage is ${coverage}.`,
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
