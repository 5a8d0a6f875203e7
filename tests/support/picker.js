import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

// Each platform's picker, as its native side behaves. `app` has `front`, `tap` and `wait`.

function indexOf(control, option) {
  const index = control.props.items.findIndex((item) => item.label === option);
  if (index < 0) throw new Error(`The picker does not offer ${option}`);
  return index;
}

/** A button opens a sheet with a wheel and Done. */
const ios = ({ front, tap }) => ({
  async pick(label, option) {
    await tap(label);
    const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);
    const wheel = sheet.find((node) => node.type === 'RNCPicker');
    const newIndex = indexOf(wheel, option);
    const newValue = wheel.props.items[newIndex].value;
    fireEvent(wheel, 'change', { nativeEvent: { newValue, newIndex } });
    await tap('Done');
    act(() => sheet.props.onDismiss());
  },
  picked: (label) => front().getByRole('button', { name: label }).props.accessibilityValue.text,
});

/** What each control has selected. A pick sets it, and after that only a changed prop does. */
const controls = new WeakMap();

function selectionOf(control) {
  const { selected } = control.props;
  if (controls.get(control)?.prop !== selected) {
    controls.set(control, { prop: selected, index: selected });
  }
  return controls.get(control);
}

function android({ front }) {
  const find = (label) =>
    front()
      .getAllByLabelText(new RegExp(`^${label}(, .*)?$`))
      .find((node) => node.type === 'RNCAndroidDialogPicker');
  return {
    pick(label, option) {
      const control = find(label);
      const position = indexOf(control, option);
      fireEvent(control, 'focus');
      selectionOf(control).index = position;
      fireEvent(control, 'select', { nativeEvent: { position } });
      selectionOf(control);
      fireEvent(control, 'blur');
    },
    picked(label) {
      const control = find(label);
      const text = control.props.items[selectionOf(control).index].label;
      expect(control.props.accessibilityLabel).toBe(`${label}, ${text}`);
      return text;
    },
  };
}

export const pickerFor = Platform.select({ ios, android });
