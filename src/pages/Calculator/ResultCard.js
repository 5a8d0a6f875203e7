import { memo } from 'react';
import { StyleSheet, Text as Span, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixAmounts } from '../../components/MixCard/MixAmounts';
import { Text } from '../../components/text/Text';
import { useCalculator } from '../../stores/calculator';
import { fonts, textSize } from '../../utils/look/fonts';
import { colors, space } from '../../utils/look/theme';
import { recipePhrases } from '../../utils/words/describeSettings';
import { strings } from '../../utils/words/strings';

/** As text, so that only a different recipe renders the caption again. */
const selectPhrases = ({ input, changed }) =>
  JSON.stringify(recipePhrases(input, decimalMark, changed));

function Caption({ density }) {
  const phrases = JSON.parse(useCalculator(selectPhrases));
  const spoken = phrases.map(({ text, changed }) => (changed ? strings.card.changed(text) : text));
  return (
    <Text
      testID="result-recipe"
      variant="label"
      tone="ink"
      accessibilityLabel={phrases.some(({ changed }) => changed) ? spoken.join(', ') : undefined}
      style={[styles.caption, density === 'compact' && styles.compact]}
    >
      {phrases.length === 0 && strings.noAmount}
      {phrases.map(({ text, changed }, i) => (
        <Span key={i}>
          {i > 0 && ' · '}
          {changed ? (
            <Span testID="result-changed" style={styles.changed}>
              {text}
            </Span>
          ) : (
            text
          )}
        </Span>
      ))}
    </Text>
  );
}

function Amounts(props) {
  const { input, figures, side, obstacle } = useCalculator();
  return (
    <MixAmounts
      input={input}
      figures={figures}
      side={side}
      status={obstacle}
      mark={decimalMark}
      {...props}
    />
  );
}

/** The recipe and its five amounts, for a MixCard. */
export const ResultCard = memo(function ResultCard({ pageWidth, density, onLayout }) {
  return (
    <View onLayout={onLayout}>
      <Caption density={density} />
      <Amounts pageWidth={pageWidth} density={density} />
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.m, paddingTop: space.s },
  compact: { paddingTop: 2, fontSize: textSize(12) },
  changed: {
    ...fonts.bold,
    color: colors.notice,
    backgroundColor: colors.noticeGround,
    textDecorationLine: 'underline',
  },
});
