import { freeName, isReservedName, nameKey } from '../materials/materialNames';
import { strings } from '../words/strings';
import { inTurns } from '../work/inTurns';

const { nameSuffix, nameSuffixPattern, unnamed } = strings.backup;

const stemOf = (name) => (nameKey(name) === '' ? unnamed : name);

/**
 * The `incoming` materials as they are `added` beside the `stored` ones, each under a name that the
 * editor would accept. `renamed` has a `{ from, to }` for each name that was taken, reserved or blank.
 */
export async function withFreeNames(incoming, stored) {
  const taken = new Set(['', ...stored.map(({ name }) => nameKey(name))]);
  const added = [...incoming];
  const renamed = [];
  await inTurns(incoming, (material, index) => {
    const from = material.name;
    if (taken.has(nameKey(from)) || isReservedName(from)) {
      const to = freeName(stemOf(from), [...stored, ...added], nameSuffix);
      added[index] = { ...material, name: to };
      renamed.push({ from, to });
    }
    taken.add(nameKey(from));
  });
  return { added, renamed };
}

/** Whether `name` is what an earlier restore made of `original`. */
export function isRestoredName(name, original) {
  const suffix = name.match(nameSuffixPattern)?.[0];
  return suffix !== undefined && freeName(stemOf(original), [], () => suffix) === name;
}
