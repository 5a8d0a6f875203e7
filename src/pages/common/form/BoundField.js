import { useMemo } from 'react';
import { NumberInput } from '../../../components/fields/NumberInput';
import { TextField } from '../../../components/fields/TextField';
import { WordsInput } from '../../../components/fields/WordsInput';
import { messageIdOf, testIDOf, useFieldLabel, useForm, useFormState } from './FormContext';
import { noteKey, noteLeaving, useMessage } from './typing';

/**
 * A TextField bound to the enclosing form's field `name`. Its message is shown by FieldMessage.
 * `label` replaces the field's own, and `shownLabel` replaces it for the eye only, or if false
 * leaves it out.
 */
export function BoundField({ name, label, shownLabel, ...props }) {
  const form = useForm();
  const { fields, store, change, isMarked } = form;
  const { kind, multiline } = fields[name];
  const testID = testIDOf(form, name);
  const ownLabel = useFieldLabel(name);
  const marked = useFormState((state) => isMarked?.(state, name));
  const message = useMessage(name);
  const locked = useFormState((state) => state.locked === true);
  // The input follows its own text, so the rest of the field renders only when its message changes.
  const source = useMemo(
    () => ({ getText: () => store.getState().form[name] ?? '', subscribe: store.subscribe }),
    [store, name],
  );

  function onChangeText(text) {
    noteKey();
    change({ [name]: text });
  }

  return (
    <TextField
      Input={kind === 'number' ? NumberInput : WordsInput}
      source={source}
      onChangeText={onChangeText}
      testID={testID}
      anchor={name}
      label={shownLabel ?? label ?? ownLabel}
      spokenLabel={label ?? ownLabel}
      marked={marked}
      multiline={multiline}
      readOnly={locked}
      error={message?.error}
      asks={message?.asks}
      errorId={messageIdOf(form, name)}
      onBlur={noteLeaving}
      {...props}
    />
  );
}
