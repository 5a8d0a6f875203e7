import { fold } from './fold';

// A typed word becomes a pattern over folded text. Folding leaves no sign that a pattern reads.

const isDigit = (letter) => letter >= '0' && letter <= '9';
const areDigits = (a, b) => isDigit(a) && isDigit(b);
const isLatin = (letter) => letter >= 'a' && letter <= 'z';

const HIRAGANA_TO_KATAKANA = 0x60;

function eitherKana(letter) {
  const code = letter.charCodeAt(0);
  const hiragana = code > 0x30a0 ? code - HIRAGANA_TO_KATAKANA : code;
  if (hiragana < 0x3041 || hiragana > 0x3096) return letter;
  return `[${String.fromCharCode(hiragana, hiragana + HIRAGANA_TO_KATAKANA)}]`;
}

/** All but the first letter, each after the gap that it may follow. */
const restOf = (letters, mayCrossSpace) =>
  letters
    .map((letter, i) => {
      if (i === 0 || letter === '-') return '';
      return (mayCrossSpace(letters[i - 1], letter) ? '[ -]?' : '-?') + eitherKana(letter);
    })
    .join('');

/**
 * "ral7035" finds "RAL 7035" and "topcoat" "Top coat". But "12" does not find "1 2nd coat", nor
 * "hero" "the roof". A number or a single letter has to start a word or a number.
 */
function patternFor(word) {
  const letters = Array.from(word);
  const [first] = letters;
  const spaced = restOf(letters, (a, b) => !areDigits(a, b));
  // Looking behind only after the first letter lets the engine skip ahead to that.
  if (isDigit(first)) return new RegExp(`${first}(?<!\\d.)${spaced}`);
  if (!isLatin(first)) return new RegExp(eitherKana(first) + spaced);
  const fromStart = `(?<![a-z].)${spaced}`;
  if (!/^.-?[^\d-]/.test(word)) return new RegExp(first + fromStart);
  const unspaced = restOf(letters, (a, b) => !areDigits(a, b) && !(isLatin(a) && isLatin(b)));
  return new RegExp(`${first}(?:${unspaced}|${fromStart})`);
}

/** "north/roof" is also two words, but "2.5" is one number. */
function testFor(word) {
  const whole = patternFor(word);
  const parts = word.split(/(?<!\d)-|-(?!\d)/).map(patternFor);
  if (parts.length === 1) return (text) => whole.test(text);
  return (text) => whole.test(text) || parts.every((part) => part.test(text));
}

export const wordsOf = (query) =>
  fold(query)
    .split(' ')
    .map((word) => word.replace(/^-+|-+$/g, ''))
    .filter(Boolean);

/** Returns a test for whether a folded text holds every word of `query`, in any order. */
export function searchFor(query) {
  const tests = wordsOf(query).map(testFor);
  return tests.length === 1 ? tests[0] : (text) => tests.every((test) => test(text));
}

/** Several folded texts as one. No word is found across two of them. */
export const together = (...texts) => texts.join('\n');
