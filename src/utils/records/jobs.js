import { nameKey } from '../materials/materialNames';
import { isByArea } from '../mix/modes';
import { fold, joinFolded } from '../search/fold';
import { searchFor } from '../search/search';
import { hasText } from '../words/invisible';
import { inTurns } from '../work/inTurns';
import { projectsOf } from './entries';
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
  const names = queries.length > 0 ? (await projectsOf(entries)).text : '';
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

/**
 * The latest `notes` that the material in `inputs` has in a project. If it has none there, they are
 * its latest anywhere, with the name of that `otherProject`. A mix is not offered an estimate's notes.
 */
export async function findLastNotes(projectName, inputs, entries) {
  const [project, material] = [nameKey(projectName), materialKey(inputs.materialId, inputs)];
  if (project === '') return { found: null, needsAll: false };
  let [own, other] = [null, null];

  function step(entry) {
    const isOwn = entry.project.key === project;
    if (own || (other && !isOwn) || entry.materialKey !== material) return;
    const { record } = entry;
    if ((isByArea(record) && !isByArea(inputs)) || !hasText(record.notes)) return;
    if (isOwn) own = { notes: record.notes };
    else other = { notes: record.notes, otherProject: record.projectName };
  }

  await inTurns(entries, step, { isWanted: () => !own });
  return { found: own ?? other, needsAll: !own };
}
