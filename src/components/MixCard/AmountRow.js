import { memo, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PILL_PADDING, SHORT_LABEL, SIDE_SIZE, SWATCH_WIDTH } from '../../utils/look/cardLayout';
import { fonts, textSize } from '../../utils/look/fonts';
import { colors, componentColors, space, textSizes, typography } from '../../utils/look/theme';
import { CardContext, RowText } from './CardContext';

/** One amount. With a finer figure, that leads and the rounded one sits small under the label. */
export function AmountRow({ name }) {
  const { rows, fit, unit, sideHeading } = useContext(CardContext);
  const { label, finer, side } = rows[name];
  return (
    <RowLayout
      {...fit}
      name={name}
      label={label}
      unit={unit}
      finer={finer !== null}
      sidePlace={fit.sidePlace === 'below' && !side ? 'hidden' : fit.sidePlace}
      sideHeading={sideHeading}
    />
  );
}

/** `amountSize` already allows for the user's text size. */
const RowLayout = memo(function RowLayout({
  name,
  label,
  unit,
  finer,
  columns,
  amountSize,
  labelSize,
  rowHeight,
  nameWidth,
  sidePlace,
  sideWidth,
  sideHeading,
}) {
  const isTotal = name === 'grandTotal';
  const testID = `result-${isTotal ? 'total' : name}`;
  const longLabel = label.length > SHORT_LABEL;
  const size = { fontSize: amountSize };
  return (
    <View
      accessible
      style={[styles.row, columns === 2 && !isTotal && styles.half, { minHeight: rowHeight }]}
    >
      <View style={[styles.name, longLabel && { flexBasis: nameWidth }]}>
        {!isTotal && <View style={[styles.swatch, swatches[name]]} />}
        <View style={styles.labels}>
          <Text
            style={[
              styles.label,
              isTotal && fonts.bold,
              { fontSize: textSize(longLabel ? textSizes.small : labelSize) },
            ]}
          >
            {label}
          </Text>
          {finer && (
            <Text style={styles.aside}>
              ≈{' '}
              <Text testID={testID}>
                <RowText name={name} part="rounded" />
              </Text>{' '}
              {unit}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.figure}>
        <Text
          testID={finer ? `${testID}-fine` : testID}
          allowFontScaling={false}
          style={[styles.amount, finer && styles.pill, size]}
        >
          <RowText name={name} part={finer ? 'finer' : 'rounded'} />
        </Text>
        {!finer && <Text style={styles.unit}>{unit}</Text>}
      </View>
      {sidePlace !== 'hidden' && (
        <Text
          testID={`${testID}-side`}
          style={[styles.side, { width: sidePlace === 'beside' ? sideWidth : '100%' }]}
        >
          {sidePlace === 'below' && `${sideHeading} `}
          <RowText name={name} part="side" />
        </Text>
      )}
    </View>
  );
});

const swatches = StyleSheet.create(
  Object.fromEntries(
    Object.entries(componentColors).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  ),
);

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  half: { width: '48%' },
  name: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  swatch: { width: SWATCH_WIDTH, height: 22, marginRight: space.s, borderRadius: 3 },
  labels: { flexShrink: 1, marginRight: space.xs },
  label: typography.body,
  aside: { ...typography.small, fontSize: textSize(12) },
  figure: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', marginLeft: 'auto' },
  amount: { ...fonts.bold, flexShrink: 1, color: colors.ink, includeFontPadding: false },
  pill: {
    paddingHorizontal: PILL_PADDING,
    borderRadius: space.s,
    overflow: 'hidden',
    color: colors.surface,
    backgroundColor: colors.ink,
  },
  unit: { ...typography.label, marginLeft: space.xs },
  side: { ...typography.small, fontSize: textSize(SIDE_SIZE), textAlign: 'right' },
});
