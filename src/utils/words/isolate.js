const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069]/;

/**
 * A user's words, safe to set among figures. Left bare, an Arabic name before "4 : 1" turns it
 * into "1 : 4". The outer marks keep the whole line left to right.
 */
export const isolate = (text) =>
  RIGHT_TO_LEFT.test(text)
    ? `\u200e\u2068${text.replace(/[\u2066-\u2069]/g, '')}\u2069\u200e`
    : text;
