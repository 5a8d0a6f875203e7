import { isSearch, searchFor } from '../search/search';
import { inTurns } from '../work/inTurns';
import { projectNamesOf } from './entries';
import { ALL_DATES, entriesIn, spanOf } from './periods';
import { projectPicker } from './projectPicker';
import { addTo } from './totals';

/** `project` is null, or the `{ key, name }` of the one project to list. */
export const NO_FILTER = { query: '', project: null, period: ALL_DATES };

/** Resolves to a test of folded text for `query`, or to null if it asks for nothing. */
const searchIn = async (entries, query) =>
  isSearch(query) ? searchFor(query, await projectNamesOf(entries)) : null;

/** The changes to `filter` that clear whichever of its parts hide one of `entries`. */
export async function changesToShow(entry, entries, { query, project, period }, now) {
  const finds = await searchIn(entries, query);
  return {
    ...(finds && !finds(entry.text) && { query: '' }),
    ...(project && project.key !== entry.project.key && { project: null }),
    ...(entriesIn([entry], spanOf(period, now)).length === 0 && { period: ALL_DATES }),
  };
}

let latestCall = 0;

/**
 * What `filter` leaves of `entries`: its `matches`, the `projects` to offer, and the `totals`,
 * latest first, if it narrows at all. Null if a later call has ended this one.
 */
export async function narrow(entries, { query, project, period }, now) {
  const call = (latestCall += 1);
  const isWanted = () => call === latestCall;
  const finds = await searchIn(entries, query);
  const projects = projectPicker(finds);
  const isNarrowed = finds !== null || project !== null || period !== ALL_DATES;
  const totals = new Map();
  const matches = [];

  function step(entry) {
    if (project && entry.project.key !== project.key) return;
    if (finds && !finds(entry.text)) return;
    matches.push(entry);
    projects.consider(entry);
    if (isNarrowed) addTo(totals, entry);
  }

  if (!(await inTurns(entriesIn(entries, spanOf(period, now)), step, { isWanted }))) return null;
  return { matches, projects: projects.picked(), totals: [...totals.values()] };
}
