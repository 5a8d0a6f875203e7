import { Refusal } from '../Refusal';
import { jsonTokens, parseJson } from '../work/parseJson';
import { FORMAT } from './backupFormat';

const NAMES_THE_FORMAT = new RegExp(`"format"\\s*:\\s*"${FORMAT}"`);
/** With its keys sorted, a backup can begin with a long list, and name its format only later. */
const OPENS_A_LIST = /"(damaged|materials|records)"\s*:\s*\[/;
const VERSION = /"version"\s*:\s*(\d+)/;
const LAST_LINE = /\n\]?\}$/;
const CSV_HEADER = /^"?createdAt\b/;

/** Refuses a wrong or newer file by its first piece, so that the rest need not be read. */
function checkStart(text, appVersion) {
  if (text === '') throw new Refusal('fileEmpty');
  if (CSV_HEADER.test(text)) throw new Refusal('fileIsCsv');
  if (`{"format":"${FORMAT}"`.startsWith(text)) throw new Refusal('backupCutOff');
  const isNamed = NAMES_THE_FORMAT.test(text);
  if (text[0] !== '{' || !(isNamed || OPENS_A_LIST.test(text))) throw new Refusal('notABackup');
  if (isNamed && Number(text.match(VERSION)?.[1]) > appVersion) throw new Refusal('newerBackup');
}

function whyNotJson(text) {
  for (const { depth, end } of jsonTokens(text)) {
    if (depth === 0) return parseJson(text.slice(0, end)) ? 'textAfterBackup' : 'backupDamaged';
  }
  return LAST_LINE.test(text) ? 'backupDamaged' : 'backupCutOff';
}

/**
 * The JSON of a backup that this version can read, from `readText(onText)`. Each line that is an
 * object by itself is parsed as it comes, so that no step is long. Only the outline that remains is
 * parsed at the end, with `[n]` in the place of the nth such object.
 */
export async function parseBackup(readText, appVersion) {
  const objects = [];
  const outline = [];
  let rest = null;

  function addLine(line) {
    const end = line.lastIndexOf('}') + 1;
    const object = line[0] === '{' && outline.length > 0 && parseJson(line.slice(0, end));
    outline.push(object ? `[${objects.push(object) - 1}]${line.slice(end)}` : line);
  }

  await readText((piece) => {
    // Trimming also takes off a byte-order mark.
    const text = rest === null ? piece.trimStart() : piece;
    if (rest === null) checkStart(text.trimEnd(), appVersion);
    const lines = text.split('\n');
    lines[0] = (rest ?? '') + lines[0];
    rest = lines.pop();
    lines.forEach(addLine);
  });

  const text = [...outline, rest].join('\n').trimEnd();
  const file = parseJson(text);
  if (!file) throw new Refusal(whyNotJson(text));
  if (file.format !== FORMAT) throw new Refusal('notABackup');
  if (file.version > appVersion) throw new Refusal('newerBackup');
  function list(name) {
    if (!Array.isArray(file[name])) throw new Refusal('backupDamaged');
    return file[name].map((item) => (Array.isArray(item) ? objects[item[0]] : item));
  }
  return {
    version: file.version,
    materials: list('materials'),
    records: list('records'),
    damaged: list('damaged'),
  };
}
