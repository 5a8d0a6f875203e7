import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCard, shapeCard } from '../../utils/look/cardLayout';
import { colors, radius, space } from '../../utils/look/theme';
import { finerText } from '../../utils/mix/figures';
import { AMOUNTS, COMPONENTS, byAmount, pouringOrder } from '../../utils/mix/mix';
import { isByArea } from '../../utils/mix/modes';
import { numberOf } from '../../utils/mix/recipe';
import { withMark } from '../../utils/numbers/decimal';
import { amountLabel } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { useFontScale } from '../screen/useFontScale';
import { AmountRow, DigitsContext } from './AmountRow';
import { Headings } from './Headings';

const words = strings.card;

/** "27.30 kg" is "27.30" and " kg". "Separately" has no digits. */
const splitDigits = (text) => /^([\d.,]*)(.*)$/.exec(text ?? '').slice(1);

function textsOf(name, { input, figures, side, mark }) {
  const rounded = figures ? withMark(figures[name].rounded, mark) : strings.noAmount;
  const [finer, finerWords] = splitDigits(figures && finerText(figures[name], input.unit, mark));
  const [sideDigits, sideWords] = splitDigits(side?.texts[name]);
  const typed = name === 'hardener' && input.given === name;
  const note = `${typed ? `${words.typed} ` : ''}${finer && `≈ ${rounded} ${input.unit}`}`;
  return {
    rounded,
    finer,
    finerUnit: finerWords.trim() || null,
    side: sideDigits,
    sideWords,
    typed,
    note,
  };
}

function useShape({ input, pageWidth, rowsHeight: height = Infinity, compact }) {
  const fontScale = useFontScale();
  const { unit, additiveName } = input;
  const required = isByArea(input);
  const lacking = COMPONENTS.filter((name) => numberOf(name, input) === 0).join();
  return useMemo(() => {
    const rows = COMPONENTS.map((name) => ({
      label: amountLabel(name, { additiveName }),
      shortLabel: strings.amounts[name],
      quiet: lacking.includes(name),
    }));
    const label = required ? words.required : strings.amounts.grandTotal;
    rows.push({ label, shortLabel: words.shortRequired, total: true });
    return shapeCard({ rows, unit, pageWidth, height, compact, fontScale });
  }, [unit, additiveName, required, lacking, pageWidth, height, compact, fontScale]);
}

/**
 * The five amounts of `input` in pouring order, with their `side` column, in about `rowsHeight`.
 * Without `figures` each shows a dash, under the `status`. `pageWidth` includes the card's margins.
 */
export function MixAmounts(props) {
  const { input, figures, side, status, onStatusPress } = props;
  const shape = useShape(props);
  const texts = byAmount((name) => textsOf(name, props));
  const { sizes, sideSize, sideWidth } = fitCard(shape, Object.values(texts));
  const running = Boolean(side?.running);

  const rowOf = (name) => (
    <AmountRow
      key={name}
      name={name}
      row={shape.rows[AMOUNTS.indexOf(name)]}
      size={sizes[AMOUNTS.indexOf(name)]}
      shape={shape}
      sideSize={sideSize}
      sideWidth={sideWidth}
      unit={input.unit}
      finerUnit={texts[name].finerUnit}
      sideWords={texts[name].sideWords}
      typed={texts[name].typed}
      required={name === 'grandTotal' && isByArea(input)}
      blank={!figures}
      running={running}
    />
  );

  return (
    <DigitsContext value={texts}>
      <View style={!props.compact && styles.components}>
        {running && sideWidth > 0 && (
          <View testID="result-running" style={[styles.tint, { width: sideWidth + space.xs }]} />
        )}
        <Headings
          status={status}
          onStatusPress={onStatusPress}
          amounts={input.coats > 1 ? words.allCoats(input.coats) : ''}
          side={side?.heading}
          running={running}
          sideWidth={sideWidth}
          shape={shape}
        />
        {pouringOrder(input).map(rowOf)}
      </View>
      {rowOf('grandTotal')}
    </DigitsContext>
  );
}

const styles = StyleSheet.create({
  components: { paddingBottom: 2 },
  tint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
