import { Refusal } from '../Refusal';
import { inTurns } from '../work/inTurns';
import { BACKED_UP } from './backupFormat';
import { isDamage } from './damagedText';

/**
 * These ids stand for Custom in the calculator, so a material that has one gets another. It is
 * always the same one, so that a second restore finds the material again.
 */
const OTHER_IDS = new Map([
  ['custom', 'custom-restored'],
  ['', 'empty-restored'],
]);

const WITH_USABLE_IDS = {
  materials: (row) => (OTHER_IDS.has(row.id) ? { ...row, id: OTHER_IDS.get(row.id) } : row),
  records(row) {
    const materialId = OTHER_IDS.get(row.materialId);
    return materialId ? { ...row, materialId, inputs: { ...row.inputs, materialId } } : row;
  },
};

/**
 * Checks every row of a parsed file, and refuses the file if any is wrong. Resolves to
 * `{ materials, records }`, each `{ rows, damage }` with the rows by id.
 * `rowReader` is the storage's.
 */
export async function checkBackup(file, rowReader) {
  const isCarried = (item) => isDamage(item) && BACKED_UP.includes(item.collection);
  if (!Number.isInteger(file.version) || file.version < 1 || !file.damaged.every(isCarried)) {
    throw new Refusal('backupDamaged');
  }
  const backup = {};
  for (const name of BACKED_UP) {
    const readRow = rowReader(name, file.version);
    const rows = new Map();
    await inTurns(file[name], (item) => {
      const read = readRow(item);
      const row = read && WITH_USABLE_IDS[name](read);
      if (!row || rows.has(row.id)) throw new Refusal('backupDamaged');
      rows.set(row.id, row);
    });
    backup[name] = { rows, damage: file.damaged.filter(({ collection }) => collection === name) };
  }
  return backup;
}
