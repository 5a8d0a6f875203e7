import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';

/** What text fields and pickers have in common. */
export const controlStyles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    minHeight: TOUCH_SIZE + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // A row, so that the face is as high as its picker without growing.
  picker: { flexDirection: 'row' },
  focused: { borderColor: colors.action, boxShadow: `inset 0 0 0 1.5px ${colors.action}` },
});
