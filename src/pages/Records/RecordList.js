import { memo } from 'react';
import { Button } from '../../components/buttons/Button';
import { SearchField } from '../../components/fields/SearchField';
import { useMaterials } from '../../stores/materials';
import { setFilter, useRecordList } from '../../stores/recordList';
import { loadRecords, useRecords } from '../../stores/records';
import { prepareSearch } from '../../utils/records/entries';
import { NO_FILTER } from '../../utils/records/narrow';
import { strings } from '../../utils/words/strings';
import { StoredList } from '../common/list/StoredList';
import { useProgressLabel } from '../common/page/useProgressLabel';
import { Filters } from './Filters';
import { ROW_HEIGHT, RecordRow } from './RecordRow';
import { Summary } from './Summary';

const words = strings.records;

/** Only this part follows the query, so that a key shows at once, however long its search takes. */
const RecordSearch = memo(function RecordSearch() {
  const query = useRecordList(({ filter }) => filter.query);
  const progress = useProgressLabel('searchRecords');
  return (
    <SearchField
      testID="records-search"
      label={words.search}
      value={query}
      progress={progress}
      onFocus={() => prepareSearch(useRecords.getState().entries, useMaterials.getState().byId)}
      onChangeText={(text) => setFilter({ query: text })}
    />
  );
});

/** The search, the filters, the totals and the rows. `ticks` is null outside selection mode. */
export function RecordList({ ticks, onPress }) {
  const { status, entries } = useRecords();
  const listing = useRecordList((state) => state.listing);

  return (
    <StoredList
      name="records"
      status={status === 'failed' || listing.all ? status : 'loading'}
      isEmpty={entries.length === 0}
      onRetry={loadRecords}
      searchField={<RecordSearch />}
      noMatchAction={
        <Button
          testID="records-show-all"
          label={words.showAll}
          onPress={() => setFilter(NO_FILTER)}
        />
      }
      filters={<Filters listing={listing} />}
      header={<Summary listing={listing} />}
      matches={listing.matches}
      filter={listing.filter}
      saved={listing.saved}
      renderRow={({ id, record }, place) => (
        <RecordRow record={record} ticked={ticks?.has(id)} onPress={onPress} {...place} />
      )}
      rowHeight={ROW_HEIGHT}
    />
  );
}
