import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { writeCsv } from '../../src/utils/records/csv';
import { Entry } from '../../src/utils/records/entries';
import { amountsOf, totalLines } from '../../src/utils/records/totals';
import { material, record, times, variedMaterial, variedRecord } from '../support/sampleData';

function totalsOf(records) {
  const lines = totalLines();
  for (const row of records) lines.add(new Entry(row));
  return lines.all();
}

test.each([
  [['12.00 kg', '5.50 kg', '750.0 g'], '18.25 kg'],
  [['750.0 g', '750 g'], '1500.0 g'],
  [['12 kg', '13.6 g'], '12.0136 kg'],
  [['1.000 L', '500.0 ml'], '1.500 L'],
  [['2.00 lb', '1.1 oz'], '2.06875 lb'],
  [['1.00 gal', '3.0 fl oz'], '1.0234375 gal'],
  [['3.00 qt', '2.00 qt'], '5.00 qt'],
  [['1.00 qt', '3.0 fl oz'], '1.09375 qt'],
  [['3.00 qt', '1.00 gal'], '1.75 gal'],
  [['16.0 fl oz', '1.50 qt', '2.00 gal'], '2.50 gal'],
  [['1.00 qt', '1.00 L'], '1.00 L + 1.00 qt'],
  [['3.00 lb', '17.50 kg'], '17.50 kg + 3.00 lb'],
  [['4.0 oz', '1.00 L', '5.0 g'], '5.0 g + 1.00 L + 4.0 oz'],
])('%j add up to %s', (amounts, expected) => {
  const records = amounts.map((amount, index) => {
    const [, digits, decimals = '', unit] = amount.match(/^(\d+(?:\.(\d+))?) (.+)$/);
    const from = material(0, { unit, decimals: decimals.length });
    return record(index, {}, from, { totalAmount: Number(digits) });
  });
  const [line, ...others] = totalsOf(records);
  const shown = amountsOf(line).map(({ digits, unit }) => `${digits} ${unit}`);
  expect([shown.join(' + '), others]).toEqual([expected, []]);
});

const SMALL_UNITS = {
  g: ['kg', 1000],
  ml: ['L', 1000],
  oz: ['lb', 16],
  'fl oz': ['gal', 128],
  qt: ['gal', 4],
};

function addInLargeUnit(sums, digits, unit) {
  const [large, factor] = SMALL_UNITS[unit] ?? [unit, 1];
  expect(digits).toMatch(/^\d+(\.\d+)?$/);
  sums[large] = new Fraction(digits).div(factor).add(sums[large] ?? 0);
}

test('totals equal the CSV’s sums after conversion, and count its rows, with Area apart', async () => {
  const anySet = fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 60 }));
  const sumsAgree = async ([first, count]) => {
    // Two materials, each edited to other units and decimals between its mixes.
    const versions = times(8, (index) => {
      const { id, name } = material(index % 2);
      return { ...variedMaterial(first + index), id, name };
    });
    const records = times(count, (index) => variedRecord(first + index, versions));
    let csv = '';
    await writeCsv(records, '.', (piece) => {
      csv += piece;
    });

    const inFile = {};
    for (const row of parse(csv, { bom: true, columns: true })) {
      const line = (inFile[[row.materialName, row.mode === 'area']] ??= { records: 0, sums: {} });
      line.records += 1;
      addInLargeUnit(line.sums, row.grandTotal, row.unit);
    }
    const shown = totalsOf(records).map((line) => {
      const sums = {};
      for (const { digits, unit } of amountsOf(line)) addInLargeUnit(sums, digits, unit);
      expect(amountsOf(line)).toHaveLength(Object.keys(sums).length);
      const { materialName, mode } = line[0].record;
      return [[materialName, mode === 'area'].join(), { records: line.length, sums }];
    });
    expect(shown.sort()).toEqual(Object.entries(inFile).sort());
  };
  await fc.assert(fc.asyncProperty(anySet, sumsAgree), { seed: 17, numRuns: 40 });
});
