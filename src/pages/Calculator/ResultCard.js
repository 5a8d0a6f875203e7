import { memo } from 'react';
import { Text as Span, StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixBar } from '../../components/MixBar';
import { MixAmounts } from '../../components/MixCard/MixAmounts';
import { MixCard } from '../../components/MixCard/MixCard';
import { useFontScale } from '../../components/screen/useFontScale';
import { Text } from '../../components/text/Text';
import { withUnitsKept } from '../../components/text/withUnitsKept';
import { useCalculator } from '../../stores/calculator';
import { cardSizes } from '../../utils/look/cardLayout';
import { fonts, textSize } from '../../utils/look/fonts';
import { SLIM_REACH, colors, space, textSizes } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { captionPhrases } from './longNames';

function Caption({ pageWidth, compact }) {
  const recipe = useCalculator((state) => state.recipe);
  const shownChanges = useCalculator((state) => state.shownChanges);
  const phrases = captionPhrases(recipe, shownChanges, cardSizes(pageWidth, useFontScale()));
  const spoken = phrases.map(({ text, isChanged }) =>
    isChanged ? strings.card.changed(text) : text,
  );
  const marked = (text) => (
    <Span key={text} testID="result-changed" style={styles.changed}>
      {withUnitsKept(text)}
    </Span>
  );
  return (
    <View style={compact ? styles.compactRecipe : styles.recipe}>
      <Text
        testID="result-recipe"
        variant="label"
        tone="ink"
        accessibilityLabel={
          phrases.some(({ isChanged }) => isChanged) ? spoken.join(', ') : undefined
        }
        style={compact && styles.compactText}
      >
        {phrases.length === 0 && strings.noAmount}
        {phrases.flatMap(({ text, isChanged }, i) => [
          i > 0 && ' · ',
          isChanged ? marked(text) : text,
        ])}
      </Text>
      {!compact && <MixBar recipe={recipe} />}
    </View>
  );
}

/** It listens to the store by itself, so that a key renders none of the views around it. */
function Amounts(props) {
  const { input, figures, side, kits, obstacle } = useCalculator();
  const result = { input, figures, side, kits, status: obstacle };
  return <MixAmounts {...result} mark={decimalMark} {...props} />;
}

/** The recipe and its five amounts. */
export const ResultCard = memo(function ResultCard(props) {
  return (
    <MixCard caption={<Caption pageWidth={props.pageWidth} compact={props.compact} />}>
      <Amounts {...props} />
    </MixCard>
  );
});

const styles = StyleSheet.create({
  recipe: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
  compactRecipe: {
    minHeight: SLIM_REACH - 1,
    justifyContent: 'center',
    paddingHorizontal: space.m,
  },
  compactText: { fontSize: textSize(textSizes.note), includeFontPadding: false },
  changed: {
    ...fonts.bold,
    color: colors.notice,
    backgroundColor: colors.noticeGround,
    textDecorationLine: 'underline',
  },
});
