import { useRef } from 'react';
import { TextInput } from 'react-native';

/** Not `selectTextOnFocus`, which selects on a timer here: a quick first digit would be replaced. */
export function NumberInput({ onFocus, ...props }) {
  const tapFocuses = useRef(false);
  return (
    <TextInput
      keyboardType="decimal-pad"
      autoCorrect={false}
      onFocus={({ target }) => {
        target.select();
        onFocus();
      }}
      // The tap that focuses a field goes on to place the caret.
      onPointerDown={({ target }) => {
        tapFocuses.current = document.activeElement !== target;
      }}
      onClick={({ target }) => tapFocuses.current && target.select()}
      {...props}
    />
  );
}
