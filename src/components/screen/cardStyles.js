import { StyleSheet } from 'react-native';
import { colors, radius } from '../../utils/look/theme';

/** What the result card and the rows of both lists have in common. */
export const cardStyles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
