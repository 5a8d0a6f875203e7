import { linesFor, textWidth } from './textWidth';
import { LINE, space, textSizes } from './theme';

// Sizes the five amounts by arithmetic. Heights follow from the recipe and the screen alone, so
// that typing an amount never moves the form: a longer amount is only set smaller.

export const DOT_SIZE = 10;
/** A finer figure's unit, the side column and a label, as shares of the figures' size. */
export const SHARES = { finerUnit: 0.7, side: 0.62, label: 0.66 };

/** From the page's edge to the card's text: a margin, a border and a padding. */
const INSET = space.m + 1 + space.m;
const INDENT = DOT_SIZE + space.s;
const USUAL_LABEL = textWidth('Hardener');
const USUAL_FIGURE = textWidth('000.00');
const USUAL_SIDE = textWidth('0000.00');
const HEADING = textWidth('Scale reads');
/** Notes and units stop growing here, and leave the width to the figures. */
const MAX_NOTE_SCALE = 1.5;

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));

/** The figures start large, so they grow half as fast as other text. */
export const slowScale = (fontScale) => (fontScale + 1) / 2;

/**
 * What follows from the page's width and the user's text size. Where a label, a figure and the side
 * column cannot share a line, a row would like a `labelLine` of its own.
 */
export function cardSizes(pageWidth, fontScale) {
  const width = pageWidth - 2 * INSET;
  const label = textSizes.small * fontScale;
  const note = textSizes.note * Math.min(fontScale, MAX_NOTE_SCALE);
  const unit = textSizes.small * Math.min(fontScale, MAX_NOTE_SCALE);
  const least = Math.round(label + space.xs);
  const words = INDENT + USUAL_LABEL * label + textWidth(' kg') * unit + HEADING * note;
  const labelLine = words + USUAL_FIGURE * least + space.l > width ? LINE * label : 0;
  const largest = Math.round(textSizes.figure * slowScale(fontScale));
  return {
    width,
    label,
    note,
    unit,
    least,
    largest,
    labelLine,
    leastRow: Math.floor(LINE * least),
  };
}

/**
 * Shares `height` out between `rows`, which have a `label` and a `shortLabel`, and may be `quiet`,
 * the `total`, or `counted` in kits. A `stacked` row's label has a line of its own: with large text,
 * and for a long name if the figures leave the height for it. Otherwise a long name is not used.
 */
export function shapeCard(sizes, rows, height, compact) {
  const quietHeight = Math.ceil(LINE * sizes.unit) + (compact ? 0 : space.xs);
  const quietRows = rows.filter(({ quiet }) => quiet).length;
  const share = (height - quietRows * quietHeight) / (rows.length - quietRows);
  const labelLine = share >= sizes.leastRow + sizes.labelLine ? sizes.labelLine : 0;
  const rowHeight = clamp(
    Math.floor(share - labelLine),
    sizes.leastRow,
    Math.ceil(LINE * sizes.largest) + 1,
  );
  const figure = Math.min(sizes.largest, Math.round(rowHeight / LINE));

  const spare = (share - rowHeight - labelLine) * (rows.length - quietRows) + labelLine;
  // A label gives up what a note under it needs. In too low a row the note stands beside it.
  const overNote = rowHeight / LINE - sizes.note;
  const noteUnder = overNote >= textSizes.small;

  function shapeRow(row) {
    const largest = row.total ? textSizes.body : textSizes.strong;
    const size = row.quiet ? sizes.unit : clamp(SHARES.label * figure, sizes.label, largest);
    const isLong = textWidth(row.label) > Math.max(USUAL_LABEL, sizes.width / 3 / size);
    const nameHeight = linesFor(row.label, sizes.label, sizes.width - INDENT) * LINE * sizes.label;
    const ownLine = isLong && !(row.quiet || row.total || compact) && nameHeight <= spare;
    const shortens = (isLong && !ownLine) || (row.counted && !noteUnder);
    return {
      ...row,
      label: shortens ? row.shortLabel : row.label,
      labelSize: ownLine ? sizes.label : size,
      stacked: !row.quiet && (labelLine > 0 || ownLine),
      height: row.quiet ? quietHeight : rowHeight,
    };
  }

  const unitWidth = space.xs + Math.ceil(textWidth(rows[0].unit) * sizes.unit);
  return {
    ...sizes,
    figure,
    unitWidth,
    overNote,
    noteUnder,
    kits: clamp(
      Math.floor(rowHeight / LINE) - Math.max(sizes.label, textSizes.body),
      sizes.note,
      textSizes.body,
    ),
    rows: rows.map(shapeRow),
  };
}

/** The largest size at which a row's leading figure fits beside its words and the side column. */
function figureRoom(shape, row, { rounded, finer, finerUnit, note, kits }, sideWidth) {
  const label = row.stacked ? 0 : textWidth(row.label) * row.labelSize + space.xs;
  const noted = textWidth(note) * shape.note + (kits ? textWidth(`${kits} `) * shape.kits : 0);
  const words = shape.noteUnder ? Math.max(label, noted) : label + noted;
  const room = shape.width - sideWidth - words - (row.total || row.stacked ? 0 : INDENT);
  if (!finer) return (room - shape.unitWidth) / textWidth(rounded);
  return room / (textWidth(finer) + SHARES.finerUnit * textWidth(finerUnit));
}

/**
 * Each row's figure size for these `texts`. A finer figure is set smaller on its own, so that the
 * others stay large. The side column shrinks, and then gives way, before the figures are too small.
 */
export function fitCard(shape, texts) {
  const { rows, note, unit } = shape;
  for (const sideSize of [Math.max(unit, Math.round(SHARES.side * shape.figure)), unit, 0]) {
    const widths = texts.map(
      (each) => textWidth(each.side) * sideSize + textWidth(each.sideWords) * note,
    );
    const widest = Math.max(HEADING * note, USUAL_SIDE * sideSize, ...widths);
    const sideWidth = sideSize && space.l + Math.ceil(widest);
    const rooms = rows.map((row, i) => Math.floor(figureRoom(shape, row, texts[i], sideWidth)));
    const plain = rooms.filter((_, i) => !texts[i].finer && !rows[i].quiet);
    const sizes = rows.map((row, i) =>
      Math.min(rooms[i], row.quiet ? unit : shape.figure, ...plain),
    );
    const least = Math.max(shape.least, Math.floor(sideSize + space.xs));
    const fits = rows.every((row, i) => sizes[i] >= (row.quiet ? textSizes.note : least));
    if (fits || sideSize === 0) return { sizes, sideSize, sideWidth };
  }
}
