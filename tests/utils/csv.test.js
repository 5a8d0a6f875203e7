import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { csvFileName, writeCsv } from '../../src/utils/records/csv';
import { material, record, times } from '../support/sampleData';

async function csvOf(records, mark = '.') {
  const pieces = [];
  await writeCsv(records, mark, (text) => pieces.push(text));
  return pieces.join('');
}

const readBack = async (records, mark) =>
  parse(Buffer.from(await csvOf(records, mark)), { bom: true, columns: true });

const exportedNotes = async (notes) => (await readBack([record(0, { notes })]))[0].notes;

test('the file, byte for byte', async () => {
  const text = { projectName: 'Hall "B"', colorCode: 'RAL 7035', notes: 'Dry, 14 °C\nBatch 2' };
  const small = record(0, text, material(1, { name: 'Primer', baseParts: 10 }), {
    totalAmount: 0.15,
  });
  expect(await csvOf([small])).toBe(
    '\ufeff"createdAt","projectName","colorCode","materialName","mode","base","hardener",' +
      '"thinner","additive","grandTotal","unit","notes"\r\n' +
      '"2024-03-04T18:30:00+10:30","Hall ""B""","RAL 7035","Primer","total","0.1360","0.0136",' +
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
  '\0=1',
  '\u200b=1',
])('%j is guarded at its start', async (notes) => {
  const exported = await exportedNotes(notes);
  expect([exported[0], exported.replaceAll("'", '')]).toEqual(["'", notes]);
});

test.each([
  ['x;=1+1;y', "x;'=1+1;y"],
  ['x; "=1+1', `x; "'=1+1`],
  ['x\t+A1', "x\t'+A1"],
  ['x|@SUM(A1)', "x|'@SUM(A1)"],
  ['x\0=1+1', "x\0'=1+1"],
  ['x =1+1', "x '=1+1"],
  ['x\n-2+3', "x\n'-2+3"],
  ['x\n- a|b!c', "x\n'- a|b!c"],
])('%j is guarded where another separator would start a cell', async (notes, expected) => {
  expect(await exportedNotes(notes)).toBe(expected);
});

test.each([
  'Dry, -5 °C; +2 °C at noon',
  'To do:\n- sand\n- second coat, lot 22-91',
  'A + B = 3 kg',
  'RAL-7035 @ 120 µm',
])('%j is left as it is', async (notes) => expect(await exportedNotes(notes)).toBe(notes));

const awkward = fc.constantFrom(...',"\r\n\t\0 =+-@＝;|1🎨語');
const anyText = fc
  .string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 1 })) })
  .filter((text) => !text.includes("'"));
const anyRecord = fc
  .tuple(anyText, anyText, anyText, anyText)
  .map(([projectName, colorCode, notes, name]) =>
    record(0, { projectName, colorCode, notes }, material(1, { name })),
  );

test('any text comes back intact, but for apostrophes', () =>
  fc.assert(
    fc.asyncProperty(anyRecord, async (row) => {
      const [, read] = await readBack([row, row]);
      for (const column of ['projectName', 'colorCode', 'materialName', 'notes']) {
        expect(read[column].replaceAll("'", '')).toBe(row[column]);
      }
    }),
  ));

test('split on another separator, no cell starts with "="', () =>
  fc.assert(
    fc.asyncProperty(anyRecord, async (row) => {
      const cells = (await csvOf([row])).replaceAll('\0', '').split(/[;\t|\r\n]/);
      expect(cells.filter((cell) => /^[\s"]*=/.test(cell))).toEqual([]);
    }),
  ));

test.each([
  [',', ['0,2500', '0,1250', '0,00', '0,3750']],
  ['.', ['0.2500', '0.1250', '0.00', '0.3750']],
])('amounts take the mark "%s", and never exactly three decimals', async (mark, expected) => {
  const [fine, coarse] = await readBack(
    [3, 2].map((decimals) => record(0, {}, material(1, { decimals }), { totalAmount: 0.375 })),
    mark,
  );
  expect([fine.base, fine.hardener, coarse.thinner, fine.grandTotal]).toEqual(expected);
});

test('a long file has each record once, in order, with the offset of its own date', async () => {
  const rows = await readBack(times(250, (index) => record(index * 20)));
  expect(rows.map((row) => row.projectName)).toEqual(times(250, (i) => `Project ${i * 20}`));
  expect([rows[0], rows[249]].map((row) => row.createdAt.slice(-6))).toEqual(['+10:30', '+09:30']);
});

test.each([
  [210, '2024-03-04T04:30:00-03:30'],
  [0, '2024-03-04T08:00:00+00:00'],
  [-840, '2024-03-04T22:00:00+14:00'],
])('%i minutes behind UTC, a date is %s', async (minutes, expected) => {
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutes);
  const [{ createdAt }] = await readBack([record(0)]).finally(() => zone.mockRestore());
  expect(createdAt).toBe(expected);
});
