/** @jest-environment ./tests/layout/engine/environment.cjs */

import { render, screen } from '@testing-library/react-native';
import { Pressable, ScrollView, TextInput, View } from 'react-native';
import { Text } from '../../src/components/text/Text';
import { typography } from '../../src/utils/look/theme';
import { faults } from './engine/faults';
import { focus, settle } from './engine/native';

// Each kind of fault is found on a screen that is made to have it.

async function lay(content) {
  render(<View style={{ flex: 1, paddingTop: 100 }}>{content}</View>);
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
