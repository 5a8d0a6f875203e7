import { memo, useLayoutEffect, useRef, useState } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { StateMessage } from '../../components/StateMessage';
import { strings } from '../../utils/strings';
import { colors, space } from '../../utils/theme';
import { RetryButton } from './RetryButton';

// By place, so that a search rewrites the rows on screen and does not build new ones.
const keyOf = (row, index) => String(index);

const Spinner = () => (
  <ActivityIndicator
    aria-label={strings.loading}
    size="large"
    color={colors.action}
    style={styles.content}
  />
);

const Rows = memo(function Rows({ matches, query, loading, renderItem, unreadable, words }) {
  const list = useRef(null);
  const offset = useRef(0);
  const [scrolled, setScrolled] = useState(false);

  // A new search, or a new first row, starts from the top.
  const firstId = matches[0]?.id;
  useLayoutEffect(() => {
    if (offset.current > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, firstId]);

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setScrolled(offset.current > 0);
  }

  return (
    <FlatList
      ref={list}
      onScroll={onScroll}
      data={matches}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={7}
      // At the top, where searching happens, few rows are kept beyond the screen.
      windowSize={scrolled ? 7 : 1.3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={unreadable > 0 ? <Notice text={words.unreadable(unreadable)} /> : null}
      ListEmptyComponent={
        loading ? null : (
          <StateMessage icon="search" title={words.noMatch} hint={words.noMatchHint} />
        )
      }
      ListFooterComponent={loading ? Spinner : null}
    />
  );
});

/**
 * A stored collection in each of its states: loading, failed, empty, or a searchable list.
 * `name` is 'materials' or 'records', `state` its store's state, `search` from useListSearch.
 */
export function StoredList({ name, state, search, renderItem, emptyAction, onRetry }) {
  const words = strings[name];
  const { status, rows, unreadable } = state;

  if (status === 'loading' && rows.length === 0) return <Spinner />;
  if (status === 'failed') {
    return (
      <>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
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
      <ScrollView tabIndex={emptyAction ? undefined : 0} contentContainerStyle={styles.content}>
        {unreadable > 0 && <Notice text={words.unreadable(unreadable)} />}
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
        query={search.query}
        onSearch={search.setQuery}
      />
      <Rows
        query={search.query}
        loading={status === 'loading'}
        matches={search.matches}
        renderItem={renderItem}
        unreadable={unreadable}
        words={words}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.m, paddingVertical: space.xs },
});
