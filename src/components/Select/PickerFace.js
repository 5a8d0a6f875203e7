import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { controlStyles } from '../fields/controlStyles';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export const chosenLabel = (options, value) => options.find((each) => each.value === value)?.label;

/** A closed picker. Unlike a native one, it wraps a long name. */
export function PickerFace({ text, highlighted }) {
  return (
    <View
      aria-hidden
      style={[controlStyles.box, styles.face, highlighted && controlStyles.focused]}
    >
      <Text variant="input" style={styles.text}>
        {text}
      </Text>
      <Icon name="open" />
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.m,
    paddingRight: space.s,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
});
