import { useSyncExternalStore } from 'react';
import { TextInput } from 'react-native';

/** A TextInput that follows a `source`, which is `{ getText, subscribe }`. */
export function WordsInput({ source, ...props }) {
  return <TextInput value={useSyncExternalStore(source.subscribe, source.getText)} {...props} />;
}
