import { DIGIT_WIDTH, textWidth } from './textWidth';
import { space } from './theme';

// Sizes the result card by arithmetic. Its heights follow from the recipe and the screen alone, so
// that typing an amount never moves the form: a longer amount is only set smaller.

const SIZES = {
  roomy: { amount: 32, label: 18, row: 40, quietRow: 24 },
  tight: { amount: 26, label: 16, row: 33, quietRow: 20 },
  compact: { amount: 18, label: 14, quietRow: 17 },
};

export const SWATCH_WIDTH = 6;
export const PILL_PADDING = 6;
export const ASIDE_SIZE = 12;
/** A longer label is set smaller. */
export const SHORT_LABEL = 9;

const LONG_LABEL = 16;
const QUIET_SIZE = 14;
const SMALLEST = 14;
const LINE = 1.2;
/** What the card is laid out for. */
const USUAL_AMOUNT = textWidth('000.00');
const USUAL_SIDE = textWidth('0000.00');
const LONGEST_HEADING = textWidth('Scale reads') * ASIDE_SIZE;

const sideSizeFor = (amountSize) => Math.round(amountSize * (amountSize < 24 ? 0.78 : 0.65));

/** Any larger and the longest status would take a second line. */
const headingScaleFor = (fontScale) => Math.min(fontScale, 1.5);

const sideWidthFor = (longest, size, fontScale) =>
  space.s + Math.ceil(Math.max(longest * size, LONGEST_HEADING * headingScaleFor(fontScale)));

function labelSizeFor({ label, quiet }, usual) {
  if (quiet) return QUIET_SIZE;
  return label.length > SHORT_LABEL ? Math.max(QUIET_SIZE, usual - 2) : usual;
}

/**
 * What does not depend on the amounts. `rows` hold each one's `label`, and whether it is `quiet` or
 * the `total`. A row is `stacked`, with its amount under its label, if the two cannot share a line.
 * The side column is 'beside', 'below' or 'hidden', and a row's aside 'under', 'inline' or 'below'.
 */
export function shapeCard({ rows, unit, width, density, fontScale }) {
  const sizes = SIZES[density];
  const unitSize = QUIET_SIZE * fontScale;
  const unitWidth = textWidth(` ${unit}`) * unitSize;
  // Any smaller, and an amount would no longer stand out from its label.
  const legible = Math.floor(sizes.label * fontScale + 1);
  // The amounts start large, so they grow half as fast as other text.
  const largest = Math.floor(Math.max((sizes.amount * (fontScale + 1)) / 2, 1.25 * legible - 1));

  const measured = rows.map((row) => {
    const labelSize = labelSizeFor(row, sizes.label) * fontScale;
    const labelWidth = textWidth(row.label) * labelSize;
    const indent = space.xs + (row.total ? 0 : SWATCH_WIDTH + space.s);
    const spare = width - indent - labelWidth - unitWidth - USUAL_AMOUNT * legible;
    const stacked = !row.quiet && (spare < -DIGIT_WIDTH * legible || row.label.length > LONG_LABEL);
    return { ...row, labelSize, labelWidth, indent, spare, stacked };
  });

  const sideWidth = sideWidthFor(USUAL_SIDE, sideSizeFor(legible), fontScale);
  const beside = measured.every(
    ({ spare, stacked, quiet }) => stacked || quiet || spare >= sideWidth,
  );
  const compact = density === 'compact';
  const asidePlace = compact ? 'inline' : beside ? 'under' : 'below';
  const heightOf = ({ quiet, stacked }) => {
    if (quiet) return sizes.quietRow * fontScale;
    return asidePlace === 'under' && !stacked ? sizes.row * fontScale : LINE * largest;
  };

  return {
    rows: measured.map((row) => ({ ...row, height: Math.ceil(heightOf(row)) })),
    sidePlace: beside ? 'beside' : compact ? 'hidden' : 'below',
    asidePlace,
    headingScale: headingScaleFor(fontScale),
    statusSize: compact ? ASIDE_SIZE : QUIET_SIZE,
    width,
    fontScale,
    unitSize,
    unitWidth,
    legible,
    largest,
  };
}

/** The largest size at which a row's leading figure fits beside a side column of this width. */
function roomIn(shape, { indent, labelWidth }, { rounded, finer, aside }, sideWidth, stacked) {
  const asideWidth = aside ? textWidth(` ${aside}`) * ASIDE_SIZE * shape.fontScale : 0;
  const words = {
    inline: labelWidth + asideWidth,
    under: Math.max(labelWidth, asideWidth),
    below: labelWidth,
  };
  const room = shape.width - sideWidth - (stacked ? 0 : indent + words[shape.asidePlace]);
  return Math.floor(
    finer
      ? (room - 2 * PILL_PADDING) / textWidth(finer)
      : (room - shape.unitWidth) / textWidth(rounded),
  );
}

/**
 * The largest text sizes at which each row's `rounded`, `finer`, `aside` and `side` texts fit the
 * shape. For amounts too long to leave it room, the side column gives up its place, and a
 * row that still has none is `stacked`.
 */
export function fitCard(shape, texts) {
  const { rows, fontScale, legible, largest } = shape;

  // A long finer figure is set smaller on its own, so that the other amounts stay large.
  function sizesWithin(sideWidth, most, stacked) {
    const sizes = { amountSize: most, finerSize: most, sideWidth, stacked };
    rows.forEach((row, i) => {
      const which = texts[i].finer ? 'finerSize' : 'amountSize';
      if (!row.quiet)
        sizes[which] = Math.min(sizes[which], roomIn(shape, row, texts[i], sideWidth, stacked[i]));
    });
    return sizes;
  }

  const usual = rows.map(({ stacked }) => stacked);
  const longestSide = Math.max(USUAL_SIDE, ...texts.map(({ side }) => textWidth(side)));
  for (let size = largest; shape.sidePlace === 'beside' && size >= legible; size -= 1) {
    const sideSize = sideSizeFor(size);
    const sideWidth = sideWidthFor(longestSide, sideSize, fontScale);
    const sizes = sizesWithin(sideWidth, size, usual);
    if (sizes.amountSize === size && sizes.finerSize >= Math.max(legible, sideSize + 1)) {
      return { ...sizes, sideSize };
    }
  }
  const stacked = rows.map((row, i) => row.stacked || roomIn(shape, row, texts[i], 0) < SMALLEST);
  return { ...sizesWithin(0, largest, stacked), sideSize: 0 };
}
