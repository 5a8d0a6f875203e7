import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';

/** Buttons side by side, wrapping when text is large. */
export function ButtonRow({ style, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s } });
