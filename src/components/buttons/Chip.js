import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE, colors, space } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Tappable } from './Tappable';

const chipStyle = (chosen) => [styles.chip, chosen && styles.chosen];
const pressedStyle = (chosen) => (chosen ? styles.chosenPressed : styles.pressed);

function renderContent(label, endIcon, chosen) {
  const tone = chosen ? 'surface' : 'ink';
  return (
    <>
      <Text variant="button" tone={tone} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} tone={tone} size={20} />}
    </>
  );
}

/** A choice that is made with one tap. A long label wraps. */
export function Chip({ label, spokenLabel, chosen, endIcon, ...props }) {
  return (
    <Tappable
      aria-label={spokenLabel}
      style={chipStyle(chosen)}
      pressedStyle={pressedStyle(chosen)}
      {...props}
    >
      {renderContent(label, endIcon, chosen)}
    </Tappable>
  );
}

/** The face of a picker that stands among chips. */
export function ChipFace({ text, highlighted, chosen }) {
  return (
    <View
      aria-hidden
      style={[chipStyle(chosen), highlighted && [pressedStyle(chosen), styles.ring]]}
    >
      {renderContent(text, 'open', chosen)}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.l - 2,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.tint },
  chosen: { borderColor: colors.action, backgroundColor: colors.action },
  chosenPressed: { backgroundColor: colors.actionPressed },
  ring: { borderColor: colors.ink, boxShadow: `inset 0 0 0 1.5px ${colors.ink}` },
});
