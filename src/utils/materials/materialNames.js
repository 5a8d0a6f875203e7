import { TEXT_LIMITS } from '../fields/limits';
import { lengthOf } from '../fields/readFields';
import { strings } from '../words/strings';

// Through upper case first, so that "ß" equals "SS".
const nameKey = (name) =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();

/** Returns a test for whether a name is used by any material but the one with `ownId`. */
export function nameIsTaken(materials, ownId) {
  const keys = new Set(materials.filter(({ id }) => id !== ownId).map(({ name }) => nameKey(name)));
  return (name) => keys.has(nameKey(name));
}

/** The first free one of "Primer (copy)", "Primer (copy 2)" and so on, shortened to fit. */
export function copyName(name, materials) {
  const isTaken = nameIsTaken(materials);
  const stem = Array.from(name.replace(strings.materials.copySuffixPattern, ''));
  for (let number = 1; ; number += 1) {
    const suffix = strings.materials.copySuffix(number);
    const room = TEXT_LIMITS.name.max - lengthOf(suffix);
    const candidate = stem.slice(0, room).join('').trimEnd() + suffix;
    if (!isTaken(candidate)) return candidate;
  }
}

// Built on first use: it is slow to make, and a fresh install has nothing to sort.
let collator;

export const sortByName = (materials) =>
  [...materials].sort((a, b) => {
    collator ??= new Intl.Collator(undefined, { numeric: true });
    return collator.compare(a.name, b.name);
  });
