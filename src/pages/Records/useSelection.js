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
    tickOnly: (entries) => setTicks(new Set(entries.map(({ id }) => id))),
    end: () => setTicks(null),
  };
}
