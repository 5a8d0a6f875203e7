import { useMemo, useState } from 'react';
import { fold } from '../../utils/search/fold';
import { searchFor } from '../../utils/search/search';

/**
 * The search box's `query`, and its `matches` by name. The query is cleared when it would hide the
 * material that was just `saved`, and when the last material goes.
 */
export function useMaterialSearch({ inNameOrder, saved }) {
  const rows = useMemo(() => inNameOrder(), [inNameOrder]);
  const [query, setQuery] = useState('');
  const names = useMemo(() => rows.map(({ name }) => fold(name)), [rows]);
  const matches = useMemo(() => {
    const finds = searchFor(query);
    return rows.filter((_, index) => finds(names[index]));
  }, [names, query, rows]);

  const [lastRows, setLastRows] = useState(rows);
  if (lastRows !== rows) {
    setLastRows(rows);
    const hidesSaved = saved && !matches.some(({ id }) => id === saved.id);
    if (hidesSaved || rows.length === 0) setQuery('');
  }

  return { query, setQuery, matches };
}
