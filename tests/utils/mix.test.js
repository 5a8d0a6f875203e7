import fc from 'fast-check';
import Fraction from 'fraction.js';
import { CUSTOM } from '../../src/utils/fields/recipeForm';
import { amountPerSquareMetre } from '../../src/utils/mix/coverage';
import { leadingText, toFigures } from '../../src/utils/mix/figures';
import { AMOUNTS, COMPONENTS, calculateMix } from '../../src/utils/mix/mix';
import { sideColumn } from '../../src/utils/mix/sideColumn';
import { exact } from '../../src/utils/numbers/decimal';
import { describeConvertedCoverage } from '../../src/utils/words/describe';
import { anyInput } from '../support/arbitraries';
import { inputFor } from '../support/sampleData';

const always = (check, inputs = anyInput) =>
  fc.assert(fc.property(inputs, (input) => check(input, calculateMix(input))));

const expectEqual = (a, b) => expect(a.toFraction()).toBe(b.toFraction());

/** What a text such as "13.6 g" or "2.00" comes to in `unit`. */
function readBack(text, unit) {
  expect(text).toMatch(/^\d+(\.\d+)?( (g|kg|ml|L))?$/);
  const [digits, shownUnit = unit] = text.split(' ');
  return new Fraction(digits).div(shownUnit === unit ? 1 : 1000);
}

const expectWithinOnePercent = (shown, amount) =>
  expect(shown.sub(amount).abs().mul(100).lte(amount)).toBe(true);

describe('for any input', () => {
  test('the parts sum exactly to the total, in the ratio and percentages given', () =>
    always((input, { base, hardener, thinner, additive, grandTotal }) => {
      expectEqual(base.add(hardener).add(thinner).add(additive), grandTotal);
      expectEqual(base.mul(exact(input.hardenerParts)), hardener.mul(exact(input.baseParts)));
      expectEqual(thinner.mul(100), base.add(hardener).mul(exact(input.thinnerPct)));
      expectEqual(additive.mul(100), base.add(hardener).mul(exact(input.additivePct)));
    }));

  test('each mode meets the figure it starts from', () =>
    always((input, mix) => {
      if (input.mode === 'total') return expectEqual(mix.grandTotal, exact(input.totalAmount));
      if (input.mode === 'base') return expectEqual(mix.base, exact(input.baseAmount));
      const covering =
        input.coverageBasis === 'ready' ? mix.grandTotal : mix.base.add(mix.hardener);
      const area = exact(input.areaM2)
        .mul(input.coats)
        .mul(exact(input.wastePct).add(100))
        .div(100);
      return expectEqual(covering, area.mul(amountPerSquareMetre(input)));
    }));

  test('the three modes agree with one another', () =>
    always((input, mix) => {
      const perTotal = calculateMix({ ...input, mode: 'total', totalAmount: 1 });
      const perBase = calculateMix({ ...input, mode: 'base', baseAmount: 1 });
      for (const name of AMOUNTS) {
        expectEqual(perTotal[name].mul(mix.grandTotal), mix[name]);
        expectEqual(perBase[name].mul(mix.base), mix[name]);
      }
    }));

  test('amounts round half up, and no leading figure is over 1 % from exact', () =>
    always(({ unit, decimals }, mix) => {
      const figures = toFigures(mix, decimals);
      for (const name of AMOUNTS) {
        expectEqual(new Fraction(figures[name].rounded), mix[name].round(decimals));
        expectWithinOnePercent(readBack(leadingText(figures[name], unit, '.'), unit), mix[name]);
      }
    }));

  test('no step between running totals is over 1 % from exact', () =>
    always(
      (input, mix) => {
        const { texts } = sideColumn(mix, input, '.');
        let previous = new Fraction(0);
        for (const name of COMPONENTS) {
          const reading = readBack(texts[name], input.unit);
          expectWithinOnePercent(reading.sub(previous), mix[name]);
          previous = reading;
        }
      },
      anyInput.map((input) => ({ ...input, coats: input.coats && 1 })),
    ));

  test('no amount per coat is over 1 % from exact', () =>
    always(
      (input, mix) => {
        const { texts } = sideColumn(mix, input, '.');
        for (const name of AMOUNTS) {
          expectWithinOnePercent(readBack(texts[name], input.unit), mix[name].div(input.coats));
        }
      },
      anyInput.filter(({ coats }) => coats > 1),
    ));
});

const AREA = {
  mode: 'area',
  areaM2: 20,
  coats: 2,
  wastePct: 10,
  coveragePerCoat: 0.5,
  baseParts: 4,
};

test.each([
  [{ totalAmount: 3.3, thinnerPct: 10 }, 'Scale reads', '2.00|3.00|3.30|3.30|'],
  [{ unit: 'L' }, 'Fill to', '2.00|3.00|3.00|3.00|'],
  [{ totalAmount: 0.15, baseParts: 10 }, 'Scale reads', '136.4 g|150.0 g|150.0 g|150.0 g|'],
  [
    { mode: 'base', baseAmount: 1, baseParts: 100, hardenerParts: 1.4 },
    'Scale reads',
    '1.000|1.014|1.014|1.014|',
  ],
  [AREA, 'Per coat', '8.80|2.20|0.00|0.00|11.00'],
  [{ ...AREA, areaM2: 0.5 }, 'Per coat', '0.22 kg|55 g|0.00 kg|0.00 kg|275 g'],
])('the side column for %j', (changes, heading, texts) => {
  const input = inputFor(CUSTOM, changes);
  const side = sideColumn(calculateMix(input), input, '.');
  expect([side.heading, Object.values(side.texts).join('|')]).toEqual([heading, texts]);
});

test.each([
  [0.5, 'kg/m²', 'kg', '2 m²/kg'],
  [0.5, 'kg/m²', 'g', '500 g/m²'],
  [250, 'g/m²', 'kg', '0.25 kg/m²'],
  [250, 'g/m²', 'g', '4 m²/kg'],
  [3, 'm²/kg', 'g', '333 g/m²'],
  [4, 'm²/L', 'L', '0.25 L/m²'],
  [8, 'm²/L', 'ml', '125 ml/m²'],
  [120, 'ml/m²', 'L', '0.12 L/m²'],
])('%d %s for a material in %s is also %s', (coveragePerCoat, coverageUnit, unit, converted) => {
  expect(describeConvertedCoverage({ coveragePerCoat, coverageUnit, unit }, '.')).toBe(converted);
});
