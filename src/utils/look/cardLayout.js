import { textWidth } from './textWidth';
import { space } from './theme';

// Sizes the result card by arithmetic. Its heights follow from the recipe and the screen alone, so
// that typing an amount never moves the form: a longer amount is only set smaller.

const SIZES = {
  roomy: { amount: 32, label: 18, row: 40, quietRow: 24 },
  tight: { amount: 26, label: 16, row: 33, quietRow: 20 },
  compact: { amount: 18, label: 14, row: 22, quietRow: 17 },
};

export const SWATCH_WIDTH = 6;
export const PILL_PADDING = 6;
export const ASIDE_SIZE = 12;
export const QUIET_SIZE = 14;

const SMALLEST = 14;
const LINE = 1.2;
/** What the card is laid out for. */
const USUAL_AMOUNT = textWidth('000.00');
const USUAL_SIDE = textWidth('0000.00');
const LONGEST_HEADING = textWidth('Scale reads') * ASIDE_SIZE;

const sideSizeFor = (amountSize) => Math.round(amountSize * (amountSize < 24 ? 0.78 : 0.65));

/**
 * What does not depend on the amounts. `rows` hold each one's `label`, and whether it is `quiet`
 * or the `total`. A row is `stacked`, with its amount under its label, if the two cannot share a line.
 */
export function shapeCard({ rows, unit, width, density, fontScale }) {
  const sizes = SIZES[density];
  const unitSize = QUIET_SIZE * fontScale;
  const unitWidth = textWidth(` ${unit}`) * unitSize;
  // Any smaller, and an amount would no longer stand out from its label.
  const legible = Math.floor(sizes.label * fontScale + 1);
  // The amounts start large, so they grow half as fast as other text.
  const largest = Math.floor(Math.max((sizes.amount * (fontScale + 1)) / 2, 1.25 * legible - 1));

  const shaped = rows.map(({ label, quiet, total }) => {
    const size = quiet || label.length > 9 ? Math.max(QUIET_SIZE, sizes.label - (quiet ? 4 : 2)) : sizes.label;
    const labelSize = size * fontScale;
    const indent = space.xs + (total ? 0 : SWATCH_WIDTH + space.s);
    const labelWidth = textWidth(label) * labelSize;
    const room = width - indent - labelWidth - unitWidth;
    const stacked = !quiet && (room < USUAL_AMOUNT * legible || label.length > 16);
    const height = stacked ? LINE * largest : sizes[quiet ? 'quietRow' : 'row'] * fontScale;
    return { label, labelSize, labelWidth, indent, room, stacked, quiet, height: Math.ceil(height) };
  });

  const sideRoom = Math.max(USUAL_SIDE * sideSizeFor(legible), LONGEST_HEADING * fontScale);
  const fitsSide = shaped.every(
    ({ room, stacked, quiet }) => stacked || quiet || room - sideRoom - space.s >= USUAL_AMOUNT * legible,
  );
  const besideOrBelow = fitsSide ? 'beside' : density === 'compact' ? 'hidden' : 'below';
  return {
    rows: shaped,
    sidePlace: besideOrBelow,
    asideInline: density === 'compact',
    width,
    fontScale,
    unitSize,
    unitWidth,
    legible,
    largest,
  };
}

/**
 * The largest text sizes at which each row's `rounded`, `finer`, `aside` and `side` texts fit the
 * shape. For amounts too long to leave it room, the side column gives up its place.
 */
export function fitCard(shape, texts) {
  const { width, fontScale, unitWidth, legible, largest } = shape;

  function sizeWithin(sideWidth) {
    const sizes = shape.rows.map(({ indent, labelWidth, stacked, quiet }, i) => {
      if (quiet) return largest;
      const { rounded, finer, aside } = texts[i];
      const asideWidth = aside ? textWidth(` ${aside}`) * ASIDE_SIZE * fontScale : 0;
      const words = shape.asideInline ? labelWidth + asideWidth : Math.max(labelWidth, asideWidth);
      const room = width - sideWidth - (stacked ? 0 : indent + words);
      return finer ? (room - 2 * PILL_PADDING) / textWidth(finer) : (room - unitWidth) / textWidth(rounded);
    });
    return Math.floor(Math.min(...sizes));
  }

  const longestSide = Math.max(USUAL_SIDE, ...texts.map(({ side }) => textWidth(side)));
  for (let size = largest; shape.sidePlace === 'beside' && size >= legible; size -= 1) {
    const sideSize = sideSizeFor(size);
    const sideWidth = space.s + Math.ceil(Math.max(longestSide * sideSize, LONGEST_HEADING * fontScale));
    if (sizeWithin(sideWidth) >= size) return { amountSize: size, sideSize, sideWidth };
  }
  const amountSize = Math.max(SMALLEST, Math.min(largest, sizeWithin(0)));
  return { amountSize, sideSize: Math.min(sideSizeFor(largest), amountSize), sideWidth: 0 };
}
