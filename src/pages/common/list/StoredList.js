import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { ActionBar } from '../../../components/buttons/ActionBar';
import { Spinner } from '../../../components/feedback/Spinner';
import { StateMessage } from '../../../components/feedback/StateMessage';
import { LOW_SCREEN, space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { DamageNotice } from '../backup/DamageNotice';
import { RetryButton } from '../page/RetryButton';
import { ListRows, listStyles } from './ListRows';

/**
 * A stored collection in each of its states: loading, failed, empty, or its rows under a
 * `searchField` and `filters` that stay in view. `name` is 'materials' or 'records'. The remaining
 * props go to ListRows.
 */
export function StoredList({
  name,
  status,
  isEmpty,
  searchField,
  filters,
  header,
  emptyAction,
  noMatchAction,
  onRetry,
  ...rowProps
}) {
  const words = strings[name];
  const { width, height } = useWindowDimensions();
  const onItsSide = height < LOW_SCREEN && width > LOW_SCREEN;
  const loading = status === 'loading';
  const notice = <DamageNotice name={name} style={styles.notice} />;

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
      <View style={[styles.tools, onItsSide && styles.sideBySide]}>
        <View style={onItsSide && styles.searchBeside}>{searchField}</View>
        {filters && <View style={onItsSide && styles.filtersBeside}>{filters}</View>}
      </View>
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

const styles = StyleSheet.create({
  notice: { marginBottom: space.s },
  tools: { rowGap: space.s, paddingVertical: space.s },
  sideBySide: { flexDirection: 'row', paddingVertical: space.xs },
  searchBeside: { flex: 4 },
  filtersBeside: { flex: 5 },
});
