import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { textSize } from '../../utils/look/fonts';
import { colors, radius, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { Text } from '../text/Text';

export const Disclaimer = memo(function Disclaimer() {
  return (
    <Text testID="disclaimer" tone="notice" style={styles.disclaimer}>
      {strings.disclaimer}
    </Text>
  );
});

const styles = StyleSheet.create({
  disclaimer: {
    fontSize: textSize(13),
    // Two lines, even on the narrowest phone.
    letterSpacing: -0.15,
    paddingLeft: space.m,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderBottomLeftRadius: radius.card - 1,
    borderBottomRightRadius: radius.card - 1,
    backgroundColor: colors.noticeGround,
  },
});
