import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHORT_LABEL, fitCard, shapeCard } from '../../utils/look/cardLayout';
import { colors, space } from '../../utils/look/theme';
import { finerText } from '../../utils/mix/figures';
import { AMOUNTS, COMPONENTS, byAmount } from '../../utils/mix/mix';
import { isByArea } from '../../utils/mix/modes';
import { numberOf } from '../../utils/mix/recipe';
import { withMark } from '../../utils/numbers/decimal';
import { amountLabel } from '../../utils/words/describe';
import { strings } from '../../utils/words/strings';
import { useFontScale } from '../screen/useFontScale';
import { AmountRow } from './AmountRow';
import { CardContext } from './CardContext';
import { Headings } from './Headings';
import { CARD_FRAME } from './MixCard';

const words = strings.card;

function useShape(input, width, density) {
  const fontScale = useFontScale();
  const { unit, additiveName } = input;
  const required = isByArea(input);
  const lacking = COMPONENTS.filter((name) => numberOf(name, input) === 0).join();
  return useMemo(() => {
    const components = COMPONENTS.map((name) => {
      const quiet = lacking.includes(name);
      const label = amountLabel(name, { additiveName });
      // A long name takes lines of its own, which a quiet or compact row cannot spare.
      const fits = label.length <= SHORT_LABEL || !(quiet || density === 'compact');
      return { label: fits ? label : strings.amounts[name], quiet };
    });
    const shapeWith = (label) =>
      shapeCard({ rows: [...components, { label, total: true }], unit, width, density, fontScale });
    const shape = shapeWith(required ? words.required : strings.amounts.grandTotal);
    return required && shape.sidePlace !== 'beside' ? shapeWith(words.shortRequired) : shape;
  }, [unit, additiveName, required, lacking, width, density, fontScale]);
}

/**
 * The five amounts with their `side` column. Without `figures` each shows a dash, under the
 * `status`. `pageWidth` is the room with the card's margins.
 */
export function MixAmounts({ input, figures, side, status, mark, pageWidth, density }) {
  const { unit } = input;
  const shape = useShape(input, pageWidth - CARD_FRAME.width - 2 * space.m, density);
  const texts = byAmount((name) => {
    const rounded = figures ? withMark(figures[name].rounded, mark) : strings.noAmount;
    const finer = figures ? finerText(figures[name], unit, mark) : null;
    const typed = name === 'hardener' && input.given === name;
    const aside = `${typed ? `${words.typed} ` : ''}${finer ? `≈ ${rounded} ${unit}` : ''}`;
    return { rounded, finer, typed, aside, side: side?.texts[name] ?? '' };
  });
  const fit = fitCard(shape, Object.values(texts));

  const rows = AMOUNTS.map((name, i) => {
    const row = shape.rows[i];
    const usual = texts[name].finer ? fit.finerSize : fit.amountSize;
    return (
      <AmountRow
        key={name}
        name={name}
        size={row.quiet ? Math.min(shape.unitSize, usual) : usual}
        sideSize={row.quiet ? shape.unitSize : fit.sideSize}
        sideWidth={fit.sideWidth}
        row={row}
        stacked={fit.stacked[i]}
        shape={shape}
        unit={unit}
        required={name === 'grandTotal' && isByArea(input)}
        typed={texts[name].typed}
        finer={texts[name].finer !== null}
        blank={!figures && !row.quiet}
        sideHeading={shape.sidePlace === 'below' && texts[name].side ? side.heading : null}
      />
    );
  });

  return (
    <CardContext value={texts}>
      <Headings
        status={status}
        amounts={input.coats > 1 ? words.allCoats(input.coats) : ''}
        side={side?.heading}
        sideWidth={fit.sideWidth}
        shape={shape}
      />
      {rows.slice(0, -1)}
      {RULE}
      {rows[rows.length - 1]}
    </CardContext>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, marginTop: 2, backgroundColor: colors.divider },
});

const RULE = <View style={styles.rule} />;
