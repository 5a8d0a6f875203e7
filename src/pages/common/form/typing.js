import { create } from 'zustand';
import { useFormState, useTestID } from './FormContext';

/** Longer than the gap between two keys of one number. */
const PAUSE_MS = 700;
/** The tap that leaves a field must have landed before a message moves anything. */
const LEAVE_MS = 150;

/** The test ID of the field that is being typed in, or null after a pause. */
export const useTyping = create(() => null);

let timer;

function settleIn(ms) {
  clearTimeout(timer);
  timer = setTimeout(() => useTyping.setState(null), ms);
}

export function noteKey(testID) {
  useTyping.setState(testID);
  settleIn(PAUSE_MS);
}

export const noteLeaving = () => useTyping.getState() && settleIn(LEAVE_MS);

/** A field's Reading while it has a message to show. One that `waits` is held back during typing. */
export function useMessage(name) {
  const testID = useTestID(name);
  const reading = useFormState(({ readings }) => (readings[name]?.error ? readings[name] : null));
  const held = useTyping((typedIn) => Boolean(reading?.waits) && typedIn === testID);
  return held ? null : reading;
}
