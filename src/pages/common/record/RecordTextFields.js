import { Field } from '../form/Field';
import { FormContext } from '../form/FormContext';

/** A record's three text fields, for the `binding` of a form of RECORD_FIELDS. */
export function RecordTextFields({ binding, firstInput }) {
  return (
    <FormContext value={binding}>
      <Field name="projectName" ref={firstInput} />
      <Field name="colorCode" autoCorrect={false} />
      <Field name="notes" />
    </FormContext>
  );
}
