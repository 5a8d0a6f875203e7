import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../utils/look/theme';
import { controlStyles } from '../fields/controlStyles';
import { chosenLabel, pickerItems } from './pickerItems';

/** A real `<select>`, laid unseen over the face. */
export function PickerField({ label, options, value, onChange, testID, face, style }) {
  const [focused, setFocused] = useState(false);
  const items = useMemo(() => pickerItems(options), [options]);
  return (
    <View style={[controlStyles.picker, style]}>
      {face({ text: chosenLabel(options, value), highlighted: focused })}
      <Picker
        testID={testID}
        aria-label={label}
        selectedValue={value}
        onValueChange={(picked) => picked !== value && onChange(picked)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.select}
      >
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  select: {
    ...typography.body,
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    // Spares the browser from measuring every option.
    contain: 'strict',
    cursor: 'pointer',
  },
});
