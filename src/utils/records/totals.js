import { isByArea } from '../mix/modes';
import { UNITS, UNIT_NAMES, convert } from '../mix/units';
import { countOf, countToDigits, exact, fromDigits, powerOfTen } from '../numbers/decimal';
import { csvDigits } from './csv';

// A line of the totals is the entries of one material, either mixed or worked out by area.

/** Equal for calculations of one material. Custom counts as one for each ratio. */
export const materialKey = (materialId, { baseParts, hardenerParts }) =>
  materialId ?? exact(hardenerParts).div(exact(baseParts)).toFraction();

/** A record's total as the CSV has it: 28.04 is a `count` of 2804 at 2 `places`. */
export function summandOf(record) {
  const [whole, decimals = ''] = csvDigits(record, 'grandTotal').split('.');
  return { unit: record.unit, places: decimals.length, count: BigInt(whole + decimals) };
}

/** Sorts entries into lines: the mixed ones, then the estimates. `amountsOf` adds a line up. */
export function totalLines() {
  const [mixed, byArea] = [new Map(), new Map()];
  return {
    add(entry) {
      const lines = isByArea(entry.record) ? byArea : mixed;
      const line = lines.get(entry.materialKey);
      if (line) line.push(entry);
      else lines.set(entry.materialKey, [entry]);
    },
    all: () => [...mixed.values(), ...byArea.values()],
  };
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
 * Joined units differ by a factor of 4, 16, 32, 128 or 1000, so the decimals always end.
 */
function addUp(sums, unit) {
  const amount = sums
    .map((sum) => convert(fromDigits(countToDigits(sum.count, sum.places)), sum.unit, unit))
    .reduce((a, b) => a.add(b));
  let places = Math.max(...sums.map((sum) => (sum.unit === unit ? sum.places : 0)));
  while ((amount.n * powerOfTen(places)) % amount.d !== 0n) places += 1;
  return countToDigits(countOf(amount, places), places);
}

const smallestOf = (unit) => UNITS[unit].smaller ?? unit;
const largerOf = (a, b) => (Number(UNITS[a].size) > Number(UNITS[b].size) ? a : b);

/**
 * A line's amounts, as `{ digits, unit }`. Units that share their smallest one, as fl oz, qt and gal
 * do, are joined in the largest of them that the line has.
 */
export function amountsOf(line) {
  const sums = sumsOf(line);
  const units = UNIT_NAMES.filter((unit) => sums.some((sum) => sum.unit === unit));
  const shownIn = (unit) =>
    units.filter((other) => smallestOf(other) === smallestOf(unit)).reduce(largerOf);
  return units
    .filter((unit) => shownIn(unit) === unit)
    .map((unit) => {
      const joined = sums.filter((sum) => shownIn(sum.unit) === unit);
      return { digits: addUp(joined, unit), unit };
    });
}
