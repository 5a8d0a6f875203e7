import { useMemo } from 'react';
import { PickerField } from '../../../components/Select/PickerField';
import { Select } from '../../../components/Select/Select';
import { optionsFor } from '../../../utils/fields/kinds';
import { strings } from '../../../utils/words/strings';
import { useForm, useFormState, useFormValue, useTestID } from './FormContext';

/**
 * A picker bound to a field of the enclosing form: under its label, or just a `face`. `labels`
 * name its options, if their values do not. `onPick` takes over from changing the form.
 */
export function Choice({ name, labels, labelled, onPick, ...props }) {
  const { fields, change } = useForm();
  const values = useFormState(({ form }) => optionsFor(fields[name], form));
  const options = useMemo(
    () =>
      values.map((value) => ({ value: String(value), label: labels?.[value] ?? String(value) })),
    [values, labels],
  );
  const Picker = labelled ? Select : PickerField;

  function onChange(picked) {
    const value = values.find((each) => String(each) === picked);
    if (onPick) onPick(value);
    else change({ [name]: value });
  }

  return (
    <Picker
      testID={useTestID(name)}
      label={strings.fields[name]}
      options={options}
      value={String(useFormValue(name))}
      onChange={onChange}
      {...props}
    />
  );
}
