import { useState } from 'react';
import { create } from 'zustand';
import { afterPause } from '../../../utils/work/afterPause';
import { useFormState } from './FormContext';

/** Longer than the gap between two keys of one number. */
const PAUSE_MS = 700;
/** The tap that leaves a field must have landed before a message moves anything. */
const LEAVE_MS = 150;

const useIsTyping = create(() => false);

export const endTyping = () => useIsTyping.setState(false);
const pause = afterPause(PAUSE_MS, endTyping);
const leaving = afterPause(LEAVE_MS, endTyping);

export function noteKey() {
  useIsTyping.setState(true);
  leaving.cancel();
  pause.touch();
}

export const noteLeaving = () => pause.cancel() && leaving.touch();

/** A value that stands still while the user types, so that nothing flickers between two keys. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  const isHeld = useIsTyping((isTyping) => isTyping && value !== settled);
  if (!isHeld && value !== settled) setSettled(value);
  return isHeld ? settled : value;
}

/** A field's Reading while it has a message to show. A new one that `waits` is held back during typing. */
export function useMessage(name) {
  const reading = useFormState(({ readings }) => (readings[name]?.error ? readings[name] : null));
  const settled = useSettled(reading?.error);
  return reading?.waits && settled !== reading.error ? null : reading;
}
