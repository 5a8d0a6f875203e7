import { useCallback, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WordsInput } from './WordsInput';

/**
 * An input for a number. Its text is selected, so that typing replaces it, when it is focused or
 * tapped, and when it turns to another `source`.
 *
 * Not `selectTextOnFocus`. iOS heeds that only when JavaScript gives the focus. Android selects
 * once more when the focused input is next laid out, so a second digit could replace the first.
 * Both drop a `setSelection` that a key has overtaken.
 */
export function NumberInput({ ref, source, onFocus, onChangeText, ...props }) {
  const input = useRef(null);
  // The source that has had a key since its text was selected, if any.
  const typedIn = useRef(null);
  const { fontSize } = StyleSheet.flatten(props.style);
  useImperativeHandle(ref, () => input.current, []);

  const selectAll = useCallback(() => {
    typedIn.current = null;
    input.current.setSelection(0, source.getText().length);
  }, [source]);

  // On iOS a new text size ends the selection, as when a long number meets a narrower box. A
  // number that shrinks while it is typed must stay unselected, or the next key would replace it.
  useLayoutEffect(() => {
    if (input.current.isFocused() && typedIn.current !== source) selectAll();
  }, [source, fontSize, selectAll]);

  return (
    <WordsInput
      source={source}
      ref={input}
      keyboardType="decimal-pad"
      autoCorrect={false}
      onFocus={() => {
        selectAll();
        onFocus();
      }}
      onPress={selectAll}
      onChangeText={(text) => {
        typedIn.current = source;
        onChangeText(text);
      }}
      {...props}
    />
  );
}
