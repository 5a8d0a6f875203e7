import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps clear of the top and side edges. The bottom is left to the tab bar or the page. */
export function SafeArea({ style, children }) {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return <View style={[styles.area, padding, style]}>{children}</View>;
}

const styles = StyleSheet.create({ area: { flex: 1 } });
