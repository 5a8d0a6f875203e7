import { cardSizes, leastRow, slowScale } from './cardLayout';
import { linesFor } from './textWidth';
import {
  BAR_HEIGHT,
  HEADER_HEIGHT,
  LINE,
  LOW_SCREEN,
  SLIM_REACH,
  TOUCH_SIZE,
  space,
  textSizes,
} from './theme';

export const DISCLAIMER_SIZE = 13;

const ROWS = 5;
/** Above this text size the action buttons take two rows. */
const ONE_ROW_OF_ACTIONS = 1.3;

/** What the header's padding, arrow, unit and About button take from the name's width. */
const BESIDE_NAME = 3.75 * TOUCH_SIZE;

/** About how high each part of the calculator is. Flexbox makes up for any error. */
function partHeights({ width, fontScale, name, disclaimer }) {
  const line = (size) => Math.ceil(LINE * size * fontScale);
  const lines = (text, size, room) => linesFor(text, size * fontScale, room) * line(size);
  const { note, unit } = cardSizes(fontScale);
  const label = line(textSizes.small) + space.xs;
  const header = Math.max(HEADER_HEIGHT, lines(name, textSizes.input, width - BESIDE_NAME));
  const slimHeader = lines(name, textSizes.small, width - BESIDE_NAME) + SLIM_REACH;
  const caption = space.s + label + BAR_HEIGHT + space.xs;
  const foot = lines(disclaimer, DISCLAIMER_SIZE, width - 2 * space.m) + space.xl;
  return {
    label,
    box: Math.max(TOUCH_SIZE, line(textSizes.input) + space.s) + space.s,
    modes: TOUCH_SIZE + space.l,
    actions: space.s + (TOUCH_SIZE + space.s) * (fontScale > ONE_ROW_OF_ACTIONS ? 2 : 1),
    aroundRows: header + caption + LINE * unit + foot,
    aroundCompactRows: slimHeader + LINE * note + line(DISCLAIMER_SIZE),
  };
}

/**
 * Shares out the `height` that the keyboard leaves, between a card and a form that are each `width`
 * wide. The figures shrink evenly with it. Two things happen on the way down: the action buttons no
 * longer fit, and the card turns `compact`, with a slim header, no mix bar and a short disclaimer.
 * A keyboard that is known to be down always leaves the buttons their place.
 */
export function layOutCalculator(screen) {
  const { width, height, fontScale, sideBySide, keyboardDown } = screen;
  const part = partHeights(screen);
  const row = leastRow(width, fontScale);
  const field = part.label + part.box + part.label;
  const underCard = (form) => (sideBySide ? 0 : form);

  const leastForActions = sideBySide
    ? part.modes + field + part.actions
    : LOW_SCREEN * slowScale(fontScale);
  const showsActions = keyboardDown || height >= leastForActions;
  const actions = showsActions ? part.actions : 0;
  const compact = height - underCard(field + actions) - part.aroundRows < ROWS * row.wish;

  // A field's box, with its label or its message.
  const leastForm = field - part.label;
  const around = compact ? part.aroundCompactRows : part.aroundRows;
  const most = height - around - underCard(leastForm + actions);
  // Once its rows have what they need, the card leaves room for the modes, or for a wrapped line.
  const spared = showsActions && !sideBySide ? part.modes : part.label;
  const rowsHeight = Math.max(Math.min(most, ROWS * row.wish), most - spared);
  return { compact, showsActions, rowsHeight, leastForm };
}
