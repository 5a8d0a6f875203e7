import { TextField } from '../../../components/fields/TextField';
import { readText } from '../../../utils/fields/readFields';
import { strings } from '../../../utils/words/strings';

/** A record's three text fields. `setForm` is the form's state setter. */
export function RecordTextFields({ form, setForm, firstInput }) {
  const bind = (field) => ({
    label: strings.fields[field],
    value: form[field],
    error: readText(field, form[field]).error,
    onChangeText: (text) => setForm((current) => ({ ...current, [field]: text })),
  });
  return (
    <>
      <TextField testID="record-project" ref={firstInput} {...bind('projectName')} />
      <TextField testID="record-colour" autoCorrect={false} {...bind('colorCode')} />
      <TextField testID="record-notes" multiline {...bind('notes')} />
    </>
  );
}
