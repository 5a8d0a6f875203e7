import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Text } from '../text/Text';
import { Radios } from './Radios';

/** Radios side by side, each with its `label`. */
export function Segmented(props) {
  return (
    <Radios style={styles.group} optionStyle={styles.option} {...props}>
      {({ label, disabled }, chosen) => (
        <View style={[styles.face, chosen && styles.chosen]}>
          <Text
            variant={disabled ? 'body' : 'button'}
            tone={chosen ? 'surface' : 'ink'}
            style={[styles.label, disabled && styles.dimmed]}
          >
            {label}
          </Text>
        </View>
      )}
    </Radios>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderRadius: radius.control + INSET,
    backgroundColor: colors.disabled,
  },
  option: { flex: 1, minHeight: TOUCH_SIZE, padding: INSET, borderRadius: radius.control + INSET },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
  dimmed: { color: colors.dimmed },
  chosen: { backgroundColor: colors.action },
});
