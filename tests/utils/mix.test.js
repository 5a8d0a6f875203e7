import fc from 'fast-check';
import Fraction from 'fraction.js';
import { NO_AMOUNTS } from '../../src/utils/calculator/calculatorForm';
import { baseToType, kitsIn, planBatches } from '../../src/utils/mix/batches';
import { amountPerArea, isUsualCoverage } from '../../src/utils/mix/coverage';
import { leadingText, toFigures } from '../../src/utils/mix/figures';
import {
  AMOUNTS,
  COMPONENTS,
  areaCovered,
  calculateMix,
  pouringOrder,
} from '../../src/utils/mix/mix';
import { convert, unitsLike } from '../../src/utils/mix/units';
import { describeConvertedCoverage } from '../../src/utils/words/describe';
import { sideColumn } from '../../src/utils/words/sideColumn';
import { anyInput } from '../support/arbitraries';
import { TWO_TO_ONE, inputFor } from '../support/sampleData';

const always = (check, inputs = anyInput) =>
  fc.assert(fc.property(inputs, (input) => check(input, calculateMix(input))));

const exact = (typed) => new Fraction(typed.toFixed(8));
const expectEqual = (a, b) => expect(a.toFraction()).toBe(b.toFraction());
const sum = (values) => values.reduce((total, value) => total.add(value), new Fraction(0));

const SMALLER = {
  kg: ['g', 1000],
  L: ['ml', 1000],
  lb: ['oz', 16],
  qt: ['fl oz', 32],
  gal: ['fl oz', 128],
};

/** What a text such as "13.6 g" or "2.00" comes to in `unit`. */
function readBack(text, unit) {
  const [, digits, shownUnit = unit] = /^(\d+(?:\.\d+)?)(?: (.+))?$/.exec(text);
  if (shownUnit === unit) return new Fraction(digits);
  expect(shownUnit).toBe(SMALLER[unit][0]);
  return new Fraction(digits).div(SMALLER[unit][1]);
}

const expectWithinOnePercent = (shown, amount) =>
  expect(shown.sub(amount).abs().mul(100).lte(amount)).toBe(true);

const kitOf = ({ kitSize, kitUnit, unit }) => convert(exact(kitSize), kitUnit, unit);

const inKit = (mix, { additiveInKit }) =>
  sum([mix.base, mix.hardener, additiveInKit ? mix.additive : 0]);

const byArea = anyInput.filter(({ mode }) => mode === 'area');

describe('for any input', () => {
  test('the components sum exactly to the total, in the ratio and shares given', () =>
    always((input, mix) => {
      const { base, hardener } = mix;
      expectEqual(sum(COMPONENTS.map((name) => mix[name])), mix.grandTotal);
      expectEqual(base.mul(exact(input.hardenerParts)), hardener.mul(exact(input.baseParts)));
      for (const name of ['thinner', 'additive']) {
        if (input[`${name}Measure`] === '%') {
          expectEqual(mix[name].mul(100), base.add(hardener).mul(exact(input[`${name}Pct`])));
        } else {
          expectEqual(
            mix[name].mul(exact(input.baseParts)),
            base.mul(exact(input[`${name}Parts`])),
          );
        }
      }
    }));

  test('each mode meets the figure it starts from', () =>
    always((input, mix) => {
      if (input.mode === 'total') return expectEqual(mix.grandTotal, exact(input.totalAmount));
      if (input.given === 'kits')
        return expectEqual(inKit(mix, input), kitOf(input).mul(exact(input.kits)));
      if (input.mode === 'base')
        return expectEqual(mix[input.given], exact(input[`${input.given}Amount`]));
      const covering = sum([
        mix.base,
        mix.hardener,
        input.thinnerCounted ? mix.thinner : 0,
        input.additiveCounted ? mix.additive : 0,
      ]);
      const area = exact(input.areaM2 ?? input.areaFt2)
        .mul(input.coats)
        .mul(exact(input.wastePct).add(100))
        .div(100);
      expectEqual(areaCovered(mix, input), area);
      const growth = input.thickness
        ? exact(input.thickness).div(exact(input.coverageThickness))
        : 1;
      return expectEqual(covering, area.mul(amountPerArea(input)).mul(growth));
    }));

  test('starting from total, base, hardener or area agrees', () =>
    always((input, mix) => {
      const starts = [
        [{ mode: 'total', totalAmount: 1 }, mix.grandTotal],
        [{ mode: 'base', given: 'base', baseAmount: 1 }, mix.base],
        [{ mode: 'base', given: 'hardener', hardenerAmount: 1 }, mix.hardener],
        [{ mode: 'area', areaM2: 1, areaFt2: 1, coats: 1, wastePct: 0 }, areaCovered(mix, input)],
      ];
      for (const [start, amount] of starts.filter(([, each]) => each.gt(0))) {
        const perOne = calculateMix({ ...input, ...start });
        for (const name of AMOUNTS) expectEqual(perOne[name].mul(amount), mix[name]);
      }
    }));

  test('n kits hold exactly n kit sizes of base + hardener, whatever is added', () =>
    always(
      (input, mix) => {
        const plain = { thinnerMeasure: '%', thinnerPct: 0, additiveMeasure: '%', additivePct: 0 };
        const bare = calculateMix({ ...input, ...plain });
        const inKits = convert(mix.base.add(mix.hardener), input.unit, input.kitUnit);
        expectEqual(inKits, exact(input.kitSize).mul(exact(input.kits)));
        expectEqual(mix.base, bare.base);
      },
      anyInput.filter(({ given, additiveInKit }) => given === 'kits' && !additiveInKit),
    ));

  test('at the coverage’s own thickness, the amounts are those without one', () =>
    always(
      (input) => {
        const atOwn = calculateMix({ ...input, thickness: input.coverageThickness });
        const without = calculateMix({ ...input, thickness: null, coverageThickness: null });
        for (const name of AMOUNTS) expectEqual(atOwn[name], without[name]);
      },
      byArea.filter(({ coverageThickness }) => coverageThickness !== null),
    ));

  test('in another unit of its family, a job by area or by kits is the same quantity', () =>
    always(
      (input, mix) => {
        for (const unit of unitsLike(input.unit)) {
          const other = calculateMix({ ...input, unit });
          for (const name of AMOUNTS)
            expectEqual(convert(other[name], unit, input.unit), mix[name]);
        }
      },
      anyInput.filter(({ mode, given }) => mode === 'area' || given === 'kits'),
    ));

  test('a recipe in parts equals the same in %', () =>
    fc.assert(
      fc.property(
        anyInput,
        fc.integer({ min: 1, max: 500 }),
        fc.integer({ min: 1, max: 500 }),
        fc.nat(100),
        fc.nat(100),
        (input, baseParts, hardenerParts, thinnerPct, additivePct) => {
          const inParts = (percent) => (percent * (baseParts + hardenerParts)) / 100;
          const recipe = {
            ...input,
            baseParts,
            hardenerParts,
            thinnerPct,
            additivePct,
            thinnerParts: inParts(thinnerPct),
            additiveParts: inParts(additivePct),
          };
          const [a, b] = ['%', 'parts'].map((measure) =>
            calculateMix({ ...recipe, thinnerMeasure: measure, additiveMeasure: measure }),
          );
          for (const name of AMOUNTS) expectEqual(a[name], b[name]);
        },
      ),
    ));

  test('amounts round half up, and no leading figure is over 1 % from exact', () =>
    always((input, mix) => {
      const { unit, decimals } = input;
      const figures = toFigures(mix, input);
      for (const name of AMOUNTS) {
        const { rounded, finer } = figures[name];
        const shown = readBack(leadingText(figures[name], unit, '.'), unit);
        expectEqual(new Fraction(rounded), mix[name].round(decimals));
        expectEqual(new Fraction(finer ?? rounded), shown);
        expectWithinOnePercent(shown, mix[name]);
      }
    }));

  test('no poured step is over 1 % from exact, or finer than a scale shows', () =>
    always(
      (input, mix) => {
        const { texts } = sideColumn(mix, input, '.');
        let inPail = new Fraction(0);
        for (const name of pouringOrder(input).filter((each) => mix[each].gt(0))) {
          if (texts[name] === 'Separately') {
            // No scale's last digit is coarser than this, and only a step of under 100 can be off.
            expect(mix[name].mul(30).lt(mix.grandTotal)).toBe(true);
            inPail = inPail.add(mix[name]);
            continue;
          }
          const reading = readBack(texts[name], input.unit);
          expectWithinOnePercent(reading.sub(inPail), mix[name]);
          inPail = reading;
          const lastDigit = readBack(
            texts[name].replace(/\d/g, '0').replace(/0( |$)/, '1$1'),
            input.unit,
          );
          expect(
            lastDigit.mul(30000).gte(mix.grandTotal) ||
              lastDigit.mul(10 ** input.decimals).equals(1),
          ).toBe(true);
        }
      },
      anyInput.map((input) => ({
        ...input,
        coats: input.coats && 1,
        ...(input.mode === 'area' && { kitSize: null }),
      })),
    ));

  test('no amount per coat is over 1 % from exact', () =>
    always(
      (input, mix) => {
        const { texts } = sideColumn(mix, input, '.');
        for (const name of AMOUNTS.filter((each) => mix[each].gt(0))) {
          expectWithinOnePercent(readBack(texts[name], input.unit), mix[name].div(input.coats));
        }
      },
      byArea.filter(({ coats }) => coats > 1),
    ));

  test('one coat’s batches sum exactly to that coat, and the kits are just enough', () =>
    always((input, mix) => {
      const batches = planBatches(mix, input);
      for (const name of AMOUNTS) {
        expectEqual(
          sum(batches.map((batch) => batch.mix[name].mul(batch.times ?? 1))),
          mix[name].div(input.coats),
        );
      }
      const kit = kitOf(input);
      const spare = kit.mul(kitsIn(mix, input).ceil()).sub(inKit(mix, input));
      expect([spare.gte(0), spare.lt(kit)]).toEqual([true, true]);
      for (const { times, mix: batch } of batches) {
        expect(inKit(batch, input).compare(kit)).toBe(times ? 0 : -1);
      }
    }, byArea));

  test('a batch of a workable size shows the same figures in Base', () =>
    always(
      (input, mix) => {
        const baseAmount = baseToType(mix, input);
        const inBase = calculateMix({ ...input, mode: 'base', given: 'base', baseAmount });
        expect(toFigures(inBase, input)).toEqual(toFigures(mix, input));
      },
      anyInput.filter((input) => {
        const { base, grandTotal } = calculateMix(input);
        return base.gte(0.01) && base.lte(1000000) && grandTotal.lte(base.mul(100));
      }),
    ));
});

test.each([
  ['gal', 'fl oz', '128'],
  ['gal', 'qt', '4'],
  ['gal', 'L', '3.785411784'],
  ['lb', 'oz', '16'],
  ['lb', 'g', '453.59237'],
  ['kg', 'g', '1000'],
  ['L', 'ml', '1000'],
])('1 %s in %s is exactly %s', (from, to, amount) => {
  expectEqual(convert(new Fraction(1), from, to), new Fraction(amount));
});

const CATALYSED = { mode: 'base', baseParts: 100 };

const AREA = {
  mode: 'area',
  areaM2: 20,
  coats: 2,
  wastePct: 10,
  coveragePerCoat: 0.5,
  baseParts: 4,
};

test.each([
  [{ totalAmount: 3.3, thinnerPct: 10 }, 'Scale reads', '2.00|3.00|3.30||'],
  [{ totalAmount: 3, unit: 'L' }, 'Fill to', '2.00|3.00|||'],
  [{ totalAmount: 0.15, baseParts: 10 }, 'Scale reads', '136.4 g|150.0 g|||'],
  [{ totalAmount: 0.25, baseParts: 10, unit: 'gal' }, 'Fill to', '29.1 fl oz|32.0 fl oz|||'],
  [
    { mode: 'base', baseAmount: 1, baseParts: 100, hardenerParts: 1.4 },
    'Scale reads',
    '1.000|1.014|||',
  ],
  [{ mode: 'base', baseAmount: 20, additivePct: 0.011 }, 'Scale reads', '20.00|30.00||Separately|'],
  [
    { mode: 'base', baseAmount: 200, hardenerParts: 0.0013, thinnerPct: 10, decimals: 0 },
    'Scale reads',
    '200.00|200.13|220.14||',
  ],
  [
    { mode: 'base', given: 'hardener', hardenerAmount: 540, baseParts: 4, unit: 'g', decimals: 0 },
    'Scale reads',
    '2700|540|||',
  ],
  // 175 g of catalyst, weighed apart, brings the pail to 35.175, so 35.35 pours the thinner's 176 g.
  [
    { ...CATALYSED, baseAmount: 35, hardenerParts: 0.5, thinnerPct: 0.5 },
    'Scale reads',
    '35.00|Separately|35.35||',
  ],
  // From 30.045, a reading of 30.35 would pour 305 g of thinner in place of 300.
  [
    { ...CATALYSED, baseAmount: 30, hardenerParts: 0.15, thinnerPct: 1 },
    'Scale reads',
    '30.00|Separately|Separately||',
  ],
  [AREA, 'Per coat', '8.80 kg|2.20 kg|||11.00 kg'],
  [{ ...AREA, areaM2: 0.5 }, 'Per coat', '0.22 kg|55 g|||275 g'],
])('the side column for %j', (changes, heading, texts) => {
  const input = inputFor(TWO_TO_ONE, { ...NO_AMOUNTS, ...changes });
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
  [200, 'ft²/gal', 'fl oz', '0.64 fl oz/ft²'],
  [20, 'ft²/lb', 'g', '22.7 g/ft²'],
])('%d %s for a material in %s is also %s', (coveragePerCoat, coverageUnit, unit, converted) => {
  expect(describeConvertedCoverage({ coveragePerCoat, coverageUnit, unit }, '.')).toBe(converted);
});

test.each([
  ['L', 'L/m²', [0.02, 1], [0.019, 1.01, 10.2]],
  ['ml', 'm²/L', [1, 10.2, 50], [0.99, 50.1]],
  ['kg', 'kg/m²', [0.02, 3], [0.019, 3.01, 250]],
  ['oz', 'g/m²', [20, 3000], [0.3, 3001]],
  // 1 L/m² is 40.7 ft²/gal, and 0.02 L/m² is 2037.3.
  ['gal', 'ft²/gal', [41, 2037], [40, 2038]],
])(
  'for a material in %s, these %s are usual: %j, and these not: %j',
  (unit, coverageUnit, usual, unusual) => {
    const isUsual = (coveragePerCoat) =>
      isUsualCoverage({ ...TWO_TO_ONE, unit, coverageUnit, coveragePerCoat });
    expect([...usual, ...unusual].filter(isUsual)).toEqual(usual);
  },
);

test.each([
  [19, 'kg/m²', 10, 'mm', true],
  [19, 'kg/m²', 1, 'mm', false],
  [1.5, 'kg/m²', 100, 'µm', true],
  [1.51, 'kg/m²', 100, 'µm', false],
  [1.5, 'L/m²', 100, 'µm', true],
  [0.61, 'kg/m²', 101, 'µm', false],
  [1.8, 'kg/m²', 300, 'µm', true],
  [1.81, 'kg/m²', 300, 'µm', false],
  [0.9, 'L/m²', 300, 'µm', true],
  [0.91, 'L/m²', 300, 'µm', false],
  [0.61, 'L/m²', 301, 'µm', false],
  [3, 'kg/m²', 1, 'mm', true],
  [3.01, 'kg/m²', 1, 'mm', false],
  [2, 'L/m²', 1, 'mm', true],
  [40, 'kg/m²', 20, 'mm', true],
  [42, 'kg/m²', 21, 'mm', false],
  [0.3, 'kg/m²', 1, 'mm', false],
  [4.5, 'kg/m²', 5, 'mm', true],
  [4.4, 'kg/m²', 5, 'mm', false],
  [12.8, 'ft²/gal', 125, 'mil', true],
])(
  '%d %s at %d %s is usual: %j',
  (coveragePerCoat, coverageUnit, coverageThickness, thicknessUnit, usual) => {
    const unit = coverageUnit === 'kg/m²' ? 'kg' : 'gal';
    expect(
      isUsualCoverage({
        ...TWO_TO_ONE,
        unit,
        coverageUnit,
        coveragePerCoat,
        coverageThickness,
        thicknessUnit,
      }),
    ).toBe(usual);
  },
);
