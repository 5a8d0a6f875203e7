import { create } from 'zustand';
import { afterPause } from '../../../utils/work/afterPause';
import { useFormState, useTestID } from './FormContext';

/** Longer than the gap between two keys of one number. */
const PAUSE_MS = 700;
/** The tap that leaves a field must have landed before a message moves anything. */
const LEAVE_MS = 150;

/** The test ID of the field that is being typed in, or null after a pause. */
export const useTyping = create(() => null);

const settle = () => useTyping.setState(null);
const pause = afterPause(PAUSE_MS, settle);
const leaving = afterPause(LEAVE_MS, settle);

export function noteKey(testID) {
  useTyping.setState(testID);
  leaving.cancel();
  pause.touch();
}

export const noteLeaving = () => pause.cancel() && leaving.touch();

/** A field's Reading while it has a message to show. One that `waits` is held back during typing. */
export function useMessage(name) {
  const testID = useTestID(name);
  const reading = useFormState(({ readings }) => (readings[name]?.error ? readings[name] : null));
  const held = useTyping((typedIn) => Boolean(reading?.waits) && typedIn === testID);
  return held ? null : reading;
}
