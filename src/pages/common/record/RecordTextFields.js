import { StyleSheet } from 'react-native';
import { useFontScale } from '../../../components/screen/useFontScale';
import { useMargins } from '../../../components/screen/useMargins';
import { FIELD_PADDING } from '../../../utils/look/fieldLayout';
import { textWidth } from '../../../utils/look/textWidth';
import { space, textSizes } from '../../../utils/look/theme';
import { Field } from '../form/Field';
import { FormContext, useFormState } from '../form/FormContext';

/** A field of one line. Text that was stored and is too long for it is shown whole beneath. */
function LineField({ name, ...props }) {
  const room = useMargins().width - 2 * (space.m + FIELD_PADDING);
  const size = textSizes.input * useFontScale();
  const stored = useFormState(({ start }) => start[name] ?? '');
  return <Field name={name} hint={textWidth(stored) * size > room ? stored : null} {...props} />;
}

/** A record's three text fields, for the `binding` of a form of RECORD_FIELDS. `children` follow the first. */
export function RecordTextFields({ binding, firstInput, children }) {
  return (
    <FormContext value={binding}>
      <LineField name="projectName" ref={firstInput} />
      {children}
      <LineField name="colorCode" autoCorrect={false} />
      <Field name="notes" style={styles.notes} />
    </FormContext>
  );
}

// Makes a browser's field grow with its text, as a phone's does.
const styles = StyleSheet.create({ notes: { fieldSizing: 'content' } });
