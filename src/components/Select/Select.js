import { View } from 'react-native';
import { controlStyles } from '../fields/controlStyles';
import { useRowCell } from '../fields/FieldRow';
import { Text } from '../text/Text';
import { PickerField } from './PickerField';

/** A labelled picker. `options` are `{ value, label }`, with strings for values. */
export function Select({ label, hideLabel, width = 120, ...props }) {
  const cell = useRowCell(width);
  return (
    <View style={[controlStyles.field, cell]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <PickerField label={label} {...props} />
    </View>
  );
}

/** Options whose labels are their values. */
export const optionsOf = (values) =>
  values.map((value) => ({ value: String(value), label: String(value) }));
