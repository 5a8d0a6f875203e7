import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../utils/look/theme';

/** A list's rows together make one card, with a line between them. */
const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  tinted: { backgroundColor: colors.tint },
});

export const rowStyle = ({ first, last }) => [
  styles.row,
  first && styles.first,
  last && styles.last,
];

/** For a row that is pressed or ticked. */
export const { tinted } = styles;
