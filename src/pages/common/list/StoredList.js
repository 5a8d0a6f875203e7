import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../../components/buttons/ActionBar';
import { Notice } from '../../../components/feedback/Notice';
import { Spinner } from '../../../components/feedback/Spinner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { RetryButton } from '../page/RetryButton';
import { ListRows, listStyles } from './ListRows';

/**
 * A stored collection in each of its states: loading, failed, empty, or a `searchField` above its
 * rows. `name` is 'materials' or 'records'. The remaining props go to ListRows.
 */
export function StoredList({
  name,
  status,
  isEmpty,
  unreadable,
  searchField,
  header,
  emptyAction,
  noMatchAction,
  onRetry,
  ...rowProps
}) {
  const words = strings[name];
  const loading = status === 'loading';
  const notice = unreadable > 0 && (
    <View style={styles.notice}>
      <Notice text={words.unreadable(unreadable)} />
    </View>
  );

  if (loading && isEmpty) return <Spinner />;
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
  if (isEmpty) {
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
      {searchField}
      <ListRows
        {...rowProps}
        header={
          <>
            {notice}
            {header}
          </>
        }
        empty={
          loading ? null : (
            <StateMessage icon="search" title={words.noMatch} hint={words.noMatchHint}>
              {noMatchAction}
            </StateMessage>
          )
        }
        footer={loading ? Spinner : null}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: space.s } });
