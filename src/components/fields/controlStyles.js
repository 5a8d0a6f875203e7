import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';

/** What text fields, pickers and segmented controls have in common. */
export const controlStyles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: TOUCH_SIZE + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.action, boxShadow: `inset 0 0 0 1.5px ${colors.action}` },
});
