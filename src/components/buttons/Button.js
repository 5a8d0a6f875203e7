import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE, colors, radius, space } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { OnDark } from './OnDark';
import { Tappable } from './Tappable';

const VARIANTS = {
  primary: { tone: 'surface', box: 'primary', pressed: 'primaryPressed' },
  danger: { tone: 'surface', box: 'danger', pressed: 'dangerPressed' },
  secondary: { tone: 'action', box: 'secondary', pressed: 'pressed' },
  plain: { tone: 'action', box: 'plain', pressed: 'pressed' },
  link: { tone: 'action', box: 'plain', pressed: 'pressed', type: 'label' },
};

/** `spokenLabel` is for a label that needs its context, such as "Edit" in a row. */
export function Button({
  label,
  spokenLabel,
  icon,
  endIcon,
  variant = 'secondary',
  disabled,
  ...props
}) {
  const { box, pressed: pressedBox, tone: enabledTone, type = 'button' } = VARIANTS[variant];
  const [usual, muted] = useContext(OnDark) ? ['surface', 'headerMuted'] : [enabledTone, 'muted'];
  const tone = disabled ? muted : usual;
  return (
    <Tappable
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        box !== 'plain' && styles.boxed,
        styles[box],
        pressed && styles[pressedBox],
        disabled && box !== 'plain' && styles.disabled,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={22} />}
      <Text variant={type} tone={tone} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} tone={tone} size={22} />}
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
    paddingVertical: space.xs,
    borderRadius: radius.control,
    // Unseen, except in forced colours.
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
  boxed: { flexGrow: 1, paddingHorizontal: space.s },
  primary: { flexGrow: 3, backgroundColor: colors.action },
  primaryPressed: { backgroundColor: colors.actionPressed },
  danger: { backgroundColor: colors.error },
  dangerPressed: { backgroundColor: colors.errorPressed },
  secondary: { backgroundColor: colors.tint },
  plain: { paddingHorizontal: space.s },
  pressed: { opacity: 0.6 },
  disabled: { backgroundColor: colors.disabled },
});
