import { OFFERED_JOBS, firstJobs } from './jobs';

// The settings keep two hints, so that neither the list nor the save sheet has to wait for all
// records: the ids of the newest, and the latest jobs. A damaged hint counts as none.

const SCREENFUL = 7;

const isText = (value) => typeof value === 'string';
const isJob = (job) => isText(job?.projectName) && isText(job.colorCode);

export const newestRecordIds = ({ newestRecordIds: ids }) =>
  Array.isArray(ids) ? ids.filter(isText).slice(0, SCREENFUL) : [];

/** Null where they are not known. */
export const latestJobs = ({ latestJobs: jobs }) =>
  Array.isArray(jobs) && jobs.every(isJob) ? jobs.slice(0, OFFERED_JOBS) : null;

/** `jobs` are the latest before this record, or null. */
export const hintsAfterSaving = (record, settings, jobs) => ({
  newestRecordIds: [...new Set([record.id, ...newestRecordIds(settings)])].slice(0, SCREENFUL),
  latestJobs: jobs && firstJobs([record, ...jobs]),
});

/** For after an edit or a delete. The newest ids still lead to the newest of what is left. */
export const NO_JOBS_HINT = { latestJobs: null };

/** For after records of any age have been added. */
export const NO_HINTS = { ...NO_JOBS_HINT, newestRecordIds: [] };
