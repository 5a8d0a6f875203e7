import { createContext, useContext } from 'react';

/** `{ rows, fit, unit, sideHeading }`: the card's texts by amount, and the sizes that fit them. */
export const CardContext = createContext(null);

/** One text of a row, as a bare string. Most keystrokes render these and no view around them. */
export const RowText = ({ name, part }) => useContext(CardContext).rows[name][part];
