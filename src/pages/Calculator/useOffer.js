import { useEffect, useState } from 'react';
import {
  loadNewestQuietly,
  loadRestQuietly,
  stopQuietLoad,
  useRecords,
} from '../../stores/records';
import { useFormState } from '../common/form/FormContext';

/** Reads the newest records for the save sheet. Any further reading ends when it saves or closes. */
export function useRecordsForOffers(saving) {
  useEffect(() => {
    if (saving) return undefined;
    loadNewestQuietly();
    return stopQuietLoad;
  }, [saving]);
}

/**
 * What `find(entries)` has `found` among the records, and whether that `isCurrent` or came from an
 * earlier `find`. The newest records are usually enough. The rest are read only if it `needsAll`,
 * and until they have been, what was found `mayChange`.
 */
export function useOffer(find) {
  const entries = useRecords((state) => state.entries);
  const hasAll = useRecords((state) => state.status === 'ready');
  const saving = useFormState((state) => state.locked);
  const [offer, setOffer] = useState({});

  useEffect(() => {
    let wanted = !saving;
    if (wanted) {
      find(entries).then(({ found, needsAll }) => {
        if (!wanted) return;
        setOffer({ found, find, mayChange: needsAll && !hasAll });
        if (needsAll) loadRestQuietly();
      });
    }
    return () => {
      wanted = false;
    };
  }, [entries, find, hasAll, saving]);

  return { found: offer.found, mayChange: offer.mayChange, isCurrent: offer.find === find };
}
