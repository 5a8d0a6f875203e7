import { Platform } from 'react-native';

// Measures text from the bundled fonts. Lines break at spaces, and in a word only if they must.

const ANDROID = Platform.OS === 'android';

const memo = (work) => {
  const known = new Map();
  return (key) => known.get(key) ?? known.set(key, work(key)).get(key);
};

/** A font's measures, as shares of the text size. */
const fontOf = memo((family) => {
  if (family === 'MaterialDesignIcons') return { line: 1, padding: 0, widthOf: () => 1 };
  const font = globalThis.layoutTools.openFont(family);
  const line = (font.ascent - font.descent) / font.unitsPerEm;
  return {
    line,
    padding: font.bbox.height / font.unitsPerEm - line,
    // What Roboto lacks, such as Japanese, is drawn square by a font of the system's.
    widthOf: memo((letter) => {
      if (/\p{Cf}/u.test(letter)) return 0;
      const glyph = font.glyphForCodePoint(letter.codePointAt(0));
      return glyph.id === 0 ? 1 : glyph.advanceWidth / font.unitsPerEm;
    }),
  };
});

/** Words, each with the space or line break after it. `runs` are `{ text, style, scale }`. */
function wordsOf(runs) {
  const words = [{ text: '', widths: [], space: 0 }];
  for (const { text, style, scale } of runs) {
    const { widthOf } = fontOf(style.fontFamily);
    for (const letter of text) {
      const word = words.at(-1);
      const width = widthOf(letter) * style.fontSize * scale + (style.letterSpacing ?? 0);
      if (letter === '\n') word.endsLine = true;
      else if (letter === ' ') word.space = width;
      else {
        word.text += letter;
        word.widths.push(width);
      }
      if (/[ \n]/.test(letter)) words.push({ text: '', widths: [], space: 0 });
    }
  }
  return words;
}

function heightOf({ style, scale }, lines) {
  if (style.lineHeight) return lines * style.lineHeight * scale;
  const { line, padding } = fontOf(style.fontFamily);
  // Android leaves room above and below for the font's tallest letters.
  const padded = ANDROID && style.includeFontPadding !== false;
  return (lines * line + (padded ? padding : 0)) * style.fontSize * scale;
}

function wrap(runs, words, maxWidth) {
  const tooWide = (width) => width > maxWidth + 0.5;
  const broken = [];
  let lines = 1;
  let widest = 0;
  let x = 0;
  function newLine() {
    lines += 1;
    x = 0;
  }
  for (const { text, widths, space, endsLine } of words) {
    const whole = widths.reduce((sum, width) => sum + width, 0);
    if (tooWide(whole)) broken.push(text);
    if (x > 0 && whole > 0 && tooWide(x + whole)) newLine();
    for (const width of widths) {
      if (x > 0 && tooWide(x + width)) newLine();
      x += width;
      widest = Math.max(widest, x);
    }
    if (endsLine) newLine();
    else x += space;
  }
  const height = Math.max(...runs.map((run) => heightOf(run, lines)));
  return { width: Math.min(maxWidth, widest), height, broken };
}

/** From a width to `{ width, height, broken }`, where `broken` are words too long for a line. */
export function measurerOf(runs) {
  const words = wordsOf(runs);
  return memo((maxWidth) => wrap(runs, words, maxWidth));
}
