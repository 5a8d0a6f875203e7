import fc from 'fast-check';
import { fold, joinFolded } from '../../src/utils/search/fold';
import { MAX_SEARCH_LENGTH, searchFor } from '../../src/utils/search/search';

const finds = (stored, typed) => searchFor(typed)(fold(stored));

/** By kind: a stored text, what finds it, and what must not. */
const KINDS = {
  'words in any order': [
    ['North warehouse roof', ['roof north', 'north/roof', ' roof,  NORTH ', ''], ['north floor']],
    ['Sikafloor®-264 N', ['floor', 'sika floor'], ['floors']],
  ],
  'case and accents': [
    ['Époxy façade', ['EPOXY FACADE', 'e\u0301poxy'], []],
    ['Łódź Straße', ['lodz strasse'], []],
    ['Грунт ЁЛКА', ['грунт елка'], ['грунты']],
    ['طلاء إيبوكسي', ['ايبوكسي', 'طـلاء'], ['دهان']],
  ],
  'an umlaut is its vowel with or without an e': [
    ['Müller', ['mueller', 'muller', 'MÜLLER', 'mu\u0308ller', 'mü', 'mue'], ['mualler', 'l']],
    ['Mueller', ['Müller', 'mueller'], []],
    ['Muller', ['Müller'], ['mueller']],
    ['Öl-Bär, Søren', ['oelbaer', 'olbar', 'oel-baer', 'soeren', 'soren', 'ö'], ['ä', 'e']],
    ['Menü 1', ['menue1', 'menu-1', 'menu1'], []],
    ['Blush roof', [], ['blue', 'roe']],
  ],
  'punctuation and signs': [
    ['Sikafloor®-264 N', ['sikafloor 264', 'sikafloor264', 'Sikafloor®-264', 'floor-264'], []],
    ['Amercoat™ 450H', ['Amercoat 450', 'amercoat450h'], ['tm']],
    ['O’Neill garage', ["O'Neill", 'oneill', 'o neill', 'O´Neill'], []],
    ['Kings road', ["King's"], []],
    ['Lot 24-0117', ['240117', '24-0117', '24/0117', '0117'], ['117', '0117-24']],
    ['Primer (copy)', ['(copy', '.*', '\\'], ['[a-z]+']],
    ['Pri\u00admer\u200b 2', ['primer 2'], []],
  ],
  spaces: [
    ['RAL 7035', ['ral7035', 'ral 70', 'ＲＡＬ　７０', '٧٠٣٥'], []],
    ['RAL7035', ['ral 7035'], ['035']],
    ['Top coat', ['topcoat'], []],
    ['The roof', [], ['hero']],
    ['Plot 1 2nd coat', ['plot 2'], ['plot 12']],
  ],
  kana: [
    ['防水ウレタン 中塗り', ['うれたん', 'ｳﾚﾀﾝ', '中塗リ', 'ウレタン中塗', '水'], ['上塗り']],
    ['ぷらいまー', ['プライマー'], ['ブライマー']],
  ],
  'a number or a single letter starts a word or a number': [
    ['Plot 21', ['plot 2', 'plot21'], ['plot 1', 'plot1']],
    ['Warehouse B', ['warehouse b', 'w'], ['warehouse a', 'h']],
    ['Club 2', ['c 2'], ['b2', 'b']],
    ['12K clear', ['12k', 'k'], ['2k']],
    ['倉庫B棟', ['b'], []],
  ],
};

describe.each(Object.entries(KINDS))('%s', (_, cases) => {
  test.each(cases)('%j', (stored, found, missed) => {
    expect([...found, ...missed].filter((typed) => finds(stored, typed))).toEqual(found);
  });
});

test('each word may be in another field, but none is found across two', () => {
  const text = joinFolded(['North roof', 'RAL 7035'].map(fold));
  expect(['7035 north', 'roofral'].map((typed) => searchFor(typed)(text))).toEqual([true, false]);
});

describe('a word and a number that stand together in a name are a phrase', () => {
  const RECORDS = [
    ['Plot 1', ''],
    ['Plot 12', ''],
    ['Plot 7', '14 °C'],
    ['Plot 21', 'RAL 1015'],
    ['Hall', 'As on plot 1. Lot no. 17'],
    ['3 High St', ''],
    ['9 High St', '3 coats'],
  ];
  const names = joinFolded(RECORDS.map(([name]) => fold(name)));

  test.each([
    ['plot 1', ['Plot 1', 'Plot 12', 'Hall']],
    ['PLOT-1', ['Plot 1', 'Plot 12', 'Hall']],
    ['plot #1', ['Plot 1', 'Plot 12', 'Hall']],
    ['hall plot 1', ['Hall']],
    ['plot 7 14', ['Plot 7']],
    ['3 high', ['3 High St']],
    // These stand in no name.
    ['plot 1015', ['Plot 21']],
    ['high 3', ['3 High St', '9 High St']],
    ['lot 17', ['Hall']],
    ['lot 14', ['Plot 7']],
    ['lot 1 ral', ['Plot 21']],
  ])('%s', (typed, expected) => {
    const found = RECORDS.filter((texts) => searchFor(typed, names)(joinFolded(texts.map(fold))));
    expect(found.map(([name]) => name)).toEqual(expected);
  });
});

test.each(['a', 'ü', 'a1', 'a-', '㌖', 'ﷺ', '🎨'])(
  'the longest search for %s is made, and a longer one finds nothing',
  (letters) => {
    const text = Array.from(letters.repeat(6000));
    const findsItself = (length) => finds(text.join(''), text.slice(0, length).join(''));
    expect([MAX_SEARCH_LENGTH, MAX_SEARCH_LENGTH + 1, 6000].map(findsItself)).toEqual([
      true,
      false,
      false,
    ]);
  },
);

test('any text finds itself, whatever signs it holds', () => {
  const signs = fc.string({ unit: fc.constantFrom(...'aB12 -.()[]\\^$*’™éüøア倉\n🎨') });
  const anyText = fc.oneof(signs, fc.string({ unit: 'binary' }));
  fc.assert(fc.property(anyText, (text) => finds(text, text)));
});

test('ASCII is never normalised, as that is slow on Android', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  expect(fold('Plot 1,\nRAL-7035')).toBe('plot 1 ral-7035');
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});
