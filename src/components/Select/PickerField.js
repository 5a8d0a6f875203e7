import { Picker } from '@react-native-picker/picker';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../fields/controlStyles';
import { chosenLabel, pickerItems } from './pickerItems';

/**
 * The platform's picker behind a face of ours, `face({ text, highlighted })`. `options` are
 * `{ value, label }`, with strings for values. `onChange` hears each pick by the user that
 * differs from `value`. This twin is Android's.
 */
export function PickerField({ label, options, value, onChange, testID, face, style }) {
  const [open, setOpen] = useState(false);
  // The control goes back from a declined pick only when a prop changes, so it is told the pick
  // first, and `value` again once its dialog has closed.
  const [picked, setPicked] = useState(null);
  const items = useMemo(() => pickerItems(options), [options]);
  const text = chosenLabel(options, value);

  function pick(next) {
    // Null comes from a list that has emptied, not from the user.
    if (next === null) return;
    setPicked(next);
    if (next !== value) onChange(next);
  }

  function close() {
    setOpen(false);
    setPicked(null);
  }

  return (
    <View style={[controlStyles.picker, style]}>
      {face({ text, highlighted: open })}
      <Picker
        testID={testID}
        accessibilityLabel={`${label}, ${text}`}
        prompt={label}
        selectedValue={picked ?? value}
        onValueChange={pick}
        onFocus={() => setOpen(true)}
        onBlur={close}
        numberOfLines={3}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      >
        {items}
      </Picker>
    </View>
  );
}

// TalkBack passes over a view whose opacity is 0.
const styles = StyleSheet.create({ unseen: { opacity: 0.01 } });
