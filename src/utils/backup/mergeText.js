// Restore never replaces text, as no clock can tell which of two texts is the newer.

const isBlank = (text) => text.trim() === '';

/** "Lot 123" and "Lot 12.5" begin with "Lot 12", but would change its number. */
const continues = (longer, start) =>
  longer.startsWith(start) && !(/\d$/.test(start) && /^[.,]?\d/.test(longer.slice(start.length)));

/**
 * Sets the text fields `names` of a backup's row against those of this phone's `own`. The backup's
 * text fills an empty field, or continues notes. Returns those `changes`, and how many of its other
 * texts are `leftOut` although they say something else.
 */
export function mergeText(own, backup, names) {
  const changes = {};
  let leftOut = 0;
  for (const name of names) {
    const [ours, theirs] = [own[name], backup[name]];
    const isNotes = name === 'notes';
    if (theirs === ours || isBlank(theirs) || (isNotes && continues(ours, theirs))) continue;
    if (isBlank(ours) || (isNotes && continues(theirs, ours))) changes[name] = theirs;
    else leftOut += 1;
  }
  return { changes, leftOut };
}
