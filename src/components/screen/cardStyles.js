import { StyleSheet } from 'react-native';
import { colors, radius } from '../../utils/look/theme';

/** The white card of a result, of the editor's preview and of a recipe in the restore question. */
export const cardStyles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
