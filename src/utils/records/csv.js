import dayjs from 'dayjs';
import Papa from 'papaparse';
import { AMOUNTS } from '../mix/mix';
import { withMark } from '../numbers/decimal';
import { inGroups, inTurns } from '../work/inTurns';
import { guardFormulas } from './formulaGuard';

const COLUMNS = [
  'createdAt',
  'projectName',
  'colorCode',
  'materialName',
  'mode',
  ...AMOUNTS,
  'unit',
  'notes',
];

const BYTE_ORDER_MARK = '\ufeff';

/** Small pieces keep an export's memory low, even with the longest notes. */
export const RECORDS_PER_PIECE = 25;

/** The digits of a record's amount that the file holds: the ones to mix by, in the record's unit. */
export const csvDigits = ({ figures }, name) => figures[name].finer ?? figures[name].rounded;

/** A spreadsheet with the other decimal mark reads 0.125 as 125, but leaves 0.1250 as text. */
const amountCell = (digits, mark) =>
  withMark(digits[digits.length - 4] === '.' ? `${digits}0` : digits, mark);

/** "2027-01-06T09:41:00+10:30". dayjs's `format()` gives the same, but slows a large export. */
function withLocalOffset(iso) {
  const moment = new Date(iso);
  const offset = -moment.getTimezoneOffset() * 60000;
  const zone = (offset < 0 ? '-' : '+') + new Date(Math.abs(offset)).toISOString().slice(11, 16);
  return new Date(moment.getTime() + offset).toISOString().slice(0, 19) + zone;
}

const toCells = (record, mark) => [
  withLocalOffset(record.createdAt),
  guardFormulas(record.projectName),
  guardFormulas(record.colorCode),
  guardFormulas(record.materialName),
  record.mode,
  ...AMOUNTS.map((name) => amountCell(csvDigits(record, name), mark)),
  record.unit,
  guardFormulas(record.notes),
];

const toLines = (rows) => Papa.unparse(rows, { quotes: true });

/** Gives the file's text to `append`, piece by piece. `mark` is the decimal mark. */
export async function writeCsv(records, mark, append) {
  await append(BYTE_ORDER_MARK + toLines([COLUMNS]));
  const step = (piece) => append(`\r\n${toLines(piece.map((record) => toCells(record, mark)))}`);
  await inTurns(inGroups(records, RECORDS_PER_PIECE), step);
}

export const fileStamp = (now) => dayjs(now).format('YYYYMMDD-HHmm');

export const csvFileName = (now) => `mix-records-${fileStamp(now)}.csv`;
