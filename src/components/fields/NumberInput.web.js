import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { TextInput } from 'react-native';

function selectIfFocused(input) {
  if (document.activeElement === input) input.select();
}

/** Here a key renders nothing of the input: it is given the `source`'s text only if that differs. */
export function NumberInput({ ref, source, onFocus, ...props }) {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current, []);

  useLayoutEffect(() => {
    let shown;
    function show() {
      if (shown === source.getText()) return;
      shown = source.getText();
      if (input.current.value !== shown) input.current.value = shown;
    }
    show();
    selectIfFocused(input.current);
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
      // A tap places the caret, and one on selected text does so only after its click.
      onMouseUp={(event) => event.preventDefault()}
      onClick={({ target }) => selectIfFocused(target)}
      {...props}
    />
  );
}
