import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { PickerField } from '../../../components/Select/PickerField';
import { Select } from '../../../components/Select/Select';
import { optionsFor } from '../../../utils/fields/kinds';
import { strings } from '../../../utils/words/strings';
import { testIDOf, useForm, useFormState } from './FormContext';

/**
 * A picker bound to a field of the enclosing form: under its label, or just a `face`.
 * `selectOptions` finds fewer options than the field's own, and `onPick` takes over from changing
 * the form.
 */
export function Choice({ name, labelled, selectOptions, onPick, ...props }) {
  const form = useForm();
  const values = useFormState(
    useShallow((state) => selectOptions?.(state) ?? optionsFor(form.fields[name], state.form)),
  );
  const options = useMemo(
    () => values.map((value) => ({ value: String(value), label: strings.optionLabel(value) })),
    [values],
  );
  const chosen = useFormState(({ readings }) => readings[name].value);
  const Picker = labelled ? Select : PickerField;

  function onChange(picked) {
    const value = values.find((each) => String(each) === picked);
    if (onPick) onPick(value);
    else form.change({ [name]: value });
  }

  return (
    <Picker
      testID={testIDOf(form, name)}
      label={strings.fields[name]}
      options={options}
      value={String(chosen)}
      onChange={onChange}
      {...props}
    />
  );
}
