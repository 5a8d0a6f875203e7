import dayjs from 'dayjs';
import Papa from 'papaparse';
import { AMOUNTS } from './mix';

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

// papaparse's own pattern misses text with a line break in it, and signs after spaces.
const STARTS_A_FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

function cell(record, column) {
  if (column === 'createdAt') return dayjs(record.createdAt).format();
  if (!AMOUNTS.includes(column)) return record[column];
  const { finer, rounded } = record.figures[column];
  return finer ?? rounded;
}

export function recordsToCsv(records) {
  const data = records.map((record) => COLUMNS.map((column) => cell(record, column)));
  const options = { quotes: true, escapeFormulae: STARTS_A_FORMULA };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, options);
}

export const csvFileName = (now) => `mix-records-${dayjs(now).format('YYYYMMDD-HHmm')}.csv`;
