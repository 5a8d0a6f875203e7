import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** In a browser, a tab that is only covered would still take keyboard focus. */
export function Scene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });
