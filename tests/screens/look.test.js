import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../../src/components/text/Text';
import { App } from '../../src/router/App';
import { colors } from '../../src/utils/look/theme';
import {
  addMaterial,
  field,
  launch,
  launchOn,
  openNewestRecord,
  openTab,
  pick,
  saveRecord,
  tap,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { forgetState } from '../support/restart';
import { material, record } from '../support/sampleData';

const primer = material(0, { name: 'Primer', baseParts: 4, coveragePerCoat: 0.5, defaultCoats: 2 });

const barShares = () =>
  screen
    .queryAllByTestId(/^mix-bar-/, { includeHiddenElements: true })
    .map(({ props }) => [
      props.testID.slice('mix-bar-'.length),
      StyleSheet.flatten(props.style).flexGrow,
    ]);

describe('the card', () => {
  test('its bar shows the recipe’s shares with no amount typed, and none without a ratio', async () => {
    await launchOn(primer);
    type({ Thinner: '10' });
    expect(barShares()).toEqual([
      ['base', 0.8],
      ['hardener', 0.2],
      ['thinner', 0.1],
    ]);
    type({ 'Base parts': '' });
    expect(barShares()).toEqual([]);
  });

  test('starting from the hardener puts its row first', async () => {
    await launchOn(primer, [primer], 'base');
    await pick('I have', 'Hardener');
    type({ 'Hardener amount': '0.54' });
    expect(texts(/^result-(base|hardener)(-side)?$/)).toEqual(['0.54', '0.54', '2.16', '2.70']);
  });

  test('running readings are tinted', async () => {
    await launchOn(primer);
    type({ 'Target total': '5' });
    expect([text('result-running'), text('result-base-side')]).toEqual(['', '4.00']);
  });

  test('per-coat amounts are not tinted, and carry their unit', async () => {
    await launchOn(primer, [primer], 'area');
    type({ Area: '10' });
    expect([text('result-running'), text('result-base-side')]).toEqual([null, '4.00 kg']);
  });
});

test('a figure is joined to its unit, so that no line ends between them', () => {
  render(<Text testID="line">Mix 2.9 fl oz with 5 % thinner in 2 goes</Text>);
  expect(screen.getByTestId('line').children.join('').split(' ')).toEqual([
    'Mix',
    '2.9\u00a0fl\u00a0oz',
    'with',
    '5\u00a0%',
    'thinner',
    'in',
    '2',
    'goes',
  ]);
});

describe('the status bar’s light text has a dark ground', () => {
  function expectDarkGround() {
    expect(screen.getByTestId('header')).toHaveStyle({ backgroundColor: colors.header });
  }

  test('while the app starts', async () => {
    forgetState();
    render(<App />);
    expect(text('disclaimer')).toBeNull();
    expectDarkGround();
    await wait();
  });

  test('when the data cannot be opened', async () => {
    await launch({ settings: { schemaVersion: 99 } });
    expect(text('retry')).toBe('Retry');
    expectDarkGround();
  });

  test.each(['Calculator', 'Materials', 'Records'])('on %s', async (tab) => {
    await launch();
    await openTab(tab);
    expectDarkGround();
  });
});

describe('a toast stays with its page', () => {
  test('a saved record is not told on another tab', async () => {
    await launch();
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Hall' });
    expect(text('toast')).toBe('Record saved');
    await openTab('Materials');
    expect(text('toast')).toBeNull();
  });

  test('a saved material is told on the page that the editor returns to, and no further', async () => {
    await launch();
    await addMaterial({ Name: 'Primer', 'Base parts': '4', 'Hardener parts.*': '1' });
    expect(text('toast')).toBe('Material saved');
    await openTab('Calculator');
    expect(text('toast')).toBeNull();
  });

  test('Undo waits on the calculator', async () => {
    await launch();
    type({ 'Target total': '3' });
    await tap('Reset');
    await openTab('Records');
    expect(text('toast')).toBeNull();
    await openTab('Calculator');
    await tap('Undo');
    expect(field('Target total')).toHaveDisplayValue('3');
  });
});

test('a record’s page has its project over the amounts, and its colour only in the field', async () => {
  await launch({ records: [record(0, { projectName: 'North roof', colorCode: 'RAL 7035' })] });
  await openNewestRecord();
  expect(field('Project name')).toHaveDisplayValue('North roof');
  expect([/North roof/, /RAL 7035/].map((each) => screen.queryAllByText(each).length)).toEqual([
    1, 0,
  ]);
});
