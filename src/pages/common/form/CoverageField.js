import { decimalMark } from '../../../api/locale';
import { UnitFace } from '../../../components/Select/faces';
import { describeConvertedCoverage } from '../../../utils/words/describe';
import { strings } from '../../../utils/words/strings';
import { Choice } from './Choice';
import { Field } from './Field';
import { useFormState, useFormValue } from './FormContext';

const END_WIDTH = 84;
const unitPicker = <Choice name="coverageUnit" face={UnitFace} />;

function selectHint({ form, readings }) {
  const { value, error } = readings.coveragePerCoat;
  if (value === null) return error ? null : strings.form.coverageHint;
  return strings.form.converted(
    describeConvertedCoverage({ ...form, coveragePerCoat: value }, decimalMark),
  );
}

/** Coverage as a data sheet prints it, and what that comes to another way. */
export function CoverageField() {
  return (
    <Field
      name="coveragePerCoat"
      suffix={useFormValue('coverageUnit')}
      end={unitPicker}
      endWidth={END_WIDTH}
      hint={useFormState(selectHint)}
    />
  );
}
