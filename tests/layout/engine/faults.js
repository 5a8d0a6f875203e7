import { TOUCH_SIZE } from '../../../src/utils/look/theme';
import { useDevice } from '../../support/device';
import { nameOf, textOf } from './boxes';
import { focusedElement, frontBoxes, offsetOf } from './native';

// What a user would see to be wrong with the front window, as sentences.

const SLACK = 1;
/** A figure, or a word of ordinary length. */
const UNBREAKABLE = /^([\d.,]+|[a-z]{1,10})$/i;

const widthOf = ({ left, right }) => right - left;
const heightOf = ({ top, bottom }) => bottom - top;
const hasArea = (rect) => widthOf(rect) > SLACK && heightOf(rect) > SLACK;
const common = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});
const isWhole = (part, whole) =>
  widthOf(part) > widthOf(whole) - SLACK && heightOf(part) > heightOf(whole) - SLACK;

const scrolls = ({ type }) => type === 'RCTScrollView';

/** Where a rectangle of a box is on the screen, less what is scrolled away or clipped. */
function shown(box, rect = box.frame) {
  const clips = (outer) => scrolls(outer) || outer.style.overflow === 'hidden';
  return box.ancestors.filter(clips).reduce((part, outer) => {
    const y = offsetOf(outer);
    return common({ ...part, top: part.top - y, bottom: part.bottom - y }, outer.frame);
  }, rect);
}

/** The screen without its notch, system bars and keyboard. */
function clearArea() {
  const { width, height, insets, covered } = useDevice.getState();
  const bottom = height - Math.max(insets.bottom, covered);
  return { left: insets.left, top: insets.top, right: width - insets.right, bottom };
}

const inView = (box, rect = box.frame) => isWhole(common(shown(box, rect), clearArea()), rect);

/** How much shows of the view with a test ID: the 'whole', its 'beginning', a 'part' or 'none'. */
export function sightOf(testID) {
  const box = frontBoxes().find(({ props }) => props.testID === testID);
  if (inView(box)) return 'whole';
  if (inView(box, { ...box.frame, bottom: box.frame.top + TOUCH_SIZE / 2 })) return 'beginning';
  return hasArea(common(shown(box), clearArea())) ? 'part' : 'none';
}

/** Leaves out what is there only for a screen reader. */
const drawnBoxes = () =>
  frontBoxes().filter((box) => [box, ...box.ancestors].every(({ style }) => style.opacity !== 0));

const isTarget = ({ type, props }) =>
  type === 'TextInput' || /Picker$/.test(type) || (props.accessible && props.onClick);

function overlaps(boxes, rectOf) {
  const parts = boxes
    .map((box) => ({ box, rect: shown(box, rectOf(box)) }))
    .filter(({ rect }) => hasArea(rect));
  return parts.flatMap((a, index) =>
    parts
      .slice(index + 1)
      .filter((b) => hasArea(common(a.rect, b.rect)) && !b.box.ancestors.includes(a.box))
      .map((b) => `${nameOf(a.box)} overlaps ${nameOf(b.box)}`),
  );
}

function textFaults(box) {
  const { height, broken } = box.measure(widthOf(box.inner));
  const sideways = box.ancestors.some(({ props }) => props.horizontal);
  return [
    height > heightOf(box.inner) + SLACK && `${nameOf(box)} is cut off`,
    !sideways &&
      widthOf(shown(box)) < box.layout.width - SLACK &&
      `${nameOf(box)} runs off the side`,
    ...broken
      .filter((word) => UNBREAKABLE.test(word))
      .map((word) => `“${word}” is broken across lines`),
  ];
}

/** Of a field of several lines, the first must show. */
function focusFault(boxes) {
  const box = boxes.find(({ element }) => element === focusedElement());
  if (!box) return focusedElement() && 'the focused field is behind a sheet';
  const line = { ...box.frame, bottom: box.inner.top + box.measure(Infinity).height };
  return !inView(box, box.props.multiline ? line : box.frame) && `${nameOf(box)} is out of view`;
}

/** `mustShow` are patterns for texts that have to be wholly in view. */
export function faults(mustShow = []) {
  const boxes = drawnBoxes();
  const texts = boxes.filter(({ runs }) => runs);
  const targets = boxes.filter(isTarget);
  const isHidden = (box) =>
    hasArea(shown(box)) && !isWhole(common(shown(box), clearArea()), shown(box));
  const isSlit = (box) =>
    scrolls(box) && box.layout.height < Math.min(TOUCH_SIZE, box.children[0].layout.height) - SLACK;
  return [
    focusFault(boxes),
    ...mustShow
      .filter((pattern) => !texts.some((box) => pattern.test(textOf(box)) && inView(box)))
      .map((pattern) => `${pattern} is out of view`),
    ...overlaps(texts, (box) => box.inner),
    ...overlaps(
      targets.filter(({ type }) => type !== 'TextInput'),
      (box) => box.frame,
    ),
    ...texts.filter(({ type }) => type === 'Text').flatMap(textFaults),
    ...[...texts, ...targets]
      .filter(isHidden)
      .map((box) => `${nameOf(box)} is under the keyboard or an edge`),
    ...boxes.filter(isSlit).map((box) => `${nameOf(box)} has no room to scroll in`),
  ].filter((fault, index, all) => fault && all.indexOf(fault) === index);
}
