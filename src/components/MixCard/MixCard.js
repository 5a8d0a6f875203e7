import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCard } from '../../utils/look/cardLayout';
import { colors, space } from '../../utils/look/theme';
import { finerText } from '../../utils/mix/figures';
import { COMPONENTS, byAmount } from '../../utils/mix/mix';
import { withMark } from '../../utils/numbers/decimal';
import { amountLabel } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { cardStyles } from '../screen/cardStyles';
import { useFontScale } from '../screen/useFontScale';
import { AmountRow } from './AmountRow';
import { CardContext } from './CardContext';
import { Disclaimer } from './Disclaimer';

/** Page margin, card border and card padding, on both sides. */
const FRAME_WIDTH = 2 * (space.m + 1 + space.m);

/**
 * The five amounts over the disclaimer, under `renderCaption(sidePlace)`. Without `figures`
 * each shows a dash. `side` is the side column, if any; `pageWidth` is the room with margins.
 */
export function MixCard({ input, figures, side, mark, pageWidth, density, renderCaption }) {
  const fontScale = useFontScale();
  const { unit } = input;
  const rows = byAmount((name) => ({
    label: amountLabel(name, input),
    rounded: figures ? withMark(figures[name].rounded, mark) : strings.noAmount,
    finer: figures ? finerText(figures[name], unit, mark) : null,
    side: side?.texts[name],
  }));
  const width = pageWidth - FRAME_WIDTH;
  const fit = fitCard({ rows: Object.values(rows), unit, width, density, fontScale });

  return (
    <View style={[cardStyles.card, styles.card]}>
      {renderCaption(fit.sidePlace)}
      <CardContext value={{ rows, fit, unit, sideHeading: side?.heading }}>
        <Amounts />
      </CardContext>
      <Disclaimer />
    </View>
  );
}

const Amounts = memo(function Amounts() {
  return (
    <>
      <View style={styles.components}>
        {COMPONENTS.map((name) => (
          <AmountRow key={name} name={name} />
        ))}
      </View>
      <View style={styles.total}>
        <AmountRow name="grandTotal" />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.m,
    marginVertical: space.xs,
  },
  components: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.m,
    paddingBottom: 2,
  },
  total: { paddingHorizontal: space.m, borderTopWidth: 1, borderTopColor: colors.divider },
});
