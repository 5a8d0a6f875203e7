import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { cardStyles } from '../screen/cardStyles';

/** The frame around a `caption` and MixAmounts. It is open below, where the Disclaimer closes it. */
export function MixCard({ caption, children }) {
  return (
    <View style={[cardStyles.card, styles.card]}>
      {caption}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.m,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
