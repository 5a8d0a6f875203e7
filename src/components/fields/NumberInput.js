import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { WordsInput } from './WordsInput';

const selectAll = (input, source) => input.setSelection(0, source.getText().length);

/**
 * An input for a number. Its text is selected, so that typing replaces it, when it is focused or
 * tapped, and when it turns to another `source`.
 *
 * Not `selectTextOnFocus`. iOS heeds that only when JavaScript gives the focus. Android selects
 * once more when the focused input is next laid out, so a second digit could replace the first.
 * Both drop a `setSelection` that a key has overtaken.
 */
export function NumberInput({ ref, source, onFocus, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  useLayoutEffect(() => {
    if (input.current.isFocused()) selectAll(input.current, source);
  }, [source]);

  return (
    <WordsInput
      source={source}
      ref={input}
      keyboardType="decimal-pad"
      autoCorrect={false}
      onFocus={() => {
        selectAll(input.current, source);
        onFocus();
      }}
      onPress={() => selectAll(input.current, source)}
      {...props}
    />
  );
}
