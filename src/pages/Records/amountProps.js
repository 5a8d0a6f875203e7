import { StyleSheet } from 'react-native';
import { textSize } from '../../utils/look/fonts';
import { textSizes } from '../../utils/look/theme';

const LONG_AMOUNT = 12;
const VERY_LONG_AMOUNT = 16;

const styles = StyleSheet.create({
  smallest: { flexShrink: 1, marginLeft: 'auto', fontSize: textSize(textSizes.note) },
});

/** A Text's props for an amount. A long one is set smaller, so that it never breaks across lines. */
export function amountProps({ length }) {
  if (length <= LONG_AMOUNT) return { variant: 'strong' };
  const smaller = { variant: 'label', tone: 'ink' };
  return length <= VERY_LONG_AMOUNT ? smaller : { ...smaller, style: styles.smallest };
}
