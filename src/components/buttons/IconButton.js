import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';

export function IconButton({ icon, label, tone, slim, size = slim ? 18 : 26, ...props }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, slim && styles.slim, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={size} />
    </Tappable>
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
  slim: { justifyContent: 'flex-start' },
  pressed: { opacity: 0.5 },
});
