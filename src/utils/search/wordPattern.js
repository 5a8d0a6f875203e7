// A typed word becomes a pattern over folded text. It needs no escaping, as folding has
// taken out every character that is special in a pattern.

export const isDigit = (letter) => letter >= '0' && letter <= '9';
const areDigits = (a, b) => isDigit(a) && isDigit(b);
const isLatin = (letter) => (letter >= 'a' && letter <= 'z') || letter === 'E';

const HIRAGANA_TO_KATAKANA = 0x60;

function eitherKana(letter) {
  const code = letter.charCodeAt(0);
  const hiragana = code > 0x30a0 ? code - HIRAGANA_TO_KATAKANA : code;
  if (hiragana < 0x3041 || hiragana > 0x3096) return letter;
  return `[${String.fromCharCode(hiragana, hiragana + HIRAGANA_TO_KATAKANA)}]`;
}

/** All but the first letter, each after the gap that it may follow. */
function restOf(letters, mayCrossSpace) {
  function after(previous, letter) {
    if (letter === 'E') return '[eE]?';
    const umlaut = 'aou'.includes(previous) ? 'E?' : '';
    if (letter === '-') return umlaut;
    const gap = mayCrossSpace(previous, letter) ? '[ -]?' : '-?';
    return umlaut + gap + (letter === 'e' ? '[eE]' : eitherKana(letter));
  }
  return letters
    .slice(1)
    .map((letter, index) => after(letters[index], letter))
    .join('');
}

const STARTS_WITH_TWO_LETTERS = /^.E?-?[^\dE-]/;

/**
 * "ral7035" finds "RAL 7035" and "topcoat" "Top coat". But "12" does not find "1 2nd coat", nor
 * "hero" "the roof". A number or a single letter has to start a word or a number; other words
 * have to only if `fromStart`.
 */
export function wordPattern(word, { fromStart = !STARTS_WITH_TWO_LETTERS.test(word) } = {}) {
  const letters = Array.from(word);
  const [first] = letters;
  const spaced = restOf(letters, (a, b) => !areDigits(a, b));
  // Looking behind only after the first letter lets the engine skip ahead to that.
  if (isDigit(first)) return new RegExp(`${first}(?<!\\d.)${spaced}`);
  if (!isLatin(first)) return new RegExp(eitherKana(first) + spaced);
  const atStart = `(?<![a-zE].)${spaced}`;
  if (fromStart) return new RegExp(first + atStart);
  const unspaced = restOf(letters, (a, b) => !areDigits(a, b) && !(isLatin(a) && isLatin(b)));
  return new RegExp(`${first}(?:${unspaced}|${atStart})`);
}
