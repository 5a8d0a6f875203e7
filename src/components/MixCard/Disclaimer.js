import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { textSize } from '../../utils/look/fonts';
import { linesFor } from '../../utils/look/textWidth';
import { colors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Text } from '../text/Text';

const SIZE = 13;
/** What its letter spacing takes off an estimated width. */
const TIGHT = 0.97;
const PADDING = { left: space.m, right: space.xs, full: 6, short: 2 };

/** About how high the whole disclaimer is in a card of this width. */
export const disclaimerHeight = (width, fontScale) =>
  linesFor(strings.disclaimer, TIGHT * SIZE * fontScale, width - PADDING.left - PADDING.right) *
    1.2 *
    SIZE *
    fontScale +
  2 * PADDING.full;

/** Where room runs out it is `short`: its first sentence. */
export const Disclaimer = memo(function Disclaimer({ short }) {
  return (
    <Text testID="disclaimer" tone="notice" style={[styles.disclaimer, short && styles.short]}>
      {short ? strings.shortDisclaimer : strings.disclaimer}
    </Text>
  );
});

const styles = StyleSheet.create({
  disclaimer: {
    fontSize: textSize(SIZE),
    // Two lines, even on the narrowest phone.
    letterSpacing: -0.15,
    paddingLeft: PADDING.left,
    paddingRight: PADDING.right,
    paddingVertical: PADDING.full,
    backgroundColor: colors.noticeGround,
  },
  short: { paddingVertical: PADDING.short },
});
