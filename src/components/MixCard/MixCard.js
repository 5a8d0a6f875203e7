import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { cardStyles } from '../screen/cardStyles';

/** The card's margins and borders. */
export const CARD_FRAME = { width: 2 * (space.m + 1), height: space.xs + 2 };

/** The frame around MixAmounts and the Disclaimer. */
export function MixCard({ style, children }) {
  return <View style={[cardStyles.card, styles.card, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.m, marginBottom: space.xs, overflow: 'hidden' },
});
