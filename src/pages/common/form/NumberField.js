import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { decimalMark } from '../../../api/locale';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/fields/TextField';
import { readNumber } from '../../../utils/fields/readFields';
import { space } from '../../../utils/look/theme';
import { formatNumber } from '../../../utils/numbers/decimal';
import { strings } from '../../../utils/words/strings';
import { useFormValue, useRecipe } from './RecipeContext';

/** Room for both readings side by side. */
const QUESTION_WIDTH = 170;

/** A number field of the enclosing form, with its error, its question or its way back. */
export const NumberField = memo(function NumberField({
  field,
  id,
  label = strings.fields[field],
  width,
  ...props
}) {
  const { store, setField, idPrefix } = useRecipe();
  const text = useFormValue(field);
  const presetText = useStore(store, ({ preset }) => preset?.[field]);
  const { value, error, readings } = readNumber(field, text, decimalMark);
  const changed = Boolean(presetText) && value !== readNumber(field, presetText, decimalMark).value;
  const testID = `${idPrefix}-${id}`;

  return (
    <TextField
      testID={testID}
      label={label}
      value={text}
      onChangeText={(typed) => setField(field, typed)}
      error={error}
      marked={changed}
      width={readings ? QUESTION_WIDTH : width}
      keyboardType="decimal-pad"
      autoCorrect={false}
      {...props}
    >
      {readings && (
        <View style={styles.readings}>
          {readings.map((reading) => {
            const choice = formatNumber(reading, decimalMark);
            return (
              <Button
                key={choice}
                label={choice}
                spokenLabel={strings.form.useReading(choice)}
                onPress={() => setField(field, choice)}
              />
            );
          })}
        </View>
      )}
      {changed && (
        <Button
          testID={`${testID}-restore`}
          variant="plain"
          label={strings.form.restore(presetText)}
          spokenLabel={strings.form.restoreLabel(presetText, strings.fields[field])}
          onPress={() => setField(field, presetText)}
        />
      )}
    </TextField>
  );
});

const styles = StyleSheet.create({
  readings: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
