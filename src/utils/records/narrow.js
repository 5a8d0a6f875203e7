import { isSearch, searchFor } from '../search/search';
import { inTurns } from '../work/inTurns';
import { withChipLabels } from './chipLabels';
import { projectsOf } from './entries';
import { ALL_DATES, periodTest } from './periods';
import { projectOffers } from './projectOffers';
import { totalLines } from './totals';

/**
 * @typedef {object} Filter
 * @property {string} query The search, as typed.
 * @property {?{key: string, name: string}} project The one project to list.
 * @property {string} period See periods.js.
 */

export const NO_FILTER = { query: '', project: null, period: ALL_DATES };

/** Resolves to a test of folded text for `query`, or to null if it asks for nothing. */
const searchIn = async (entries, query) =>
  isSearch(query) ? searchFor(query, (await projectsOf(entries)).text) : null;

/** The changes to `filter` that clear whichever of its parts hide `entry`, one of `entries`. */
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

/**
 * What `filter` leaves of `entries`: its `matches`, and the `projects` for the chips. A project or a
 * period also has its lines of `totals`. A search has a `projectCount` instead: it can find part of
 * a job, or records of another, so its sum must not pass for a job's.
 * Null if it has ended early, as it no longer `isWanted()`.
 */
export async function narrow(entries, { query, project, period }, now, materialsById, isWanted) {
  const finds = await searchIn(entries, query);
  const isInPeriod = periodTest(period, now);
  const offers = projectOffers(query, finds);
  const chosen = project !== null;
  const hasTotals = !finds && (chosen || period !== ALL_DATES);
  const lines = totalLines();
  const matches = [];

  function step(entry) {
    if (!isInPeriod(entry) || (chosen && entry.project.key !== project.key)) return;
    if (finds && !finds(entry.textAmong(materialsById))) return;
    matches.push(entry);
    offers.consider(entry);
    if (hasTotals) lines.add(entry);
  }

  if (!(await inTurns(entries, step, { isWanted }))) return null;
  return {
    matches,
    projects: await withChipLabels(chosen ? [project] : offers.picked(), entries, { chosen }),
    projectCount: finds ? offers.count() : 0,
    totals: lines.all(),
  };
}
