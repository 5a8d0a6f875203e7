import { useEffect, useState } from 'react';
import { useOpenSheetCount } from '../../../components/sheets/openSheets';
import { useBackup } from '../../../stores/backup';
import { RestoreSheet } from './RestoreSheet';

const SHEET_CLOSING_MS = 400;

/** iOS shows no sheet beside one that is open or still closing. This stays true once none is. */
function useOthersHaveClosed() {
  const noneIsOpen = useOpenSheetCount() === 0;
  const [haveClosed, setHaveClosed] = useState(noneIsOpen);
  useEffect(() => {
    const timer = noneIsOpen && setTimeout(() => setHaveClosed(true), SHEET_CLOSING_MS);
    return () => clearTimeout(timer);
  }, [noneIsOpen]);
  return haveClosed;
}

function WaitingSheet({ question }) {
  return useOthersHaveClosed() && <RestoreSheet question={question} />;
}

/** Asks before a checked backup is restored, over whichever page the user has gone to. */
export function RestoreQuestion() {
  const question = useBackup((state) => state.question);
  return question && <WaitingSheet question={question} />;
}
