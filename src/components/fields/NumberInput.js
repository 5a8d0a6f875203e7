import { TextInput } from 'react-native';

/** A TextInput for a number. Focusing it selects its text, so that typing replaces. */
export function NumberInput(props) {
  return <TextInput keyboardType="decimal-pad" autoCorrect={false} selectTextOnFocus {...props} />;
}
