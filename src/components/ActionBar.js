import { StyleSheet, View } from 'react-native';
import { strings } from '../utils/strings';
import { space } from '../utils/theme';
import { Text } from './Text';

/** A row of buttons that wraps. `obstacle` says, beside a disabled Save, what it waits for. */
export function ActionBar({ obstacle, children }) {
  return (
    <View style={styles.bar}>
      {obstacle && (
        <Text testID="save-obstacle" variant="small" style={styles.obstacle}>
          {strings.obstacle.toSave(obstacle)}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  obstacle: { width: '100%' },
});
