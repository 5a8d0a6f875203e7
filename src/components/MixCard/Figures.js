import { StyleSheet } from 'react-native';
import { PILL_PADDING } from '../../utils/look/cardLayout';
import { colors } from '../../utils/look/theme';
import { Digits, RowText, resultID } from './CardContext';
import { Sized, cardText } from './cardText';

/** A row's leading figure at its `size`, and its side column. */
export function Figures({
  name,
  unit,
  required,
  finer,
  blank,
  row,
  shape,
  size,
  sideSize,
  sideWidth,
}) {
  return (
    <>
      {finer ? (
        <Sized size={size} style={[cardText.strong, styles.figure, styles.pill]}>
          <Digits name={name} part="finer" required={required} />
        </Sized>
      ) : (
        <Sized
          size={size}
          style={[row.quiet || blank ? cardText.quiet : cardText.strong, styles.figure]}
        >
          <Digits name={name} part="rounded" required={required} />
          <Sized size={shape.unitSize} style={row.quiet ? cardText.quiet : cardText.unit}>
            {` ${unit}`}
          </Sized>
        </Sized>
      )}
      {sideWidth > 0 && (
        <Sized
          testID={resultID(name, 'side')}
          size={sideSize}
          style={[cardText.side, { width: sideWidth }]}
        >
          <RowText name={name} part="side" />
        </Sized>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { marginLeft: 'auto' },
  pill: {
    paddingHorizontal: PILL_PADDING,
    borderRadius: PILL_PADDING,
    overflow: 'hidden',
    color: colors.surface,
    backgroundColor: colors.ink,
  },
});
