import { TextInput } from 'react-native';
import { useKeeper } from '../../../components/fields/FormScroll';
import { NumberInput } from '../../../components/fields/NumberInput';
import { TextField } from '../../../components/fields/TextField';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState, useFormValue, useTestID } from './FormContext';
import { noteKey, noteLeaving, useMessage } from './typing';

/** The only part of a field that renders on each of its keys. */
function BoundInput({ name, ...props }) {
  const { fields, change } = useForm();
  const keeper = useKeeper();
  const Input = fields[name].kind === 'number' ? NumberInput : TextInput;

  function onChangeText(text) {
    noteKey(props.testID);
    keeper.noteTyping();
    change({ [name]: text });
  }

  return <Input value={useFormValue(name) ?? ''} onChangeText={onChangeText} {...props} />;
}

/** A TextField bound to the enclosing form's field `name`. Its message is shown by FieldMessage. */
export function BoundField({ name, ...props }) {
  const { multiline } = useForm().fields[name];
  const testID = useTestID(name);
  const message = useMessage(name);
  const locked = useFormState((state) => state.locked === true);
  return (
    <TextField
      Input={BoundInput}
      name={name}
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
