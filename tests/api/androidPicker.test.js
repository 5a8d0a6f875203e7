import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
// With its extension, as Jest would otherwise take the iOS twin.
import { PickerField } from '../../src/components/Select/PickerField.js';
import { optionsOf } from '../../src/components/Select/Select';

test('Android’s picker reports a new choice, and not the current one picked again', () => {
  const onChange = jest.fn();
  render(
    <PickerField label="Unit" options={optionsOf(['g', 'kg'])} value="kg" onChange={onChange} />,
  );
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'kg', 1);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'g', 0);
  expect(onChange.mock.calls).toEqual([['g']]);
});
