import { StyleSheet } from 'react-native';
import { Field } from '../form/Field';
import { FormContext } from '../form/FormContext';

/** A record's three text fields, for the `binding` of a form of RECORD_FIELDS. `children` follow the first. */
export function RecordTextFields({ binding, firstInput, children }) {
  return (
    <FormContext value={binding}>
      <Field name="projectName" ref={firstInput} />
      {children}
      <Field name="colorCode" autoCorrect={false} />
      <Field name="notes" style={styles.notes} />
    </FormContext>
  );
}

// Has a browser's field grow with its text, as a phone's does.
const styles = StyleSheet.create({ notes: { fieldSizing: 'content' } });
