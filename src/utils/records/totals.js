import { isByArea } from '../mix/modes';
import { UNITS, UNIT_NAMES, convert } from '../mix/units';
import { countOf, countToDigits, exact, fromDigits, powerOfTen } from '../numbers/decimal';
import { csvDigits } from './csv';

/**
 * @typedef {object} Summand A record's total as the CSV has it: "28.04" is 2804 at 2 places.
 * @property {string} line Equal for records whose totals stand on one line.
 * @property {string} scale Equal for the same unit and places, whose counts can simply be added.
 * @property {string} unit
 * @property {number} places
 * @property {bigint} count
 */

/** Equal for calculations of one material. Custom counts as one for each ratio. */
export const materialKey = ({ materialId, baseParts, hardenerParts }) =>
  materialId ?? exact(hardenerParts).div(exact(baseParts)).toFraction();

export function summandOf(record) {
  const { unit, inputs } = record;
  const [whole, decimals = ''] = csvDigits(record, 'grandTotal').split('.');
  return {
    line: `${isByArea(record)} ${materialKey(inputs)}`,
    scale: unit + decimals.length,
    unit,
    places: decimals.length,
    count: BigInt(whole + decimals),
  };
}

/** Adds an entry to its line in `totals`, a Map. A line keeps the first record that it was given. */
export function addTo(totals, { record, summand }) {
  let line = totals.get(summand.line);
  if (!line) totals.set(summand.line, (line = { record, records: 0, sums: new Map() }));
  line.records += 1;
  const sum = line.sums.get(summand.scale);
  if (sum) sum.count += summand.count;
  else line.sums.set(summand.scale, { ...summand });
}

/**
 * The digits of `sums` added up in `unit`, with the decimals of the finest in that unit, or more
 * where nothing else is exact: 12.00 kg and 750.0 g are 12.75, but 12.00 kg and 13.6 g 12.0136.
 * A smaller unit is a 1000th, 16th or 128th of its larger one, so the decimals always end.
 */
function addUp(sums, unit) {
  const amount = sums
    .map((sum) => convert(fromDigits(countToDigits(sum.count, sum.places)), sum.unit, unit))
    .reduce((a, b) => a.add(b));
  let places = Math.max(...sums.map((sum) => (sum.unit === unit ? sum.places : 0)));
  while ((amount.n * powerOfTen(places)) % amount.d !== 0n) places += 1;
  return countToDigits(countOf(amount, places), places);
}

/** A line's `{ digits, unit }` for each of its units. g joins kg where the line has both. */
export function amountsOf(line) {
  const sums = [...line.sums.values()];
  const units = UNIT_NAMES.filter((unit) => sums.some((sum) => sum.unit === unit));
  const shownIn = (unit) => units.find((larger) => UNITS[larger].smaller === unit) ?? unit;
  return units
    .filter((unit) => shownIn(unit) === unit)
    .map((unit) => {
      const joined = sums.filter((sum) => shownIn(sum.unit) === unit);
      return { digits: addUp(joined, unit), unit };
    });
}
