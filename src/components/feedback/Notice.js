import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/look/theme';
import { Text } from '../text/Text';

/** A standing problem, with an optional button as its child. */
export function Notice({ text, children }) {
  return (
    <View style={styles.notice}>
      <Text variant="label" tone="notice" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.notice,
    borderRadius: radius.control,
    backgroundColor: colors.noticeGround,
  },
  text: { flex: 1, paddingVertical: space.s },
});
