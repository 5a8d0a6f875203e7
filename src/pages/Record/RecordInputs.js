import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { cardStyles } from '../../components/screen/cardStyles';
import { Text } from '../../components/text/Text';
import { colors, space } from '../../utils/look/theme';
import { inputRows } from '../../utils/words/inputRows';

/** What went into a record, as labelled rows. */
export function RecordInputs({ inputs, mix }) {
  return (
    <View style={[cardStyles.card, styles.card]}>
      {inputRows(inputs, mix, decimalMark).map(({ label, value, note }, index) => (
        <View
          key={index}
          testID="record-input"
          accessible
          style={[styles.row, index > 0 && styles.divided]}
        >
          <View style={styles.line}>
            <Text tone="muted" style={styles.label}>{`${label} `}</Text>
            <Text variant="button" style={styles.value}>
              {value}
            </Text>
          </View>
          {note && <Text variant="small">{note}</Text>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.m, marginTop: space.s, paddingHorizontal: space.m },
  row: { gap: 2, paddingVertical: space.s },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
});
