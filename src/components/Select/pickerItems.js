import { Picker } from '@react-native-picker/picker';

export const pickerItems = (options) =>
  options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
