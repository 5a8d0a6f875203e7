import { DIGIT_WIDTH, space, textSizes } from './theme';

// Sizes the result card by arithmetic, so that a keystroke never waits for text to be measured.

const SIZES = {
  roomy: { amount: 30, label: 18, row: 40 },
  tight: { amount: 25, label: 16, row: 32 },
  compact: { amount: 22, label: 14, row: 28 },
};

/** Any smaller, and an amount would no longer stand out from its label. */
const SMALLEST_IN_LINE = 17;
/** The side column gives up its place before an amount is set smaller than this. */
const SMALLEST_BESIDE_SIDE = 21;
const SMALLEST = 14;

/** A longer label, which is an additive's name, is set small and rules out two columns. */
export const SHORT_LABEL = 9;

export const PILL_PADDING = space.s;
export const SIDE_SIZE = 15;
export const SWATCH_WIDTH = 6;

// A mark or a space is half as wide as a digit, and the "m" of "ml" half as wide again.
const WIDTH_IN_DIGITS = { '.': 0.5, ',': 0.5, ' ': 0.5, l: 0.5, m: 1.5 };

function widthOf(text) {
  let digits = 0;
  for (let i = 0; i < text.length; i += 1) digits += WIDTH_IN_DIGITS[text[i]] ?? 1;
  return digits * DIGIT_WIDTH;
}

/**
 * `rows` hold each amount's `label`, `rounded`, `finer` and `side` texts. Returns the text sizes,
 * the number of `columns`, and the `sidePlace`: 'beside', 'below' or 'hidden'.
 */
export function fitCard({ rows, unit, width, density, fontScale }) {
  const sizes = SIZES[density];
  const unitWidth = space.xs + widthOf(unit) * textSizes.small * fontScale;
  const labelWidth = ({ rounded, finer }) =>
    SWATCH_WIDTH +
    2 * space.s +
    fontScale * Math.max(4.2 * sizes.label, finer ? widthOf(`≈ ${rounded} ${unit}`) * 13 : 0);

  const sizeWithin = (roomFor) =>
    Math.floor(
      Math.min(
        sizes.amount * fontScale,
        ...rows.map((row) =>
          row.finer
            ? (roomFor(row) - 2 * PILL_PADDING) / widthOf(row.finer)
            : (roomFor(row) - unitWidth) / widthOf(row.rounded),
        ),
      ),
    );
  const besideLabels = (room) => sizeWithin((row) => room - labelWidth(row));
  const isLegible = (size) => size >= SMALLEST_IN_LINE * fontScale;
  const layout = (amountSize, sidePlace, more) => ({
    amountSize,
    labelSize: sizes.label,
    rowHeight: sizes.row,
    columns: 1,
    sidePlace,
    nameWidth: labelWidth({}),
    sideWidth: 0,
    ...more,
  });

  if (density === 'compact') {
    const inGrid = besideLabels((width - space.m) / 2);
    if (isLegible(inGrid) && rows.every(({ label }) => label.length <= SHORT_LABEL)) {
      return layout(inGrid, 'hidden', { columns: 2 });
    }
    // One column must still leave room for a field above the keyboard.
    const inColumn = Math.min(besideLabels(width), 20 * fontScale);
    if (isLegible(inColumn)) return layout(inColumn, 'hidden', { rowHeight: 24 });
  } else if (rows[0].side !== undefined) {
    const longest = Math.max(widthOf('0000.00'), ...rows.map(({ side }) => widthOf(side)));
    const sideWidth = Math.ceil(space.m + longest * SIDE_SIZE * fontScale);
    const size = besideLabels(width - sideWidth);
    if (size >= SMALLEST_BESIDE_SIDE * fontScale) return layout(size, 'beside', { sideWidth });
  }

  // An amount that cannot share its label's line wraps to a line of its own.
  const size = besideLabels(width);
  return layout(
    isLegible(size)
      ? size
      : Math.max(
          SMALLEST,
          sizeWithin(() => width),
        ),
    density === 'compact' ? 'hidden' : 'below',
  );
}
