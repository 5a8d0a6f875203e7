import { isByArea } from '../mix/modes';
import { UNITS, UNIT_NAMES, convert } from '../mix/units';
import { countOf, countToDigits, exact, fromDigits, powerOfTen } from '../numbers/decimal';
import { csvDigits } from './csv';

// A line of the totals is the entries of one material, either mixed or worked out by area.

/** Equal for calculations of one material. Custom counts as one for each ratio. */
export const materialKey = (materialId, { baseParts, hardenerParts }) =>
  materialId ?? exact(hardenerParts).div(exact(baseParts)).toFraction();

export const lineKey = (record) =>
  `${isByArea(record)} ${materialKey(record.materialId, record.inputs)}`;

/** A record's total as the CSV has it: 28.04 is a `count` of 2804 at 2 `places`. */
export function summandOf(record) {
  const [whole, decimals = ''] = csvDigits(record, 'grandTotal').split('.');
  return { unit: record.unit, places: decimals.length, count: BigInt(whole + decimals) };
}

/** Puts an entry on its line in `totals`, a Map. Only the lines that are shown are added up. */
export function addTo(totals, entry) {
  const line = totals.get(entry.line);
  if (line) line.push(entry);
  else totals.set(entry.line, [entry]);
}

/** One summand for each unit and number of places, as those can be added as whole numbers. */
function sumsOf(line) {
  const sums = [];
  for (const { summand } of line) {
    const sum = sums.find(({ unit, places }) => unit === summand.unit && places === summand.places);
    if (sum) sum.count += summand.count;
    else sums.push({ ...summand });
  }
  return sums;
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
  const sums = sumsOf(line);
  const units = UNIT_NAMES.filter((unit) => sums.some((sum) => sum.unit === unit));
  const shownIn = (unit) => units.find((larger) => UNITS[larger].smaller === unit) ?? unit;
  return units
    .filter((unit) => shownIn(unit) === unit)
    .map((unit) => {
      const joined = sums.filter((sum) => shownIn(sum.unit) === unit);
      return { digits: addUp(joined, unit), unit };
    });
}
