import { useMemo, useState } from 'react';
import { fold } from '../../utils/search/fold';
import { searchFor } from '../../utils/search/search';

/**
 * The search box's `query`, and its `matches` among `rows`. `saved` is a new `{ id }` after each
 * save, and a query that would hide that material is cleared. So is one that has no rows left.
 */
export function useMaterialSearch({ rows, lastSavedId }) {
  const [query, setQuery] = useState('');
  const names = useMemo(() => rows.map(({ name }) => fold(name)), [rows]);
  const matches = useMemo(() => {
    const finds = searchFor(query);
    return rows.filter((_, index) => finds(names[index]));
  }, [names, query, rows]);

  const [seen, setSeen] = useState({ rows, saved: lastSavedId && { id: lastSavedId } });
  if (seen.rows !== rows) {
    setSeen({ rows, saved: lastSavedId && { id: lastSavedId } });
    const hidesSaved = lastSavedId && !matches.some(({ id }) => id === lastSavedId);
    if (hidesSaved || rows.length === 0) setQuery('');
  }

  return { query, setQuery, matches, saved: seen.saved };
}
