// Characters that draw nothing: controls, joiners, direction marks, fillers and selectors.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class -- each is meant alone
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]|[\udb40-\udb43][\udc00-\udfff]/g;

/** A text as it looks: without invisible characters, and with single spaces between its words. */
export const visibleText = (text) => text.replace(INVISIBLE, '').trim().replace(/\s+/g, ' ');

export const hasText = (text) => visibleText(text) !== '';
