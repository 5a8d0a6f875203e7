import { useState } from 'react';

const SCREENFUL = 16;

/**
 * A list's `keyExtractor`. On a new `filter` the top rows take over the views of those that stood
 * there, which is quicker than building new ones. That is safe, as the focus is then on the search
 * or a chip, and not on a row. Through any other change, a save included, a view stays with its row.
 */
export function useRowKeys(rows, filter, saved) {
  const [last, setLast] = useState({ saved, places: new Map() });
  if (rows.length > 0 && (last.filter !== filter || last.saved !== saved)) {
    const top = rows.slice(0, SCREENFUL).map(({ id }, place) => [id, `place ${place}`]);
    setLast({ filter, saved, places: last.saved === saved ? new Map(top) : last.places });
  }
  return ({ id }) => last.places.get(id) ?? id;
}
