import { isSearch, searchFor } from '../search/search';
import { inTurns } from '../work/inTurns';
import { projectNamesOf } from './entries';
import { ALL_DATES, periodTest } from './periods';
import { projectOffers } from './projectOffers';
import { addTo } from './totals';

/**
 * @typedef {object} Filter
 * @property {string} query The search, as typed.
 * @property {?{key: string, name: string}} project The one project to list.
 * @property {string} period See periods.js.
 */

export const NO_FILTER = { query: '', project: null, period: ALL_DATES };

/** Resolves to a test of folded text for `query`, or to null if it asks for nothing. */
const searchIn = async (entries, query) =>
  isSearch(query) ? searchFor(query, await projectNamesOf(entries)) : null;

/** The changes to `filter` that clear whichever of its parts hide one of `entries`. */
export async function changesToShow(
  entry,
  entries,
  { query, project, period },
  now,
  materialsById,
) {
  const finds = await searchIn(entries, query);
  return {
    ...(finds && !finds(entry.textAmong(materialsById)) && { query: '' }),
    ...(project && project.key !== entry.project.key && { project: null }),
    ...(!periodTest(period, now)(entry) && { period: ALL_DATES }),
  };
}

let latestCall = 0;

/**
 * What `filter` leaves of `entries`: its `matches`, the `projects` to offer, and the `totals`,
 * latest first, if it narrows at all. Null if a later call has ended this one.
 */
export async function narrow(entries, { query, project, period }, now, materialsById) {
  const call = (latestCall += 1);
  const isWanted = () => call === latestCall;
  const finds = await searchIn(entries, query);
  const isInPeriod = periodTest(period, now);
  const projects = projectOffers(finds);
  const isNarrowed = finds !== null || project !== null || period !== ALL_DATES;
  const totals = new Map();
  const matches = [];

  function step(entry) {
    if (!isInPeriod(entry) || (project && entry.project.key !== project.key)) return;
    if (finds && !finds(entry.textAmong(materialsById))) return;
    matches.push(entry);
    projects.consider(entry);
    if (isNarrowed) addTo(totals, entry);
  }

  if (!(await inTurns(entries, step, { isWanted }))) return null;
  return { matches, projects: projects.picked(), totals: [...totals.values()] };
}
