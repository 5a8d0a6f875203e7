import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { storage } from '../../src/api/storage';
import { App } from '../../src/router/App';
import { tellAppState } from './device';
import { engine } from './memoryEngine';
import { pickerFor } from './picker';
import { forgetState } from './restart';
import { storedValues } from './sampleData';

// Drives the whole app as a user would, by roles and labels.

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:41:00+10:30') });
});

/** Lets storage, animations and timers run for a while. */
export const wait = (ms = 600) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Stops typing for long enough that a question shows and the calculation is stored. */
export const pause = () => wait(1000);

let running;

/** Starts the app on what is stored, or on `{ materials, records, settings }`. */
export async function launch(data) {
  if (running && !running.isUnmounted) running.unmount();
  forgetState();
  if (data) engine.reset(storedValues(data));
  running = render(<App />);
  await wait();
}

/** The topmost sheet, or else the whole screen. */
export function front() {
  const sheets = screen.UNSAFE_queryAllByType(Modal).filter((modal) => modal.props.visible);
  return sheets.length > 0 ? within(sheets[sheets.length - 1]) : screen;
}

export const button = (name) => front().getByRole('button', { name });

export async function tap(name, role = 'button') {
  fireEvent.press(front().getAllByRole(role, { name })[0]);
  await wait();
}

export async function doubleTap(name) {
  const target = button(name);
  fireEvent.press(target);
  fireEvent.press(target);
  await wait();
}

export async function openTab(name) {
  fireEvent.press(front().getByTestId(`tab-${name.toLowerCase()}`));
  await wait();
}

export const choose = (name) => tap(name, 'radio');

/** A field by its label, with or without the unit that is spoken after it. */
export const field = (label) => front().getByLabelText(new RegExp(`^${label}(, .*)?$`));

export function type(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(field(label), text);
}

const picker = pickerFor({ front, tap });

export async function pick(label, option) {
  await picker.pick(label, option);
  await wait();
}

export const { picked } = picker;

const textOf = (node) =>
  typeof node === 'string' ? node.replace(/\u00a0/g, ' ') : node.children.map(textOf).join('');

export const text = (testID) => {
  const node = screen.queryByTestId(testID);
  return node && textOf(node);
};
export const texts = (testID) => screen.queryAllByTestId(testID).map(textOf);

/** Base, hardener, thinner, additive and total, as one line. */
export const amounts = () =>
  ['base', 'hardener', 'thinner', 'additive', 'total'].map((id) => text(`result-${id}`)).join(' ');

export const stored = async (collection) => (await storage.getAll(collection)).rows;

export async function addMaterial(textByLabel) {
  await openTab('Materials');
  await tap('Add material');
  type(textByLabel);
  await tap('Save');
}

/** Opens a material's editor, makes a `change`, saves, and returns to the calculator. */
export async function editMaterial(name, change) {
  await openTab('Materials');
  await tap(`Edit ${name}`);
  await change();
  await tap('Save');
  await openTab('Calculator');
}

/** Starts the app with `chosen` as the remembered one of `materials`. */
export const launchOn = (chosen, materials = [chosen], lastMode = 'total') =>
  launch({ materials, settings: { lastMaterialId: chosen.id, lastMode } });

export async function openNewestRecord() {
  await openTab('Records');
  fireEvent.press(screen.getAllByTestId('record-row')[0]);
  await wait();
}

/** Opens the first listed record that shows `shown`. A project's chip has its name too. */
export async function tapRecord(shown) {
  fireEvent.press(screen.getAllByTestId('record-row').find((row) => textOf(row).includes(shown)));
  await wait();
}

/** Turns to another app for so long. `tellAppState` or `launch` comes back. */
export async function leaveFor(minutes) {
  tellAppState('change', 'background');
  await wait(0);
  jest.setSystemTime(Date.now() + minutes * 60000);
}

export const NO_RESULT = '— — — — —';

export async function saveRecord(textByLabel) {
  await tap('Save as record');
  type(textByLabel);
  await tap('Save');
}
