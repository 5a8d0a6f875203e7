// Keeps a user's text from running as a formula in a spreadsheet.

const SIGN = /[=+\-@＝＋－＠]/;

/** What a spreadsheet may skip before a sign: spaces, and control or invisible characters. */
const UNSEEN = '\\s\\0-\\x1f\\x7f-\\x9f\\u200b-\\u200f';
const STARTS_A_FORMULA = new RegExp(`^(?:[\\t\\r\\n]|[${UNSEEN}]*${SIGN.source})`);

// Opened with any separator but the comma, the file's quotes no longer hold. A cell can then start
// inside a text: after that separator, or after a line break.
const BREAK = ';|\\0-\\x1f';
const AFTER_A_BREAK = `[${BREAK}][${UNSEEN}"]*(?=${SIGN.source})`;
const AFTER_A_SPACE = ' "*(?==\\S)';

/** "- second coat" and "-5 °C": with no operator, call or link in it, a cell does nothing. */
const PLAIN_WORDS = `[+-][ \\d][^${BREAK}=+*^&<>(!"]*(?:$|[;\\t\\r\\n])`;

const INNER_FORMULA = new RegExp(`${AFTER_A_BREAK}(?!${PLAIN_WORDS})|${AFTER_A_SPACE}`, 'g');

/** The text, with an apostrophe wherever a formula could start. */
export function guardFormulas(text) {
  const inner = SIGN.test(text) ? text.replace(INNER_FORMULA, "$&'") : text;
  return STARTS_A_FORMULA.test(text) ? `'${inner}` : inner;
}
