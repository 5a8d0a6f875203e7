import { screen } from '@testing-library/react-native';
import version1 from '../fixtures/version1.json';
import {
  amounts,
  field,
  launch,
  openTab,
  picked,
  stored,
  tapRecord,
  text,
  texts,
  type,
} from '../support/app';
import { engine } from '../support/memoryEngine';

// What release 1.0.0 stored. The fixture never changes, and every later release must pass this.

beforeEach(() => {
  engine.reset(version1);
  return launch();
});

test.each(['materials', 'records'])('every field of its %s is still there', async (name) => {
  const saved = Object.entries(version1)
    .filter(([key]) => key.startsWith(`${name}:`))
    .flatMap(([, value]) => JSON.parse(value));
  const opened = await stored(name);
  expect(opened).toHaveLength({ materials: 2, records: 5 }[name]);
  for (const row of saved) {
    // With no coverage, nobody chose what it counts.
    const expected = row.coveragePerCoat === null ? { ...row, coverageBasis: null } : row;
    expect(opened.find(({ id }) => id === row.id)).toMatchObject(expected);
  }
});

test('its remembered material calculates as it did', () => {
  expect(picked('Material')).toBe('船底プライマー');
  type({ Area: '20' });
  expect(amounts()).toBe('8.3 2.8 0.6 0.0 11.6');
});

test('its damaged value is still reported and kept', async () => {
  await openTab('Records');
  expect(screen.getByText('1 record could not be loaded')).toBeVisible();
  expect(Object.values(engine.values)).toContain(version1['damaged:records:7e:1']);
  expect(texts('record-row')[1]).toContain('Repair primer (deleted)');
});

test.each([
  ['North roof', '2.00 1.00 0.30 0.00 3.30', null, 'Second coat, 14 °C.\nDry.'],
  ['Hull', '8.3 2.8 0.6 0.0 11.6', '2.75 L', ''],
  ['Step repair', '0.14 0.01 0.00 0.00 0.15', '13.6 g', ''],
  ['Test patch', '2.01 1.01 0.00 0.00 3.02', null, '=cured 🎨'],
])('its record “%s” shows the same digits', async (project, shown, finerHardener, notes) => {
  await openTab('Records');
  await tapRecord(project);
  expect([amounts(), text('result-hardener-fine')]).toEqual([shown, finerHardener]);
  expect(field('Notes').props.value).toBe(notes);
});
