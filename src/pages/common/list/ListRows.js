import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Spinner } from '../../../components/feedback/Spinner';
import { space } from '../../../utils/look/theme';

// By place, so that a search rewrites the rows on screen and does not build new ones.
const keyOf = (row, index) => String(index);

/** How many screenfuls of rows exist at once. Fewest while searching, as each key rewrites them. */
const SCREENS = { scrolling: 7, atTop: 2, searching: 1.2 };

/** The virtualised list of a search's `matches`. While `loading`, more may follow. */
export function ListRows({ matches, query, loading, renderItem, header, noMatch }) {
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
      windowSize={scrolled ? SCREENS.scrolling : query ? SCREENS.searching : SCREENS.atTop}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={loading ? null : noMatch}
      ListFooterComponent={loading ? Spinner : null}
    />
  );
}

export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.m, paddingVertical: space.xs },
});
