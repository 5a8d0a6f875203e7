import { act } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';
import { hideKeyboard, showKeyboard } from '../../support/device';
import { layOut } from './boxes';

// The native side of layout: it sends layout, scroll and focus events, and answers measurements.

const MAX_PASSES = 12;

const told = new WeakMap();
const offsets = new WeakMap();
let requests = [];
let windows = [];
let focused = null;

beforeEach(() => {
  [requests, windows, focused] = [[], [], null];
});

export const frontBoxes = () => windows.at(-1);
export const focusedElement = () => focused;
export const offsetOf = (box) => offsets.get(box.element) ?? 0;

/** A ref is the instance of a component just above the native view. */
const boxOf = (ref) =>
  windows.flat().find(({ element }) => {
    const owner = element.parent;
    return owner && [owner.instance, owner.parent?.instance].includes(ref);
  });

const send = (handler, nativeEvent) => handler?.({ nativeEvent, persist() {}, timeStamp: 0 });

/** Whether it moved. */
function scroll(box, wanted) {
  const { layout, children, props, element } = box;
  const y = Math.max(0, Math.min(wanted, children[0].layout.height - layout.height));
  if (props.horizontal || y === offsetOf(box)) return false;
  offsets.set(element, y);
  send(props.onScroll, {
    contentOffset: { x: 0, y },
    contentSize: children[0].layout,
    layoutMeasurement: layout,
  });
  return true;
}

/** A method of a native view, answered after the next layout. */
const answer = (method, work) =>
  method.mockImplementation(function (...args) {
    requests.push(() => boxOf(this) && work(boxOf(this), ...args));
  });

answer(View.prototype.measureLayout, ({ frame, layout }, ancestor, onSuccess) => {
  const origin = boxOf(ancestor).frame;
  onSuccess(frame.left - origin.left, frame.top - origin.top, layout.width, layout.height);
});
answer(ScrollView.prototype.scrollTo, (box, { y }) => scroll(box, y));
answer(ScrollView.prototype.scrollToEnd, (box) => scroll(box, Infinity));
jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => requests.push(blur));

/** Sends what has changed for a box, and returns whether anything had. */
function tell(box) {
  const { element, props, layout } = box;
  const content = box.type === 'RCTScrollView' ? box.children[0].layout : null;
  const before = told.get(element) ?? {};
  const now = { layout: JSON.stringify(layout), content: JSON.stringify(content) };
  told.set(element, now);
  const moved = props.onLayout && now.layout !== before.layout;
  const grew = props.onContentSizeChange && content && now.content !== before.content;
  if (moved) send(props.onLayout, { layout });
  if (grew) props.onContentSizeChange(content.width, content.height);
  return Boolean((content && scroll(box, offsetOf(box))) || moved || grew);
}

/** Lays out and sends events until nothing more changes. */
export async function settle() {
  // KeyboardAvoidingView answers an event only after a promise.
  await act(async () => {});
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    let busy;
    windows = layOut();
    await act(async () => {
      busy = windows.flat().filter(tell).length > 0 || requests.length > 0;
      while (requests.length > 0) requests.shift()();
    });
    if (!busy) return;
  }
  throw new Error('The layout never comes to rest');
}

function release() {
  if (windows.flat().some(({ element }) => element === focused)) send(focused.props.onBlur, {});
  focused = null;
}

export function blur() {
  act(release);
  hideKeyboard();
}

/** Focuses a TextInput, which raises the keyboard. */
export async function focus(element) {
  const keyboardIsUp = Boolean(focused);
  act(release);
  focused = element;
  act(() => void send(element.props.onFocus, {}));
  if (!keyboardIsUp) {
    await settle();
    showKeyboard();
  }
  await settle();
}
