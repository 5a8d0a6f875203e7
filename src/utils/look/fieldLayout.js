import { DIGIT_WIDTH, textWidth } from './textWidth';
import { TOUCH_SIZE, space, textSizes } from './theme';

export const FIELD_PADDING = 10;
/** The clear button overlaps the padding, so it takes less than its own width. */
export const CLEAR_WIDTH = 36;

const SMALLEST = 14;
export const BORDERS = 2;
/** A line of Roboto as a share of its size, with the room that Android adds above and below. */
const INPUT_LINE = 1.33;

/** The height of a field's or a picker's box with one line of text. */
export const boxHeight = (fontScale) =>
  Math.max(TOUCH_SIZE, Math.ceil(INPUT_LINE * textSizes.input * fontScale) + 2 * space.xs) +
  BORDERS;

/** What a unit takes of a field, at the standard text size. */
export const suffixWidth = (suffix) =>
  suffix ? Math.ceil(textWidth(suffix) * textSizes.small) + space.xs : 0;

/** The width that a field needs for its text, at the standard text size. */
export const widthToShow = (text, suffix) =>
  Math.ceil(text.length * DIGIT_WIDTH * textSizes.input) +
  suffixWidth(suffix) +
  2 * FIELD_PADDING +
  BORDERS;

/** The text size, up to `largest`, at which a field of a set width shows all its text. */
export const sizeToShow = (text, room, largest) =>
  Math.max(SMALLEST, Math.min(largest, Math.floor(room / (text.length * DIGIT_WIDTH))));
