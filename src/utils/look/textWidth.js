// Roboto's widths as shares of the text size, on the wide side, so that nothing waits to be measured.

/** All ten digits are equally wide. */
export const DIGIT_WIDTH = 0.575;

const WIDTHS = {};
for (const [letters, width] of Object.entries({
  ' .,il': 0.28,
  ftr: 0.37,
  mwMW: 0.89,
  '%': 0.75,
  '—': 0.8,
})) {
  for (const letter of letters) WIDTHS[letter] = width;
}

const widthOf = (letter) =>
  WIDTHS[letter] ?? (letter >= 'A' && letter <= 'Z' ? 0.7 : letter < '\u2e80' ? DIGIT_WIDTH : 1);

export function textWidth(text) {
  let width = 0;
  for (let i = 0; i < text.length; i += 1) width += widthOf(text[i]);
  return width;
}
