import { useEffect, useState } from 'react';
import { readLatestJobs } from '../../stores/jobs';
import { loadRecordsQuietly, useRecords } from '../../stores/records';
import { findJobs } from '../../utils/records/jobs';

/** The latest jobs that `query` finds. Older ones join them when all records have been read. */
export function useJobs(query) {
  const entries = useRecords((state) => state.entries);
  const [latest, setLatest] = useState(null);
  const [jobs, setJobs] = useState([]);

  useEffect(() => {
    readLatestJobs().then(setLatest);
  }, []);

  useEffect(() => {
    if (!latest) return undefined;
    if (query.trim() !== '') loadRecordsQuietly();
    let wanted = true;
    findJobs(query, latest, entries, () => wanted).then((found) => wanted && setJobs(found));
    return () => {
      wanted = false;
    };
  }, [entries, latest, query]);

  return jobs;
}
