import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput } from 'react-native';

/** Here a key renders nothing of the input: it is given the `source`'s text only if that differs. */
export function NumberInput({ ref, source, onFocus, ...props }) {
  const input = useRef(null);
  const tapFocuses = useRef(false);
  useImperativeHandle(ref, () => input.current, []);

  useLayoutEffect(() => {
    function show() {
      if (input.current.value !== source.getText()) input.current.value = source.getText();
    }
    show();
    return source.subscribe(show);
  }, [source]);

  return (
    <TextInput
      ref={input}
      dir="ltr"
      keyboardType="decimal-pad"
      autoCorrect={false}
      // Not `selectTextOnFocus`, which selects on a timer: a quick first digit would be replaced.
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
