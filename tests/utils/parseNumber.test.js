import fc from 'fast-check';
import { INPUT_FIELDS, RECORD_FIELDS } from '../../src/utils/fields/fields';
import { readField } from '../../src/utils/forms/form';
import { formatNumber } from '../../src/utils/numbers/decimal';
import { parseNumber } from '../../src/utils/numbers/parseNumber';
import { positive } from '../support/arbitraries';

const readNumber = (name, typed, mark) =>
  readField(INPUT_FIELDS[name], name, { [name]: typed }, mark);
const readText = (name, typed) => readField(RECORD_FIELDS[name], name, { [name]: typed });
const readTotal = (typed, mark = '.') => readNumber('totalAmount', typed, mark);
const anyMark = fc.constantFrom('.', ',');

test.each([
  ['.', '3.3', 3.3],
  ['.', '86,40', 86.4],
  [',', '3.3', 3.3],
  ['.', ' 3. ', 3],
  [',', ',5', 0.5],
  ['.', '0.50', 0.5],
  ['.', '02.5', 2.5],
  ['.', '1,250.5', 1250.5],
  ['.', '1.250', 1.25],
  [',', '1,250', 1.25],
  ['.', '0,125', 0.125],
  ['.', '1234,567', 1234.567],
  ['.', '1,2500', 1.25],
  ['.', '1,659.84', 1659.84],
  ['.', '1.659,84', 1659.84],
  [',', '1 659.', 1659],
  [',', '1 500', 1500],
  [',', '1\u202f500,25', 1500.25],
  ['.', '\u00a012\u00a0500\t\n', 12500],
  ['.', "1'500", 1500],
  ['.', '1’500.5', 1500.5],
  ['.', '1,000,000', 1000000],
  ['.', '1.000.000', 1000000],
  ['.', '1,25,000', 125000],
  ['.', '１２．５', 12.5],
  ['.', '１２。５', 12.5],
  ['.', '١٢٫٥', 12.5],
  [',', '١٫٢٥٠', 1.25],
  ['.', '۱٬۲۵۰', 1250],
  ['.', '\ufeff\u200e12.5\u200f', 12.5],
  ['.', '0.00000001', 1e-8],
])('with mark "%s", %j reads as %d', (mark, typed, value) => {
  expect(readTotal(typed, mark)).toEqual({ value });
});

test.each([
  ['.', '1,250', '1.25', '1250'],
  [',', '1.250', '1,25', '1250'],
  ['.', '９９９，０００', '999', '999000'],
  [',', '2,500.', '2,5', '2500'],
  ['.', '1.250,', '1.25', '1250'],
  ['.', '1,250.', '1.25', '1250'],
  ['.', '025', '0.25', '25'],
  [',', '05', '0,5', '5'],
  ['.', '007.', '0.07', '7'],
  ['.', '０１０', '0.1', '10'],
])('with mark "%s", %j asks whether it is %s or %s', (mark, typed, smaller, larger) => {
  expect(readTotal(typed, mark)).toMatchObject({
    value: null,
    error: `Do you mean ${smaller} or ${larger}?`,
    answers: [{ changes: { totalAmount: smaller } }, { changes: { totalAmount: larger } }],
  });
});

describe('a slip of one key gives the same number, a question or a refusal', () => {
  // Three decimals most often, as they look like a group of thousands.
  const typedNumber = fc
    .tuple(
      fc.oneof(fc.constant(0), fc.nat(999), fc.nat(999999)),
      fc.oneof(fc.stringMatching(/^\d{3}$/), fc.stringMatching(/^\d{0,8}$/)),
      anyMark,
    )
    .map(([whole, decimals, typedMark]) => ({
      text: decimals ? `${whole}${typedMark}${decimals}` : String(whole),
      meant: Number(`${whole}.${decimals}`),
    }));
  const expectNoSurprise = (slipped, mark, meant) => {
    const { value, error } = readNumber('thinnerParts', slipped, mark);
    expect(error ? meant : value).toBe(meant);
    const total = readTotal(slipped, mark);
    expect(total.error ? meant : total.value).toBe(meant);
  };

  test('a stray mark at the end', () =>
    fc.assert(
      fc.property(typedNumber, anyMark, anyMark, ({ text, meant }, stray, mark) =>
        expectNoSurprise(text + stray, mark, meant),
      ),
      { numRuns: 2000 },
    ));

  test('a missed mark after the leading zero', () =>
    fc.assert(
      fc.property(fc.stringMatching(/^\d{1,8}$/), anyMark, (decimals, mark) =>
        expectNoSurprise(`0${decimals}`, mark, Number(`0.${decimals}`)),
      ),
      { numRuns: 2000 },
    ));
});

const NOT_A_NUMBER = [
  '1.2.3',
  '1 5',
  '1e3',
  '0x10',
  'Infinity',
  'NaN',
  '12abc',
  '.',
  '2:1',
  '3 kg',
];
const MISGROUPED = ['1,25,0', '1,000,00', '0,000,001', '1,000 000', '1.000.5', '1\t500', '1\n500'];
const LOOKS_LIKE_ONE = ['5²', '½', '1 1/2', '①', '9'.repeat(1000000)];

test.each(
  [...NOT_A_NUMBER, ...MISGROUPED, ...LOOKS_LIKE_ONE].map((typed) => [typed.slice(0, 9), typed]),
)('%j is refused', (_, typed) => {
  const error = 'Type one number, such as 2.5, with no letters or unit.';
  expect(readTotal(typed)).toMatchObject({ value: null, error });
});

test.each([
  ['totalAmount', '-1', 'Enter more than 0, up to 1000000.'],
  ['totalAmount', '−1', 'Enter more than 0, up to 1000000.'],
  ['totalAmount', '0', 'Enter more than 0, up to 1000000.'],
  ['totalAmount', '1000000.01', 'Enter more than 0, up to 1000000.'],
  ['baseAmount', '1000000.00000001', 'Enter more than 0, up to 1000000.'],
  ['areaM2', '1000001', 'Enter more than 0, up to 1000000.'],
  ['coveragePerCoat', '0', 'Enter more than 0, up to 1000000.'],
  ['totalAmount', '0.123456789', 'Use at most 8 decimals.'],
  ['baseParts', '0', 'Enter more than 0, up to 1000.'],
  ['baseParts', '', 'Enter more than 0, up to 1000.'],
  ['hardenerParts', '1000.1', 'Enter 0 to 1000.'],
  ['hardenerParts', ' ', 'Enter the parts, or 0 for no hardener.'],
  ['thinnerPct', '100.01', 'Enter 0 to 100.'],
  ['additiveParts', '1001', 'Enter 0 to 1000.'],
  ['kitSize', '0', 'Enter more than 0, up to 1000000.'],
  ['additivePct', '101', 'Enter 0 to 100.'],
  ['wastePct', '-5', 'Enter 0 to 100.'],
  ['coats', '0', 'Enter a whole number, 1 to 20.'],
  ['coats', '21', 'Enter a whole number, 1 to 20.'],
  ['coats', '1.5', 'Enter a whole number, 1 to 20.'],
  ['coats', 'two', 'Enter a whole number, 1 to 20.'],
])('%s %j says what to type', (field, typed, error) => {
  expect(readNumber(field, typed, '.')).toMatchObject({ value: null, error });
});

test.each([
  ['thinnerPct', '', 0],
  ['additivePct', '', 0],
  ['wastePct', '', 0],
  ['wastePct', '100', 100],
  ['hardenerParts', '0', 0],
  ['baseParts', '1000', 1000],
  ['coats', '20', 20],
  ['coats', '02', 2],
  ['thinnerPct', '00', 0],
  ['thinnerParts', '1000', 1000],
  ['totalAmount', '', null],
  ['hardenerParts', null, null],
])('%s %j gives %j and no error', (field, typed, value) => {
  expect(readNumber(field, typed, '.')).toEqual({ value });
});

test('text is measured in characters, and is never cut', () => {
  expect(readText('colorCode', '🎨'.repeat(40))).toEqual({ value: '🎨'.repeat(40) });
  expect(readText('colorCode', 'x'.repeat(41)).error).toBe(
    'Use at most 40 characters. This has 41.',
  );
  for (const blank of ['  ', '\u200b', '\u3164 \u2800', '\u{e0020}\ufe0f']) {
    expect(readText('projectName', blank).error).toBe('Enter a name.');
  }
  expect(readText('notes', ' as typed\n')).toEqual({ value: ' as typed\n' });
});

test('a formatted number parses back to itself in both locales', () => {
  fc.assert(
    fc.property(positive(1000000), anyMark, (value, mark) => {
      expect(formatNumber(value, mark)).toMatch(/^\d+([.,]\d+)?$/);
      expect(parseNumber(formatNumber(value, mark), mark)).toEqual({ value });
    }),
    { numRuns: 2000 },
  );
});

test('no text makes the parser throw, or gives anything but a number, a question or a fault', () => {
  const numberLike = fc.string({ unit: fc.constantFrom(..."0019.,' -e٣５٫") });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), numberLike), anyMark, (typed, mark) => {
      const { value, readings, fault } = parseNumber(typed, mark);
      expect(
        [Number.isFinite(value), Boolean(readings), Boolean(fault)].filter(Boolean),
      ).toHaveLength(1);
    }),
    { numRuns: 3000 },
  );
});
