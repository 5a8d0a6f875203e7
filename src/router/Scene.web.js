import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SafeArea } from './SafeArea';

/** In a browser, a tab that is only covered would still take keyboard focus. */
export function Scene({ children }) {
  return <SafeArea style={!useIsFocused() && styles.hidden}>{children}</SafeArea>;
}

const styles = StyleSheet.create({ hidden: { visibility: 'hidden' } });
