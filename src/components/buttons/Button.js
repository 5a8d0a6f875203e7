import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { OnDark } from './OnDark';
import { Tappable } from './Tappable';

/** A variant with a `box` has a ground of its own, and takes its share of a row's width. */
const VARIANTS = {
  primary: {
    tone: 'surface',
    box: { flexGrow: 3, backgroundColor: colors.action },
    down: { backgroundColor: colors.actionPressed },
  },
  danger: {
    tone: 'surface',
    box: { flexGrow: 1, backgroundColor: colors.error },
    down: { backgroundColor: colors.errorPressed },
  },
  secondary: { box: { flexGrow: 1, backgroundColor: colors.tint } },
  plain: {},
  link: { type: 'label' },
};

/** `spokenLabel` is for a label that needs its context, such as "Edit" in a row. */
export function Button({ label, spokenLabel, icon, variant = 'secondary', disabled, ...props }) {
  const { box, down, tone: enabledTone = 'action', type = 'button' } = VARIANTS[variant];
  const [usual, muted] = useContext(OnDark) ? ['surface', 'headerMuted'] : [enabledTone, 'muted'];
  const tone = disabled ? muted : usual;
  return (
    <Tappable
      aria-label={spokenLabel}
      disabled={disabled}
      style={[styles.button, box, disabled && box && styles.disabled]}
      pressedStyle={down}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={22} />}
      <Text variant={type} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    // A browser's high-contrast mode drops grounds, and draws this border instead.
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { backgroundColor: colors.disabled },
});
