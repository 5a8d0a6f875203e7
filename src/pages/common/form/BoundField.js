import { useMemo } from 'react';
import { useKeeper } from '../../../components/fields/FormScroll';
import { NumberInput } from '../../../components/fields/NumberInput';
import { TextField } from '../../../components/fields/TextField';
import { WordsInput } from '../../../components/fields/WordsInput';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState, useTestID } from './FormContext';
import { noteKey, noteLeaving, useMessage } from './typing';

/** A TextField bound to the enclosing form's field `name`. Its message is shown by FieldMessage. */
export function BoundField({ name, ...props }) {
  const { fields, store, change } = useForm();
  const { kind, multiline } = fields[name];
  const keeper = useKeeper();
  const testID = useTestID(name);
  const message = useMessage(name);
  const locked = useFormState((state) => state.locked === true);
  // The input follows its own text, so the rest of the field renders only when its message changes.
  const source = useMemo(
    () => ({ getText: () => store.getState().form[name] ?? '', subscribe: store.subscribe }),
    [store, name],
  );

  function onChangeText(text) {
    noteKey(testID);
    keeper.noteTyping();
    change({ [name]: text });
  }

  return (
    <TextField
      Input={kind === 'number' ? NumberInput : WordsInput}
      source={source}
      onChangeText={onChangeText}
      testID={testID}
      label={strings.fields[name]}
      multiline={multiline}
      readOnly={locked}
      error={message?.error}
      asks={message?.asks}
      errorId={`${testID}-error`}
      onBlur={noteLeaving}
      {...props}
    />
  );
}
