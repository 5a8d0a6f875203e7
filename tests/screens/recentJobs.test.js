import { act } from '@testing-library/react-native';
import { jobOf } from '../../src/utils/records/jobs';
import {
  button,
  field,
  launch,
  openTab,
  saveRecord,
  stored,
  tap,
  tapRecord,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { backupOf, restoreFrom } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { record, times } from '../support/sampleData';
import { sampleSite } from '../support/sampleSite';

const LATEST = ['Warehouse B · RAL 7035', 'Plot 12', 'North roof · RAL 7016'];
const offered = () => texts('recent-project');
const filledIn = () => ['Project name', 'Colour or code'].map((label) => field(label).props.value);
const readsOfAll = () => engine.calls.filter(({ method }) => method === 'getAllKeys').length;

async function openSheet() {
  await openTab('Calculator');
  type({ 'Target total': '3' });
  await tap('Save as record');
}

const openSite = (settings) => launch({ ...sampleSite(Date.now()), settings });

test('the next batch takes three taps, and reads no more than the newest records', async () => {
  await openSite();
  const reads = readsOfAll();
  await openSheet();
  expect(offered()).toEqual(LATEST);
  await tap('North roof · RAL 7016');
  expect(offered()).toEqual(LATEST);
  await tap('Save');
  expect(readsOfAll()).toBe(reads);
  const newest = (await stored('records')).find(({ grandTotal }) => grandTotal === 3);
  expect(newest).toMatchObject({ projectName: 'North roof', colorCode: 'RAL 7016' });
});

test('typing offers the matching ones among all records, and a tap replaces both fields', async () => {
  await openSite();
  await openSheet();
  type({ 'Project name': 'plot', Notes: 'Dry' });
  await wait();
  expect(offered()).toEqual(['Plot 12', 'Plot 1 · Oxide red']);
  await tap('Plot 1 · Oxide red');
  expect(filledIn()).toEqual(['Plot 1', 'Oxide red']);
  await tap('Plot 12');
  expect(filledIn()).toEqual(['Plot 12', '']);
  expect(field('Notes')).toHaveDisplayValue('Dry');
});

test('after ten batches of one job the earlier two are found, and then known at once', async () => {
  const names = ['Shed', 'Hall', 'Roof', ...Array(10).fill('Floor')];
  await launch({ records: names.map((projectName, index) => record(index, { projectName })) });
  await openSheet();
  expect(offered()).toEqual(['Floor', 'Roof', 'Hall']);
  await tap('Roof');
  await tap('Save');

  await launch();
  const reads = readsOfAll();
  await openSheet();
  expect([offered(), readsOfAll()]).toEqual([['Roof', 'Floor', 'Hall'], reads]);
});

test('an edit or a delete is followed, also after a restart', async () => {
  await launch();
  type({ 'Target total': '3' });
  for (const name of ['Shed', 'Hall', 'Roof', 'Flor']) await saveRecord({ 'Project name': name });
  await openTab('Records');
  await tapRecord('Flor');
  type({ 'Project name': 'Floor' });
  await tap('Save');
  await launch();
  await openSheet();
  expect(offered()).toEqual(['Floor', 'Roof', 'Hall']);
  await tap('Cancel');

  await openTab('Records');
  await openSheet();
  await tap('Floor');
  await tap('Save');
  await openTab('Records');
  await tapRecord('Roof');
  await tap('Delete record');
  await tap('Delete');
  await launch();
  await openSheet();
  expect(offered()).toEqual(['Floor', 'Hall', 'Shed']);
});

test('a restore is followed, also after a restart', async () => {
  const backup = await backupOf(sampleSite(Date.now()));
  const old = ['Shed', 'Hall', 'Roof'].map((projectName, index) => record(index, { projectName }));
  await launch({ records: old, settings: { latestJobs: old.map(jobOf).reverse() } });
  await act(() => restoreFrom(backup));
  await launch();
  await openSheet();
  expect(offered()).toEqual(LATEST);
});

test.each([
  ['no hints', { newestRecordIds: undefined }],
  ['damaged hints', { newestRecordIds: 'x', latestJobs: [{ projectName: 7 }] }],
])('with %s in the settings they come from the records', async (_, settings) => {
  await openSite(settings);
  await openSheet();
  expect(offered()).toEqual(LATEST);
});

test('when the records cannot be read, the sheet says nothing of it and still saves', async () => {
  await launch({ records: times(2, (index) => record(index)) });
  engine.shouldFail = (method) => method === 'getAllKeys';
  await openSheet();
  expect([offered(), text('toast')]).toEqual([['Project 1', 'Project 0'], null]);
  await tap('Project 0');
  await tap('Save');
  engine.mend();
  await openTab('Records');
  expect(texts('record-row')).toHaveLength(3);
});

describe('after Recalculate the record’s pair is filled in', () => {
  beforeEach(async () => {
    await openSite();
    await openTab('Records');
    await tapRecord('North roof');
    await tap('Recalculate');
    await tap('Save as record');
    expect([filledIn(), offered()]).toEqual([['North roof', 'RAL 7016'], LATEST]);
  });

  test('until a save', async () => {
    await tap('Save');
    await tap('Save as record');
    expect(filledIn()).toEqual(['', '']);
    expect(button('Save')).toBeDisabled();
  });

  test('until Reset', async () => {
    await tap('Cancel');
    await tap('Reset');
    await openSheet();
    expect(filledIn()).toEqual(['', '']);
  });
});
