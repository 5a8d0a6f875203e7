import fc from 'fast-check';
import { edit, newCalculation } from '../../src/utils/calculator/calculation';
import { evaluate } from '../../src/utils/calculator/evaluate';
import { material } from '../support/sampleData';

// The oracle shares nothing with the app. It works as a floor layer does: it fills one pail with
// whole grams, finds what that pail covers and how much of it is a kit, and scales up.

const whole = (min, max) => fc.bigInt(BigInt(min), BigInt(max));

const anySheet = fc.record({
  base: whole(1, 100),
  hardener: whole(0, 60),
  thinnerPct: whole(1, 30),
  powder: whole(1, 300),
  gramsPerM2: whole(100, 9000),
  kitGrams: whole(500, 60000),
  area: whole(1, 5000),
  coats: whole(1, 4),
  wastePct: whole(0, 30),
  kits: whole(1, 40),
});

/** `pail` times `top / bottom`, in whole grams rounded half up, with its total. */
function scaled(pail, top, bottom) {
  const total = pail.reduce((sum, grams) => sum + grams);
  return [...pail, total].map((grams) => String((2n * grams * top + bottom) / (2n * bottom)));
}

function oracle(sheet, { thinnerCounted, additiveCounted, additiveInKit }) {
  const resin = 100n * (sheet.base + sheet.hardener);
  const [thinner, powder] = [(resin * sheet.thinnerPct) / 100n, 100n * sheet.powder];
  const pail = [100n * sheet.base, 100n * sheet.hardener, thinner, powder];
  const covering = resin + (thinnerCounted ? thinner : 0n) + (additiveCounted ? powder : 0n);
  const sold = resin + (additiveInKit ? powder : 0n);
  const needed = sheet.area * sheet.gramsPerM2 * sheet.coats * (100n + sheet.wastePct);
  const perKit = 100n * covering * sheet.kitGrams;
  return {
    job: scaled(pail, needed, 100n * covering),
    jobKits: (sold * needed + perKit - 1n) / perKit,
    byKits: scaled(pail, sheet.kits * sheet.kitGrams, sold),
  };
}

function app(sheet, answers) {
  const product = material(0, {
    unit: 'g',
    decimals: 0,
    baseParts: Number(sheet.base),
    hardenerParts: Number(sheet.hardener),
    thinnerPct: Number(sheet.thinnerPct),
    additiveMeasure: 'parts',
    additivePct: null,
    additiveParts: Number(sheet.powder),
    coverageUnit: 'g/m²',
    coveragePerCoat: Number(sheet.gramsPerM2),
    kitSize: Number(sheet.kitGrams),
    ...answers,
  });
  function typing(mode, typed) {
    const start = newCalculation(product, mode, '.');
    return evaluate({ ...start, ...edit(start, typed) }, '.');
  }
  const digits = ({ figures }) => Object.values(figures).map(({ rounded }) => rounded);
  const job = typing('area', {
    areaM2: `${sheet.area}`,
    coats: `${sheet.coats}`,
    wastePct: `${sheet.wastePct}`,
  });
  return {
    job: digits(job),
    jobKits: BigInt(job.kits.split(' ')[0]),
    byKits: digits(typing('base', { given: 'kits', kits: `${sheet.kits}` })),
  };
}

const BOTH = [false, true];
const ALL_ANSWERS = BOTH.flatMap((thinnerCounted) =>
  BOTH.flatMap((additiveCounted) =>
    BOTH.map((additiveInKit) => ({ thinnerCounted, additiveCounted, additiveInKit })),
  ),
);

test.each(ALL_ANSWERS)('any sheet gives a floor layer’s own figures, with %j', (answers) =>
  fc.assert(
    fc.property(anySheet, (sheet) => expect(app(sheet, answers)).toEqual(oracle(sheet, answers))),
    { numRuns: 100 },
  ),
);
