import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={strings.loading}
      size="large"
      color={colors.action}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.l } });
