import { screen } from '@testing-library/react-native';
import { button, front, launch, openTab, tap, text, texts, wait } from '../support/app';
import { backupOf } from '../support/backups';
import { DeviceFault } from '../support/deviceFault';
import { engine } from '../support/memoryEngine';
import { documents, phone } from '../support/phone';
import { material, record } from '../support/sampleData';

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
  expect(front().getByText('Adds 2 materials and 1 record. Nothing is deleted.')).toBeVisible();
  await tap('Restore');
  expect([text('toast'), texts('material-row').length]).toEqual(['Backup restored', 2]);
  await openTab('Records');
  expect(texts('record-row')).toEqual([expect.stringContaining('Project 2')]);
});

test('the question gives each changed recipe as old and new, and Cancel changes nothing', async () => {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  const changed = { ...primer, baseParts: 4, thinnerPct: 5, kitSize: 30, updatedAt };
  await choose({ materials: [changed, material(7, { name: 'Material 1' })] });
  await openAbout(DATA);
  const before = { ...engine.values };
  await tap('Restore');
  expect(front().getByText(/^Adds/).props.children.split('\n\n').sort()).toEqual([
    'Adds 1 material. Updates 1 material. Nothing is deleted.',
    'Primer\nOld: 2 : 1 by weight\nNew: 4 : 1 by weight · 5 % thinner · 30 kg kit',
    '“Material 1” is added as “Material 1 (restored)”, as another material has its name.',
  ]);
  await tap('Cancel');
  expect(engine.values).toEqual(before);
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
