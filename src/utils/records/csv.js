import dayjs from 'dayjs';
import Papa from 'papaparse';
import { AMOUNTS } from '../mix/mix';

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

const zoneByOffset = new Map();

/** As dayjs's `format()`, which on its own would take a third of a large export's time. */
function withLocalOffset(iso) {
  const moment = new Date(iso);
  const offset = moment.getTimezoneOffset();
  if (!zoneByOffset.has(offset)) zoneByOffset.set(offset, dayjs(moment).format('Z'));
  return new Date(moment - offset * 60000).toISOString().slice(0, 19) + zoneByOffset.get(offset);
}

const toCells = (record) => [
  withLocalOffset(record.createdAt),
  record.projectName,
  record.colorCode,
  record.materialName,
  record.mode,
  ...AMOUNTS.map((name) => record.figures[name].finer ?? record.figures[name].rounded),
  record.unit,
  record.notes,
];

export function recordsToCsv(records) {
  const options = { quotes: true, escapeFormulae: STARTS_A_FORMULA };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data: records.map(toCells) }, options);
}

export const csvFileName = (now) => `mix-records-${dayjs(now).format('YYYYMMDD-HHmm')}.csv`;
