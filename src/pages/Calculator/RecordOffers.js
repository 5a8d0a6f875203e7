import { useEffect, useRef } from 'react';
import { nameKey } from '../../utils/materials/materialNames';
import { useForm } from '../common/form/FormContext';
import { JobChips } from './JobChips';
import { SameNotes } from './SameNotes';

/**
 * The save sheet's chips. Notes often hold lot numbers, so those that Same notes filled in for one
 * project go when another project's chip is tapped. Once edited they are the user's, and stay.
 */
export function RecordOffers({ inputs }) {
  const { store, change } = useForm();
  const notesFilledFor = useRef(null);

  useEffect(
    () =>
      store.subscribe(({ form }, previous) => {
        if (form.notes !== previous.form.notes) notesFilledFor.current = null;
      }),
    [store],
  );

  function fillNotes(notes) {
    change({ notes });
    notesFilledFor.current = nameKey(store.getState().form.projectName);
  }

  function fillJob(job) {
    const keepsNotes = [null, nameKey(job.projectName)].includes(notesFilledFor.current);
    change(keepsNotes ? job : { ...job, notes: '' });
  }

  return (
    <>
      <JobChips onPick={fillJob} />
      <SameNotes inputs={inputs} onPick={fillNotes} />
    </>
  );
}
