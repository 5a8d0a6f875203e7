import { bucketKey } from '../../src/api/storage/collections';
import { migrations } from '../../src/api/storage/migrations';
import { NO_AMOUNTS } from '../../src/utils/calculator/calculatorForm';
import { INPUT_FIELDS, RECIPE_FIELDS } from '../../src/utils/fields/fields';
import { defaultsOf, pickFields } from '../../src/utils/fields/kinds';
import { CUSTOM } from '../../src/utils/forms/recipeForm';
import { coverageUnitsFor } from '../../src/utils/mix/coverage';
import { MODE_NAMES, amountFieldOf } from '../../src/utils/mix/modes';
import { UNIT_NAMES } from '../../src/utils/mix/units';
import { createRecord } from '../../src/utils/records/record';

// Made-up materials and records, the same on every run, for the tests and the benchmark.

const START = Date.parse('2024-03-04T08:00:00Z');
const moment = (index) => new Date(START + index * 1700000).toISOString();

/** Scatters whole numbers evenly over 32 bits. */
function scatter(number) {
  const mixed = Math.imul(number ^ (number >>> 15), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) ^ (mixed >>> 16)) >>> 0;
}

const pick = (choices, index, salt) => choices[scatter(index * 31 + salt) % choices.length];

export const idOf = (index) => {
  const head = scatter(index + 1).toString(16);
  return `${head.padStart(8, '0')}-0000-4000-8000-${String(index).padStart(12, '0')}`;
};

/** Custom as it is at the first start. */
export const TWO_TO_ONE = { ...CUSTOM, baseParts: 2, hardenerParts: 1 };

/** 2 : 1 in kg, but for `changes`. */
export const material = (index, changes) => ({
  ...TWO_TO_ONE,
  kitUnit: changes?.unit ?? CUSTOM.unit,
  id: idOf(index),
  name: `Material ${index}`,
  notes: '',
  createdAt: moment(index),
  updatedAt: moment(index),
  ...changes,
});

/** A total of 3 of the material, but for `changes`. */
export const inputFor = (from, changes) => ({
  ...defaultsOf(INPUT_FIELDS),
  ...pickFields(RECIPE_FIELDS, from),
  materialId: from.id,
  totalAmount: 3,
  coats: null,
  wastePct: null,
  kitUnit: changes?.unit ?? from.kitUnit,
  ...changes,
});

export const record = (index, text, from = TWO_TO_ONE, inputChanges = {}) =>
  createRecord({
    id: idOf(index),
    now: moment(index),
    text: { projectName: `Project ${index}`, colorCode: '', notes: '', ...text },
    materialName: from.name,
    inputs: inputFor(from, inputChanges),
  });

const PRODUCTS = ['Floor epoxy', 'Roof PU topcoat', 'Zinc primer', 'Époxy façade', '防水ウレタン'];
const PLACES = [
  'North roof',
  'Workshop floor',
  'Slipway railing',
  'Tiefgarage Süd',
  '第二倉庫 屋上',
];
const NOTES = ['', 'Second coat, 14 °C, dry.', 'Dew point checked.\nBatch 2291. '.repeat(6)];

export function variedMaterial(index) {
  const unit = pick(UNIT_NAMES, index, 1);
  return material(index, {
    name: `${pick(PRODUCTS, index, 2)} ${index}`,
    baseParts: pick([2, 4, 23.7, 100], index, 3),
    hardenerParts: pick([1, 1, 6.3, 17, 0], index, 4),
    thinnerPct: pick([0, 2.5, 10], index, 5),
    additivePct: pick([0, 0, 0.4], index, 6),
    unit,
    decimals: pick([0, 1, 2, 3], index, 7),
    coveragePerCoat: pick([0.35, 4, 250], index, 8),
    coverageUnit: pick(coverageUnitsFor(unit), index, 9),
    thinnerCounted: pick([true, false], index, 16),
    additiveCounted: pick([true, false], index, 16),
    notes: pick(NOTES, index, 10),
  });
}

export function variedRecord(index, materials) {
  const mode = pick(MODE_NAMES, index, 11);
  const text = {
    projectName: `${pick(PLACES, index, 12)} ${scatter(index) % 900}`,
    colorCode: `RAL ${7000 + (scatter(index + 7) % 48)}`,
    notes: pick(NOTES, index, 13),
  };
  const from = pick(materials, index, 14);
  return record(index, text, from, {
    mode,
    ...NO_AMOUNTS,
    [amountFieldOf({ ...from, mode, given: 'base' })]: (1 + (scatter(index + 3) % 9000)) / 100,
    ...(mode === 'area' && { coats: pick([1, 2, 3], index, 15), wastePct: 10 }),
  });
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** The `{ key: text }` that the storage would hold for these rows, made without its cost. */
export function storedValues({ materials = [], records = [], settings }) {
  const buckets = {
    'settings:': [
      {
        id: 'app',
        schemaVersion: migrations.length + 1,
        lastMaterialId: null,
        lastMode: 'total',
        newestRecordIds: records
          .slice(-7)
          .map(({ id }) => id)
          .reverse(),
        ...settings,
      },
    ],
    'count:materials': materials.length,
    'count:records': records.length,
  };
  for (const [name, rows] of Object.entries({ materials, records })) {
    for (const row of rows) (buckets[bucketKey(name, row.id)] ??= []).push(row);
  }
  return Object.fromEntries(
    Object.entries(buckets).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
