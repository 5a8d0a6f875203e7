import { act, screen } from '@testing-library/react-native';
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
import { clearCoat, primer, sampleSite, topcoat } from '../support/sampleSite';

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
  await openSite({ lastMaterialId: topcoat.id });
  const reads = readsOfAll();
  await openSheet();
  expect(offered()).toEqual(LATEST);
  await tap('Warehouse B · RAL 7035');
  expect(offered()).toEqual(LATEST);
  await tap('Save');
  expect(readsOfAll()).toBe(reads);
  const newest = (await stored('records')).find(({ grandTotal }) => grandTotal === 3);
  expect(newest).toMatchObject({ projectName: 'Warehouse B', colorCode: 'RAL 7035' });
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

test('after ten batches of one job the earlier two are found', async () => {
  const names = ['Shed', 'Hall', 'Roof', ...Array(10).fill('Floor')];
  await launch({ records: names.map((projectName, index) => record(index, { projectName })) });
  await openSheet();
  expect(offered()).toEqual(['Floor', 'Roof', 'Hall']);
  await tap('Roof');
  await tap('Save');

  await launch();
  await openSheet();
  expect(offered()).toEqual(['Roof', 'Floor', 'Hall']);
});

test('the sheet names the material and the total', async () => {
  await openSite({ lastMaterialId: primer.id });
  await openSheet();
  expect(text('record-summary')).toBe('Floor primer · 3.00 kg');
});

test('a project typed in full comes first, and one that only has its words is left out', async () => {
  const jobs = [
    { projectName: 'Plot 1' },
    ...times(6, (index) => ({ projectName: `Plot 1${index}` })),
    { projectName: 'Plot 21', colorCode: 'RAL 1015' },
  ];
  await launch({ records: jobs.map((job, index) => record(index, job)) });
  await openSheet();
  type({ 'Project name': 'plot 1' });
  await wait();
  expect(offered()).toEqual(['Plot 1', 'Plot 15', 'Plot 14']);
});

test('thousands of pasted letters are refused, and offer nothing', async () => {
  await openSite();
  await openSheet();
  type({ 'Project name': 'a'.repeat(6000), 'Colour or code': 'b'.repeat(6000) });
  await wait();
  expect(offered()).toEqual([]);
  expect(screen.getByText('Use at most 80 characters. This has 6000.')).toBeVisible();
});

test('Save ends the reading that typing a project began', async () => {
  await launch({ records: times(200, (index) => record(index)) });
  await openSheet();
  const keys = Object.keys(engine.values);
  let finish;
  jest
    .spyOn(engine, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (finish = () => resolve(keys))));
  type({ 'Project name': 'Project 5' });
  await wait();
  await tap('Save');
  const calls = engine.calls.length;
  finish();
  await wait();
  expect([text('toast'), engine.calls.length]).toEqual(['Record saved', calls]);

  await openSheet();
  type({ 'Project name': 'Project 7' });
  await wait();
  expect(offered()[0]).toBe('Project 7');
});

describe('Same notes', () => {
  const LOT = 'Lot 24-0117\nHardener 88';
  const AREA = { mode: 'area', totalAmount: null, areaM2: 10, coats: 1, wastePct: 0 };
  const mix = (index, projectName, notes, from = primer, inputs) =>
    record(index, { projectName, notes }, from, inputs);

  async function typeProject(name) {
    type({ 'Project name': name });
    await wait();
  }

  beforeEach(async () => {
    const records = [
      mix(0, 'Hall', 'An older lot'),
      mix(1, 'Hall', LOT),
      mix(2, 'Hall', 'An estimate', primer, AREA),
      mix(3, 'Hall', 'Another material', clearCoat),
      mix(4, 'Shed', 'Lot 51, from the pallet by the door, stirred for three minutes'),
      mix(5, 'Shed', ''),
      ...times(300, (index) => record(10 + index)),
      mix(400, 'Block A', 'Lot A1'),
      record(401, { projectName: 'Block B', colorCode: 'Grey' }),
      mix(402, 'Block B', 'Lot B2'),
    ];
    await launch({ materials: [primer], records, settings: { lastMaterialId: primer.id } });
    await openSheet();
  });

  test('fills in those of the project’s last mix of this material, however old', async () => {
    expect(text('same-notes')).toBeNull();
    await typeProject('hall');
    await tap('Same notes: Lot 24-0117 Hardener 88');
    await tap('Save');
    const saved = (await stored('records')).find(({ projectName }) => projectName === 'hall');
    expect(saved.notes).toBe(LOT);
  });

  test('is still on offer after a batch without notes, and shows their beginning', async () => {
    await typeProject('Shed');
    await tap('Same notes: Lot 51, from the pallet by the door, st…');
    expect(field('Notes')).toHaveDisplayValue(/three minutes$/);
  });

  test('offers a project without any the latest from another, and names that one', async () => {
    await typeProject('Garage');
    await tap('Same notes as Block B: Lot B2');
    expect(field('Notes')).toHaveDisplayValue('Lot B2');
  });

  test('offers no other project’s while its own may still be read', async () => {
    const keys = Object.keys(engine.values);
    let finish;
    const held = new Promise((resolve) => (finish = () => resolve(keys)));
    jest.spyOn(engine, 'getAllKeys').mockReturnValueOnce(held);
    await typeProject('Hall');
    expect(text('same-notes')).toBeNull();
    finish();
    await wait();
    expect(text('same-notes')).toMatch(/^Same notes: Lot 24-0117/);
  });

  test('what it filled in goes with another project’s chip, but not with another colour’s', async () => {
    for (const name of ['Block B', 'Same notes: Lot B2', 'Block B · Grey']) await tap(name);
    expect(field('Notes')).toHaveDisplayValue('Lot B2');
    await tap('Block A');
    expect(field('Notes')).toHaveDisplayValue('');
    expect(button('Same notes: Lot A1')).toBeEnabled();
  });

  test('notes that were edited since, or typed, stay with another project’s chip', async () => {
    for (const name of ['Block B', 'Same notes: Lot B2']) await tap(name);
    type({ Notes: 'Lot B2, dry' });
    await tap('Block A');
    expect(field('Notes')).toHaveDisplayValue('Lot B2, dry');
    type({ Notes: 'Lot A1' });
    await tap('Block B');
    expect(field('Notes')).toHaveDisplayValue('Lot A1');
  });

  test('is not offered over typed notes', async () => {
    type({ Notes: 'Dry' });
    await typeProject('Hall');
    expect(text('same-notes')).toBeNull();
    type({ Notes: '' });
    expect(button(/^Same notes/)).toBeEnabled();
  });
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
  await launch({ records: old });
  await act(() => restoreFrom(backup));
  await launch();
  await openSheet();
  expect(offered()).toEqual(LATEST);
});

test.each([
  ['no hints', { newestRecordIds: undefined }],
  ['damaged hints', { newestRecordIds: 'x' }],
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
