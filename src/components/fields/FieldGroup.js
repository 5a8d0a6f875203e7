import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/look/theme';
import { Text } from '../text/Text';

/** Fields under a heading. */
export function FieldGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: space.m,
    marginTop: space.xs,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
