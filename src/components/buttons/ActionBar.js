import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';

/** A row of buttons that wraps when text is large. */
export function ActionBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
