import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/buttons/ActionBar';
import { Button } from '../../components/buttons/Button';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { LiveText } from '../../components/feedback/LiveText';
import { useConfirm } from '../../components/sheets/useConfirm';
import { deleteRecords } from '../../stores/recordChanges';
import { isUpToDate, useRecordList } from '../../stores/recordList';
import { exportRecords } from '../../stores/sharing';
import { strings } from '../../utils/words/strings';
import { useProgressLabel } from '../common/page/useProgressLabel';

const words = strings.records;
const NONE = [];

/**
 * Export, and in selection mode Select all and Delete. Ticks outlast a change of search, but count
 * only while their records are listed. Nothing acts on a list that is partly read, or is from before
 * the present filter.
 */
export function RecordActions({ selection }) {
  const { ticks } = selection;
  const listed = useRecordList(({ listing }) => (listing.all ? listing.matches : NONE));
  const upToDate = useRecordList(isUpToDate);
  const chosen = useMemo(
    () => (ticks ? listed.filter(({ id }) => ticks.has(id)) : listed),
    [listed, ticks],
  );
  const allTicked = chosen.length > 0 && chosen.length === listed.length;
  const hiddenTicks = ticks && listed !== NONE ? ticks.size - chosen.length : 0;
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
  const searchProgress = useProgressLabel('searchRecords');
  const mustWait = !upToDate || deleting;
  const disabled = chosen.length === 0 || mustWait;

  return (
    <ActionBar>
      {ticks && (
        <>
          {hiddenTicks > 0 && (
            <LiveText
              testID="records-hidden-ticks"
              role="status"
              variant="label"
              style={styles.hiddenTicks}
            >
              {words.hiddenTicks(hiddenTicks)}
            </LiveText>
          )}
          <Button
            testID="records-select-all"
            label={allTicked ? words.selectNone : words.selectAll}
            disabled={listed.length === 0 || mustWait}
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
        label={exportProgress ?? readProgress ?? searchProgress ?? words.export(chosen.length)}
        disabled={disabled}
        onPress={exportCsv}
      />
      {upToDate && askedAbout === chosen && dialog}
    </ActionBar>
  );
}

const styles = StyleSheet.create({ hiddenTicks: { width: '100%', textAlign: 'center' } });
