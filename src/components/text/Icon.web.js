import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import icons from '../../utils/look/icons.json';
import { colors } from '../../utils/look/theme';

/** Only the library's font. Its component would bring all of react-native-web into the start. */
export const Icon = memo(function Icon({ name, tone = 'ink', size = 24 }) {
  return (
    <Text aria-hidden style={[styles.icon, { fontSize: size, color: colors[tone] }]}>
      {String.fromCodePoint(glyphs[icons[name]])}
    </Text>
  );
});

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});
