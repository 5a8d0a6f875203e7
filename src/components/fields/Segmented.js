import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Tappable } from '../buttons/Tappable';
import { Text } from '../text/Text';
import { controlStyles } from './controlStyles';

/** One choice of a few. `options` are `{ value, label, testID, disabled }`. */
export function Segmented({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={[controlStyles.box, styles.group]}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            testID={option.testID}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.option,
              index === 0 ? styles.first : styles.later,
              index === options.length - 1 && styles.last,
              pressed && styles.pressed,
              chosen && styles.chosen,
              option.disabled && styles.disabled,
            ]}
          >
            <Text
              variant="button"
              tone={chosen ? 'surface' : option.disabled ? 'muted' : 'ink'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const corner = radius.control - 1;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', minHeight: TOUCH_SIZE },
  option: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', padding: space.xs },
  first: { borderTopLeftRadius: corner, borderBottomLeftRadius: corner },
  later: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  last: { borderTopRightRadius: corner, borderBottomRightRadius: corner },
  label: { textAlign: 'center' },
  pressed: { backgroundColor: colors.tint },
  chosen: { backgroundColor: colors.action },
  disabled: { backgroundColor: colors.disabled },
});
