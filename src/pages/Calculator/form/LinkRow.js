import { StyleSheet, View } from 'react-native';
import { space } from '../../../utils/look/theme';

/** Links spread over a line, wrapping when they must. Their words line up with the fields' edges. */
export function LinkRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -space.s,
    marginVertical: -space.xs,
  },
});
