import { useImperativeHandle, useRef } from 'react';
import { WordsInput } from './WordsInput';

/**
 * An input for a number. Focusing it selects its text, so that typing replaces.
 *
 * Not `selectTextOnFocus`. iOS heeds that only when JavaScript gives the focus. Android selects
 * once more when the focused input is next laid out, so a second digit could replace the first.
 * Both drop a `setSelection` that a key has overtaken.
 */
export function NumberInput({ ref, source, onFocus, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);
  return (
    <WordsInput
      source={source}
      ref={input}
      keyboardType="decimal-pad"
      autoCorrect={false}
      onFocus={() => {
        input.current.setSelection(0, source.getText().length);
        onFocus();
      }}
      {...props}
    />
  );
}
