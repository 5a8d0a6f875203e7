import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { useDevice } from '../../support/device';
import { nodeWith } from './style';
import { measurerOf } from './text';

// Lays the rendered tree out. A box is a native view: `{ element, type, props, parent, children,
// ancestors, layout, frame, inner }`. `layout` is in its parent. `frame`, and `inner` within its
// padding, are in its window before any scrolling.

const { Yoga } = globalThis.layoutTools;

/** What the platform or React Native adds to a view's own style. */
const BUILT_IN = {
  RCTScrollView: ({ horizontal }) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: horizontal ? 'row' : 'column',
    overflow: 'scroll',
  }),
  Modal: () => ({ position: 'absolute' }),
  ActivityIndicator: () => ({ width: 36, height: 36 }),
  TextInput: (props, style) =>
    Platform.OS === 'android' && style.padding === undefined
      ? { paddingHorizontal: 4, paddingVertical: 10 }
      : {},
};

function hostsIn(element, hosts = []) {
  for (const child of element.children) {
    if (typeof child === 'string' || typeof child.type === 'string') hosts.push(child);
    else hostsIn(child, hosts);
  }
  return hosts;
}

const { flatten } = StyleSheet;
const flat = (style) => flatten(style) ?? {};

function runsOf(element, outer = { style: {}, scale: useDevice.getState().fontScale }) {
  const { allowFontScaling, maxFontSizeMultiplier, style, value, placeholder } = element.props;
  const run = {
    style: { ...outer.style, ...flat(style) },
    scale: allowFontScaling === false ? 1 : Math.min(outer.scale, maxFontSizeMultiplier || 99),
  };
  if (element.type === 'TextInput') return [{ ...run, text: value || placeholder || '' }];
  const parts = hostsIn(element).flatMap((child) =>
    typeof child === 'string' ? { ...run, text: child } : runsOf(child, run),
  );
  return [{ ...run, text: '' }, ...parts];
}

function styleOf({ type, props }, parent) {
  if (parent?.type === 'RCTScrollView') {
    const { horizontal, contentContainerStyle } = parent.props;
    return flat([horizontal && { flexDirection: 'row' }, contentContainerStyle]);
  }
  const style = flat(props.style);
  return { ...BUILT_IN[type]?.(props, style), ...style };
}

export const textOf = ({ runs, children }) =>
  runs ? runs.map(({ text }) => text).join('') : children.map(textOf).join(' ');

export const nameOf = (box) =>
  `“${(box.props.testID ?? box.props['aria-label'] ?? textOf(box)).trim().slice(0, 30)}”`;

/** Null for a page or tab that another covers. What a Modal holds is put off, to `sheets`. */
function build(element, parent, sheets) {
  const { type, props } = element;
  const style = styleOf(element, parent);
  if (props.activityState === 0 || style.display === 'none') return null;
  const box = { element, type, props, style, parent, children: [], node: nodeWith(style) };
  if (type === 'Modal') {
    sheets.push(element);
    return box;
  }
  if (type === 'Text' || type === 'TextInput') {
    box.runs = runsOf(element);
    const wraps = type === 'Text' || props.multiline;
    const measure = measurerOf(box.runs);
    box.measure = (width) => measure(wraps ? width : Infinity);
    box.node.setMeasureFunc((width, mode) => {
      const limit = mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : width;
      const size = box.measure(limit);
      return { width: Math.min(limit, size.width), height: size.height };
    });
    return box;
  }
  return fill(box, sheets);
}

function fill(box, sheets) {
  for (const child of hostsIn(box.element)) {
    const inner = build(child, box, sheets);
    if (inner) box.node.insertChild(inner.node, box.children.push(inner) - 1);
  }
  return box;
}

/** The box and all within it, with their places. */
function place(box, placed = []) {
  const { node, parent } = box;
  const { left: x, top: y, width, height } = node.getComputedLayout();
  const left = x + (parent?.frame.left ?? 0);
  const top = y + (parent?.frame.top ?? 0);
  const edge = (side) => node.getComputedPadding(side) + node.getComputedBorder(side);
  box.ancestors = parent ? [parent].concat(parent.ancestors) : [];
  box.layout = { x, y, width, height };
  box.frame = { left, top, right: left + width, bottom: top + height };
  box.inner = box.runs && {
    left: left + edge(Yoga.EDGE_LEFT),
    top: top + edge(Yoga.EDGE_TOP),
    right: left + width - edge(Yoga.EDGE_RIGHT),
    bottom: top + height - edge(Yoga.EDGE_BOTTOM),
  };
  placed.push(box);
  for (const child of box.children) place(child, placed);
  return placed;
}

/** The boxes of each window: the app's first, and the front sheet's last. */
export function layOut() {
  const { width, height } = useDevice.getState();
  const roots = [screen.UNSAFE_root];
  const windows = [];
  for (const element of roots) {
    const node = nodeWith({ width, height });
    const root = fill({ element, props: {}, style: {}, children: [], node }, roots);
    node.calculateLayout(width, height);
    windows.push(place(root));
    node.freeRecursive();
  }
  return windows;
}
