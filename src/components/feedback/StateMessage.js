import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/look/theme';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

/** An empty or failed state: what is the matter, what to do next, and a button for that. */
export function StateMessage({ icon, title, hint, heading, children }) {
  return (
    <View style={styles.message}>
      <Icon name={icon} tone="muted" size={48} />
      <Text role={heading ? 'heading' : undefined} variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="paragraph" tone="muted" style={styles.text}>
        {hint}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  action: { gap: space.s, minWidth: 200, maxWidth: '100%', marginTop: space.s },
});
