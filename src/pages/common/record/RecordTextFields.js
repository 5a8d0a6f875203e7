import { StyleSheet } from 'react-native';
import { Field } from '../form/Field';
import { FormContext } from '../form/FormContext';

/** A record's three text fields, for the `binding` of a form of RECORD_FIELDS. */
export function RecordTextFields({ binding, firstInput, afterProject, afterNotes }) {
  return (
    <FormContext value={binding}>
      <Field name="projectName" ref={firstInput} />
      {afterProject}
      <Field name="colorCode" autoCorrect={false} />
      <Field name="notes" style={styles.notes} />
      {afterNotes}
    </FormContext>
  );
}

// Has a browser's field grow with its text, as a phone's does.
const styles = StyleSheet.create({ notes: { fieldSizing: 'content' } });
