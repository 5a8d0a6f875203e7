import { act, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import {
  button,
  editMaterial,
  field,
  launch,
  openTab,
  pick,
  picked,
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
import { phone } from '../support/phone';
import { material, record, times } from '../support/sampleData';
import { dated, primer, sampleSite } from '../support/sampleSite';

const search = async (query) => {
  type({ 'Search records': query });
  await wait();
};
const rows = () => texts('record-row');
const exported = () =>
  parse(phone.shares.at(-1).contents, { bom: true, columns: true }).map((row) => row.projectName);

async function openSite() {
  await launch(sampleSite(Date.now()));
  await openTab('Records');
}

describe('narrowing', () => {
  beforeEach(openSite);

  test('the search looks in project, colour, material and notes, and the chips follow', async () => {
    expect(rows()[2]).toBe('Warehouse B113.40 kgFloor topcoat · RAL 7035 · 180 m²6 Jan, 09:06');
    expect(rows()[7]).toMatch(/27 Nov 2026/);
    for (const [query, count, projects] of [
      ['plot', 2, ['Plot 1', 'Plot 12']],
      ['ral7016', 1, ['North roof']],
      ['primer warehouse', 2, ['Warehouse B']],
      ['240117', 1, ['Warehouse B']],
      ['zinc', 0, []],
    ]) {
      await search(query);
      expect([rows().length, texts('records-project')]).toEqual([count, projects]);
    }
    expect(button('Export CSV')).toBeDisabled();
    await tap('Show all records');
    expect(rows()).toHaveLength(8);
  });

  test('the first key of a search fills the rows that are there, and builds none', async () => {
    const [top] = screen.getAllByTestId('record-row');
    const before = rows()[0];
    await search('7016');
    expect(rows()[0]).not.toBe(before);
    expect(screen.getAllByTestId('record-row')[0] === top).toBe(true);
  });

  test('a renamed material’s records are found by both names, also by a search left open', async () => {
    await search('ep primer');
    expect(rows()).toEqual([]);
    await editMaterial(primer.name, () => type({ Name: 'EP primer' }));
    await openTab('Records');
    expect(rows()).toHaveLength(3);
    expect(text('records-totals')).toBe('MixedEP primer 3 mixes41.0136 kg');
    await search('floor primer');
    expect(rows()).toHaveLength(3);
  });

  test('a project’s chip lists and exports that project alone', async () => {
    await search('plot 1');
    await tap('Plot 1');
    await tap('Export CSV (1)');
    expect(exported()).toEqual(['Plot 1']);
    await tap('Only Plot 1. Show all projects');
    expect(rows()).toHaveLength(2);
  });

  test('totals show while narrowed, exact, and with Area apart', async () => {
    expect(text('records-totals')).toBeNull();
    await tap('Warehouse B');
    expect(text('records-totals')).toBe(
      'MixedFloor topcoat 2 mixes59.54 kgFloor primer 2 mixes36.0136 kg' +
        'Worked out by areaFloor topcoat 1 estimate113.40 kg',
    );
  });

  test('a period narrows the list, and Today ends at midnight', async () => {
    await pick('Period', 'November 2026');
    expect(rows()).toEqual([expect.stringMatching(/^Plot 15/)]);
    await pick('Period', 'Yesterday');
    expect(rows()).toHaveLength(4);
    await pick('Period', 'Today');
    expect(rows()).toHaveLength(3);
    jest.setSystemTime(new Date(2027, 0, 6, 23, 58, 30));
    await wait(60000);
    expect(rows()).toHaveLength(3);
    await wait(60000);
    expect(screen.getByText('No records match')).toBeVisible();
  });

  test('the chosen month is still named when its last record has been deleted', async () => {
    await pick('Period', 'November 2026');
    for (const name of ['Select', 'Select all', 'Delete', 'Delete']) await tap(name);
    expect([picked('Period'), rows()]).toEqual(['November 2026', []]);
  });

  test('a search that is too long is refused, and lists nothing to export', async () => {
    await search('a'.repeat(6000));
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 200 characters/);
    expect(button('Export CSV')).toBeDisabled();
    await tap('Clear search');
    expect([screen.queryByRole('alert'), rows().length]).toEqual([null, 8]);
  });

  test('no filter outlives the last record, to hide what is restored', async () => {
    const backup = await act(() => backupOf({ records: [record(0, { projectName: 'Hall' })] }));
    await launch({ records: [dated(record(1), Date.now())] });
    await openTab('Records');
    await search('project');
    await pick('Period', 'Today');
    await tap('Project 1');
    for (const name of ['Select', 'Select all', 'Delete', 'Delete']) await tap(name);
    await act(() => restoreFrom(backup));
    await wait();
    expect(rows()).toEqual([expect.stringMatching(/^Hall/)]);
  });

  test('a new record clears only the filters that would hide it', async () => {
    await pick('Period', 'Today');
    await search('topcoat');
    await tap('Warehouse B');
    await openTab('Calculator');
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Hall' });
    await openTab('Records');
    expect(field('Search records')).toHaveDisplayValue('');
    expect([picked('Period'), rows().length, rows()[0]]).toEqual([
      'Today',
      4,
      expect.stringMatching(/^Hall/),
    ]);
  });

  test('a record that is edited out of the chosen project stays in view', async () => {
    await tap('Plot 12');
    await tapRecord('Plot 12');
    type({ 'Project name': 'Plot 13' });
    await tap('Save');
    await tap('Back');
    expect(rows()[3]).toMatch(/^Plot 13/);
  });
});

describe('totals', () => {
  const job = (index, from, inputs) => record(index, { projectName: 'Hall' }, from, inputs);
  async function totalsOf(records, materials = [primer]) {
    await launch({ materials, records });
    await openTab('Records');
    await tap('Hall');
    return text('records-totals');
  }

  test('a material has one line, whatever its units', async () => {
    const records = [
      job(0, primer, { totalAmount: 12 }),
      job(1, primer, { totalAmount: 5.5 }),
      job(2, { ...primer, unit: 'g', decimals: 1 }, { totalAmount: 750 }),
    ];
    expect(await totalsOf(records)).toBe('MixedFloor primer 3 mixes18.25 kg');
    expect(await totalsOf([...records, job(3, { ...primer, unit: 'lb' })])).toBe(
      'MixedFloor primer 4 mixes18.25 kg + 3.00 lb',
    );
  });

  test('a material goes by its present name, and a namesake is another', async () => {
    const gone = material(7, { name: primer.name });
    await totalsOf([job(0, gone), job(1, { ...primer, name: 'Floor Primer' }), job(2, primer)]);
    await editMaterial(primer.name, () => type({ Name: 'EP primer' }));
    await openTab('Records');
    expect(text('records-totals')).toBe(
      'MixedEP primer 2 mixes6.00 kgFloor primer (deleted) 1 mix3.00 kg',
    );
  });

  test('Custom has a line for each ratio', async () => {
    const ratios = [
      { baseParts: 100, hardenerParts: 50 },
      { baseParts: 4, hardenerParts: 1 },
      { baseParts: 2, hardenerParts: 1, thinnerPct: 5 },
    ];
    expect(await totalsOf(ratios.map((ratio, index) => job(index, undefined, ratio)))).toBe(
      'MixedCustom 2 : 1 2 mixes6.00 kgCustom 4 : 1 1 mix3.00 kg',
    );
  });
});

describe('with a Plot 1', () => {
  beforeEach(async () => {
    const records = [
      record(0, { projectName: 'Plot 1' }),
      record(1, { projectName: 'Plot 7', notes: '14 °C' }),
      record(2, { projectName: 'Plot 21', colorCode: 'RAL 1015' }),
    ];
    await launch({ records });
    await openTab('Records');
    await search('plot 1');
  });

  test('“plot 1” lists and totals no other plot for a 1 in its colour or notes', () => {
    expect([rows().length, text('records-totals')]).toEqual([1, 'MixedCustom 2 : 1 1 mix3.00 kg']);
  });

  test('that search is cleared for a new record that has its words apart', async () => {
    await openTab('Calculator');
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Plot 8', Notes: '15 °C' });
    await openTab('Records');
    expect(rows()[0]).toMatch(/^Plot 8/);
  });
});

test('long totals are folded, and open on a tap', async () => {
  await launch({
    records: times(20, (index) => record(index, {}, material(index, { name: `Paint ${index}` }))),
  });
  await openTab('Records');
  await search('project');
  expect(text('records-totals').match(/Paint/g)).toHaveLength(3);
  await tap('Show more totals (17)');
  expect(text('records-totals').match(/Paint/g)).toHaveLength(20);
});

describe('Select', () => {
  beforeEach(async () => {
    await openSite();
    await tap('Select');
    await tap(/^North roof/, 'checkbox');
    await search('plot');
    await tap(/^Plot 12/, 'checkbox');
  });

  test('exports only the ticked records that are listed, and then ends', async () => {
    await tap('Export CSV (1)');
    expect(exported()).toEqual(['Plot 12']);
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('deletes only those, after asking, and then ends', async () => {
    await tap('Select all');
    await tap('Delete');
    expect(screen.getByText('Delete 2 records?')).toBeVisible();
    await tap('Cancel');
    expect(await stored('records')).toHaveLength(8);
    await tap('Delete');
    await tap('Delete');
    expect([text('toast'), rows()]).toEqual(['2 records deleted', []]);
    expect((await stored('records')).map((row) => row.projectName)).toContain('North roof');
    expect(await stored('records')).toHaveLength(6);
    expect(button('Select')).toBeEnabled();
  });

  test('Select all and Select none keep the ticks made under another search', async () => {
    await tap('Select all');
    await search('');
    expect(button('Export CSV (3)')).toBeEnabled();
    await search('plot');
    await tap('Select none');
    await search('');
    await tap('Export CSV (1)');
    expect(exported()).toEqual(['North roof']);
  });

  test('keeps its ticks through a search, a failed export and a failed delete', async () => {
    await search('');
    phone.diskIsFull = true;
    await tap('Export CSV (2)');
    engine.failNextWrite();
    await tap('Delete');
    await tap('Delete');
    expect(text('toast')).toMatch(/^Could not delete the records/);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    expect(await stored('records')).toHaveLength(8);
  });
});

describe('while the records are being read', () => {
  let finish;

  beforeEach(async () => {
    await launch({ records: times(20, (index) => record(index)) });
    const keys = Object.keys(engine.values);
    const held = new Promise((resolve) => (finish = () => resolve(keys)));
    jest.spyOn(engine, 'getAllKeys').mockReturnValueOnce(held);
    await openTab('Records');
  });

  test('the newest show, with progress, but nothing is totalled or exported', async () => {
    expect(rows()[0]).toMatch(/^Project 19/);
    expect(button('Export CSV')).toBeDisabled();
    await search('project 1');
    expect(button('Reading records… 0 %')).toBeDisabled();
    expect(text('records-totals')).toBeNull();
    await search('project 0');
    expect(screen.queryByText('No records match')).toBeNull();
    await tap('Select');
    expect(button('Select all')).toBeDisabled();
    await tap('Cancel');
    finish();
    await wait();
    expect(button('Export CSV (1)')).toBeEnabled();
  });

  test('a save does not wait, and is in the list afterwards', async () => {
    await openTab('Calculator');
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Hall' });
    expect(text('toast')).toBe('Record saved');
    await openTab('Records');
    finish();
    await wait();
    expect([rows()[0], text('records-export')]).toEqual([
      expect.stringMatching(/^Hall/),
      expect.stringContaining('(21)'),
    ]);
  });
});

test('a right-to-left name is kept apart from what stands beside it', async () => {
  await launch({ records: [{ ...record(0, { colorCode: 'رمادي' }), materialName: 'طلاء 2' }] });
  await openTab('Records');
  expect(rows()[0]).toContain('\u2068طلاء 2\u2069\u200e · \u200e\u2068رمادي\u2069');
});
