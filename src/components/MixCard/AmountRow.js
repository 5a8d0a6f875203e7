import { createContext, memo, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DOT_SIZE, SHARES } from '../../utils/look/cardLayout';
import { colors, componentColors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { contained } from '../screen/contained';
import { CardText } from './CardText';

/** Each row's `rounded`, `finer` and `side` digits and its `kits`, by amount. */
export const DigitsContext = createContext(null);

/** A bare string. Most keystrokes render these and no view around them. */
const Digits = ({ name, part }) => useContext(DigitsContext)[name][part];

/** The space after the count also holds its line open while there is no result. */
function Kits({ name, size }) {
  const { kits } = useContext(DigitsContext)[name];
  return (
    <CardText look="action" size={size}>
      {kits && <Text testID="result-kits">{kits}</Text>}
      {'\u00a0'}
    </CardText>
  );
}

/** One amount. With a `finerUnit` the finer figure leads, and the rounded one is a note. */
export const AmountRow = memo(function AmountRow(props) {
  const { row, shape, size, finerUnit, sideWords, sideSize, sideWidth } = props;
  const { name, unit, quiet, total, typed, counted, stacked } = row;
  const id = `result-${total ? 'total' : name}`;
  const rounded = <Digits name={name} part="rounded" />;
  const finer = finerUnit && (
    <>
      <Digits name={name} part="finer" />
      <CardText look="action" size={SHARES.finerUnit * size}>
        {finerUnit}
      </CardText>
    </>
  );
  const hasNote = Boolean(typed || counted || finer);
  const noteUnder = hasNote && !stacked && shape.noteUnder;

  const dot = !total && (
    <View style={[styles.dot, { backgroundColor: componentColors[name] }, quiet && styles.faint]} />
  );
  const labelSize = noteUnder ? Math.min(row.labelSize, shape.overNote) : row.labelSize;
  const label = (
    <CardText
      look={total ? 'strong' : quiet ? 'quiet' : 'label'}
      size={labelSize}
      style={styles.label}
    >
      {row.label}
    </CardText>
  );

  return (
    <View accessible style={total && styles.total}>
      {stacked && (
        <View style={styles.line}>
          {dot}
          {label}
        </View>
      )}
      <View style={{ height: row.height }}>
        <View style={[contained, styles.line]}>
          {!stacked && dot}
          <View style={[styles.words, !noteUnder && styles.inline]}>
            {!stacked && label}
            {hasNote && (
              <CardText look="quiet" size={shape.note}>
                {counted && <Kits name={name} size={shape.kits} />}
                {typed && `${strings.card.typed} `}
                {finer && (
                  <>
                    ≈ <Text testID={id}>{rounded}</Text> {unit}
                  </>
                )}
              </CardText>
            )}
          </View>
          <View style={styles.inline}>
            <CardText
              testID={finer ? `${id}-fine` : id}
              look={quiet ? 'quiet' : 'strong'}
              size={size}
            >
              {finer || rounded}
            </CardText>
            {!finer && (
              <CardText
                look={quiet ? 'quiet' : 'unit'}
                size={shape.unit}
                style={[styles.unit, { minWidth: shape.unitWidth }]}
              >
                {unit}
              </CardText>
            )}
          </View>
          {sideWidth > 0 && (
            <CardText
              testID={`${id}-side`}
              look="side"
              size={quiet ? shape.unit : sideSize}
              style={{ width: sideWidth }}
            >
              <Digits name={name} part="side" />
              {sideWords !== '' && <CardText size={shape.note}>{sideWords}</CardText>}
            </CardText>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginRight: space.s, borderRadius: DOT_SIZE / 2 },
  faint: { opacity: 0.35 },
  words: { flexGrow: 1 },
  inline: { flexDirection: 'row', alignItems: 'baseline' },
  label: { flexShrink: 1, marginRight: space.xs },
  unit: { paddingLeft: space.xs },
});
