import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { ActionBar } from '../../components/buttons/ActionBar';
import { Button } from '../../components/buttons/Button';
import { useSinglePress } from '../../components/buttons/useSinglePress';
import { loadRecords, useRecords } from '../../stores/records';
import { exportRecords } from '../../stores/sharing';
import { searchRecords } from '../../utils/search/search';
import { strings } from '../../utils/words/strings';
import { StoredList } from '../common/list/StoredList';
import { useListSearch } from '../common/list/useListSearch';
import { Page } from '../common/page/Page';
import { RecordRow } from './RecordRow';

const words = strings.records;

function toggled(ids, id) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

export function Records({ navigation }) {
  const state = useRecords();
  const search = useListSearch(state.rows, searchRecords);
  // The ids chosen in selection mode, which outlast a change of search; null outside that mode.
  const [chosen, setChosen] = useState(null);
  const selecting = chosen !== null;

  useLayoutEffect(() => {
    loadRecords();
  }, []);

  const press = useCallback(
    (id) =>
      selecting ? setChosen((ids) => toggled(ids, id)) : navigation.navigate('Record', { id }),
    [navigation, selecting],
  );
  const renderItem = useCallback(
    ({ item }) => <RecordRow record={item} chosen={chosen?.has(item.id)} onPress={press} />,
    [chosen, press],
  );

  const chosenRows = useMemo(
    () => chosen && state.rows.filter(({ id }) => chosen.has(id)),
    [chosen, state.rows],
  );
  const toExport = state.status === 'ready' ? (chosenRows ?? search.matches) : [];
  const [exportCsv] = useSinglePress(() => exportRecords(toExport));

  return (
    <Page
      title={words.title}
      action={
        <Button
          testID="records-select"
          variant="plain"
          label={selecting ? strings.actions.cancel : words.select}
          disabled={state.rows.length === 0}
          onPress={() => setChosen(selecting ? null : new Set())}
        />
      }
      footer={
        state.status !== 'failed' && (
          <ActionBar>
            <Button
              testID="records-export"
              icon="export"
              label={words.export(toExport.length)}
              disabled={toExport.length === 0}
              onPress={exportCsv}
            />
          </ActionBar>
        )
      }
    >
      <StoredList
        name="records"
        state={state}
        search={search}
        renderItem={renderItem}
        onRetry={loadRecords}
      />
    </Page>
  );
}
