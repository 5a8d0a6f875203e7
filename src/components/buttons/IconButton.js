import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Tappable } from './Tappable';

export function IconButton({ icon, label, tone, ...props }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={26} />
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
  pressed: { opacity: 0.5 },
});
