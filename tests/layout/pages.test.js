/** @jest-environment ./tests/layout/engine/environment.cjs */

import { Platform } from 'react-native';
import { launch, openTab, pause, tap, text, texts, type } from '../support/app';
import { LARGEST, LONGEST } from '../support/extremes';
import { engine } from '../support/memoryEngine';
import { material, record } from '../support/sampleData';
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
