import { StyleSheet, View } from 'react-native';
import { controlStyles } from '../fields/controlStyles';
import { useRowCell } from '../fields/FieldRow';
import { Text } from '../text/Text';
import { BoxFace } from './faces';
import { PickerField } from './PickerField';

/** A PickerField under its label, as high as the fields beside it. */
export function Select({ label, width = 120, ...props }) {
  const cell = useRowCell(width);
  return (
    <View style={[controlStyles.field, cell, styles.stretched]}>
      <Text variant="label">{label}</Text>
      <PickerField label={label} face={BoxFace} style={styles.picker} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ stretched: { alignSelf: 'stretch' }, picker: { flexGrow: 1 } });
