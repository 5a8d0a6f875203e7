import { StyleSheet, Text } from 'react-native';
import { fonts } from '../../utils/look/fonts';
import { colors } from '../../utils/look/theme';

/** Text in one of the looks below, at a `size` that already allows for the user's text size. */
export const CardText = ({ look, size, style, ...props }) => (
  <Text
    dir="ltr"
    allowFontScaling={false}
    style={[looks[look], style, { fontSize: size }]}
    {...props}
  />
);

const ink = (font, color = colors.ink) => ({ ...font, color, includeFontPadding: false });

const looks = StyleSheet.create({
  label: ink(fonts.regular),
  strong: ink(fonts.bold),
  quiet: ink(fonts.regular, colors.muted),
  action: ink(fonts.bold, colors.action),
  unit: ink(fonts.medium),
  side: { ...ink(fonts.medium), textAlign: 'right' },
});
