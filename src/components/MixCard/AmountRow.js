import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ASIDE_SIZE, SWATCH_WIDTH } from '../../utils/look/cardLayout';
import { componentColors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { contained } from '../screen/contained';
import { Digits } from './CardContext';
import { Sized, cardText } from './cardText';
import { Figures } from './Figures';

/** One amount. With a finer figure, that leads and the rounded one sits small by the label. */
export const AmountRow = memo(function AmountRow(props) {
  const { name, unit, required, typed, finer, stacked, row, shape, sideHeading } = props;
  const asideSize = ASIDE_SIZE * shape.fontScale;
  const below = shape.asidePlace === 'below';
  const aside = (finer || typed) && (
    <Sized size={asideSize} style={cardText.quiet}>
      {typed && `${strings.card.typed} `}
      {finer && (
        <>
          ≈ <Digits name={name} part="rounded" required={required} /> {unit}
        </>
      )}
    </Sized>
  );

  const labels = (
    <>
      {!row.total && (
        <View style={[styles.swatch, swatches[name], row.quiet && styles.quietSwatch]} />
      )}
      <View style={[styles.labels, (shape.asidePlace === 'inline' || stacked) && styles.inline]}>
        <Sized
          size={row.labelSize}
          style={[cardText[row.total ? 'strong' : row.quiet ? 'quiet' : 'label'], styles.labels]}
        >
          {row.label}
        </Sized>
        {!below && aside}
      </View>
    </>
  );

  return (
    <View accessible>
      {stacked && <View style={styles.line}>{labels}</View>}
      <View style={{ height: row.height }}>
        <View style={[contained, styles.line]}>
          {!stacked && labels}
          <Figures {...props} />
        </View>
      </View>
      {below && !row.quiet && (
        <View style={[styles.line, styles.inline, { minHeight: 1.2 * asideSize }]}>
          {aside}
          {sideHeading && (
            <Sized size={asideSize} style={[cardText.side, styles.last]}>
              {sideHeading} <Digits name={name} part="side" />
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

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
  swatch: { width: SWATCH_WIDTH, height: 20, marginRight: space.s, borderRadius: 3 },
  quietSwatch: { height: 12, opacity: 0.35 },
  labels: { flexShrink: 1 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  last: { marginLeft: 'auto' },
});
