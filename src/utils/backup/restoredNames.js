import { isReservedName, nameKey, withSuffix } from '../materials/materialNames';
import { strings } from '../words/strings';

const { nameSuffix, nameSuffixPattern, unnamed } = strings.backup;

const stemOf = (name) => (nameKey(name) === '' ? unnamed : name);

const keysOf = (materials) => new Set(materials.map(({ name }) => nameKey(name)));

/**
 * By material id, a `{ from, to }` for each added or chosen name that is taken, reserved or blank.
 * A name that a choice gives up is free, so two materials can swap theirs.
 */
export function renamings({ stored, added }, choices) {
  const wanted = new Map();
  for (const { difference } of choices) {
    if (difference.field === 'name') wanted.set(difference.row.id, difference.versions.backup);
  }
  const chosen = stored.flatMap(({ id }) => (wanted.has(id) ? { id, name: wanted.get(id) } : []));
  const taken = keysOf(stored.filter(({ id }) => !wanted.has(id))).add('');

  // Free names are given out first, so that no suffix takes a name that the backup has itself.
  const refused = [];
  for (const material of [...chosen, ...added]) {
    const key = nameKey(material.name);
    if (taken.has(key) || isReservedName(material.name)) refused.push(material);
    taken.add(key);
  }

  const renamed = new Map();
  const lastNumbers = new Map();
  for (const { id, name } of refused) {
    let to;
    do {
      lastNumbers.set(name, (lastNumbers.get(name) ?? 0) + 1);
      to = withSuffix(stemOf(name), nameSuffix(lastNumbers.get(name)));
    } while (taken.has(nameKey(to)));
    taken.add(nameKey(to));
    renamed.set(id, { from: name, to });
  }
  return renamed;
}

/**
 * Returns a test for a Difference that leaves nothing to choose: an earlier restore made "Primer
 * (restored)" of the backup's "Primer", and no choice in this one can set "Primer" free.
 */
export function isSettledName(stored, backupRows) {
  const keepsItsName = ({ id, name }) => (backupRows.get(id)?.name ?? name) === name;
  const staysTaken = keysOf(stored.filter(keepsItsName));
  return ({ field, versions: { own, backup } }) => {
    const suffix = field === 'name' && own.match(nameSuffixPattern)?.[0];
    if (!suffix || withSuffix(stemOf(backup), suffix) !== own) return false;
    return staysTaken.has(nameKey(backup)) || isReservedName(backup);
  };
}
