import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { useFontScale } from '../screen/useFontScale';
import { Text } from '../text/Text';

const InRow = createContext(false);

/** Fields side by side, wrapping when text is large, with a hint that covers them all. */
export function FieldRow({ hint, children }) {
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        <InRow value>{children}</InRow>
      </View>
      {hint && <Text variant="small">{hint}</Text>}
    </View>
  );
}

/** The style of a field that needs `width` at the standard text size, if it is in a row. */
export function useRowCell(width) {
  const fontScale = useFontScale();
  return useContext(InRow) && [styles.cell, { flexBasis: width * fontScale }];
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  cell: { flexGrow: 1, flexShrink: 1 },
});
