import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { textSize } from '../../utils/look/fonts';
import { colors, space, textSizes } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { cardStyles } from '../screen/cardStyles';
import { Text } from '../text/Text';

/** The foot of a MixCard. Where height runs out it is `short`: its first sentence. */
export const Disclaimer = memo(function Disclaimer({ short }) {
  return (
    <Text
      testID="disclaimer"
      tone="notice"
      style={[cardStyles.card, styles.disclaimer, !short && styles.whole]}
    >
      {short ? strings.shortDisclaimer : strings.disclaimer}
    </Text>
  );
});

const styles = StyleSheet.create({
  disclaimer: {
    fontSize: textSize(textSizes.disclaimer),
    // Keeps it to two lines on the narrowest phone.
    letterSpacing: -0.15,
    includeFontPadding: false,
    marginHorizontal: space.m,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    backgroundColor: colors.noticeGround,
  },
  whole: { paddingVertical: 6, marginBottom: space.xs },
});
