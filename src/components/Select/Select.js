import { View } from 'react-native';
import { controlStyles } from '../fields/controlStyles';
import { useRowCell } from '../fields/FieldRow';
import { Text } from '../text/Text';
import { BoxFace } from './faces';
import { PickerField } from './PickerField';

/** A PickerField under its label. */
export function Select({ label, hideLabel, width = 120, ...props }) {
  const cell = useRowCell(width);
  return (
    <View style={[controlStyles.field, cell]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <PickerField label={label} face={BoxFace} {...props} />
    </View>
  );
}

/** Options whose labels are their values. */
export const optionsOf = (values) =>
  values.map((value) => ({ value: String(value), label: String(value) }));
