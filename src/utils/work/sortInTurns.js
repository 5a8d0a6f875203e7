import { inGroups, inTurns } from './inTurns';

const SORTED_AT_ONCE = 1000;

function merge(first, second, compare) {
  const merged = [];
  let [i, j] = [0, 0];
  while (i < first.length && j < second.length) {
    merged.push(compare(first[i], second[j]) <= 0 ? first[i++] : second[j++]);
  }
  return merged.concat(first.slice(i), second.slice(j));
}

/** A sorted copy. One `sort` of 50,000 items would hold up a phone's screen. */
export async function sortInTurns(items, compare) {
  const runs = inGroups(items, SORTED_AT_ONCE);
  await inTurns(runs, (run) => run.sort(compare));
  await inTurns(runs.slice(1), () => runs.push(merge(runs.shift(), runs.shift(), compare)));
  return runs[0] ?? [];
}
