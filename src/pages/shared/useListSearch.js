import { useDeferredValue, useMemo, useState } from 'react';

/** A search box's text, and the `matches` among `rows`. The typed letter never waits for them. */
export function useListSearch(rows, search) {
  const [query, setQuery] = useState('');
  const find = useMemo(() => search(rows), [rows, search]);
  const settled = useDeferredValue(query);
  const matches = useMemo(() => find(settled), [find, settled]);
  return { query, setQuery, matches };
}
