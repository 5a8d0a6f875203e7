import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { csvFileName, recordsToCsv } from '../../src/utils/records/csv';
import { material, record } from '../support/sampleData';

const readBack = (records) =>
  parse(Buffer.from(recordsToCsv(records)), { bom: true, columns: true });

test('the file, byte for byte', () => {
  const text = { projectName: 'Hall "B"', colorCode: 'RAL 7035', notes: 'Dry, 14 °C\nBatch 2' };
  const small = record(0, text, material(1, { name: 'Primer', baseParts: 10 }), {
    totalAmount: 0.15,
  });
  expect(recordsToCsv([small])).toBe(
    '\ufeff"createdAt","projectName","colorCode","materialName","mode","base","hardener",' +
      '"thinner","additive","grandTotal","unit","notes"\r\n' +
      '"2024-03-04T18:30:00+10:30","Hall ""B""","RAL 7035","Primer","total","0.136","0.0136",' +
      '"0.00","0.00","0.15","kg","Dry, 14 °C\nBatch 2"',
  );
});

test('the file is named by the local time', () => {
  expect(csvFileName(new Date('2027-01-06T20:05:00Z'))).toBe('mix-records-20270107-0635.csv');
});

test.each([
  '=1+1',
  '+1',
  '-1',
  '@A1',
  '＝1',
  '＋1',
  '－1',
  '＠A1',
  '  =1',
  '\u3000=1',
  '\tx',
  '\rx',
  '\nx',
  '=1\n+2',
])('%j is guarded', (notes) => expect(readBack([record(0, { notes })])[0].notes).toBe(`'${notes}`));

test('any text comes back intact, but for the guard', () => {
  const awkward = fc.constantFrom(...',"\'\r\n\t =+-@＝;🎨語');
  const anyText = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 1 })),
  });
  const guarded = (text) => {
    const risky =
      [...'\t\r\n'].includes(text[0]) || [...'=+-@＝＋－＠'].includes(text.trimStart()[0]);
    return risky ? `'${text}` : text;
  };
  fc.assert(
    fc.property(anyText, anyText, anyText, anyText, (projectName, colorCode, notes, name) => {
      const row = record(0, { projectName, colorCode, notes }, material(1, { name }));
      const expected = {
        projectName: guarded(projectName),
        colorCode: guarded(colorCode),
        materialName: guarded(name),
        notes: guarded(notes),
      };
      expect(readBack([row, row])).toMatchObject([expected, expected]);
    }),
  );
});
