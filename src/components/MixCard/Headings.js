import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ASIDE_SIZE, QUIET_SIZE } from '../../utils/look/cardLayout';
import { fonts } from '../../utils/look/fonts';
import { colors, space } from '../../utils/look/theme';

/** Any larger and the longest status would take a second line, and move the form. */
const MAX_SCALE = 1.5;

/** The line over the amounts: their heading and the side column's, or what a result waits for. */
export const Headings = memo(function Headings({ status, amounts, side, sideWidth, fontScale }) {
  const scale = Math.min(fontScale, MAX_SCALE);
  const size = { fontSize: ASIDE_SIZE * scale };
  return (
    <View style={[styles.line, { minHeight: Math.ceil(1.2 * QUIET_SIZE * scale) }]}>
      <Text
        testID="result-status"
        allowFontScaling={false}
        style={[styles.heading, styles.first, status ? [styles.status, { fontSize: QUIET_SIZE * scale }] : size]}
      >
        {status ?? amounts}
      </Text>
      {!status && sideWidth > 0 && (
        <Text testID="result-side-heading" allowFontScaling={false} style={[styles.heading, size, { width: sideWidth }]}>
          {side}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: space.m },
  heading: { ...fonts.medium, color: colors.muted, textAlign: 'right', includeFontPadding: false },
  first: { flex: 1 },
  status: { color: colors.action },
});
