/** @jest-environment ./tests/layout/engine/environment.cjs */

import { render, screen } from '@testing-library/react-native';
import { Modal, Platform, Pressable, ScrollView, TextInput, View } from 'react-native';
import { Text } from '../../src/components/text/Text';
import { typography } from '../../src/utils/look/theme';
import { faults } from './engine/faults';
import { focus, focusedElement, settle, takeMoves } from './engine/native';

// Each kind of fault is found on a screen that is made to have it.

const page = (content) => <View style={{ flex: 1, paddingTop: 100 }}>{content}</View>;

async function lay(content) {
  render(page(content));
  await settle();
}

const text = (style, words = 'One two') => <Text style={style}>{words}</Text>;
const target = (testID, style) => <Pressable testID={testID} style={[{ height: 48 }, style]} />;
const both = (first, second) => (
  <>
    {first}
    {second}
  </>
);

test.each([
  ['“One two” overlaps “Three”', both(text(), text({ marginTop: -8 }, 'Three'))],
  ['“a” overlaps “b”', both(target('a'), target('b', { marginTop: -8 }))],
  ['“One two” is cut off', text({ width: 40, height: 24 })],
  ['“1234.5” is broken across lines', text({ width: 30 }, '1234.5')],
  ['“One two” is under the keyboard or an edge', text({ marginTop: -90 })],
  ['“One two” runs off the side', <ScrollView key="">{text({ width: 900 })}</ScrollView>],
  [
    '“a” has no room to scroll in',
    <ScrollView key="" testID="a" style={{ maxHeight: 25 }}>
      {target('b')}
    </ScrollView>,
  ],
])('%s', async (fault, content) => {
  await lay(content);
  expect(faults()).toEqual([fault]);
});

test('a text that has to show is scrolled away', async () => {
  await lay(<ScrollView>{text({ marginTop: 900 })}</ScrollView>);
  expect(faults([/^One/])).toEqual(['/^One/ is out of view']);
});

test('the keyboard covers the focused field', async () => {
  await lay(<TextInput testID="a" style={[typography.input, { marginTop: 500 }]} />);
  expect(faults()).toEqual([]);
  await focus(screen.getByTestId('a'));
  expect(faults()).toContain('“a” is out of view');
});

describe('the focused input', () => {
  const input = (testID, key) => <TextInput key={key} testID={testID} style={typography.input} />;
  const within = (props, content = input('a')) => <View {...props}>{content}</View>;
  const underHeader = (style) => both(<View testID="header" style={style} />, input('a'));
  const inSheet = (style) => within({ style }, <Modal testID="sheet">{page(input('a'))}</Modal>);
  const keyed = (...names) => names.map((name) => input(name, name));

  /** What has moved, and which input has the focus afterwards. */
  async function change(before, after) {
    await lay(before);
    await focus(screen.getByTestId('a'));
    screen.update(page(after));
    await settle();
    return [takeMoves().map(({ fault }) => fault), focusedElement()?.props.testID];
  }

  test.each([
    { style: { zIndex: 0 } },
    { style: { opacity: 0.9 } },
    { style: { overflow: 'hidden' } },
    { style: { transform: [{ translateY: 1 }] } },
    { style: { pointerEvents: 'none' } },
    { 'aria-hidden': true },
    { onTouchStart() {} },
  ])('is moved when a view around it gains %o', async (props) => {
    expect(await change(within({}), within(props))).toEqual([
      ['“a” is in a view that was flattened and is a stacking context'],
      undefined,
    ]);
  });

  test.each([
    { style: { backgroundColor: 'red' } },
    { style: { borderTopWidth: 0 } },
    { testID: 'b' },
  ])('is reported when a view around it loses %o', async (props) => {
    const [moves] = await change(within(props), within({}));
    expect(moves).toEqual(['“a” is in a view that was a native view and is flattened']);
  });

  test.each([
    ['a header before it gains a zIndex', underHeader(), underHeader({ zIndex: 1 }), 'header'],
    ['it changes places with another', keyed('b', 'a'), keyed('a', 'b'), 'b'],
  ])('is re-inserted when %s', async (name, before, after, other) => {
    expect(await change(before, after)).toEqual([
      [`“a” is re-inserted, as “${other}” now comes after it`],
      undefined,
    ]);
  });

  test('goes with its sheet', async () => {
    const why = 'is in a view that was flattened and is a stacking context';
    expect(await change(inSheet(), inSheet({ opacity: 0.9 }))).toEqual([
      [`“sheet” ${why}`, `“a” ${why}`],
      undefined,
    ]);
  });

  test('is unmounted by a new key, and Android hands its focus on', async () => {
    expect(await change([input('b', 1), input('a', 2)], [input('b', 1), input('a', 3)])).toEqual([
      ['“a” is unmounted'],
      Platform.OS === 'android' ? 'b' : undefined,
    ]);
  });

  test.each([
    [
      'a header keeps its zIndex',
      underHeader({ zIndex: 1 }),
      underHeader({ zIndex: 1, height: 9 }),
    ],
    ['a sibling comes before it', keyed('a'), keyed('b', 'a')],
    [
      'a view that is never flattened changes',
      within({ collapsable: false }),
      within({ collapsable: false, style: { opacity: 0.9 } }),
    ],
  ])('stays when %s', async (name, before, after) => {
    expect(await change(before, after)).toEqual([[], 'a']);
  });
});
