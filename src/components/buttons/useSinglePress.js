import { useCallback, useRef, useState } from 'react';

/** `[press, busy]` for an async action. A press does nothing while an earlier one is under way. */
export function useSinglePress(action) {
  // The state is a render behind, so it cannot be the guard.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const press = useCallback(
    async (...args) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await action(...args);
      } finally {
        running.current = false;
        setBusy(false);
      }
    },
    [action],
  );
  return [press, busy];
}
