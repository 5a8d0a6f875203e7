// eslint-disable-next-line no-restricted-imports -- everything else uses this wrapper
import { Pressable } from 'react-native';
import { unlessDoubleTap } from './doubleTap';

/** What everything that takes a tap is made of. `onPress` gets no argument. */
export function Tappable({ onPress, ...props }) {
  return <Pressable onPress={unlessDoubleTap(onPress)} {...props} />;
}
