import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { cardStyles } from '../screen/cardStyles';

/** The frame around MixAmounts. It is open below, where the Disclaimer closes it. */
export function MixCard({ children }) {
  return <View style={[cardStyles.card, styles.card]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.m,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
