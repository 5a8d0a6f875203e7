import fc from 'fast-check';
import { INPUT_FIELDS } from '../../src/utils/fields/fields';
import { applies, mapFields, optionsFor } from '../../src/utils/fields/kinds';
import { UNIT_NAMES } from '../../src/utils/mix/units';

/** Any number that can be typed, above 0 and up to `max`. */
export const positive = (max) =>
  fc
    .tuple(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 1, max: 14 }))
    .chain(([places, length]) => {
      const most = Math.min(max * 10 ** places, 10 ** length);
      return fc.bigInt(1n, BigInt(most)).map((count) => Number(`${count}e-${places}`));
    });

function anyValue(field, unit) {
  if (field.kind === 'choice') return fc.constantFrom(...optionsFor(field, { unit }));
  if (field.kind === 'text') return fc.constant(field.required ? 'Name' : (field.default ?? null));
  if (field.whole) return fc.integer({ min: field.min, max: field.max });
  const some = positive(field.max);
  return field.positive ? some : fc.oneof(fc.constant(0), some, some);
}

/** Any valid values of a table of fields that has a recipe. It has a coverage, a basis and a kit. */
export const anyValues = (fields) =>
  fc
    .constantFrom(...UNIT_NAMES)
    .chain((unit) =>
      fc.record({
        ...mapFields(fields, (field) => anyValue(field, unit)),
        unit: fc.constant(unit),
      }),
    )
    .map((row) => (row.hardenerParts === 0 && row.given ? { ...row, given: 'base' } : row))
    .map((row) => mapFields(fields, (field, name) => (applies(field, row) ? row[name] : null)));

/** Any valid calculation in Custom. */
export const anyInput = anyValues(INPUT_FIELDS).map((values) => ({ ...values, materialId: null }));
