/** @jest-environment ./tests/layout/engine/environment.cjs */

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { choose, launch, launchOn, openTab, pause, tap, text, texts, type } from '../support/app';
import { backupOf } from '../support/backups';
import { PHONES, hold } from '../support/device';
import { LARGEST, LONGEST } from '../support/extremes';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { material, record } from '../support/sampleData';
import { mounting, settle } from './engine/native';
import { survey } from './engine/survey';

beforeEach(() =>
  launch({
    materials: [LONGEST, material(2, { name: 'Roof PU topcoat', thinnerPct: 10 })],
    records: [LARGEST, record(2, { projectName: 'North roof', colorCode: 'RAL 7035' }), record(3)],
  }),
);

test('the save sheet, with recent projects', async () => {
  type({ 'Target total': '3' });
  await tap('Save as record');
  expect(texts('recent-project')).toHaveLength(3);
  expect(await survey({ fields: ['record-project', 'record-notes'] })).toEqual([]);
});

// Android's picker opens a dialog of the system's.
if (Platform.OS === 'ios') {
  test('a picker’s wheel', async () => {
    await openTab('Materials');
    await tap(/^Edit Heavy/);
    await tap('Unit');
    expect(await survey({ mustShow: [/^Done$/] })).toEqual([]);
  });
}

test('Materials', async () => {
  await openTab('Materials');
  expect(await survey({ fields: ['materials-search'] })).toEqual([]);
});

test('the editor, with an error', async () => {
  await openTab('Materials');
  await tap(/^Edit Heavy/);
  type({ Thinner: '150' });
  await pause();
  expect(await survey({ fields: ['material-thinner', 'material-notes'] })).toEqual([]);
});

test('a question in a sheet', async () => {
  await openTab('Materials');
  await tap(/^Delete Heavy/);
  expect(await survey()).toEqual([]);
});

test('the save sheet, failing to save and then asking before it closes', async () => {
  type({ 'Target total': '3' });
  await tap('Save as record');
  type({ 'Project name': 'Hall' });
  engine.failNextWrite();
  await tap('Save');
  await tap('Cancel');
  expect([text('toast'), text('confirm-yes')]).not.toContain(null);
  expect(await survey({ fields: ['record-project'] })).toEqual([]);
});

test('Records, narrowed to a project with its totals, and then selecting', async () => {
  await openTab('Records');
  type({ 'Search records': 'harbour' });
  await pause();
  await tap(/^Harbour/);
  expect(text('records-totals')).toMatch(/kg/);
  expect(await survey({ fields: ['records-search'] })).toEqual([]);
  await tap('Select');
  await tap('Select all');
  expect(await survey()).toEqual([]);
});

test('a record', async () => {
  await openTab('Records');
  await tap(/light grey/);
  expect(await survey({ fields: ['record-notes'] })).toEqual([]);
});

test('About, with Back up and Restore', async () => {
  await tap('About');
  expect(await survey()).toEqual([]);
});

test('Restore’s list, with a difference of each kind', async () => {
  screen.unmount();
  const other = {
    materials: [{ ...LONGEST, name: 'Material 2', baseParts: 40 }],
    records: [{ ...LARGEST, colorCode: 'RAL 5010', notes: 'Dew point checked' }],
  };
  phone.chosen = { contents: await backupOf(other) };
  await launch({ materials: [LONGEST, material(2)], records: [{ ...LARGEST, notes: 'Lot 4471' }] });
  await tap('About');
  await tap('Restore');
  await tap(/^Use all/);
  expect(texts('restore-difference')).toHaveLength(4);
  expect(await survey({ mustShow: [/^Changes 4 of 4$/, /^Restore$/] })).toEqual([]);
});

test.each([
  ['Base', ['input-given', 'input-base']],
  ['Area', ['input-area', 'input-coats', 'input-waste']],
  ['Area', ['input-base-parts', 'input-hardener-parts', 'input-thinner', 'input-additive']],
])('in %s mode, %j share one height', async (mode, testIDs) => {
  /** The box is around an input and around Android's picker, and is itself iOS's picker. */
  function heightOf(testID) {
    const { box } = mounting().get(screen.getByTestId(testID));
    return Math.round((box.type === 'View' ? box : box.parent).layout.height);
  }
  await launchOn(LONGEST);
  await choose(mode);
  for (const fontScale of [1, 1.3, 2]) {
    hold(PHONES.small.upright, fontScale);
    await settle();
    const [first, ...others] = testIDs.map(heightOf);
    expect(others).toEqual(others.map(() => first));
  }
});
