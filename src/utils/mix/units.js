/** `size` is in the family's small unit: grams or millilitres. */
const UNITS = {
  g: { family: 'weight', size: 1 },
  kg: { family: 'weight', size: 1000, smaller: 'g' },
  ml: { family: 'volume', size: 1 },
  L: { family: 'volume', size: 1000, smaller: 'ml' },
};

export const UNIT_NAMES = Object.keys(UNITS);

/** How many places the decimal mark moves between a unit and its smaller one. */
export const PLACES_TO_SMALLER = 3;

export const familyOf = (unit) => UNITS[unit].family;
export const sizeOf = (unit) => UNITS[unit].size;
export const smallerUnit = (unit) => UNITS[unit].smaller;
export const sameFamily = (a, b) => familyOf(a) === familyOf(b);
