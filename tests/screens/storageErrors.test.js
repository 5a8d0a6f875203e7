import { act, screen } from '@testing-library/react-native';
import { migrations } from '../../src/api/storage/migrations';
import { useRecordList } from '../../src/stores/recordList';
import {
  amounts,
  field,
  front,
  launch,
  leaveFor,
  openTab,
  pause,
  pick,
  picked,
  saveRecord,
  stored,
  tap,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { backupOf, restoreFrom } from '../support/backups';
import { loggedFaults } from '../support/deviceFault';
import { engine } from '../support/memoryEngine';
import { material, record, storedValues } from '../support/sampleData';

const primer = material(0, { name: 'Primer' });
const DATA = {
  materials: [primer],
  records: [record(1, {}, primer)],
  settings: { lastMaterialId: primer.id },
};

test('a failed save shows inside the sheet, keeps the text, and stays until a retry works', async () => {
  await launch();
  type({ 'Target total': '3' });
  await wait();
  engine.failNextWrite();
  await saveRecord({ 'Project name': 'Hall' });
  await wait(60000);
  expect(front().getByText('Could not save record')).toBeVisible();
  expect(texts('toast')).toHaveLength(1);
  expect(field('Project name')).toHaveDisplayValue('Hall');
  await tap('Save');
  expect(text('toast')).toBe('Record saved');
  await wait(5000);
  expect([text('toast'), (await stored('records')).length]).toEqual([null, 1]);
});

test('a failed delete keeps the row, is logged, and its toast does not outlive a later success', async () => {
  await launch(DATA);
  await openTab('Materials');
  engine.failNextWrite();
  await tap('Delete Primer');
  await tap('Delete');
  expect([text('toast'), texts('material-row').length]).toEqual(['Could not delete material', 1]);
  expect(loggedFaults).toEqual(['setMany failed']);
  await tap('Duplicate Primer');
  await wait(5000);
  expect(text('toast')).toBeNull();
});

test('“Could not save” goes with its form', async () => {
  await launch(DATA);
  await openTab('Materials');
  await tap('Edit Primer');
  type({ Notes: 'Stir' });
  engine.failNextWrite();
  await tap('Save');
  expect(text('toast')).toBe('Could not save material');
  await tap('Back');
  await tap('Discard');
  expect(text('toast')).toBeNull();

  await openTab('Calculator');
  type({ 'Target total': '3' });
  await wait();
  engine.failNextWrite();
  await saveRecord({ 'Project name': 'Hall' });
  expect(text('toast')).toBe('Could not save record');
  await tap('Cancel');
  await tap('Discard');
  expect(text('toast')).toBeNull();
});

test('a failed read of records shows Retry, never an empty list', async () => {
  await launch(DATA);
  engine.failReads();
  await openTab('Records');
  expect(text('toast')).toBe('Could not load records');
  expect(screen.queryByText('No saved records')).toBeNull();
  engine.mend();
  await tap('Retry');
  expect([text('toast'), texts('record-row').length]).toEqual([null, 1]);
});

test('“Could not load” goes when a restore brings both lists back', async () => {
  const backup = await backupOf(DATA);
  engine.reset();
  engine.failReads();
  await launch();
  await openTab('Records');
  expect(text('toast')).toBe('Could not load records');
  engine.mend();
  await act(() => restoreFrom(backup));
  await wait(5000);
  expect([text('toast'), texts('record-row').length]).toEqual([null, 1]);
  await openTab('Materials');
  expect([text('toast'), texts('material-row').length]).toEqual([null, 1]);
});

test('when materials fail to load, Custom works, nothing is written, and Retry resumes', async () => {
  engine.reset(storedValues(DATA));
  engine.failReads();
  await launch();
  expect(screen.getByText(/Materials could not be loaded/)).toBeVisible();
  await openTab('Materials');
  expect(screen.queryByText('No materials yet')).toBeNull();
  engine.mend();
  await tap('Retry');
  await openTab('Calculator');
  expect(picked('Material')).toBe('Primer');

  engine.failReads();
  await launch();
  type({ 'Target total': '3' });
  await saveRecord({ 'Project name': 'Hall' });
  expect(engine.values).toEqual(storedValues(DATA));
  await tap('Cancel');
  await tap('Discard');
  engine.mend();
  await tap('Retry');
  expect([picked('Material'), amounts()]).toEqual(['Custom', '2.00 1.00 0.00 0.00 3.00']);
});

test('a change whose write failed is stored on leaving', async () => {
  await launch();
  type({ 'Base parts': '3' });
  await pause();
  engine.failNextWrite();
  type({ 'Base parts': '4' });
  await pause();
  expect(text('toast')).toBe('Could not remember this calculation');
  await leaveFor(1);
  await launch();
  expect(text('result-recipe')).toBe('4 : 1 by weight');
});

describe('Custom’s recipe outlasts a failed start', () => {
  async function failStartAndRetry(typed) {
    await pause();
    engine.failReads();
    await launch();
    type(typed);
    engine.mend();
    await tap('Retry');
  }

  async function typeAndRestart(typed) {
    type(typed);
    await pause();
    await launch();
  }

  beforeEach(async () => {
    await launch({ materials: [primer] });
    type({ 'Base parts': '100', 'Hardener parts': '17' });
  });

  test('and takes the sample’s place, with the amount that was typed meanwhile', async () => {
    await failStartAndRetry({ 'Target total': '1.17' });
    expect(amounts()).toBe('1.00 0.17 0.00 0.00 1.17');
    await typeAndRestart({ 'Target total': '12' });
    expect(amounts()).toBe('10.26 1.74 0.00 0.00 12.00');
  });

  test('and is kept aside if another was typed meanwhile', async () => {
    await failStartAndRetry({ 'Base parts': '5' });
    await typeAndRestart({ 'Target total': '12' });
    expect(amounts()).toBe('10.00 2.00 0.00 0.00 12.00');
    await tap('Use mine');
    expect(text('result-recipe')).toBe('100 : 17 by weight');
  });

  test('and a material’s changes are offered back', async () => {
    await pick('Material', 'Primer');
    type({ Thinner: '5' });
    await failStartAndRetry({ 'Target total': '1.17' });
    expect([text('result-recipe'), text('toast')]).toEqual([
      '100 : 17 by weight',
      'Cleared 5 % thinner',
    ]);
    await tap('Undo');
    expect([picked('Material'), text('result-changed')]).toEqual(['Primer', '5 % thinner']);
  });
});

test('unreadable rows are counted beside those that load', async () => {
  engine.reset({ ...storedValues(DATA), 'records:00': '[1,{"id":"00"}]', 'materials:f': '[{"id' });
  await launch();
  await openTab('Materials');
  expect(screen.getByText('1 material could not be loaded')).toBeVisible();
  await openTab('Records');
  expect(screen.getByText('2 records could not be loaded')).toBeVisible();
  expect(texts('record-row')).toHaveLength(1);
});

test('newer data gets the error screen and stays untouched', async () => {
  await launch({ ...DATA, settings: { schemaVersion: migrations.length + 2 } });
  const before = { ...engine.values };
  await tap('Retry');
  expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  expect(engine.values).toEqual(before);
});

test('a crash shows a way back, with the data intact', async () => {
  await launch(DATA);
  await openTab('Records');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() =>
    useRecordList.setState(({ listing }) => ({
      listing: { ...listing, matches: [{ id: 'not a record' }] },
    })),
  );
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await tap('Back to the calculator');
  expect(picked('Material')).toBe('Primer');
  await openTab('Records');
  expect(texts('record-row')).toHaveLength(1);
});
