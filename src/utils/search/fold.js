import { visibleText } from '../words/invisible';

const ASCII = /^[\s -~]*$/;

// Removed first, as Unicode would spell "™" out as "TM", and "´" as a space with an accent.
const SIGNS = /[®™©℠´]/g;

// Accents, Hebrew and Arabic vowel signs, Arabic's stretching stroke, and curly apostrophes.
// eslint-disable-next-line no-misleading-character-class -- each is meant alone
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670‘’ʼ]/g;

// Letters whose accent or ligature Unicode does not split off.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'oE', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

// The punctuation of ASCII, Latin-1, Arabic, Chinese and Japanese, Unicode's general block, and "−".
const PUNCTUATION = /[!-/:-@[-`{-~¡-¿×÷\u05be،؛؟٫٬۔\u2010-\u205e\u2212、。\u3008-\u301f・]+/g;

const plainLetters = (text) =>
  visibleText(text.replace(SIGNS, ''))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/([aou])\u0308/g, '$1E')
    .replace(ACCENTS, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16);

/**
 * A text as the search sees it: plain small letters, with " " between words and "-" for
 * punctuation inside one. "O’Neill, Sikafloor®-264" becomes "oneill sikafloor-264".
 * A capital E is an e that may be left out: "Müller", "muEller", is written Mueller or Muller.
 */
export function fold(text) {
  // On Android `normalize` is a call into Java, and does nothing for ASCII.
  const letters = ASCII.test(text) ? text.toLowerCase() : plainLetters(text);
  return letters
    .replace(/['`]/g, '')
    .replace(PUNCTUATION, '-')
    .replace(/-\s[\s-]*|\s[\s-]+|[^\S ]/g, ' ');
}

/** The length of a folded text without what a search may leave out. */
export const letterCount = (text) => text.replace(/[ E-]/g, '').length;

/** Several folded texts as one. No word is found across two of them. */
export const joinFolded = (texts) => texts.join('\n');
