import fc from 'fast-check';
import { INPUT_FIELDS } from '../../src/utils/fields/fields';
import { applies, mapFields, optionsFor } from '../../src/utils/fields/kinds';
import { THICKNESS_UNITS, UNIT_NAMES } from '../../src/utils/mix/units';

/** Any number that can be typed, above 0 and up to `max`. */
export const positive = (max) =>
  fc
    .tuple(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 1, max: 14 }))
    .chain(([places, length]) => {
      const most = Math.min(max * 10 ** places, 10 ** length);
      return fc.bigInt(1n, BigInt(most)).map((count) => Number(`${count}e-${places}`));
    });

const THICKNESS_STEPS = 1000;

function anyValue(field, units) {
  if (field.kind === 'choice') return fc.constantFrom(...optionsFor(field, units));
  if (field.kind === 'text') return fc.constant(field.required ? 'Name' : (field.default ?? null));
  if (field.whole) return fc.integer({ min: field.min, max: field.max });
  if (field.limits) {
    const { min, max } = field.limits(units);
    const some = fc
      .integer({ min: Math.round(min * THICKNESS_STEPS), max: max * THICKNESS_STEPS })
      .map((steps) => steps / THICKNESS_STEPS);
    return field.optional ? fc.option(some, { freq: 2 }) : some;
  }
  const some = positive(field.max);
  return field.positive ? some : fc.oneof(fc.constant(0), some, some);
}

/** Only Base mode has another start than base, and the hardener is none where there is none. */
const canStart = ({ mode, given, hardenerParts }) =>
  given === undefined || (mode === 'base' && (given !== 'hardener' || hardenerParts > 0));

/** Any valid values of a table of fields that has a recipe. It has a coverage, its answers and a kit. */
export const anyValues = (fields) =>
  fc
    .record({
      unit: fc.constantFrom(...UNIT_NAMES),
      thicknessUnit: fc.constantFrom(...Object.keys(THICKNESS_UNITS)),
    })
    .chain((units) =>
      fc
        .record(mapFields(fields, (field) => anyValue(field, units)))
        .map((row) => ({ ...row, ...units })),
    )
    .map((row) => (canStart(row) ? row : { ...row, given: 'base' }))
    .map((row) => mapFields(fields, (field, name) => (applies(field, row) ? row[name] : null)))
    .map((row) => (row.additivePct || row.additiveParts ? row : { ...row, additiveInKit: null }));

/** Any valid calculation in Custom. */
export const anyInput = anyValues(INPUT_FIELDS).map((values) => ({ ...values, materialId: null }));
