// Roboto's widths as shares of the text size, on the wide side, so that nothing waits to be measured.

/** All ten digits are equally wide. */
export const DIGIT_WIDTH = 0.575;

const WIDTHS = {};
for (const [width, letters] of [
  [0.25, ' ,'],
  [0.28, '.:·il'],
  [0.36, 'ft'],
  [0.38, 'r²'],
  [0.52, 'csvxyz'],
  [0.545, 'aek'],
  [0.8, '%—'],
  [0.89, 'mwMW'],
]) {
  for (const letter of letters) WIDTHS[letter] = width;
}

const widthOf = (letter) =>
  WIDTHS[letter] ?? (letter >= 'A' && letter <= 'Z' ? 0.7 : letter < '\u2e80' ? DIGIT_WIDTH : 1);

export function textWidth(text) {
  let width = 0;
  for (let i = 0; i < text.length; i += 1) width += widthOf(text[i]);
  return width;
}

/** The widths above allow for bold letters. */
const REGULAR = 0.975;

/** How many lines a text of regular weight takes in this `width`. */
export function linesFor(text, fontSize, width) {
  const size = REGULAR * fontSize;
  if (textWidth(text) * size <= width) return 1;
  let [lines, used] = [1, 0];
  // A figure stays on one line with the word after it, which may be its unit.
  for (const word of text.split(/(?<!\d) /)) {
    if (used > 0 && used + textWidth(word) * size > width) [lines, used] = [lines + 1, 0];
    // A word that is longer than a line, as all of a Japanese name is, breaks where it has to.
    const breaks = Math.floor((textWidth(word) * size) / width);
    lines += breaks;
    used += textWidth(`${word} `) * size - breaks * width;
  }
  return lines;
}
