import { createContext, memo, useContext } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DOT_SIZE, FINER_UNIT } from '../../utils/look/cardLayout';
import { colors, componentColors, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { contained } from '../screen/contained';
import { Sized, cardText } from './cardText';

/** Each row's `rounded`, `finer` and `side` digits, by amount. */
export const DigitsContext = createContext(null);

/** A bare string. Most keystrokes render these and no view around them. */
const Digits = ({ name, part }) => useContext(DigitsContext)[name][part];

/**
 * One amount. With a finer figure, that leads in its `finerUnit` and the rounded one is a note by
 * the label. `sideWords` follow the side column's digits.
 */
export const AmountRow = memo(function AmountRow(props) {
  const { name, unit, finerUnit, sideWords, required, typed, blank, running } = props;
  const { row, shape, size, sideSize, sideWidth } = props;
  const id = `result-${row.total ? 'total' : name}`;
  // The total of an Area job is the required total too, and answers to both names.
  const alsoRequired = (ending, text) =>
    required ? <Text testID={`result-required${ending}`}>{text}</Text> : text;
  const rounded = alsoRequired('', <Digits name={name} part="rounded" />);
  const hasNote = typed || Boolean(finerUnit);
  const overNote = hasNote && !row.stacked && shape.labelOverNote;

  const dot = !row.total && (
    <View
      style={[styles.dot, { backgroundColor: componentColors[name] }, row.quiet && styles.faint]}
    />
  );
  const label = (
    <Sized
      size={Math.min(row.labelSize, overNote || Infinity)}
      style={[cardText[row.total ? 'strong' : row.quiet ? 'quiet' : 'label'], styles.shrinks]}
    >
      {row.label}
    </Sized>
  );
  const note = hasNote && (
    <Sized size={shape.note} style={cardText.quiet}>
      {typed && `${strings.card.typed} `}
      {finerUnit && (
        <>
          ≈ <Text testID={id}>{rounded}</Text> {unit}
        </>
      )}
    </Sized>
  );

  const figure = finerUnit ? (
    <Sized testID={`${id}-fine`} size={size} style={cardText.strong}>
      {alsoRequired(
        '-fine',
        <>
          <Digits name={name} part="finer" />
          <Sized size={FINER_UNIT * size} style={cardText.action}>{` ${finerUnit}`}</Sized>
        </>,
      )}
    </Sized>
  ) : (
    <>
      <Sized testID={id} size={size} style={row.quiet || blank ? cardText.quiet : cardText.strong}>
        {rounded}
      </Sized>
      <Sized
        size={shape.unit}
        style={[
          row.quiet ? cardText.quiet : cardText.medium,
          styles.unit,
          { minWidth: shape.unitWidth },
        ]}
      >
        {!blank && unit}
      </Sized>
    </>
  );

  return (
    <View accessible style={row.total && styles.total}>
      {row.stacked && (
        <View style={styles.line}>
          {dot}
          {label}
        </View>
      )}
      <View style={{ height: row.height }}>
        <View style={[contained, styles.line]}>
          {!row.stacked && dot}
          <View style={[styles.words, !overNote && styles.inline]}>
            {!row.stacked && label}
            {note}
          </View>
          <View style={styles.figure}>{figure}</View>
          {sideWidth > 0 && (
            <Sized
              testID={`${id}-side`}
              size={row.quiet ? shape.unit : sideSize}
              style={[
                running ? cardText.running : cardText.medium,
                styles.side,
                { width: sideWidth },
              ]}
            >
              <Digits name={name} part="side" />
              {sideWords !== '' && <Sized size={shape.note}>{sideWords}</Sized>}
            </Sized>
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  total: { borderTopWidth: 1, borderTopColor: colors.divider },
  line: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.m },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginRight: space.s, borderRadius: DOT_SIZE / 2 },
  faint: { opacity: 0.35 },
  words: { flexGrow: 1 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  shrinks: { flexShrink: 1 },
  figure: { flexDirection: 'row', alignItems: 'baseline' },
  unit: { paddingLeft: space.xs },
  side: { textAlign: 'right' },
});
