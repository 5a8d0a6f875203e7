import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxHeight } from '../../utils/look/fieldLayout';
import { space } from '../../utils/look/theme';
import { useFontScale } from '../screen/useFontScale';

/** The `height` of the enclosing row, or null outside one. */
const RowHeight = createContext(null);

/**
 * Fields side by side, wrapping when text is large. Their boxes share one height, at least
 * `height`, and stand on one line however their labels wrap. Within another row, it takes `width`
 * as one field.
 */
export function FieldRow({ width, height = 0, children }) {
  const cell = useRowCell(width);
  return (
    <View style={[styles.row, cell]}>
      <RowHeight value={height}>{children}</RowHeight>
    </View>
  );
}

/** The style of a field that needs `width` at the standard text size, if it is in a row. */
export function useRowCell(width, grow = 1) {
  const fontScale = useFontScale();
  const inRow = useContext(RowHeight) !== null;
  return inRow && { flexGrow: grow, flexShrink: 1, flexBasis: width * fontScale };
}

/** The style that gives a field's or a picker's box the height of its row. */
export function useBoxHeight() {
  return { minHeight: Math.max(useContext(RowHeight) ?? 0, boxHeight(useFontScale())) };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.s },
});
