import { useCallback, useRef } from 'react';

/** Wraps an async action so that a second tap does nothing while the first is under way. */
export function useSinglePress(action) {
  const busy = useRef(false);
  return useCallback(
    async (...args) => {
      if (busy.current) return;
      busy.current = true;
      try {
        await action(...args);
      } finally {
        busy.current = false;
      }
    },
    [action],
  );
}
