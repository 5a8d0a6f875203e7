import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../utils/look/fonts';
import { colors } from '../../utils/look/theme';

/** Text at a `size` from cardLayout.js, which already allows for the user's text size. */
export const Sized = ({ size, style, ...props }) => (
  <Text dir="ltr" allowFontScaling={false} style={[style, { fontSize: size }]} {...props} />
);

const ink = (font, color = colors.ink) => ({ ...font, color, includeFontPadding: false });

export const cardText = StyleSheet.create({
  label: ink(fonts.regular),
  strong: ink(fonts.bold),
  medium: ink(fonts.medium),
  quiet: ink(fonts.regular, colors.muted),
  heading: ink(fonts.medium, colors.muted),
  running: ink(fonts.medium, colors.header),
  action: ink(fonts.bold, colors.action),
});
