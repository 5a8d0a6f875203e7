import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../utils/look/theme';
import { Icon } from '../text/Icon';

export function IconButton({ icon, label, tone, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={26} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.5 },
});
