import { Refusal } from '../Refusal';
import { inGroups, inTurns } from '../work/inTurns';
import { parseJson } from '../work/parseJson';
import { BACKED_UP, FORMAT } from './backupFormat';

const NAMES_THE_FORMAT = new RegExp(`^\\s*\\{[^]*"format"\\s*:\\s*"${FORMAT}"`);
const VERSION = /"version"\s*:\s*(\d+)/;
const LAST_LINE = /\n\]?\}$/;
const CSV_HEADER = /^\s*"?createdAt\b/;

/** Refuses what its first piece shows to be no backup for this app, without reading the rest. */
function checkStart(text, appVersion) {
  if (text.trim() === '') throw new Refusal('fileEmpty');
  if (CSV_HEADER.test(text)) throw new Refusal('fileIsCsv');
  if (`{"format":"${FORMAT}"`.startsWith(text.trim())) throw new Refusal('backupCutOff');
  if (!NAMES_THE_FORMAT.test(text)) throw new Refusal('notABackup');
  if (Number(text.match(VERSION)?.[1]) > appVersion) throw new Refusal('newerBackup');
}

/**
 * The JSON in a file, from `readText(onText)`. Each line that is an object by itself is parsed as
 * it comes, so that no step is long. Only the outline that remains is parsed at the end, with
 * `[n]` in the place of the nth such object.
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

  await readText((text) => {
    if (rest === null) checkStart(text, appVersion);
    const lines = text.split('\n');
    lines[0] = (rest ?? '') + lines[0];
    rest = lines.pop();
    lines.forEach(addLine);
  });

  // Trimming also takes off a byte-order mark.
  const text = `${outline.join('\n')}\n${rest}`.trim();
  const file = parseJson(text);
  if (!file) throw new Refusal(LAST_LINE.test(text) ? 'backupDamaged' : 'backupCutOff');
  const list = (name) => {
    if (!Array.isArray(file[name])) throw new Refusal('backupDamaged');
    return file[name].map((item) => (Array.isArray(item) ? objects[item[0]] : item));
  };
  return { ...file, ...Object.fromEntries([...BACKED_UP, 'damaged'].map((n) => [n, list(n)])) };
}

/**
 * A parsed file as `{ materials, records }`, each `{ rows, damage }` with the rows by id, or a
 * refusal if any of it is wrong. `rules` are the storage's.
 */
export async function checkBackup(file, rules, onProgress) {
  const isCarried = (item) => rules.isDamage(item) && BACKED_UP.includes(item.collection);
  if (!rules.isVersion(file.version) || !file.damaged.every(isCarried)) {
    throw new Refusal('backupDamaged');
  }
  const backup = {};
  for (const name of BACKED_UP) {
    const readRow = rules.rowReader(name, file.version);
    const rows = new Map();
    function check(items) {
      for (const item of items) {
        const row = readRow(item);
        if (!row || rows.has(row.id)) throw new Refusal('backupDamaged');
        rows.set(row.id, row);
      }
    }
    await inTurns(inGroups(file[name], 100), check, name === 'records' ? onProgress : undefined);
    backup[name] = { rows, damage: file.damaged.filter(({ collection }) => collection === name) };
  }
  return backup;
}
