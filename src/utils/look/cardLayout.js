import { textWidth } from './textWidth';
import { LINE, space, textSizes } from './theme';

// Sizes the five amounts by arithmetic. Heights follow from the recipe and the screen alone, so
// that typing an amount never moves the form: a longer amount is only set smaller.

export const DOT_SIZE = 10;
/** From the page's edge to the card's text: a margin, a border and a padding. */
export const CARD_INSET = space.m + 1 + space.m;
/** A finer figure's unit, as a share of the figure's size. */
export const FINER_UNIT = 0.7;

const SIDE_FIGURE = 0.62;
const LABEL_INDENT = DOT_SIZE + space.s;
const USUAL_LABEL = textWidth('Hardener');
const USUAL_FIGURE = textWidth('000.00');
const USUAL_HEADING = textWidth('Scale reads');
/** Headings and units stop growing here, and leave the width to the figures. */
const MAX_NOTE_SCALE = 1.5;

/** The figures start large, so they grow half as fast as other text. */
export const slowScale = (fontScale) => (fontScale + 1) / 2;

/** The card's text sizes that depend only on the user's text size. */
export function cardSizes(fontScale) {
  const noteScale = Math.min(fontScale, MAX_NOTE_SCALE);
  const label = textSizes.small * fontScale;
  return {
    label,
    note: textSizes.note * noteScale,
    unit: textSizes.small * noteScale,
    leastFigure: Math.round(label + space.xs),
    largestFigure: Math.round(textSizes.figure * slowScale(fontScale)),
  };
}

/** Whether a label, a figure and the side column are too wide for one line of this page. */
function isNarrow(pageWidth, { label, note, unit, leastFigure }) {
  const words = LABEL_INDENT + USUAL_LABEL * label + textWidth(' kg') * unit;
  const line = words + USUAL_FIGURE * leastFigure + space.l + USUAL_HEADING * note;
  return line > pageWidth - 2 * CARD_INSET;
}

/** The least height of a row: on `oneLine`, and as it would `wish` to be on a page this wide. */
export function leastRow(pageWidth, fontScale) {
  const sizes = cardSizes(fontScale);
  const oneLine = Math.floor(LINE * sizes.leastFigure);
  return { oneLine, wish: oneLine + (isNarrow(pageWidth, sizes) ? LINE * sizes.label : 0) };
}

/**
 * What does not depend on the amounts. Each of `rows` has a `label`, a `shortLabel`, and whether it
 * is `quiet` or the `total`. A `stacked` row has its label on a line of its own: for a long name,
 * or for large text where the `height` of all the rows allows it.
 */
export function shapeCard({ rows, unit, pageWidth, height, compact, fontScale }) {
  const sizes = cardSizes(fontScale);
  const width = pageWidth - 2 * CARD_INSET;
  const least = leastRow(pageWidth, fontScale);
  const quietHeight = Math.ceil(LINE * sizes.unit) + (compact ? 0 : space.xs);
  const loud = rows.filter(({ quiet }) => !quiet).length;
  const share = (height - (rows.length - loud) * quietHeight) / loud;
  const stacksAll = least.wish > least.oneLine && share >= least.wish;

  const room = share - (stacksAll ? LINE * sizes.label : 0);
  const largestRow = LINE * sizes.largestFigure + 2;
  const rowHeight = Math.floor(Math.max(least.oneLine, Math.min(room, largestRow)));
  const figure = Math.min(sizes.largestFigure, Math.round(rowHeight / LINE));
  const labelSize = Math.max(sizes.label, Math.min(textSizes.strong, Math.round(figure / 1.5)));

  function shapeRow({ label: wholeLabel, shortLabel, quiet, total }) {
    const size = quiet ? sizes.unit : total ? Math.max(sizes.label, labelSize - 2) : labelSize;
    const isLong = textWidth(wholeLabel) > Math.max(USUAL_LABEL, width / 3 / size);
    const shortens = isLong && (quiet || total || compact);
    const label = shortens ? shortLabel : wholeLabel;
    return {
      label,
      labelSize: size,
      labelWidth: textWidth(label) * size,
      indent: total ? 0 : LABEL_INDENT,
      stacked: !quiet && (stacksAll || (isLong && !shortens)),
      height: quiet ? quietHeight : rowHeight,
      quiet,
      total,
    };
  }

  return {
    ...sizes,
    rows: rows.map(shapeRow),
    width,
    figure,
    unitWidth: space.xs + Math.ceil(textWidth(unit) * sizes.unit),
    status: compact ? sizes.note : sizes.unit,
    // The label gives up what a note under it needs. In a lower row the note stands beside it.
    labelOverNote:
      rowHeight >= LINE * (textSizes.small + sizes.note) && rowHeight / LINE - sizes.note,
  };
}

/** The largest size at which a row's leading figure fits beside a side column of this width. */
function figureRoom(shape, row, { rounded, finer, finerUnit, note }, sideWidth) {
  const label = row.stacked ? 0 : row.labelWidth;
  const noteWidth = note ? textWidth(` ${note}`) * shape.note : 0;
  const words = shape.labelOverNote ? Math.max(label, noteWidth) : label + noteWidth;
  const room = shape.width - sideWidth - (words > 0 ? row.indent + words + space.xs : 0);
  return Math.floor(
    finer
      ? room / (textWidth(finer) + FINER_UNIT * textWidth(` ${finerUnit}`))
      : (room - shape.unitWidth) / textWidth(rounded),
  );
}

function sideWidthFor(shape, texts, size) {
  const widths = texts.map(
    ({ side, sideWords }) => textWidth(side) * size + textWidth(sideWords) * shape.note,
  );
  return space.l + Math.ceil(Math.max(USUAL_HEADING * shape.note, USUAL_FIGURE * size, ...widths));
}

/**
 * Each row's figure size, and the side column's. A finer figure is set smaller on its own, so that
 * the others stay large. The side column gives way before the figures become too small.
 */
export function fitCard(shape, texts) {
  function sizesBeside(sideWidth, largest) {
    const rooms = shape.rows.map((row, i) => figureRoom(shape, row, texts[i], sideWidth));
    const common = Math.min(
      largest,
      ...rooms.filter((_, i) => !texts[i].finer && !shape.rows[i].quiet),
    );
    return rooms.map((room, i) => Math.min(room, shape.rows[i].quiet ? shape.unit : common));
  }

  for (let figure = shape.figure; figure >= shape.leastFigure; figure -= 1) {
    const sideSize = Math.max(shape.unit, Math.round(SIDE_FIGURE * figure));
    const sideWidth = sideWidthFor(shape, texts, sideSize);
    const sizes = sizesBeside(sideWidth, figure);
    const least = (i) => (texts[i].finer ? Math.max(shape.leastFigure, sideSize + 1) : figure);
    if (shape.rows.every(({ quiet }, i) => sizes[i] >= (quiet ? textSizes.note : least(i)))) {
      return { sizes, sideSize, sideWidth };
    }
  }
  return { sizes: sizesBeside(0, shape.figure), sideSize: 0, sideWidth: 0 };
}
