import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, StatusBar, StyleSheet, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapShield } from '../../src/components/buttons/DoubleTapShield';
import { Select } from '../../src/components/Select/Select';
import {
  button,
  field,
  launch,
  openTab,
  pause,
  pick,
  picked,
  stored,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { PHONES, hideKeyboard, hold, showKeyboard, tellAppState } from '../support/device';
import { phone } from '../support/phone';
import { material } from '../support/sampleData';

// What Android and iOS do differently.

const android = Platform.OS === 'android';

beforeEach(() => launch({ materials: [material(0, { name: 'Epoxy', unit: 'kg' })] }));

async function editEpoxy() {
  await openTab('Materials');
  await tap('Edit Epoxy');
}

test('only on Android does JavaScript set the status bar, and to light text', () => {
  const styles = screen.UNSAFE_queryAllByType(StatusBar).map(({ props }) => props.barStyle);
  expect(styles).toEqual(android ? ['light-content'] : []);
});

test('a declined pick leaves the picker showing what is saved', async () => {
  await editEpoxy();
  await pick('Unit', 'L');
  await tap('Cancel');
  expect(picked('Unit')).toBe('kg');
  type({ Name: 'Epoxy 2' });
  await tap('Save');
  expect(await stored('materials')).toMatchObject([{ name: 'Epoxy 2', unit: 'kg' }]);
});

test('the tab bar gives way at the keyboard event that the page makes room at', () => {
  const tense = [android ? 'Did' : 'Will'];
  showKeyboard(tense);
  expect(screen.queryByTestId('tab-records')).toBeNull();
  hideKeyboard(tense);
  expect(screen.getByTestId('tab-records')).toBeVisible();
});

test('a tab has a role that the screen reader knows, and says when it is selected', () => {
  const role = android ? 'tab' : 'button';
  expect(screen.getByRole(role, { name: 'Calculator' })).toBeSelected();
  expect(screen.getByRole(role, { name: 'Records' })).not.toBeSelected();
});

test('the save sheet focuses its field once its window can take the keyboard', async () => {
  const { focus } = TextInput.prototype;
  type({ 'Target total': '3' });
  focus.mockClear();
  await tap('Save as record');
  screen
    .UNSAFE_getAllByType(Modal)
    .find((sheet) => sheet.props.visible)
    .props.onShow?.();
  if (android) {
    expect(focus).not.toHaveBeenCalled();
    tellAppState('blur');
  }
  expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Project name']);
});

if (android) {
  test('the save sheet’s field waits for the page’s keyboard to go, which would blur it', async () => {
    const { focus } = TextInput.prototype;
    type({ 'Target total': '3' });
    showKeyboard();
    focus.mockClear();
    await tap('Save as record');
    tellAppState('blur');
    expect(focus).not.toHaveBeenCalled();
    hideKeyboard();
    showKeyboard();
    hideKeyboard();
    expect(focus).toHaveBeenCalledTimes(1);
  });

  test('TalkBack finds a field’s name and unit in the text that it points to', () => {
    const { 'aria-labelledby': nativeID } = field('Target total').props;
    expect(screen.UNSAFE_getByProps({ nativeID }).props.children).toBe('Target total, kg');
  });
}

test('a field’s spoken label ends with its unit', () => {
  const labels = ['Target total', 'Thinner'].map((name) => field(name).props['aria-label']);
  expect(labels).toEqual(['Target total, kg', 'Thinner, %']);
});

test('a picker reports only a change', async () => {
  const onChange = jest.fn();
  const options = ['kg', 'L'].map((value) => ({ value, label: value }));
  render(<Select label="Unit" options={options} value="kg" onChange={onChange} />, {
    wrapper: SafeAreaProvider,
  });
  await pick('Unit', 'kg');
  await pick('Unit', 'L');
  expect(onChange.mock.calls).toEqual([['L']]);
});

test('for a moment, the spot of a tap is covered in the app and in a sheet that it opens', async () => {
  const covers = () =>
    screen
      .UNSAFE_getAllByType(DoubleTapShield)
      .flatMap((shield) => shield.children)
      .map(({ props }) => StyleSheet.flatten(props.style));
  type({ 'Target total': '3' });
  expect(covers()).toEqual([]);
  fireEvent.press(button('Save as record'), {
    nativeEvent: { pageX: 300, pageY: 700, timestamp: 1000 },
  });
  await wait(350);
  const cover = { position: 'absolute', left: 276, top: 676, width: 48, height: 48 };
  expect(covers()).toEqual([cover, cover]);
  await wait(100);
  expect(covers()).toEqual([]);
});

test('focusing a number selects it, and nothing selects it again under the next key', () => {
  type({ 'Target total': '12.5' });
  fireEvent(field('Target total'), 'focus');
  type({ 'Target total': '3' });
  expect(TextInput.prototype.setSelection.mock.calls).toEqual([[0, 4]]);
  expect(field('Target total')).not.toHaveProp('selectTextOnFocus');
});

test('a field’s error is its hint, which is all that a phone’s screen reader gets of it', async () => {
  type({ Thinner: '150' });
  await pause();
  expect(field('Thinner')).toHaveProp('accessibilityHint', 'Enter 0 to 100.');
});

test('on its side, a toast sends the keyboard away, and waits while it is back', async () => {
  hold(PHONES.usual.sideways);
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  type({ 'Target total': '3' });
  showKeyboard();
  phone.sheet = 'breaks';
  await tap('Share');
  expect(dismiss).toHaveBeenCalledTimes(1);
  hideKeyboard();
  expect(text('toast')).toBe('Could not share');
  dismiss.mockClear();
  showKeyboard();
  expect(text('toast')).toBeNull();
  expect(dismiss).not.toHaveBeenCalled();
});

test('an edited form outlasts turning the phone and a change of text size', async () => {
  await editEpoxy();
  type({ Name: 'Half typed' });
  hold(PHONES.usual.sideways, 2);
  await wait();
  expect(field('Name')).toHaveDisplayValue('Half typed');
});
