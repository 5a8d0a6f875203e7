import { material, record } from './sampleData';

// Two days on site, for the tests of the lists. `now` is the moment of the last batch.

export const primer = material(0, {
  name: 'Floor primer',
  baseParts: 100,
  hardenerParts: 27,
  coveragePerCoat: 0.4,
});
export const topcoat = material(1, {
  name: 'Floor topcoat',
  baseParts: 79,
  hardenerParts: 21,
  coveragePerCoat: 0.3,
  kitSize: 30,
});
export const clearCoat = material(2, {
  name: '2K clear coat',
  baseParts: 4,
  unit: 'ml',
  decimals: 1,
  coveragePerCoat: 8,
  coverageUnit: 'm²/L',
});

const MINUTE = 60000;
const DAY = 24 * 60;
const AREA = { mode: 'area', totalAmount: null, areaM2: 180, coats: 2, wastePct: 5 };

/** Newest first: minutes ago, project, colour, material, inputs and notes. */
const BATCHES = [
  [0, 'Warehouse B', 'RAL 7035', topcoat, { totalAmount: 28.04 }, 'Lot 24-0117'],
  [24, 'warehouse  b', 'ral 7035', topcoat, { totalAmount: 31.5 }],
  [35, 'Warehouse B', 'RAL 7035', topcoat, AREA],
  [DAY, 'Plot 12', '', clearCoat, { totalAmount: 600 }],
  [DAY + 10, 'North roof', 'RAL 7016', topcoat, { totalAmount: 12 }],
  [DAY + 20, 'Warehouse B', '', primer, { totalAmount: 36 }],
  [DAY + 55, 'Warehouse B', '', primer, { totalAmount: 0.0136 }],
  [40 * DAY, 'Plot 1', 'Oxide red', primer, { totalAmount: 5 }],
];

export const dated = (row, time) => {
  const createdAt = new Date(time).toISOString();
  return { ...row, createdAt, updatedAt: createdAt };
};

export const sampleSite = (now) => ({
  materials: [primer, topcoat, clearCoat],
  records: BATCHES.map(([ago, projectName, colorCode, from, inputs, notes = ''], index) =>
    dated(record(10 + index, { projectName, colorCode, notes }, from, inputs), now - ago * MINUTE),
  ).reverse(),
});
