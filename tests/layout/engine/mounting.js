import { Platform, processColor } from 'react-native';
import { nameOf } from './boxes';

// Which native views React Native takes out and puts back between two layouts. An input loses the
// focus by that, and a sheet closes. It follows ViewShadowNode.cpp, sliceChildShadowNodeViewPairs.cpp
// and Differentiator.cpp.

/** Only a stacking context holds its children. Those of the others go to the nearest one above. */
const STACKING = 'a stacking context';
const PAINTED = 'a native view';
const FLATTENED = 'flattened';

const TOUCH_EVENT = /^on(Pointer|Click|Touch|Responder|(Move|Start)Should|ShouldBlock)/;

const isSet = (value) => value !== undefined && value !== null;
const isVisible = (color) => isSet(color) && processColor(color) >>> 24 > 0;
const differs = (value, usual) => isSet(value) && value !== usual;

const stacks = ({ type, props, style, parent }) =>
  type !== 'View' ||
  parent.type === 'RCTScrollView' ||
  parent.props.collapsableChildren === false ||
  props.collapsable === false ||
  ['none', 'box-only'].includes(style.pointerEvents ?? props.pointerEvents) ||
  props.id ||
  props.nativeID ||
  props.accessible ||
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.accessibilityViewIsModal ||
  props.removeClippedSubviews ||
  differs(props.importantForAccessibility, 'auto') ||
  differs(style.opacity, 1) ||
  differs(style.overflow, 'visible') ||
  differs(style.cursor, 'auto') ||
  differs(style.mixBlendMode, 'normal') ||
  differs(style.isolation, 'auto') ||
  isSet(style.zIndex) ||
  isVisible(style.shadowColor) ||
  style.transform?.length > 0 ||
  style.filter?.length > 0 ||
  (Platform.OS === 'android' && style.elevation) ||
  Object.keys(props).some((name) => TOUCH_EVENT.test(name) && props[name]);

const paints = ({ props, style }) =>
  isVisible(style.backgroundColor) ||
  props.testID ||
  style.boxShadow?.length > 0 ||
  style.outlineWidth > 0 ||
  (Platform.OS === 'android' && (props.focusable || props.tabIndex === 0)) ||
  Object.keys(style).some((name) => /^border\w*Width$/.test(name) && isSet(style[name]));

const kindOf = (box) => (stacks(box) ? STACKING : paints(box) ? PAINTED : FLATTENED);

/** From each element to its `{ box, kind }`, and its `index` among the `siblings` that it is mounted with. */
export function mountingOf(windows) {
  const places = new Map();

  const gather = (holder) =>
    holder.children.flatMap((box) => {
      const place = { box, kind: kindOf(box) };
      places.set(box.element, place);
      if (place.kind !== STACKING) return [place, ...gather(box)];
      mountIn(box);
      return [place];
    });

  function mountIn(holder) {
    const order = ({ box }) => box.style.zIndex ?? 0;
    const siblings = gather(holder).sort((a, b) => order(a) - order(b));
    siblings.forEach((place, index) => Object.assign(place, { siblings, index }));
  }

  for (const [root] of windows) mountIn(root);
  return places;
}

/** The boxes that hold an element as native views, from the nearest. */
export const holdersOf = (element, places) =>
  places.get(element).box.ancestors.filter((box) => places.get(box.element)?.kind === STACKING);

/** Why an element does not stay in place from one `mountingOf` to the next, or null if it does. */
export function whyMoved(element, before, after) {
  const [was, now] = [before.get(element), after.get(element)];
  if (!was) return null;
  if (!now) return 'is unmounted';
  if (was.kind !== now.kind) return `is in a view that was ${was.kind} and is ${now.kind}`;

  // React Native walks the old order, and re-inserts whatever now stands before the view it is at.
  const isNowLater = ({ box }) => {
    const other = after.get(box.element);
    return other?.siblings === now.siblings && other.index > now.index;
  };
  const overtaken = was.kind === STACKING && was.siblings.slice(0, was.index).find(isNowLater);
  if (overtaken) return `is re-inserted, as ${nameOf(overtaken.box)} now comes after it`;

  return whyMoved(was.box.parent.element, before, after);
}
