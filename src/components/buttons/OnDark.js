import { createContext } from 'react';

/** True inside a header or a toast, where buttons without a box of their own are drawn light. */
export const OnDark = createContext(false);
