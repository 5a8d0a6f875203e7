import { Picker } from '@react-native-picker/picker';

export const pickerItems = (options) =>
  options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);

export const chosenLabel = (options, value) => options.find((each) => each.value === value)?.label;
