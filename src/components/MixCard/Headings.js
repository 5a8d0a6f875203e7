import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ASIDE_SIZE } from '../../utils/look/cardLayout';
import { fonts } from '../../utils/look/fonts';
import { colors, space } from '../../utils/look/theme';

/** The line over the amounts: their heading and the side column's, or what a result waits for. */
export const Headings = memo(function Headings({ status, amounts, side, sideWidth, shape }) {
  const scale = shape.headingScale;
  const size = { fontSize: ASIDE_SIZE * scale };
  return (
    <View style={[styles.line, { minHeight: Math.ceil(1.2 * shape.statusSize * scale) }]}>
      <Text
        testID="result-status"
        allowFontScaling={false}
        style={[
          styles.heading,
          styles.first,
          status ? [styles.status, { fontSize: shape.statusSize * scale }] : size,
        ]}
      >
        {status ?? amounts}
      </Text>
      {!status && sideWidth > 0 && (
        <Text
          testID="result-side-heading"
          allowFontScaling={false}
          style={[styles.heading, size, { width: sideWidth }]}
        >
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
