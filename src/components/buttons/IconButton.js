import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { OnDark } from './OnDark';
import { Tappable } from './Tappable';

export function IconButton({ icon, label, tone, slim, size = slim ? 18 : 26, ...props }) {
  const onDark = useContext(OnDark);
  return (
    <Tappable aria-label={label} style={[styles.button, slim && styles.slim]} {...props}>
      <Icon name={icon} tone={onDark ? 'surface' : tone} size={size} />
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
});
