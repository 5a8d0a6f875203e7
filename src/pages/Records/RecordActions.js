import { useMemo, useState } from 'react';
import { ActionBar } from '../../components/buttons/ActionBar';
import { Button } from '../../components/buttons/Button';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { useConfirm } from '../../components/sheets/useConfirm';
import { deleteRecords } from '../../stores/recordChanges';
import { isUpToDate, useRecordList } from '../../stores/recordList';
import { exportRecords } from '../../stores/sharing';
import { strings } from '../../utils/words/strings';
import { useProgressLabel } from '../common/page/useProgressLabel';
import { HiddenTicks } from './HiddenTicks';

const words = strings.records;
const NONE = [];

/**
 * Export, and in selection mode Select all and Delete. Ticks outlast a change of search, but count
 * only while their records are listed. A list that is partly read, or from before the present
 * filter, counts as empty.
 */
export function RecordActions({ selection }) {
  const { ticks } = selection;
  const listed = useRecordList((state) => (isUpToDate(state) ? state.listing.matches : NONE));
  const chosen = useMemo(
    () => (ticks ? listed.filter(({ id }) => ticks.has(id)) : listed),
    [listed, ticks],
  );
  const allTicked = chosen.length > 0 && chosen.length === listed.length;
  const [dialog, ask] = useConfirm();
  // The question closes if the list changes beneath it, as Today's does at midnight.
  const [askedAbout, setAskedAbout] = useState(null);

  const [exportCsv, exporting] = useSinglePress(async () => {
    if (await exportRecords(chosen.map(({ record }) => record))) selection.end();
  });
  const [remove, deleting] = useSinglePress(async (ids) => {
    if (await deleteRecords(ids)) selection.end();
  });
  function askToDelete() {
    setAskedAbout(chosen);
    ask(words.confirmDelete(chosen.length), () => remove(chosen.map(({ id }) => id)));
  }

  const exportProgress = useProgressLabel('exportCsv');
  const deleteProgress = useProgressLabel('deleteRecords');
  const readProgress = useProgressLabel('loadRecords');
  const disabled = chosen.length === 0 || deleting;

  return (
    <ActionBar>
      {ticks && (
        <>
          <HiddenTicks ticks={ticks} />
          <Button
            testID="records-select-all"
            label={allTicked ? words.selectNone : words.selectAll}
            disabled={listed.length === 0 || deleting}
            onPress={() => selection.setTicked(listed, !allTicked)}
          />
          <Button
            testID="records-delete"
            variant="danger"
            label={deleteProgress ?? strings.actions.delete}
            disabled={disabled || exporting}
            onPress={askToDelete}
          />
        </>
      )}
      <Button
        testID="records-export"
        icon="export"
        label={exportProgress ?? readProgress ?? words.export(chosen.length)}
        disabled={disabled}
        onPress={exportCsv}
      />
      {askedAbout === chosen && dialog}
    </ActionBar>
  );
}
