import { nameKey } from '../materials/materialNames';
import { isByArea } from '../mix/modes';
import { fold, joinFolded } from '../search/fold';
import { searchFor } from '../search/search';
import { inTurns } from '../work/inTurns';
import { projectNamesOf } from './entries';
import { materialKey } from './totals';

// A job is the `{ projectName, colorCode }` of a record, which the next batch is likely to share.
// The finders below take entries that are newest first, and resolve to what they have `found`, and
// whether older entries could change that (`needsAll`).

const OFFERED_JOBS = 3;

export const NO_JOB = { projectName: '', colorCode: '' };

const jobOf = ({ projectName, colorCode }) => ({ projectName, colorCode });

const keyOf = (projectKey, colourKey) => `${projectKey}\n${colourKey}`;

export const jobKey = (job) => keyOf(nameKey(job.projectName), nameKey(job.colorCode));

/** The latest few jobs that a `typed` one finds. Those of a project typed in full come first. */
export async function findJobs(typed, entries) {
  const queries = Object.values(typed).filter((query) => query.trim() !== '');
  const names = queries.length > 0 ? await projectNamesOf(entries) : '';
  const tests = queries.map((query) => searchFor(query, names));
  const typedName = fold(typed.projectName).trim();
  const [inFull, others] = [new Map(), new Map()];

  await inTurns(entries, (entry) => {
    const jobs = typedName && entry.project.text.trim() === typedName ? inFull : others;
    if (jobs.size === OFFERED_JOBS) return;
    const { project, colour, record } = entry;
    const text = joinFolded([project.text, colour.text]);
    if (!tests.every((finds) => finds(text))) return;
    const key = keyOf(project.key, colour.key);
    if (!jobs.has(key)) jobs.set(key, jobOf(record));
  });

  const found = [...inFull.values(), ...others.values()].slice(0, OFFERED_JOBS);
  return { found, needsAll: queries.length > 0 || found.length < OFFERED_JOBS };
}

/** The notes of a project's last mix of the material in `inputs`. An Area estimate is no mix. */
export async function findLastNotes(projectName, inputs, entries) {
  const [project, material] = [nameKey(projectName), materialKey(inputs.materialId, inputs)];
  if (project === '') return { found: '', needsAll: false };
  let last = null;
  await inTurns(entries, (entry) => {
    if (last || entry.project.key !== project) return;
    const { record } = entry;
    const counts = !isByArea(record) || isByArea(inputs);
    if (counts && materialKey(record.materialId, record.inputs) === material) last = record;
  });
  return { found: last?.notes ?? '', needsAll: !last };
}
