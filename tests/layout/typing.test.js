/** @jest-environment ./tests/layout/engine/environment.cjs */

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import {
  choose,
  launch,
  launchOn,
  openNewestRecord,
  openTab,
  pause,
  tap,
  text,
  type,
} from '../support/app';
import { PHONES, hold, useDevice } from '../support/device';
import { material, record } from '../support/sampleData';
import { faults } from './engine/faults';
import { holdersOf } from './engine/mounting';
import { focus, focusedElement, mounting, pressBack, settle, takeMoves } from './engine/native';
import { inputSizes, inputWith, surveyTyping } from './engine/survey';

// What becomes of the field that is being typed in, while the screen changes around it.

const epoxy = material(0, { name: 'Epoxy', coveragePerCoat: 0.5, kitSize: 5 });
const keyboardIsUp = () => useDevice.getState().covered > 0;

/** Types into the focused field, and waits for what that brings up. */
const typing = (keys) => async () => {
  if (focusedElement()) fireEvent.changeText(focusedElement(), keys);
  await pause();
};

async function tapField(testID) {
  await settle();
  await focus(inputWith(testID));
}

describe('keeps the focus', () => {
  test.each([
    ['Custom', () => launch()],
    ['a material', () => launchOn(epoxy)],
  ])('in the amount of %s, through each mode and message', async (name, start) => {
    await start();
    const moves = await surveyTyping('input-total', {
      'a result': typing('3'),
      'an error': typing('3..'),
      'a question': typing('1,250'),
      'Base mode': () => choose('Base'),
      'a result in Base': typing('2'),
      'Area mode': () => choose('Area'),
      'the largest area': typing('1000000'),
      'Total mode': () => choose('Total'),
      'no amount': typing(''),
    });
    expect(moves).toEqual([]);
  });

  test('in a material’s thinner, as it is marked and asked about', async () => {
    await launchOn(epoxy, [epoxy], 'area');
    type({ Area: '40' });
    const moves = await surveyTyping('input-thinner', {
      'a change': typing('5'),
      'an error': typing('150'),
      'no change': typing('0'),
    });
    expect(moves).toEqual([]);
  });

  test.each([
    ['material-base-parts', '0', '2'],
    ['material-thinner', '10', '0'],
    ['material-coverage', '250', '0.5'],
    ['material-name', '', 'Epoxy'],
  ])('in the editor’s %s', async (testID, other, own) => {
    await launchOn(epoxy);
    await openTab('Materials');
    await tap('Edit Epoxy');
    const changes = { 'another value': typing(other), 'its own': typing(own) };
    expect(await surveyTyping(testID, changes)).toEqual([]);
  });

  test.each([
    ['Materials', 'materials-search', 'epoxy'],
    ['Records', 'records-search', 'project'],
  ])('in the search of %s, whatever it finds', async (tab, testID, found) => {
    await launch({ materials: [epoxy], records: [record(1), record(2)] });
    await openTab(tab);
    const changes = { some: typing(found), none: typing('zzz'), all: typing('') };
    expect(await surveyTyping(testID, changes)).toEqual([]);
  });

  test('in the save sheet, as its offers come and go', async () => {
    await launch({ records: [record(1), record(2)] });
    type({ 'Target total': '3' });
    await tap('Save as record');
    const changes = { some: typing('Project 1'), none: typing('Hall'), all: typing('') };
    expect(await surveyTyping('record-project', changes)).toEqual([]);
  });

  test('in a record’s notes, as they are edited', async () => {
    await launch({ records: [record(1, { notes: '' })] });
    await openNewestRecord();
    const changes = { edited: typing('Lot 7'), 'as saved': typing('') };
    expect(await surveyTyping('record-notes', changes)).toEqual([]);
  });
});

test('a field that goes away closes the keyboard, and no other gets its digits', async () => {
  await launchOn(epoxy, [epoxy], 'area');
  await tapField('input-coats');
  await choose('Total');
  await settle();
  expect([focusedElement()?.props.testID, keyboardIsUp()]).toEqual([undefined, false]);
});

test('a number is selected by each tap, and by a change of mode', async () => {
  const { setSelection } = TextInput.prototype;
  await launch();
  await choose('Base');
  type({ 'Base amount': '2.125' });
  await choose('Total');
  await tapField('input-total');
  await typing('3.5')();
  setSelection.mockClear();

  await tapField('input-total');
  expect(setSelection.mock.calls).toEqual([[0, 3]]);
  await choose('Base');
  expect(setSelection.mock.calls.slice(1)).toEqual([[0, 5]]);
});

// On iOS a new size would end the selection, and typing 5 over 3.3 would give 53.3.
test.each([
  ['375 × 667', { width: 375, height: 667, top: 20, keyboard: 260 }, 1.12],
  ['a phone on its side', PHONES.usual.sideways, 1],
  ['a large phone on its side', PHONES.large.sideways, 1],
])('on %s the keyboard changes the size of no input’s text', async (name, phone, fontScale) => {
  hold(phone, fontScale);
  await launch();
  type({ 'Target total': '3.3' });
  await settle();
  const before = inputSizes();
  await tapField('input-total');
  expect([keyboardIsUp(), inputSizes()]).toEqual([true, before]);
});

test('a number that changes size is selected again, unless it is being typed', async () => {
  const { setSelection } = TextInput.prototype;
  await launchOn(epoxy, [epoxy], 'area');
  await tapField('input-area');
  const fullSize = inputSizes()['input-area'];
  setSelection.mockClear();
  await typing('123456.75')();
  await settle();
  expect(inputSizes()['input-area']).toBeLessThan(fullSize);
  expect(setSelection).not.toHaveBeenCalled();

  await choose('Total');
  await settle();
  await choose('Area');
  setSelection.mockClear();
  await settle();
  expect(setSelection.mock.calls).toEqual([[0, 9]]);
});

test('the last field of a form comes out from behind the keyboard', async () => {
  await launchOn(epoxy);
  await openTab('Materials');
  await tap('Edit Epoxy');
  await tapField('material-notes');
  expect([keyboardIsUp(), faults()]).toEqual([true, []]);
});

if (Platform.OS === 'android') {
  test('after Back has closed the keyboard, Clear raises it again', async () => {
    await launch();
    await tapField('input-total');
    await typing('3.3')();
    await pressBack();
    expect(focusedElement()).toBeNull();
    await tap(/^Clear/);
    await settle();
    expect([focusedElement().props.testID, keyboardIsUp()]).toEqual(['input-total', true]);
  });
}

if (Platform.OS === 'ios') {
  test('a picker that sends the keyboard away stays open, on the smallest screen', async () => {
    await launchOn(epoxy);
    hold(PHONES.small.upright, 2);
    await tapField('input-total');
    await tap('Material');
    await settle();
    expect([keyboardIsUp(), takeMoves()]).toEqual([false, []]);
    expect(screen.getByTestId('material-picker-wheel')).toBeVisible();
  });
}

test('a sheet’s buttons are inside the native view that hears VoiceOver’s escape', async () => {
  await launchOn(epoxy);
  await openTab('Materials');
  await tap('Delete Epoxy');
  await settle();
  const holders = holdersOf(screen.getByTestId('confirm-yes'), mounting());
  fireEvent(
    holders.find(({ props }) => props.onAccessibilityEscape).element,
    'accessibilityEscape',
  );
  expect(text('confirm-yes')).toBeNull();
});
