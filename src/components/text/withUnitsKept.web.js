import { FIGURE_WITH_UNIT } from './figureWithUnit';

const UNBROKEN = { whiteSpace: 'nowrap' };

/** A browser needs no special space for it, so text that is copied from the page stays plain. */
export const withUnitsKept = (text) =>
  text.split(FIGURE_WITH_UNIT).map((piece, i) =>
    i % 2 ? (
      <span key={i} style={UNBROKEN}>
        {piece}
      </span>
    ) : (
      piece
    ),
  );
