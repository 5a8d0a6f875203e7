import { ScrollView } from 'react-native';
import { ActionBar } from '../../../components/buttons/ActionBar';
import { Notice } from '../../../components/feedback/Notice';
import { Spinner } from '../../../components/feedback/Spinner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { SearchField } from '../../../components/fields/SearchField';
import { strings } from '../../../utils/words/strings';
import { RetryButton } from '../page/RetryButton';
import { ListRows, listStyles } from './ListRows';

/**
 * A stored collection in each of its states: loading, failed, empty, or a searchable list.
 * `name` is 'materials' or 'records', `state` its store's state, `search` from useListSearch.
 */
export function StoredList({ name, state, search, renderItem, emptyAction, onRetry }) {
  const words = strings[name];
  const { status, rows, unreadable } = state;
  const notice = unreadable > 0 ? <Notice text={words.unreadable(unreadable)} /> : null;

  if (status === 'loading' && rows.length === 0) return <Spinner />;
  if (status === 'failed') {
    return (
      <>
        <ScrollView tabIndex={0} contentContainerStyle={listStyles.content}>
          <StateMessage icon="error" title={words.loadFailed} hint={strings.loadFailedHint} />
        </ScrollView>
        <ActionBar>
          <RetryButton onRetry={onRetry} />
        </ActionBar>
      </>
    );
  }
  if (rows.length === 0) {
    return (
      <ScrollView tabIndex={emptyAction ? undefined : 0} contentContainerStyle={listStyles.content}>
        {notice}
        <StateMessage icon={name} title={words.empty} hint={words.emptyHint}>
          {emptyAction}
        </StateMessage>
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        testID={`${name}-search`}
        label={words.search}
        value={search.query}
        onChangeText={search.setQuery}
      />
      <ListRows
        query={search.query}
        loading={status === 'loading'}
        matches={search.matches}
        renderItem={renderItem}
        header={notice}
        noMatch={<StateMessage icon="search" title={words.noMatch} hint={words.noMatchHint} />}
      />
    </>
  );
}
