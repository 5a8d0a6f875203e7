import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { useFontScale } from '../screen/useFontScale';

const InRow = createContext(false);

/** Fields side by side, wrapping when text is large. Within another, it takes `width` as one. */
export function FieldRow({ width, children }) {
  const cell = useRowCell(width);
  return (
    <View style={[styles.row, cell]}>
      <InRow value>{children}</InRow>
    </View>
  );
}

/** The style of a field that needs `width` at the standard text size, if it is in a row. */
export function useRowCell(width, grow = 1) {
  const fontScale = useFontScale();
  return useContext(InRow) && { flexGrow: grow, flexShrink: 1, flexBasis: width * fontScale };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.s },
});
