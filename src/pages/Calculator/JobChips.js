import { useCallback, useState } from 'react';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Chip } from '../../components/buttons/Chip';
import { NO_JOB, findJobs, jobKey } from '../../utils/records/jobs';
import { joinPhrases } from '../../utils/words/describe';
import { isolate } from '../../utils/words/isolate';
import { useFormValue } from '../common/form/FormContext';
import { useOffer } from './useOffer';

function useJobs({ projectName, colorCode }) {
  const find = useCallback(
    (entries) => findJobs({ projectName, colorCode }, entries),
    [colorCode, projectName],
  );
  return useOffer(find).found ?? [];
}

/** The latest projects with their colours, or those that match what is typed. A tap fills in both. */
export function JobChips({ onPick }) {
  const projectName = useFormValue('projectName') ?? '';
  const colorCode = useFormValue('colorCode') ?? '';
  const present = jobKey({ projectName, colorCode });

  // Text that a chip filled in is not searched for, so the others stay on offer after a wrong tap.
  const [filled, setFilled] = useState({ key: present, typed: NO_JOB });
  const typed = present === filled.key ? filled.typed : { projectName, colorCode };
  const jobs = useJobs(typed);

  function fill(job) {
    setFilled({ key: jobKey(job), typed });
    onPick(job);
  }

  if (jobs.length === 0) return null;
  return (
    <ButtonRow>
      {jobs.map((job) => (
        <Chip
          key={jobKey(job)}
          testID="recent-project"
          label={joinPhrases(isolate(job.projectName), isolate(job.colorCode))}
          chosen={jobKey(job) === present}
          onPress={() => fill(job)}
        />
      ))}
    </ButtonRow>
  );
}
