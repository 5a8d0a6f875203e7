import { MATERIAL_FIELDS } from '../fields/fields';
import { lengthOf } from '../forms/readValue';
import { visibleText } from '../words/invisible';
import { shorten } from '../words/shorten';
import { strings } from '../words/strings';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** On Android `normalize` is a call into Java, and does nothing for ASCII. */
const normalized = (name) => (PRINTABLE_ASCII.test(name) ? name : name.normalize('NFKC'));

// Through upper case first, so that "ß" equals "SS".
export const nameKey = (name) =>
  visibleText(normalized(visibleText(name)))
    .toUpperCase()
    .toLowerCase();

/** The picker and the records use this name for a mix without a material. */
export const isReservedName = (name) => nameKey(name) === nameKey(strings.custom);

/** Returns a test for whether a name is used by any material but the one with `ownId`. */
export function nameIsTaken(materials, ownId) {
  const keys = new Set(materials.filter(({ id }) => id !== ownId).map(({ name }) => nameKey(name)));
  return (name) => keys.has(nameKey(name));
}

/** The name is shortened if the two would be too long for a material. */
export const withSuffix = (name, suffix) =>
  shorten(name, MATERIAL_FIELDS.name.max - lengthOf(suffix)) + suffix;

/** The first free one of `name` with `suffixFor(1)`, `suffixFor(2)` and so on. */
export function freeName(name, materials, suffixFor) {
  const isTaken = nameIsTaken(materials);
  for (let number = 1; ; number += 1) {
    const candidate = withSuffix(name, suffixFor(number));
    if (!isTaken(candidate)) return candidate;
  }
}

const { copySuffix, copySuffixPattern } = strings.materials;

/** "Primer (copy)", then "Primer (copy 2)". */
export const copyName = (name, materials) =>
  freeName(name.replace(copySuffixPattern, ''), materials, copySuffix);

// Built on first use: it is slow to make, and a fresh install has nothing to sort.
let collator;

export const sortByName = (materials) =>
  [...materials].sort((a, b) => {
    collator ??= new Intl.Collator(undefined, { numeric: true });
    return collator.compare(a.name, b.name);
  });
