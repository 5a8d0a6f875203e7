import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlatList's props for knowing where each row is, from the heights of those it has drawn and the
 * `usual` height for the rest. Left to itself it cannot scroll to a row that it has not drawn. In a
 * browser it is also never told that a row has moved, and may then draw thousands to fill a gap.
 */
function createPlaces(usual) {
  let headerHeight = 0;
  /** By index, how much taller than usual a row is. */
  const extras = new Map();

  function note(index, height) {
    if (Math.abs(height - usual) < 0.01) extras.delete(index);
    // A hidden row has no height.
    else if (height > 0) extras.set(index, height - usual);
  }

  function Cell({ index, onFocusCapture, children }) {
    const height = useRef(0);
    useLayoutEffect(() => note(index, height.current), [index]);
    function onLayout({ nativeEvent }) {
      height.current = nativeEvent.layout.height;
      note(index, height.current);
    }
    return (
      <View onLayout={onLayout} onFocusCapture={onFocusCapture}>
        {children}
      </View>
    );
  }

  function getItemLayout(rows, index) {
    let offset = headerHeight + index * usual;
    extras.forEach((extra, at) => {
      if (at < index) offset += extra;
    });
    return { index, offset, length: usual + (extras.get(index) ?? 0) };
  }

  function onHeaderLayout({ nativeEvent }) {
    headerHeight = nativeEvent.layout.height;
  }

  return { Cell, getItemLayout, onHeaderLayout };
}

export const useRowPlaces = (usual) => useMemo(() => createPlaces(usual), [usual]);
