export const MODES = ['total', 'base', 'area'];
export const DECIMALS = [0, 1, 2, 3];

/** The field that each mode starts from. */
export const AMOUNT_FIELD = { total: 'totalAmount', base: 'baseAmount', area: 'areaM2' };

/** With amounts up to a million this keeps 15 significant digits, which a JSON number holds. */
export const MAX_TYPED_DECIMALS = 8;

export const MAX_MATERIALS = 1000;
export const MAX_RECORDS = 50000;

const amount = { min: 0, aboveMin: true, max: 1000000, whenEmpty: null };
const percent = { min: 0, max: 100, whenEmpty: 0 };

/** `whenEmpty` is what an empty field stands for. Without it, an emptied field is an error. */
export const NUMBER_LIMITS = {
  totalAmount: amount,
  baseAmount: amount,
  areaM2: amount,
  coveragePerCoat: amount,
  coats: { min: 1, max: 20, whole: true },
  wastePct: percent,
  baseParts: { min: 0, aboveMin: true, max: 1000 },
  hardenerParts: { min: 0, max: 1000 },
  thinnerPct: percent,
  additivePct: percent,
};

export const TEXT_LIMITS = {
  name: { max: 60, required: true },
  additiveName: { max: 40 },
  materialNotes: { max: 500, multiline: true },
  projectName: { max: 80, required: true },
  colorCode: { max: 40 },
  notes: { max: 1000, multiline: true },
};

export function withinLimits(field, value) {
  const { min, aboveMin, max, whole } = NUMBER_LIMITS[field];
  return (
    typeof value === 'number' &&
    (aboveMin ? value > min : value >= min) &&
    value <= max &&
    (!whole || Number.isInteger(value))
  );
}
