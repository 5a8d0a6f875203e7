import { createContext, useContext } from 'react';

/** Each row's `rounded`, `finer` and `side` texts, by amount. */
export const CardContext = createContext(null);

/** One text of a row, as a bare string. Most keystrokes render these and no view around them. */
export const RowText = ({ name, part }) => useContext(CardContext)[name][part];
