import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Tappable } from '../buttons/Tappable';
import { SplitLine } from '../text/SplitLine';

/**
 * The answers to a question, one under another, of which none need be chosen. `options` are
 * `{ value, label, outcome, testID }`, where `outcome` is what that answer comes to.
 */
export function Answers({ label, options, value, onChange }) {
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
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.option,
              chosen && styles.chosen,
              pressed && styles.pressed,
            ]}
          >
            <SplitLine
              variant="label"
              tone={chosen ? 'surface' : 'action'}
              start={option.label}
              end={option.outcome}
            />
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.s },
  option: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.action },
  pressed: { opacity: 0.6 },
});
