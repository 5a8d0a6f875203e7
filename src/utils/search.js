// Letters whose accent or ligature Unicode does not split off.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);

/**
 * Makes a search that ignores case, accents and spaces. `search(rows)` prepares a list and
 * returns a function from a query to the rows that match; each row is folded only once.
 */
function searchIn(fields) {
  const folded = new WeakMap();
  const keyOf = (row) => {
    // No folded query holds a line break, so a match never spans two fields.
    if (!folded.has(row)) folded.set(row, fields.map((field) => fold(row[field])).join('\n'));
    return folded.get(row);
  };
  return (rows) => {
    const keys = rows.map(keyOf);
    return (query) => {
      const wanted = fold(query);
      return wanted === '' ? rows : rows.filter((_, i) => keys[i].includes(wanted));
    };
  };
}

export const searchMaterials = searchIn(['name']);
export const searchRecords = searchIn(['projectName', 'colorCode']);
