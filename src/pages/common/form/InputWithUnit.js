import { UnitFace } from '../../../components/Select/faces';
import { suffixWidth } from '../../../utils/look/fieldLayout';
import { space } from '../../../utils/look/theme';
import { strings } from '../../../utils/words/strings';
import { Choice } from './Choice';
import { FieldInput } from './Field';
import { useFormValue } from './FormContext';

/** What a picker takes besides its text: its arrow and its padding. */
const PICKER_WIDTH = space.xl + space.m;

/** A number's input, with a picker for the field `unit` at its end. */
export function InputWithUnit({ unit, ...props }) {
  const suffix = strings.optionLabel(useFormValue(unit));
  return (
    <FieldInput
      suffix={suffix}
      endWidth={suffixWidth(suffix) + PICKER_WIDTH}
      end={<Choice name={unit} face={UnitFace} />}
      {...props}
    />
  );
}
