import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { strings } from '../../src/utils/words/strings';
import {
  button,
  doubleTap,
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
import { material, record, times, variedMaterial, variedRecord } from '../support/sampleData';
import { dated, primer, sampleSite } from '../support/sampleSite';

const search = async (query) => {
  type({ 'Search records': query });
  await wait();
};
const rows = () => texts('record-row');
const exported = () =>
  parse(phone.shares.at(-1).contents, { bom: true, columns: true }).map((row) => row.projectName);

const HALL = { projectName: 'Hall' };
const AREA = { mode: 'area', totalAmount: null, areaM2: 10, coats: 1, wastePct: 0 };

async function openRecords(records, materials = [primer]) {
  await launch({ materials, records });
  await openTab('Records');
}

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
    await search('floor primer');
    expect(rows()).toHaveLength(3);
  });

  test('a project’s chip lists and exports that project alone', async () => {
    await search('plot 1');
    await tap('Plot 1');
    await tap('Export CSV (1)');
    expect(exported()).toEqual(['Plot 1']);
    await tap('Only Plot 1. Show all projects');
    expect(rows()).toHaveLength(8);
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
    await pick('Period', 'Today');
    await tap('Project 1');
    await search('project');
    for (const name of ['Select', 'Select all', 'Delete', 'Delete']) await tap(name);
    await act(() => restoreFrom(backup));
    await wait();
    expect(rows()).toEqual([expect.stringMatching(/^Hall/)]);
  });

  test('a new record clears only the filters that would hide it', async () => {
    await pick('Period', 'Today');
    await tap('Warehouse B');
    await search('topcoat');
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
  const job = (index, from, inputs) => record(index, HALL, from, inputs);
  async function totalsOf(records) {
    await openRecords(records);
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

  test('“plot 1” lists no other plot for a 1 in its colour or notes', () => {
    expect(rows()).toEqual([expect.stringMatching(/^Plot 13\.00 kg/)]);
  });

  test('that search is cleared for a new record that has its words apart', async () => {
    await openTab('Calculator');
    type({ 'Target total': '3' });
    await saveRecord({ 'Project name': 'Plot 8', Notes: '15 °C' });
    await openTab('Records');
    expect(rows()[0]).toMatch(/^Plot 8/);
  });
});

test('long totals are folded, with mixes before newer estimates, and open on a tap', async () => {
  const paint = (index) => material(10 + index, { name: `Paint ${index}`, coveragePerCoat: 0.3 });
  await openRecords(times(20, (index) => record(index, HALL, paint(index), index < 4 ? {} : AREA)));
  await tap('Hall');
  expect(
    text('records-totals')
      .match(/mix|estimate/g)
      .join(' '),
  ).toBe('mix mix mix mix estimate estimate');
  await tap('Show more totals (14)');
  expect(text('records-totals').match(/Paint/g)).toHaveLength(20);
});

describe('a search has no totals', () => {
  const mix = (index, words, totalAmount) => record(index, words, primer, { totalAmount });
  const summary = () => [text('records-found'), text('records-totals')];

  test.each([
    ['job y', 'Job Y', { projectName: 'Job X', colorCode: 'Yellow' }],
    ['block a', 'Block A', { projectName: 'Block B', notes: 'Part A' }],
  ])(
    '“%s” finds another job too, and the first chip totals %s',
    async (query, projectName, other) => {
      await openRecords([
        mix(0, { projectName }, 12.75),
        mix(1, { projectName }, 5.5),
        mix(2, other, 7),
      ]);
      await search(query);
      expect(summary()).toEqual(['3 records in 2 projects. Tap a project for its totals.', null]);
      expect(texts('records-project')).toEqual([projectName, other.projectName]);
      await tap(projectName);
      expect(field('Search records')).toHaveDisplayValue('');
      expect(summary()).toEqual([null, 'MixedFloor primer 2 mixes18.25 kg']);
    },
  );

  test('a material’s old name finds only a part of the job, and its chip the whole', async () => {
    await launch({
      materials: [primer],
      records: [mix(0, HALL, 12.75)],
      settings: { lastMaterialId: primer.id },
    });
    await editMaterial(primer.name, () => type({ Name: 'EP sealer' }));
    type({ 'Target total': '5.5' });
    await saveRecord({ 'Project name': 'Hall' });
    await openTab('Records');
    await search('primer');
    expect(summary()).toEqual(['1 record in 1 project. Tap a project for its totals.', null]);
    await tap('Hall');
    expect(summary()).toEqual([null, 'MixedEP sealer 2 mixes18.25 kg']);
  });

  test('nor within a period or a project, even if it finds all their records', async () => {
    await openSite();
    await pick('Period', 'Today');
    await search('topcoat');
    expect(summary()).toEqual(['3 records in 1 project. Tap a project for its totals.', null]);
    await tap('Warehouse B');
    await search('topcoat');
    expect(summary()).toEqual([
      '3 records in this project. Clear the search for its totals.',
      null,
    ]);
    expect(text('records-share')).toBeNull();
    await tap('Clear search');
    expect(summary()).toEqual([null, expect.stringContaining('59.54 kg')]);
  });
});

describe('Share report', () => {
  async function report() {
    await tap('Share report');
    return phone.shares.at(-1).message.split('\n');
  }

  test('sends a project’s totals, the disclaimer and its records, oldest first', async () => {
    await openSite();
    await tap('Warehouse B');
    expect(await report()).toEqual([
      'Warehouse B · All dates',
      '',
      'Mixed',
      'Floor topcoat · 2 mixes · 59.54 kg',
      'Floor primer · 2 mixes · 36.0136 kg',
      '',
      'Worked out by area',
      'Floor topcoat · 1 estimate · 113.40 kg',
      '',
      strings.disclaimer,
      '',
      '5 Jan 2027, 08:46 · Floor primer · 13.6 g',
      '5 Jan 2027, 09:21 · Floor primer · 36.00 kg',
      '6 Jan 2027, 09:06 · Floor topcoat · 113.40 kg (estimate for 180 m²) · RAL 7035',
      '6 Jan 2027, 09:17 · Floor topcoat · 31.50 kg · ral 7035',
      '6 Jan 2027, 09:41 · Floor topcoat · 28.04 kg · RAL 7035 · Lot 24-0117',
    ]);
  });

  test('names a period by its dates, and each record’s project', async () => {
    await openSite();
    await pick('Period', 'Yesterday');
    expect((await report())[0]).toBe('All projects · 5 January 2027');
    await pick('Period', 'November 2026');
    const lines = await report();
    expect([lines[0], lines.at(-1)]).toEqual([
      'All projects · November 2026',
      '27 Nov 2026, 09:41 · Plot 1 · Floor primer · 5.00 kg · Oxide red',
    ]);
  });

  test('keeps a record’s notes on its line, and names its material as the totals do', async () => {
    await openRecords([
      record(0, { ...HALL, notes: 'Lot 4471\r\n\n2 cans' }, { ...primer, name: 'Primer' }),
      record(1, HALL, material(7)),
      record(2, HALL),
    ]);
    await tap('Hall');
    expect((await report()).slice(-3)).toEqual([
      '4 Mar 2024, 18:30 · Floor primer (saved as Primer) · 3.00 kg · Lot 4471 / 2 cans',
      '4 Mar 2024, 18:58 · Material 7 (deleted) · 3.00 kg',
      '4 Mar 2024, 19:26 · Custom 2 : 1 · 3.00 kg',
    ]);
  });

  test.each([
    [100, 100, /^6 Mar 2024/],
    [101, 1, /^Totals only: there are 101 records, and a report lists up to 100\.$/],
  ])(
    'of %i records has all the screen’s totals, folded or not, and then %i lines',
    async (count, lines, last) => {
      const materials = times(12, variedMaterial);
      await openRecords(
        times(count, (index) => ({ ...variedRecord(index, materials), ...HALL })),
        materials.slice(3),
      );
      await tap('Hall');
      const sent = await report();
      const end = sent.indexOf(strings.disclaimer);
      await tap(/^Show more totals/);
      const bare = (words) => words.replace(/[\s·]/g, '');
      expect(bare(sent.slice(1, end).join(''))).toBe(bare(text('records-totals')));
      expect(sent.slice(end + 2)).toHaveLength(lines);
      expect(sent.at(-1)).toMatch(last);
    },
  );

  test('sends once for a double tap, and tells of a failure', async () => {
    await openSite();
    await tap('Warehouse B');
    phone.sheet = 'hangs';
    await doubleTap('Share report');
    phone.sheet = 'breaks';
    await tap('Share report');
    expect([phone.shares.length, text('toast')]).toEqual([
      1,
      expect.stringMatching(/^Could not share/),
    ]);
  });
});

test('long project names that differ only in the middle have different chips', async () => {
  const named = (block) => ({
    projectName: `Riverside Business Park, Block ${block}, ground floor car park`,
  });
  await openRecords(
    ['A', 'B', 'C'].map((block, index) =>
      record(index, { ...named(block), notes: `Lot ${index}` }),
    ),
  );
  expect(texts('records-project')).toEqual([
    'Riverside…Block C,…car park',
    'Riverside…Block B,…car park',
    'Riverside…Block A,…car park',
  ]);
  await search('lot 1');
  await tap('Riverside…Block B,…car park');
  expect(button('Only Riverside…Block B,…. Show all projects')).toBeVisible();
  expect(rows()).toEqual([expect.stringContaining(named('B').projectName)]);
});

describe('while a slow list is being made', () => {
  const press = (name) => fireEvent.press(button(name));
  const finish = () => wait(5000);

  beforeEach(async () => {
    await openRecords(
      times(900, (index) => record(index, { projectName: index < 3 ? 'Shed' : 'Hall' })),
    );
    // Each record now seems to take a whole turn, so the list advances by one a millisecond.
    const { now } = Date;
    let spent = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now() + (spent += 30));
  });
  afterEach(() => Date.now.mockRestore());

  test.each([
    ['search', () => type({ 'Search records': 'shed' }), 'Export CSV (3)'],
    ['project', () => press('Shed'), 'Export CSV (3)'],
    ['period', () => pick('Period', 'Today'), 'Export CSV'],
  ])('Export does not take the list from before a %s', async (_, narrow, label) => {
    await narrow();
    press(/^(Export CSV|Searching)/);
    await finish();
    expect(phone.shares).toEqual([]);
    expect(button(label)).toBeVisible();
  });

  test('Select all and Delete wait, and then take only the matches', async () => {
    await tap('Select');
    await tap('Select all');
    type({ 'Search records': 'shed' });
    for (const name of [/^Select (all|none)/, 'Delete']) expect(button(name)).toBeDisabled();
    await finish();
    await tap('Delete');
    await tap('Delete');
    expect(text('toast')).toBe('3 records deleted');
  });

  test('Share report does not send the totals from before a period or a project', async () => {
    press('Shed');
    await finish();
    await pick('Period', 'Today');
    expect(text('records-share')).toBeNull();
    await pick('Period', 'All dates');
    await finish();
    press('Only Shed. Show all projects');
    press('Share report');
    await finish();
    expect(phone.shares).toEqual([]);
  });

  test('the search says that it is running, also through a further key', async () => {
    const signs = () => [
      text('records-searching'),
      screen.queryAllByRole('progressbar', { name: /^Searching/ }).length,
    ];
    await search('she');
    expect(signs()).toEqual([expect.stringMatching(/^Searching… \d+ %$/), 1]);
    type({ 'Search records': 'shed' });
    for (let step = 0; step < 10; step += 1) {
      await wait(50);
      expect(signs()).toEqual([expect.stringMatching(/^Searching/), 1]);
    }
    await finish();
    expect([...signs(), rows().length]).toEqual([null, 0, 3]);
  });
});

test('Delete’s question closes when midnight changes the list beneath it', async () => {
  await openSite();
  await pick('Period', 'Yesterday');
  for (const name of ['Select', 'Select all', 'Delete']) await tap(name);
  expect(screen.getByText('Delete 4 records?')).toBeVisible();
  jest.setSystemTime(new Date(2027, 0, 7));
  await wait(60000);
  expect(text('confirm-yes')).toBeNull();
  expect(await stored('records')).toHaveLength(8);
});

describe('Select', () => {
  beforeEach(async () => {
    await openSite();
    await tap('Select');
    await tap(/^North roof/, 'checkbox');
    await search('plot');
    await tap(/^Plot 12/, 'checkbox');
  });

  test('says how many ticks a search or a project hides', async () => {
    expect(text('records-hidden-ticks')).toBe('1 ticked record is hidden and left out.');
    await search('');
    expect(text('records-hidden-ticks')).toBeNull();
    await tap('Warehouse B');
    expect(text('records-hidden-ticks')).toBe('2 ticked records are hidden and left out.');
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

  test('the newest show, with progress, but nothing is counted, totalled or exported', async () => {
    expect(rows()[0]).toMatch(/^Project 19/);
    expect(button('Export CSV')).toBeDisabled();
    await search('project 1');
    expect(button('Reading records… 0 %')).toBeDisabled();
    expect(text('records-found')).toBeNull();
    await tap('Project 19');
    expect(text('records-totals')).toBeNull();
    await tap(/^Only Project 19/);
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
