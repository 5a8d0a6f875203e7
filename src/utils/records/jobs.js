import { nameKey } from '../materials/materialNames';
import { fold } from '../search/fold';
import { searchFor, together } from '../search/search';
import { inGroups, inTurns } from '../work/inTurns';

// A job is the `{ projectName, colorCode }` of a record, which the next batch is likely to share.

export const OFFERED_JOBS = 3;

export const jobOf = ({ projectName, colorCode }) => ({ projectName, colorCode });

export const jobKey = (job) => together(nameKey(job.projectName), nameKey(job.colorCode));

/** The first few different jobs among records or jobs. */
export function firstJobs(records) {
  const jobs = new Map();
  for (const record of records) {
    if (jobs.size < OFFERED_JOBS && !jobs.has(jobKey(record)))
      jobs.set(jobKey(record), jobOf(record));
  }
  return [...jobs.values()];
}

/** The latest few jobs that `query` finds: first among the `recent` ones, then in `entries`. */
export async function findJobs(query, recent, entries, isWanted = () => true) {
  const finds = searchFor(query);
  const found = recent.filter((job) => finds(together(fold(job.projectName), fold(job.colorCode))));
  const seen = new Set(found.map(jobKey));

  await inTurns(inGroups(entries, 500), (group) => {
    if (!isWanted()) return;
    for (const { project, colour, record } of group) {
      if (found.length >= OFFERED_JOBS) return;
      if (!finds(together(project.text, colour.text))) continue;
      const key = together(project.key, colour.key);
      if (!seen.has(key)) found.push(jobOf(record));
      seen.add(key);
    }
  });
  return found;
}
