import { isByArea } from '../mix/modes';
import { countToDigits, powerOfTen } from '../numbers/decimal';
import { csvDigits } from './csv';

/**
 * @typedef {object} Summand A record's total as the CSV has it: "28.04" is 2804 at 2 places.
 * @property {string} line Equal for records that are added up together.
 * @property {bigint} count
 * @property {number} places
 */

export function summandOf(record) {
  const [whole, decimals = ''] = csvDigits(record, 'grandTotal').split('.');
  return {
    line: [isByArea(record), record.unit, record.materialName].join(),
    count: BigInt(whole + decimals),
    places: decimals.length,
  };
}

/** Adds an entry to its line in `totals`, a Map. A line has a count for each number of places. */
export function addTo(totals, { record, summand: { line, count, places } }) {
  let total = totals.get(line);
  if (!total) totals.set(line, (total = { record, counts: new Map() }));
  total.counts.set(places, (total.counts.get(places) ?? 0n) + count);
}

/** A line with its sum, which has the decimals of its finest record. Nothing is rounded. */
export function readTotal({ record, counts }) {
  const finest = Math.max(...counts.keys());
  let sum = 0n;
  for (const [places, count] of counts) sum += count * powerOfTen(finest - places);
  const { materialName, unit } = record;
  return { materialName, unit, byArea: isByArea(record), digits: countToDigits(sum, finest) };
}
