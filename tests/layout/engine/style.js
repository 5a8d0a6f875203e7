// Hands a React Native style to a Yoga node.

const { Yoga } = globalThis.layoutTools;

const constant = (group, value) =>
  Yoga[`${group}_${value.replace('nowrap', 'no-wrap').replace(/-/g, '_').toUpperCase()}`];
const capital = (name) => name[0].toUpperCase() + name.slice(1);

const SIZES = 'width height minWidth minHeight maxWidth maxHeight aspectRatio'.split(' ');
const FLEX = 'flex flexGrow flexShrink flexBasis'.split(' ');
const SIDES = ['left', 'top', 'right', 'bottom', 'start', 'end'];
const EDGES = ['', 'horizontal', 'vertical', ...SIDES];
const KEYWORDS = {
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  alignContent: 'ALIGN',
  display: 'DISPLAY',
  overflow: 'OVERFLOW',
};

const SETTERS = {
  position: (node, value) => node.setPositionType(constant('POSITION_TYPE', value)),
  inset: (node, value) => node.setPosition(Yoga.EDGE_ALL, value),
  gap: (node, value) => node.setGap(Yoga.GUTTER_ALL, value),
  rowGap: (node, value) => node.setGap(Yoga.GUTTER_ROW, value),
  columnGap: (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value),
};
for (const name of [...SIZES, ...FLEX]) {
  SETTERS[name] = (node, value) => node[`set${capital(name)}`](value);
}
for (const [name, group] of Object.entries(KEYWORDS)) {
  SETTERS[name] = (node, value) => node[`set${capital(name)}`](constant(group, value));
}
for (const name of EDGES) {
  const edge = constant('EDGE', name || 'all');
  const suffix = name && capital(name);
  SETTERS[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
  if (SIDES.includes(name)) SETTERS[name] = (node, value) => node.setPosition(edge, value);
}

// As React Native sets it up.
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(3);

export function nodeWith(style) {
  const node = Yoga.Node.create(config);
  for (const name of Object.keys(style)) {
    const value = style[name];
    if (value !== undefined && value !== null) SETTERS[name]?.(node, value);
  }
  return node;
}
