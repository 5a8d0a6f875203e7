import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../utils/look/theme';
import { controlStyles } from '../fields/controlStyles';
import { pickerItems } from './pickerItems';

/** Android's own control. */
export function PickerField({ label, options, value, onChange, testID }) {
  return (
    <View style={controlStyles.box}>
      <Picker
        testID={testID}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(picked) => picked !== value && onChange(picked)}
        numberOfLines={3}
        dropdownIconColor={colors.ink}
        style={styles.picker}
      >
        {pickerItems(options)}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({ picker: { color: colors.ink } });
