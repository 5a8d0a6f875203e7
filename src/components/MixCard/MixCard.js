import { StyleSheet, View } from 'react-native';
import { fitCard } from '../../utils/cardLayout';
import { withMark } from '../../utils/decimal';
import { amountLabel } from '../../utils/describe';
import { finerText } from '../../utils/figures';
import { AMOUNTS } from '../../utils/mix';
import { strings } from '../../utils/strings';
import { colors, space } from '../../utils/theme';
import { cardStyles } from '../cardStyles';
import { useFontScale } from '../useFontScale';
import { AmountRow } from './AmountRow';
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
  const rows = AMOUNTS.map((name) => ({
    name,
    label: amountLabel(name, input),
    rounded: figures ? withMark(figures[name].rounded, mark) : strings.noAmount,
    finer: figures ? finerText(figures[name], unit, mark) : null,
    side: side?.texts[name],
  }));
  const width = pageWidth - FRAME_WIDTH;
  const { columns, sidePlace, ...sizes } = fitCard({ rows, unit, width, density, fontScale });
  const shown = rows.map((row) => (
    <AmountRow
      key={row.name}
      {...row}
      {...sizes}
      unit={unit}
      sidePlace={sidePlace}
      sideHeading={sidePlace === 'below' && side?.heading}
      half={columns === 2 && row.name !== 'grandTotal'}
    />
  ));

  return (
    <View style={[cardStyles.card, styles.card]}>
      {renderCaption(sidePlace)}
      <View style={styles.components}>{shown.slice(0, -1)}</View>
      <View style={styles.total}>{shown[shown.length - 1]}</View>
      <Disclaimer />
    </View>
  );
}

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
