import { readFileSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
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

// What each release stored, and the backup that it made of the same data. The fixtures never
// change, and every later release must pass this. Version 1 made no backups, and has its own test.

const fixture = (name) => readFileSync(path.join(__dirname, `../fixtures/${name}.json`));

const VERSIONS = [
  {
    version: 2,
    calculation: ['Clear coat', '8.0 2.0 2.0 0.0 12.0'],
    damaged: 1,
    records: [
      ['Bonnet', '12.0 3.0 3.0 0.0 18.0', null, '=cured 🎨\nLot 2291'],
      ['Workshop floor', '40.00 20.00 0.00 120.00 180.00', null, ''],
      ['Step repair', '0.14 0.01 0.00 0.00 0.15', '13.6 g', ''],
    ],
  },
  {
    version: 3,
    calculation: ['Self-leveller', '1580.0 420.0 0.0 1400.0 3400.0'],
    damaged: 0,
    records: [
      ['Hull', '8.97 2.99 0.00 0.00 11.96', null, ''],
      ['Warehouse B', '15.80 4.20 0.00 14.00 34.00', null, 'Lot 24-0117\n"dry"'],
      ['Step repair', '1580.0 420.0 0.0 1400.0 3400.0', null, ''],
    ],
  },
  {
    version: 4,
    calculation: ['PU screed', '133.83 39.36 1.73 196.81 371.73'],
    damaged: 0,
    records: [
      ['Dinghy', '1.50 0.50 0.00 0.00 2.00', null, ''],
      ['Warehouse B', '285.60 50.40 6.72 168.00 510.72', null, ''],
      ['Dairy', '17.00 5.00 0.00 25.00 47.00', null, 'Lot 4471\n"dry"'],
    ],
  },
];

describe.each(VERSIONS)('version $version', ({ version, calculation, damaged, records }) => {
  const backup = fixture(`backup${version}`);

  function openStored() {
    const values = JSON.parse(fixture(`version${version}`));
    engine.reset(values);
    jest.setSystemTime(JSON.parse(values['settings:'])[0].calculation.leftAt);
    return launch();
  }

  async function restoreBackup() {
    await launch();
    phone.chosen = { contents: backup };
    await openTab('Materials');
    await tap('Restore');
    await tap('Restore');
  }

  test('the stored calculation is back', async () => {
    await openStored();
    expect([picked('Material'), amounts()]).toEqual(calculation);
  });

  describe.each([
    ['the stored data', openStored],
    ['the backup', restoreBackup],
  ])('%s', (_, open) => {
    beforeEach(open);

    test('has every field of every row, and still reports any damage', async () => {
      for (const name of ['materials', 'records']) {
        expect(byId(await stored(name))).toMatchObject(byId(JSON.parse(backup)[name]));
      }
      await openTab('Records');
      expect(screen.queryAllByText('1 record could not be loaded')).toHaveLength(damaged);
    });

    test('exports the digits that each record had', async () => {
      await openTab('Records');
      await tap(/^Export CSV/);
      const lines = parse(phone.shares[0].contents, { bom: true, columns: true });
      for (const { projectName, figures } of JSON.parse(backup).records) {
        const line = lines.find((each) => each.projectName === projectName);
        for (const [name, { finer, rounded }] of Object.entries(figures)) {
          expect(Number(line[name])).toBe(Number(finer ?? rounded));
        }
      }
    });

    test('has no new question for any material', async () => {
      await openTab('Materials');
      for (const { name } of JSON.parse(backup).materials) {
        await tap(`Edit ${name}`);
        expect([field('Name').props.value, text('save-obstacle')]).toEqual([name, null]);
        await tap('Back');
      }
    });

    test.each(records)(
      'shows the same digits for “%s”, also on Recalculate',
      async (project, shown, finerHardener, notes) => {
        await openTab('Records');
        await tapRecord(project);
        expect([amounts(), text('result-hardener-fine')]).toEqual([shown, finerHardener]);
        expect(field('Notes').props.value).toBe(notes);
        await tap('Recalculate');
        expect(amounts()).toBe(shown);
      },
    );
  });
});

test.each([
  ['material', ({ materials }) => materials[0]],
  ['record', ({ records }) => records[0].inputs],
])('a version 3 backup in which a %s’s kit lacks its unit is refused', async (_, rowIn) => {
  const file = JSON.parse(fixture('backup3'));
  Object.assign(rowIn(file), { kitSize: 500, kitUnit: undefined });
  await launch();
  phone.chosen = { contents: Buffer.from(JSON.stringify(file)) };
  await openTab('Materials');
  await tap('Restore');
  expect(text('toast')).toMatch(/^Could not restore. The backup is damaged/);
  expect(await stored('materials')).toEqual([]);
});
