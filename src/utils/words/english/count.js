/** "1 coat", "2 coats". */
export const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;
