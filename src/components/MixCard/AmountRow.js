import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { ASIDE_SIZE, PILL_PADDING, SWATCH_WIDTH } from '../../utils/look/cardLayout';
import { fonts } from '../../utils/look/fonts';
import { colors, componentColors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { RowText } from './CardContext';

/** Every size here already allows for the user's text size. */
const Sized = ({ size, style, ...props }) => (
  <Text allowFontScaling={false} style={[style, { fontSize: size }]} {...props} />
);

/** One amount. With a finer figure, that leads and the rounded one sits small by the label. */
export const AmountRow = memo(function AmountRow(props) {
  const { name, unit, required, typed, finer, blank, row, shape } = props;
  const { amountSize, sideSize, sideWidth, sideHeading } = props;
  const isTotal = name === 'grandTotal';
  const testID = `result-${isTotal ? 'total' : name}`;
  const asideSize = ASIDE_SIZE * shape.fontScale;

  const digits = (part, suffix = '') => (
    <Text testID={testID + suffix}>
      {required ? (
        <Text testID={`result-required${suffix}`}>
          <RowText name={name} part={part} />
        </Text>
      ) : (
        <RowText name={name} part={part} />
      )}
    </Text>
  );

  const aside = (finer || typed) && (
    <>
      {typed && `${strings.card.typed} `}
      {finer && (
        <>
          ≈ {digits('rounded')} {unit}
        </>
      )}
    </>
  );
  const below = shape.asidePlace === 'below';

  return (
    <View accessible style={styles.row}>
      <View style={[styles.name, row.stacked && styles.whole]}>
        {!isTotal && (
          <View style={[styles.swatch, swatches[name], row.quiet && styles.quietSwatch]} />
        )}
        <View
          style={[styles.labels, (shape.asidePlace === 'inline' || row.stacked) && styles.inline]}
        >
          <Sized
            size={row.labelSize}
            style={[styles.label, isTotal && fonts.bold, row.quiet && styles.quiet]}
          >
            {row.label}
          </Sized>
          {aside && !below && (
            <Sized size={asideSize} style={styles.aside}>
              {aside}
            </Sized>
          )}
        </View>
      </View>
      <View style={[styles.figure, { minHeight: row.height }]}>
        {finer ? (
          <Sized size={amountSize} style={[styles.amount, styles.pill]}>
            {digits('finer', '-fine')}
          </Sized>
        ) : (
          <Sized
            size={row.quiet ? Math.min(shape.unitSize, amountSize) : amountSize}
            style={[styles.amount, (row.quiet || blank) && styles.quiet]}
          >
            {digits('rounded')}
            <Sized
              size={shape.unitSize}
              style={row.quiet ? styles.quiet : styles.unit}
            >{` ${unit}`}</Sized>
          </Sized>
        )}
      </View>
      {sideWidth > 0 && (
        <Sized
          testID={`${testID}-side`}
          size={sideSize}
          style={[styles.side, { width: sideWidth }]}
        >
          <RowText name={name} part="side" />
        </Sized>
      )}
      {below && !row.quiet && (
        <View style={[styles.below, { minHeight: 1.2 * asideSize }]}>
          <Sized size={asideSize} style={styles.aside}>
            {aside}
          </Sized>
          {sideHeading && (
            <Sized size={asideSize} style={[styles.side, styles.last]}>
              {`${sideHeading} `}
              <Text testID={`${testID}-side`}>
                <RowText name={name} part="side" />
              </Text>
            </Sized>
          )}
        </View>
      )}
    </View>
  );
});

const swatches = StyleSheet.create(
  Object.fromEntries(
    Object.entries(componentColors).map(([name, backgroundColor]) => [name, { backgroundColor }]),
  ),
);

const text = { color: colors.ink, includeFontPadding: false };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: space.m },
  below: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  last: { marginLeft: 'auto' },
  whole: { width: '100%' },
  name: { flexDirection: 'row', alignItems: 'center' },
  swatch: { width: SWATCH_WIDTH, height: 20, marginRight: space.s, borderRadius: 3 },
  quietSwatch: { height: 12, opacity: 0.35 },
  labels: { flexShrink: 1 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  label: { ...fonts.regular, ...text, flexShrink: 1 },
  aside: { ...fonts.regular, ...text, color: colors.muted },
  figure: { flexShrink: 1, justifyContent: 'center', marginLeft: 'auto' },
  amount: { ...fonts.bold, ...text },
  quiet: { ...fonts.regular, color: colors.muted },
  pill: {
    paddingHorizontal: PILL_PADDING,
    borderRadius: PILL_PADDING,
    overflow: 'hidden',
    color: colors.surface,
    backgroundColor: colors.ink,
  },
  unit: { ...fonts.medium, color: colors.muted },
  side: { ...fonts.medium, ...text, textAlign: 'right' },
});
