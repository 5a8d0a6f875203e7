import { useLayoutEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useFontScale } from '../../../components/screen/useFontScale';
import { space } from '../../../utils/look/theme';
import { useReveal } from './useReveal';
import { useRowKeys } from './useRowKeys';
import { useRowPlaces } from './useRowPlaces';

/**
 * How many screenfuls of rows exist at once while scrolling. At the top there is only one, as each
 * key of a search draws them anew.
 */
const SCREENS = 5;

/**
 * The virtualised list of `matches`, each drawn by `renderRow(match, { first, last })` and usually
 * `rowHeight` high. A new `filter` starts from the top, and a newly `saved` row is brought into view.
 */
export function ListRows({ matches, filter, saved, renderRow, rowHeight, header, empty, footer }) {
  const list = useRef(null);
  const offset = useRef(0);
  const [scrolled, setScrolled] = useState(false);
  const { Cell, getItemLayout, onHeaderLayout } = useRowPlaces(rowHeight * useFontScale());

  // A list that is at the top is left alone, as any scroll makes a browser lay the page out again.
  useLayoutEffect(() => {
    if (offset.current > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  const onLayout = useReveal(list, matches, saved);

  const keyOf = useRowKeys(matches, filter, saved);
  const renderItem = ({ item, index }) =>
    renderRow(item, { first: index === 0, last: index === matches.length - 1 });

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    setScrolled(offset.current > 0);
  }

  return (
    <FlatList
      ref={list}
      data={matches}
      keyExtractor={keyOf}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      getItemLayout={getItemLayout}
      initialNumToRender={8}
      windowSize={scrolled ? SCREENS : 1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listStyles.content}
      onLayout={onLayout}
      onScroll={onScroll}
      ListHeaderComponent={<View onLayout={onHeaderLayout}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
    />
  );
}

export const listStyles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.m, paddingBottom: space.xs },
});
