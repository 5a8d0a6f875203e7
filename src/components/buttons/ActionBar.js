import { StyleSheet } from 'react-native';
import { space } from '../../utils/look/theme';
import { ButtonRow } from './ButtonRow';

/** The buttons at the foot of a page or sheet. */
export function ActionBar({ children }) {
  return <ButtonRow style={styles.bar}>{children}</ButtonRow>;
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.m, paddingVertical: space.s } });
