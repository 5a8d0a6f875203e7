import { searchFor, wordsOf } from '../search/search';
import { inGroups, inTurns } from '../work/inTurns';
import { ALL_DATES, entriesIn, spanOf } from './periods';
import { projectPicker } from './projectPicker';
import { addTo } from './totals';

/** `project` is null, or the `{ key, name }` of the one project to list. */
export const NO_FILTER = { query: '', project: null, period: ALL_DATES };

const ENTRIES_PER_STEP = 500;

const isNarrowed = ({ query, project, period }) =>
  wordsOf(query).length > 0 || project !== null || period !== ALL_DATES;

/** `filter`, without those of its parts that would hide `entry`. */
export function filterShowing(entry, filter, now) {
  const { query, project, period } = filter;
  const hiding = {
    ...(!searchFor(query)(entry.text) && { query: '' }),
    ...(project && project.key !== entry.project.key && { project: null }),
    ...(entriesIn([entry], spanOf(period, now)).length === 0 && { period: ALL_DATES }),
  };
  return Object.keys(hiding).length > 0 ? { ...filter, ...hiding } : filter;
}

/**
 * What `filter` leaves of `entries`: its `matches`, the `projects` to offer, and the `totals`,
 * latest first, if it narrows at all. The work ends early once `isWanted()` is false.
 */
export async function narrow(entries, filter, now, { isWanted = () => true, onProgress } = {}) {
  const finds = searchFor(filter.query);
  const projects = projectPicker(filter.query);
  const narrowed = isNarrowed(filter);
  const totals = new Map();
  const matches = [];

  function step(group) {
    if (!isWanted()) return;
    for (const entry of group) {
      if (filter.project && entry.project.key !== filter.project.key) continue;
      if (!finds(entry.text)) continue;
      matches.push(entry);
      projects.see(entry);
      if (narrowed) addTo(totals, entry);
    }
  }

  const inPeriod = entriesIn(entries, spanOf(filter.period, now));
  await inTurns(inGroups(inPeriod, ENTRIES_PER_STEP), step, onProgress);
  return { matches, projects: projects.picked(), totals: [...totals.values()] };
}
