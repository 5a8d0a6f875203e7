import fc from 'fast-check';
import { NO_AMOUNTS } from '../../src/utils/calculator/calculatorForm';
import { AMOUNT_FIELD, DECIMALS, MODES } from '../../src/utils/fields/limits';
import { COVERAGE_BASES, coverageUnitsFor } from '../../src/utils/mix/coverage';
import { UNIT_NAMES } from '../../src/utils/mix/units';

/** Any number that can be typed, above 0 and up to `max`. */
export const positive = (max) =>
  fc
    .tuple(fc.integer({ min: 0, max: 8 }), fc.integer({ min: 1, max: 14 }))
    .chain(([places, length]) => {
      const most = Math.min(max * 10 ** places, 10 ** length);
      return fc.bigInt(1n, BigInt(most)).map((count) => Number(`${count}e-${places}`));
    });

const zeroOr = (max) => fc.oneof(fc.constant(0), positive(max), positive(max));

/** Any valid CalculationInput. */
export const anyInput = fc
  .tuple(fc.constantFrom(...MODES), fc.constantFrom(...UNIT_NAMES))
  .chain(([mode, unit]) =>
    fc
      .record({
        [AMOUNT_FIELD[mode]]: positive(1000000),
        coats: mode === 'area' ? fc.integer({ min: 1, max: 20 }) : fc.constant(null),
        wastePct: mode === 'area' ? zeroOr(100) : fc.constant(null),
        baseParts: positive(1000),
        hardenerParts: zeroOr(1000),
        thinnerPct: zeroOr(100),
        additivePct: zeroOr(100),
        coveragePerCoat: positive(1000000),
        coverageUnit: fc.constantFrom(...coverageUnitsFor(unit)),
        coverageBasis: fc.constantFrom(...COVERAGE_BASES),
        decimals: fc.constantFrom(...DECIMALS),
      })
      .map((values) => ({
        materialId: null,
        additiveName: null,
        mode,
        unit,
        ...NO_AMOUNTS,
        ...values,
      })),
  );
