import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSizes, fitCard, shapeCard } from '../../utils/look/cardLayout';
import { colors, radius, space } from '../../utils/look/theme';
import { countsKits } from '../../utils/mix/batches';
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

function textsOf(name, { input, figures, side: column, kits, mark }) {
  const rounded = figures ? withMark(figures[name].rounded, mark) : strings.noAmount;
  const [finer, finerUnit] = splitDigits(figures && finerText(figures[name], input.unit, mark));
  const [side, sideWords] = splitDigits(column?.texts[name]);
  const typed = name === 'hardener' && input.given === name ? `${words.typed} ` : '';
  const note = typed + (finer && `≈ ${rounded} ${input.unit}`);
  return { rounded, finer, finerUnit, side, sideWords, note, kits: name === 'grandTotal' && kits };
}

function useShape({ input, pageWidth, rowsHeight = Infinity, compact }) {
  const fontScale = useFontScale();
  const { unit, additiveName, given } = input;
  const required = isByArea(input);
  const counted = countsKits(input);
  const lacking = COMPONENTS.filter((name) => numberOf(name, input) === 0).join();
  return useMemo(() => {
    const rows = COMPONENTS.map((name) => ({
      name,
      unit,
      label: amountLabel(name, { additiveName }),
      shortLabel: strings.amounts[name],
      quiet: lacking.includes(name),
      typed: name === 'hardener' && given === name,
    }));
    const label = required ? words.required : strings.amounts.grandTotal;
    const total = {
      name: 'grandTotal',
      unit,
      label,
      shortLabel: counted ? strings.amounts.grandTotal : words.shortRequired,
      total: true,
      counted,
    };
    return shapeCard(cardSizes(pageWidth, fontScale), [...rows, total], rowsHeight, compact);
  }, [
    unit,
    additiveName,
    given,
    required,
    counted,
    lacking,
    pageWidth,
    rowsHeight,
    compact,
    fontScale,
  ]);
}

/** The ground of the running readings. The total's row covers its end. */
const Tint = memo(function Tint({ width }) {
  return <View testID="result-running" style={[styles.tint, { width }]} />;
});

/**
 * The five amounts of `input` in pouring order, with their `side` column, in about `rowsHeight`.
 * Without `figures` each shows a dash, under the `status`. `kits`, such as "12 kits", stands by the
 * total. `pageWidth` includes the card's margins.
 */
export function MixAmounts(props) {
  const { input, side, status, onStatusPress, compact, rowsRef } = props;
  const shape = useShape(props);
  const texts = byAmount((name) => textsOf(name, props));
  const { sizes, sideSize, sideWidth } = fitCard(shape, Object.values(texts));
  const rows = byAmount((name) => (
    <AmountRow
      key={name}
      row={shape.rows[AMOUNTS.indexOf(name)]}
      size={sizes[AMOUNTS.indexOf(name)]}
      shape={shape}
      finerUnit={texts[name].finerUnit || null}
      sideWords={texts[name].sideWords}
      sideSize={sideSize}
      sideWidth={sideWidth}
    />
  ));

  return (
    <DigitsContext value={texts}>
      {side?.running && sideWidth > 0 && <Tint width={sideWidth + space.xs} />}
      <Headings
        status={status}
        onStatusPress={onStatusPress}
        amounts={input.coats > 1 ? words.allCoats(input.coats) : ''}
        side={side?.heading}
        sideWidth={sideWidth}
        shape={shape}
        compact={compact}
      />
      <View ref={rowsRef} collapsable={false}>
        {pouringOrder(input).map((name) => rows[name])}
        {rows.grandTotal}
      </View>
    </DigitsContext>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.control,
    backgroundColor: colors.tint,
  },
});
