// eslint-disable-next-line no-restricted-imports -- everything else uses this wrapper
import { Pressable, StyleSheet } from 'react-native';
import { unlessDoubleTap } from './doubleTap';

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });

/** What everything that takes a tap is made of. `onPress` gets no argument. */
export function Tappable({ onPress, style, pressedStyle = styles.dimmed, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={unlessDoubleTap(onPress)}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}
