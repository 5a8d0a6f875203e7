import { useCallback, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useFontScale } from '../../components/screen/useFontScale';
import { useKeyboardShown } from '../../components/screen/useKeyboardShown';
import { refreshListing } from '../../stores/recordList';
import { findRecord, loadRecords, useRecords } from '../../stores/records';
import { strings } from '../../utils/words/strings';
import { Page } from '../common/page/Page';
import { RecordActions } from './RecordActions';
import { RecordList } from './RecordList';
import { useNewDay } from './useNewDay';
import { useSelection } from './useSelection';

const words = strings.records;

/** On a lower screen, the buttons leave their place to the rows while the keyboard is up. */
const ROOMY_SCREEN = 700;

export function Records({ navigation }) {
  const failed = useRecords(({ status }) => status === 'failed');
  const isEmpty = useRecords(({ entries }) => entries.length === 0);
  const isLow = useWindowDimensions().height < ROOMY_SCREEN * useFontScale();
  const needsRoom = useKeyboardShown() && isLow;
  const selection = useSelection();
  const { ticks } = selection;

  useLayoutEffect(() => {
    loadRecords();
  }, []);
  useNewDay(refreshListing);

  // A long list lags behind the records, so a tapped row may have been deleted already.
  const open = useCallback(
    (id) => findRecord(useRecords.getState(), id) && navigation.navigate('Record', { id }),
    [navigation],
  );

  return (
    <Page
      title={words.title}
      action={
        <Button
          testID="records-select"
          variant="plain"
          label={ticks ? strings.actions.cancel : words.select}
          disabled={!ticks && (isEmpty || failed)}
          onPress={ticks ? selection.end : selection.begin}
        />
      }
      footer={!failed && !needsRoom && <RecordActions selection={selection} />}
    >
      <RecordList ticks={ticks} onPress={ticks ? selection.toggle : open} />
    </Page>
  );
}
