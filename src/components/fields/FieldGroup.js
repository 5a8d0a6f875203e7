import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../utils/look/theme';
import { Text } from '../text/Text';

/** Fields under a heading, with a `note` at its end such as "Optional". */
export function FieldGroup({ title, note, children }) {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {title}
        </Text>
        {note && <Text variant="small">{note}</Text>}
      </View>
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
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  title: { flexGrow: 1, flexShrink: 1 },
});
