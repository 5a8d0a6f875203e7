import { repeatsLastTap } from './doubleTap';

// A browser focuses an input or opens a picker on `mousedown`, after a touch too.
document.addEventListener('mousedown', (event) => repeatsLastTap(event) && event.preventDefault());

/** Nothing has to be drawn here. */
export const DoubleTapShield = () => null;
