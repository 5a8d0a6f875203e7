import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BoxFace } from '../../src/components/Select/faces';
// With its extension, as Jest would otherwise take the iOS twin.
import { PickerField } from '../../src/components/Select/PickerField.js';
import { optionsOf } from '../../src/components/Select/Select';

test('Android’s picker reports every pick, and shows its value whatever was picked', () => {
  const onChange = jest.fn();
  const props = { label: 'Unit', options: optionsOf(['g', 'kg']), value: 'kg', face: BoxFace };
  render(<PickerField {...props} onChange={onChange} />);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'kg', 1);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'g', 0);
  expect(onChange.mock.calls).toEqual([['kg'], ['g']]);
  expect(screen.getByText('kg', { includeHiddenElements: true })).toBeTruthy();
});
