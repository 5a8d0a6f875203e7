import { FIGURE_WITH_UNIT } from './figureWithUnit';

/** A text's content, such that no line ends between a figure and its unit. */
export const withUnitsKept = (text) =>
  text
    .split(FIGURE_WITH_UNIT)
    .map((piece, i) => (i % 2 ? piece.replaceAll(' ', '\u00a0') : piece))
    .join('');
