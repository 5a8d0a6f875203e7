import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Tappable } from '../buttons/Tappable';
import { Text } from '../text/Text';

/** One choice of a few. `options` are `{ value, label, testID, disabled }`. */
export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.option, pressed && styles.pressed]}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text
                variant={option.disabled ? 'body' : 'button'}
                tone={chosen ? 'surface' : option.disabled ? 'muted' : 'ink'}
                style={[styles.label, option.disabled && styles.struck]}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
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
  struck: { textDecorationLine: 'line-through' },
  pressed: { opacity: 0.6 },
  chosen: { backgroundColor: colors.action },
});
