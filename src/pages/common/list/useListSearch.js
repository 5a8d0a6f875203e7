import { useEffect, useMemo, useState } from 'react';

/** Long enough for a newly opened list to be drawn first, and shorter than a reach for the box. */
const PREPARE_AFTER_MS = 100;

/** A search box's `query`, and the `matches` for it among `rows`. */
export function useListSearch(rows, search) {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => search.find(rows, query), [search, rows, query]);

  useEffect(() => {
    const timer = setTimeout(() => search.prepare(rows), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [search, rows]);

  return { query, setQuery, matches };
}
