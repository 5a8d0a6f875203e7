import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import version2 from '../fixtures/version2.json';
import {
  amounts,
  field,
  launch,
  openTab,
  picked,
  stored,
  tap,
  tapRecord,
  text,
} from '../support/app';
import { byId } from '../support/backups';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';

// What release 1.1.0 stored, and the backup that it made of the same data. The fixtures never
// change, and every later release must pass this.

const backup2 = readFileSync(path.join(__dirname, '../fixtures/backup2.json'));

function openStored() {
  engine.reset(version2);
  return launch();
}

async function restoreBackup() {
  await launch();
  phone.chosen = { contents: backup2 };
  await openTab('Materials');
  await tap('Restore');
  await tap('Restore');
}

test('the stored calculation is back', async () => {
  await openStored();
  expect([picked('Material'), amounts()]).toEqual(['Clear coat', '8.0 2.0 2.0 0.0 12.0']);
});

describe.each([
  ['the stored data', openStored],
  ['the backup', restoreBackup],
])('%s', (_, open) => {
  beforeEach(open);

  test('has every field of every row, and still reports its damage', async () => {
    for (const name of ['materials', 'records']) {
      expect(byId(await stored(name))).toMatchObject(byId(JSON.parse(backup2)[name]));
    }
    await openTab('Records');
    expect(screen.getByText('1 record could not be loaded')).toBeVisible();
  });

  test.each([
    ['Bonnet', '12.0 3.0 3.0 0.0 18.0', null, '=cured 🎨\nLot 2291'],
    ['Workshop floor', '40.00 20.00 0.00 120.00 180.00', null, ''],
    ['Step repair', '0.14 0.01 0.00 0.00 0.15', '13.6 g', ''],
  ])('shows the same digits for “%s”', async (project, shown, finerHardener, notes) => {
    await openTab('Records');
    await tapRecord(project);
    expect([amounts(), text('result-hardener-fine')]).toEqual([shown, finerHardener]);
    expect(field('Notes').props.value).toBe(notes);
  });
});
