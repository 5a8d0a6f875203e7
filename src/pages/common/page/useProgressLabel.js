import { useProgress } from '../../../stores/progress';
import { strings } from '../../../utils/words/strings';

/** "Restoring… 40 %" once an action has proved slow, and otherwise null. */
export function useProgressLabel(action) {
  const percent = useProgress((state) => state[action]);
  return percent === undefined ? null : strings.progress[action](percent);
}
