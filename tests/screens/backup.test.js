import { screen } from '@testing-library/react-native';
import { bucketKey } from '../../src/api/storage/collections';
import {
  button,
  front,
  launch,
  openTab,
  stored,
  tap,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { backupOf } from '../support/backups';
import { DeviceFault } from '../support/deviceFault';
import { engine } from '../support/memoryEngine';
import { documents, phone } from '../support/phone';
import { material, record, storedValues } from '../support/sampleData';

const primer = material(0, { name: 'Primer' });
const DATA = { materials: [primer, material(1)], records: [record(2, {}, primer)] };

async function openAbout(data) {
  await launch(data);
  await tap('About');
}

async function choose(data) {
  phone.chosen = { contents: await backupOf(data) };
}

afterEach(() => jest.restoreAllMocks());

test('Back up saves one named file, and leaves no copy behind', async () => {
  await openAbout(DATA);
  await tap('Back up');
  expect(text('toast')).toBe('Backup saved');
  const [{ name, contents }] = phone.saved;
  expect(name).toMatch(/^mix-backup-20270106-\d{4}\.json$/);
  expect(JSON.parse(contents).records).toEqual(DATA.records);
  expect(phone.files.size).toBe(0);
});

test('a cancelled dialog is silent', async () => {
  await openAbout(DATA);
  phone.saveDialog = 'cancels';
  await tap('Back up');
  await tap('Restore');
  expect([text('toast'), phone.saved]).toEqual([null, []]);
  expect(screen.queryByTestId('confirm-yes')).toBeNull();
});

test.each([
  ['storage', () => engine.failReads()],
  ['the cache', () => (phone.diskIsFull = true)],
  ['the chosen place', () => (phone.saveDialog = 'fails')],
])('when %s fails, Back up says so and leaves no file', async (_, fail) => {
  // The dialog reports its failure as text, which cannot be marked as the test's own.
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  await openAbout(DATA);
  fail();
  await tap('Back up');
  expect(text('toast')).toBe('Could not back up');
  expect([phone.saved, phone.files.size, log.mock.calls.length]).toEqual([[], 0, 1]);
});

test('an empty Materials list restores, and both lists show it at once', async () => {
  await choose(DATA);
  await launch({});
  await openTab('Records');
  await openTab('Materials');
  await tap('Restore');
  expect(text('restore-summary')).toBe('Adds 2 materials and 1 record. Nothing else changes.');
  await tap('Restore');
  expect([text('toast'), texts('material-row').length]).toEqual(['Backup restored', 2]);
  await openTab('Records');
  expect(texts('record-row')).toEqual([expect.stringContaining('Project 2')]);
});

test('a backup with nothing new says so', async () => {
  await choose(DATA);
  await openAbout(DATA);
  await tap('Restore');
  expect(front().getByText('Nothing to restore')).toBeVisible();
  await tap('Done');
  expect(text('toast')).toBeNull();
});

test('slow work shows its progress after a second, and a failure frees the button', async () => {
  await choose(DATA);
  await openAbout({});
  const slowly = () => new Promise((_, fail) => setTimeout(fail, 2000, new DeviceFault('Gone')));
  jest.spyOn(documents, 'keepLocalCopy').mockImplementation(slowly);
  await tap('Restore');
  expect(button('Restore')).toBeDisabled();
  await wait();
  expect(button('Checking… 0 %')).toBeDisabled();
  await wait(1000);
  expect(text('toast')).toBe('Could not restore');
  expect(button('Restore')).toBeEnabled();
});

/** Makes a native call take five seconds. */
function slowDown(module, call) {
  const real = module[call];
  jest.spyOn(module, call).mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return real(...args);
  });
}

test('Back during the check still brings the question, and its outcome', async () => {
  await choose(DATA);
  await openAbout({});
  slowDown(documents, 'keepLocalCopy');
  await tap('Restore');
  await tap('Back');
  await wait(5000);
  await tap('Restore');
  expect([text('toast'), (await stored('records')).length]).toEqual(['Backup restored', 1]);
});

test('the question waits for a sheet that is being filled in', async () => {
  await choose(DATA);
  await openAbout({});
  slowDown(documents, 'keepLocalCopy');
  await tap('Restore');
  await tap('Back');
  type({ 'Target total': '3' });
  await tap('Save as record');
  await wait(5000);
  expect(text('restore-summary')).toBeNull();
  await tap('Cancel');
  await wait();
  expect(text('restore-summary')).toMatch(/^Adds 2 materials/);
  await tap('Cancel');
});

test('the screen stays on for a backup and for the calculator, whichever ends first', async () => {
  await openAbout(DATA);
  expect(phone.awake).toBe(false);
  slowDown(documents, 'saveDocuments');
  await tap('Back up');
  await tap('Back');
  await openTab('Materials');
  expect(phone.awake).toBe(true);
  await wait(4000);
  expect([phone.awake, text('toast')]).toEqual([false, 'Backup saved']);

  await openTab('Calculator');
  await tap('About');
  await tap('Back up');
  await tap('Back');
  await wait(5000);
  expect([phone.awake, phone.saved.length]).toEqual([true, 2]);
});

describe.each([
  ['Materials', 'materials', '1 material could not be loaded', '2 materials could not be loaded'],
  ['Records', 'records', '1 record could not be loaded', '2 records could not be loaded'],
])('the notice of damage on %s', (tab, name, one, two) => {
  const [row] = DATA[name];
  const damaged = storedValues({ ...DATA, [name]: [{ ...row, createdAt: null }] });

  async function start() {
    await launch();
    await openTab(tab);
  }

  test('goes once a backup has brought the row back', async () => {
    await choose(DATA);
    engine.reset(damaged);
    await start();
    expect(screen.getByText(one)).toBeVisible();
    await openTab('Calculator');
    await tap('About');
    await tap('Restore');
    await tap('Restore');
    await tap('Back');
    await openTab(tab);
    expect(screen.queryByText(one)).toBeNull();
  });

  test('can be dismissed until there is new damage, and the data stays', async () => {
    engine.reset(damaged);
    await start();
    await tap('Dismiss');
    expect(screen.queryByText(one)).toBeNull();
    await start();
    expect(screen.queryByText(one)).toBeNull();
    const key = bucketKey(name, row.id);
    expect(engine.values[key]).toBe(damaged[key]);

    engine.values[`damaged:${key}:1`] = 'garbage';
    await start();
    expect(screen.getByText(two)).toBeVisible();
  });
});
