/** "1 coat", "2 coats". */
export const count = (number, noun) => `${number} ${noun}${String(number) === '1' ? '' : 's'}`;

/** "thinner and Sand", or "3 kg, 2 : 1 and 3 coats". */
export const list = (items) =>
  [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
