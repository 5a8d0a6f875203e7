import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, space } from '../../utils/look/theme';
import { strings } from '../../utils/words/strings';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

export function Header({ title, onBack, action }) {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton testID="back" icon="back" label={strings.actions.back} onPress={onBack} />
      )}
      <Text role="heading" variant="title" style={[styles.title, !onBack && styles.indented]}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  title: { flex: 1 },
  indented: { marginLeft: space.m },
});
