import { View } from 'react-native';
import { controlStyles } from '../fields/controlStyles';
import { useBoxHeight, useRowCell } from '../fields/FieldRow';
import { Text } from '../text/Text';
import { BoxFace } from './faces';
import { PickerField } from './PickerField';

/** A PickerField under its label, as high as the fields beside it. */
export function Select({ label, width = 120, ...props }) {
  return (
    <View style={[controlStyles.field, useRowCell(width)]}>
      <Text variant="label">{label}</Text>
      <PickerField label={label} face={BoxFace} style={useBoxHeight()} {...props} />
    </View>
  );
}
