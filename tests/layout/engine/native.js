import { act } from '@testing-library/react-native';
import { Keyboard, Platform, ScrollView, TextInput, View } from 'react-native';
import { hideKeyboard, showKeyboard, useDevice } from '../../support/device';
import { layOut, nameOf } from './boxes';
import { commitCount } from './commits';
import { mountingOf, whyMoved } from './mounting';

// The native side of layout: it sends layout, scroll and focus events, and answers measurements.

const MAX_PASSES = 12;
const ANDROID = Platform.OS === 'android';

const told = new WeakMap();
const offsets = new WeakMap();
let requests, windows, places, moves;
/** The commit and the phone that `windows` were laid out for. */
let laidOutFor;
/** The input that has the focus, as `{ element, ref }`, or null. */
let focused;
/** Each box's height from before the keyboard began to rise, while iOS animates it. */
let heightsBefore;

beforeEach(() => {
  [requests, windows, places, moves] = [[], [], new Map(), []];
  [focused, heightsBefore, laidOutFor] = [null, null, null];
});

export const frontBoxes = () => windows.at(-1);
export const mounting = () => places;
export const focusedElement = () => focused?.element ?? null;
export const offsetOf = (box) => offsets.get(box.element) ?? 0;

/** The inputs, pickers and sheets that have not stayed in place since the last call. */
export const takeMoves = () => moves.splice(0);

/** A ref is the instance of a component just above the native view. */
const boxOf = (ref) =>
  windows.flat().find(({ element }) => {
    const owner = element.parent;
    return owner && [owner.instance, owner.parent?.instance].includes(ref);
  });

const send = (handler, nativeEvent) => handler?.({ nativeEvent, persist() {}, timeStamp: 0 });

/** Whether it moved. It goes no further than its frame of that moment allows. */
function scroll(box, wanted) {
  const { layout, children, props, element } = box;
  const height = heightsBefore?.get(element) ?? layout.height;
  const y = Math.max(0, Math.min(wanted, children[0].layout.height - height));
  if (props.horizontal || y === offsetOf(box)) return false;
  offsets.set(element, y);
  send(props.onScroll, {
    contentOffset: { x: 0, y },
    contentSize: children[0].layout,
    layoutMeasurement: layout,
  });
  return true;
}

/** Moves the focus to an input, or to nothing. Its events follow the next layout. */
function giveFocus(element) {
  const left = focusedElement();
  if (element === left) return;
  focused = element && { element, ref: element.parent.instance };
  requests.push(() => {
    if (places.has(left)) send(left.props.onBlur, {});
    if (places.has(element)) send(element.props.onFocus, {});
  });
}

/** A method of a native view, answered after the next layout. */
const answer = (method, work) =>
  method.mockImplementation(function (...args) {
    requests.push(() => {
      const box = boxOf(this);
      if (box) work(box, ...args);
    });
  });

answer(View.prototype.measureLayout, ({ frame, layout }, ancestor, onSuccess) => {
  const origin = boxOf(ancestor).frame;
  onSuccess(frame.left - origin.left, frame.top - origin.top, layout.width, layout.height);
});
answer(ScrollView.prototype.scrollTo, (box, { y }) => scroll(box, y));
answer(ScrollView.prototype.scrollToEnd, (box) => scroll(box, Infinity));

let keyboardIsWanted = false;

// As in React Native, asking for the focus does nothing for an input that has it.
answer(TextInput.prototype.focus, ({ element }) => {
  keyboardIsWanted ||= element !== focusedElement();
  giveFocus(element);
});
TextInput.prototype.isFocused.mockImplementation(function () {
  return focused?.ref === this;
});
jest.spyOn(Keyboard, 'dismiss').mockImplementation(() => giveFocus(null));

/** On iOS a closed picker is a button with a value. */
const isControl = ({ type, props }) =>
  /^(TextInput|Modal)$|Picker$/.test(type) || props['aria-valuetext'] !== undefined;

/** Lays the screen out. An input that is moved loses the focus; Android hands it on if it has gone. */
function mount() {
  const { width, height, fontScale } = useDevice.getState();
  const now = [commitCount(), width, height, fontScale].join();
  if (now === laidOutFor) return;
  laidOutFor = now;

  const before = places;
  const controls = windows.flat().filter(isControl);
  windows = layOut();
  places = mountingOf(windows);

  for (const box of controls) {
    const why = whyMoved(box.element, before, places);
    if (!why) continue;
    moves.push({ element: box.element, fault: `${nameOf(box)} ${why}` });
    if (box.element !== focusedElement()) continue;
    const handsOn = ANDROID && !places.has(box.element);
    const heir = handsOn && frontBoxes().find(({ type }) => type === 'TextInput');
    giveFocus(heir ? heir.element : null);
  }
}

/** Sends what has changed for a box, and returns whether anything had. */
function tell(box) {
  const { element, props, layout } = box;
  const content = box.type === 'RCTScrollView' ? box.children[0].layout : null;
  if (!content && !props.onLayout) return false;
  const before = told.get(element) ?? {};
  const now = { layout: JSON.stringify(layout), content: JSON.stringify(content) };
  told.set(element, now);
  const moved = props.onLayout && now.layout !== before.layout;
  const grew = props.onContentSizeChange && content && now.content !== before.content;
  if (moved) send(props.onLayout, { layout });
  if (grew) props.onContentSizeChange(content.width, content.height);
  return Boolean((content && scroll(box, offsetOf(box))) || moved || grew);
}

async function layOutUntilStill() {
  // KeyboardAvoidingView answers an event only after a promise.
  await act(async () => {});
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    let busy;
    mount();
    await act(async () => {
      busy = windows.flat().filter(tell).length > 0 || requests.length > 0;
      while (requests.length > 0) requests.shift()();
    });
    if (!busy) return;
  }
  throw new Error('The layout never comes to rest');
}

/** iOS tells of the new layout at once, but the frames get there only as the keyboard rises. */
async function raiseKeyboard() {
  if (!ANDROID) {
    heightsBefore = new Map(windows.flat().map(({ element, layout }) => [element, layout.height]));
    showKeyboard(['Will']);
    await layOutUntilStill();
    heightsBefore = null;
  }
  showKeyboard(['Did']);
  await settle();
}

/** Lays out, sends events and lets the keyboard follow the focus, until nothing more changes. */
export async function settle() {
  await layOutUntilStill();
  const isUp = useDevice.getState().covered > 0;
  const shouldBeUp = Boolean(focused) && (isUp || keyboardIsWanted);
  keyboardIsWanted = false;
  if (shouldBeUp !== isUp) await (shouldBeUp ? raiseKeyboard() : blur());
}

/** Leaves the focused field, as the keyboard's Done does. */
export async function blur() {
  giveFocus(null);
  hideKeyboard();
  await settle();
}

/** Android's Back closes the keyboard, and leaves the focus where it is. */
export async function pressBack() {
  hideKeyboard();
  await settle();
}

/** Taps a TextInput, which focuses it and raises the keyboard. */
export async function focus(element) {
  giveFocus(element);
  keyboardIsWanted = true;
  requests.push(() => send(element.props.onPress, {}));
  await settle();
}

/** Drags a form until an element is at its top. */
export async function dragTo(element) {
  const { frame, ancestors } = places.get(element).box;
  const form = ancestors.find(({ type }) => type === 'RCTScrollView');
  requests.push(() => {
    send(form.props.onScrollBeginDrag, {});
    scroll(form, frame.top - form.frame.top);
  });
  await settle();
}
