/** "1 coat", "2 coats". */
export const count = (number, noun) => `${number} ${noun}${String(number) === '1' ? '' : 's'}`;

/** "thinner and Sand". */
export const list = (items) => items.join(' and ');
