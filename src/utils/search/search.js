// Letters whose accent or ligature Unicode does not split off.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter]);

/** Makes a search that ignores case, accents and spaces. Each row's text is folded only once. */
function searchIn(fields) {
  const keysByRow = new WeakMap();
  const keysByList = new WeakMap();

  function keyOf(row) {
    // No folded query holds a line break, so a match never spans two fields.
    const key = keysByRow.get(row) ?? fields.map((field) => fold(row[field])).join('\n');
    keysByRow.set(row, key);
    return key;
  }

  /** Does the folding ahead of the first keystroke. */
  function prepare(rows) {
    if (!keysByList.has(rows)) keysByList.set(rows, rows.map(keyOf));
    return keysByList.get(rows);
  }

  function find(rows, query) {
    const wanted = fold(query);
    if (wanted === '') return rows;
    const keys = prepare(rows);
    return rows.filter((_, i) => keys[i].includes(wanted));
  }

  return { prepare, find };
}

export const searchMaterials = searchIn(['name']);
export const searchRecords = searchIn(['projectName', 'colorCode']);
