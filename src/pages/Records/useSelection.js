import { useCallback, useState } from 'react';

/** Selection mode. `ticks` is a Set of ids, and null outside the mode. */
export function useSelection() {
  const [ticks, setTicks] = useState(null);

  const toggle = useCallback(
    (id) =>
      setTicks((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );

  return {
    ticks,
    toggle,
    begin: () => setTicks(new Set()),
    /** Ticks or unticks `entries`, and leaves the ticks of others as they are. */
    setTicked(entries, ticked) {
      const next = new Set(ticks);
      for (const { id } of entries) next[ticked ? 'add' : 'delete'](id);
      setTicks(next);
    },
    end: () => setTicks(null),
  };
}
