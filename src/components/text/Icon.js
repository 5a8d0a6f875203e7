import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import icons from '../../utils/look/icons.json';
import { colors } from '../../utils/look/theme';

/** `name` is a key of icons.json, which also decides what the browser's icon font holds. */
export const Icon = memo(function Icon({ name, tone = 'ink', size = 24 }) {
  return <MaterialDesignIcons aria-hidden name={icons[name]} size={size} color={colors[tone]} />;
});
