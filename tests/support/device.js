import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { create } from 'zustand';

// The phone in the hand: its screen, safe area, text size and keyboard. Sizes are in dp.

const phoneOf = (width, height, upright, sideways) => ({
  upright: { width, height, ...upright },
  sideways: { width: height, height: width, ...sideways },
});

/** A keyboard's height is a typical one, with its suggestions or its Done bar. */
export const PHONES = {
  ios: {
    small: phoneOf(320, 568, { top: 20, keyboard: 260 }, { keyboard: 200 }),
    usual: phoneOf(
      390,
      844,
      { top: 47, bottom: 34, keyboard: 336 },
      { left: 47, right: 47, bottom: 21, keyboard: 209 },
    ),
    large: phoneOf(
      440,
      956,
      { top: 62, bottom: 34, keyboard: 346 },
      { left: 62, right: 62, bottom: 21, keyboard: 209 },
    ),
  },
  android: {
    small: phoneOf(
      320,
      640,
      { top: 24, bottom: 48, keyboard: 300 },
      { top: 24, right: 48, keyboard: 180 },
    ),
    usual: phoneOf(
      360,
      800,
      { top: 32, bottom: 24, keyboard: 310 },
      { top: 24, left: 32, bottom: 24, keyboard: 210 },
    ),
    large: phoneOf(
      412,
      915,
      { top: 48, bottom: 24, keyboard: 340 },
      { top: 24, left: 48, bottom: 24, keyboard: 240 },
    ),
  },
}[Platform.OS];

export const useDevice = create(() => ({ covered: 0 }));

/** Takes up one of PHONES one way round. A running app sees the change, and a keyboard stays up. */
export function hold({ width, height, keyboard, ...insets }, fontScale = 1) {
  const window = { width, height, scale: 3, fontScale };
  act(() => {
    Dimensions.set({ window, screen: window });
    useDevice.setState({
      ...window,
      insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets },
      keyboardHeight: keyboard,
    });
  });
  if (useDevice.getState().covered > 0) showKeyboard();
}

/** iOS tells before and after the keyboard moves, and Android only after. */
const TENSES = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];

function moveKeyboard(verb, height, tenses) {
  const { width, height: screenHeight, insets } = useDevice.getState();
  // Android does not count its navigation bar in the keyboard's height.
  const told = Platform.OS === 'android' && height ? height - insets.bottom : height;
  const endCoordinates = { screenX: 0, screenY: screenHeight - height, width, height: told };
  useDevice.setState({ covered: height });
  for (const tense of tenses) {
    act(() => DeviceEventEmitter.emit(`keyboard${tense}${verb}`, { endCoordinates }));
  }
}

export const showKeyboard = (tenses = TENSES) =>
  moveKeyboard('Show', useDevice.getState().keyboardHeight, tenses);

export function hideKeyboard(tenses = TENSES) {
  if (useDevice.getState().covered > 0) moveKeyboard('Hide', 0, tenses);
}

/** Sends one of AppState's events to all who still listen for it. */
export function tellAppState(event, ...args) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls.filter(
    ([name], index) => name === event && results[index].value.remove.mock.calls.length === 0,
  );
  act(() => listeners.forEach(([, listener]) => listener(...args)));
}
