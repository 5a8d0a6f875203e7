import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalMark } from '../../api/locale';
import { MixBar } from '../../components/MixBar';
import { MixAmounts } from '../../components/MixCard/MixAmounts';
import { MixCard } from '../../components/MixCard/MixCard';
import { Phrases } from '../../components/text/Phrases';
import { useCalculator } from '../../stores/calculator';
import { textSize } from '../../utils/look/fonts';
import { SLIM_REACH, space, textSizes } from '../../utils/look/theme';
import { recipePhrases } from '../../utils/words/describeSettings';
import { strings } from '../../utils/words/strings';

// Each part listens to the store by itself, so that a key renders none of the views around them.

/** As text, so that only a different recipe renders the caption again. */
const selectPhrases = ({ today, changed }) =>
  JSON.stringify(recipePhrases(today, decimalMark, changed));

function Caption({ compact }) {
  const phrases = JSON.parse(useCalculator(selectPhrases));
  return (
    <Phrases
      testID="result-recipe"
      phrases={phrases.length > 0 ? phrases : [{ text: strings.noAmount }]}
      variant="label"
      tone="ink"
      textStyle={compact && styles.compactText}
    />
  );
}

const Bar = () => <MixBar recipe={useCalculator(({ input }) => input)} />;

function Amounts(props) {
  const { input, figures, side, obstacle } = useCalculator();
  const result = { input, figures, side, status: obstacle };
  return <MixAmounts {...result} mark={decimalMark} {...props} />;
}

/** The recipe and its five amounts. */
export const ResultCard = memo(function ResultCard(props) {
  const { compact } = props;
  return (
    <MixCard>
      <View style={compact ? styles.compactRecipe : styles.recipe}>
        <Caption compact={compact} />
        {!compact && <Bar />}
      </View>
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
  compactText: { fontSize: textSize(textSizes.note) },
});
