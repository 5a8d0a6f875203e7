import { useShallow } from 'zustand/shallow';
import { EXTRAS, EXTRA_NAMES, shareField } from '../../../utils/mix/recipe';
import { strings } from '../../../utils/words/strings';
import { FieldInput, Fields } from './Field';
import { useFormState } from './FormContext';
import { InputWithUnit } from './InputWithUnit';

export const RATIO = ['baseParts', 'hardenerParts'];

/** The names of the fields that hold thinner and additive, in their present measures. */
export const useExtraFields = () =>
  useFormState(useShallow(({ form }) => EXTRA_NAMES.map((name) => shareField(name, form))));

export function RatioFields() {
  return (
    <Fields names={RATIO}>
      <FieldInput name="baseParts" />
      <FieldInput name="hardenerParts" shownLabel={strings.form.hardenerOrNone} />
    </Fields>
  );
}

/** Thinner and additive, each in % or in parts. */
export function ExtraFields({ hint }) {
  const names = useExtraFields();
  return (
    <Fields names={names} hint={hint}>
      {EXTRA_NAMES.map((extra, i) => (
        <InputWithUnit key={extra} name={names[i]} unit={EXTRAS[extra].measure} />
      ))}
    </Fields>
  );
}
