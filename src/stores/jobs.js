import { logError } from '../api/log';
import { storage } from '../api/storage';
import { latestJobs, newestRecordIds } from '../utils/records/hints';
import { OFFERED_JOBS, findJobs, firstJobs } from '../utils/records/jobs';
import { loadRecordsQuietly, useRecords } from './records';

/** The latest jobs if all records have been read, and otherwise null. */
export function jobsOfAllRecords() {
  const { status, entries } = useRecords.getState();
  return status === 'ready' ? findJobs('', [], entries) : null;
}

async function jobsOfNewest({ get, settings }) {
  let jobs = [];
  for (const id of newestRecordIds(settings)) {
    const record = jobs.length < OFFERED_JOBS && (await get('records', id));
    if (record) jobs = firstJobs([...jobs, record]);
  }
  return jobs;
}

/**
 * The latest jobs, as far as they can be had at once. Where there may be more, all records are read
 * in the background. They are only a help, so a failure leaves the user with none and no message.
 */
export async function readLatestJobs() {
  try {
    const { hinted, jobs } = await storage.transaction(async (rows) => {
      const hinted = latestJobs(rows.settings);
      return { hinted, jobs: hinted ?? (await jobsOfNewest(rows)) };
    });
    if (!hinted && jobs.length < OFFERED_JOBS) loadRecordsQuietly();
    return jobs;
  } catch (error) {
    logError('readLatestJobs', error);
    return [];
  }
}
