/** Undefined for what is not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A string that is cut off ends with its line. */
const STRING_OR_PUNCTUATION = /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?|[[\]{},]/g;

/** Each string, bracket and comma of a JSON text, with where it ends and the depth after it. */
export function* jsonTokens(text) {
  let depth = 0;
  for (const { 0: token, index } of text.matchAll(STRING_OR_PUNCTUATION)) {
    if (token === '[' || token === '{') depth += 1;
    if (token === ']' || token === '}') depth -= 1;
    yield { token, depth, end: index + token.length };
  }
}
