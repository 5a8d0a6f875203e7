import { fold } from './fold';
import { isDigit, wordPattern } from './wordPattern';

/** In characters. An engine refuses a pattern that is made from thousands. */
export const MAX_SEARCH_LENGTH = 200;

export const isTooLong = (query) => Array.from(query).length > MAX_SEARCH_LENGTH;

const wordsOf = (query) =>
  fold(query)
    .split(' ')
    .map((word) => word.replace(/^-+|-+$/g, ''))
    .filter(Boolean);

/** Whether a query asks for anything. Spaces and punctuation alone do not. */
export const isSearch = (query) => isTooLong(query) || wordsOf(query).length > 0;

const isWordAndNumber = (word, number) => !/\d/.test(word) && isDigit(number[0]);

/** A pattern for two typed words, if they are a word and a number that stand so in `names`. */
function phraseIn(names, first, second) {
  if (!second || !(isWordAndNumber(first, second) || isWordAndNumber(second, first))) return null;
  // From the start of a word, or "lot 1" would be taken for a part of Plot 1.
  const phrase = wordPattern(first + second, { fromStart: true });
  return phrase.test(names) ? phrase : null;
}

/** "north/roof" is also two words, but "2.5" is one number. */
function wordTest(word, names) {
  const whole = wordPattern(word);
  const parts = word.split(/(?<!\d)-|-(?!\d)/);
  if (parts.length === 1) return (text) => whole.test(text);
  const hasParts = allOf(parts, names);
  return (text) => whole.test(text) || hasParts(text);
}

function allOf(words, names) {
  const tests = [];
  for (let index = 0; index < words.length; index += 1) {
    const phrase = phraseIn(names, words[index], words[index + 1]);
    tests.push(phrase ? (text) => phrase.test(text) : wordTest(words[index], names));
    if (phrase) index += 1;
  }
  return tests.length === 1 ? tests[0] : (text) => tests.every((test) => test(text));
}

/**
 * Returns a test for whether a folded text holds every word of `query`, in any order. A word and a
 * number that stand together in the folded `names` have to stand together in the text too. A query
 * that is too long finds nothing.
 */
export const searchFor = (query, names = '') =>
  isTooLong(query) ? () => false : allOf(wordsOf(query), names);
