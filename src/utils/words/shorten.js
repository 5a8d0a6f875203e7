/** Cuts from the middle, as names of one product line or site differ at the end: "… RAL 7035". */
export function shorten(name, room) {
  const letters = Array.from(name);
  if (letters.length <= room) return name;
  const kept = room - 1;
  const start = letters.slice(0, Math.ceil(kept / 2)).join('');
  const end = letters.slice(-Math.floor(kept / 2)).join('');
  return `${start.trimEnd()}…${end.trimStart()}`;
}

/** Cuts from the end, for text that is read from its start. */
export function beginningOf(text, room) {
  const letters = Array.from(text);
  if (letters.length <= room) return text;
  const start = letters.slice(0, room - 1).join('');
  return `${start.trimEnd()}…`;
}
