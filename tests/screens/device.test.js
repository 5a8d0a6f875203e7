import { screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { button, choose, launch, openTab, tap, tapRecord, text, type, wait } from '../support/app';
import { tellAppState } from '../support/device';
import { phone } from '../support/phone';
import { material, record } from '../support/sampleData';

const HOUR = 3600000;
const DISCLAIMER =
  'Reference values only. Confirm against the manufacturer’s specification and site conditions.';
const epoxy = material(0, {
  name: 'Epoxy',
  baseParts: 4,
  additiveName: 'Flow aid',
  additivePct: 0.1,
  coveragePerCoat: 0.5,
  additiveCounted: true,
  additiveInKit: false,
  kitSize: 5,
});
const records = [
  record(1, { projectName: 'Roof', colorCode: 'Grey', notes: 'Private' }),
  record(2),
  record(3),
];

beforeEach(() => launch({ materials: [epoxy], records, settings: { lastMaterialId: epoxy.id } }));

describe('Share', () => {
  test('from the calculator gives all that a colleague needs', async () => {
    await choose('Area');
    type({ Area: '12', Coats: '2', 'Extra waste': '10' });
    await tap('Share');
    expect(phone.shares[0].message.split('\n')).toEqual([
      'Epoxy',
      '4 : 1 by weight · 0.1 % Flow aid',
      'Percentages are of base + hardener.',
      'Area mode: 12 m², 2 coats, 10 % waste on top',
      'Coverage per coat: 0.5 kg/m² (2 m²/kg)',
      'The coverage counts the Flow aid.',
      'Changed for this mix: 2 coats and 10 % waste',
      '',
      'All 2 coats',
      'Base: 10.55 kg',
      'Hardener: 2.64 kg',
      'Thinner: 0.00 kg',
      'Additive (Flow aid): 13.2 g (rounds to 0.01 kg)',
      'Total: 13.20 kg',
      '',
      'Per coat',
      'Base: 5.27 kg',
      'Hardener: 1.32 kg',
      'Thinner: 0.00 kg',
      'Additive (Flow aid): 6.59 g (rounds to 0.01 kg)',
      'Total: 6.60 kg',
      '',
      'The job takes 3 kits of 5 kg. A kit holds base + hardener, without the Flow aid. Each coat: 1 kit, with 5 g Flow aid; then the rest, 1.60 kg including 1.59 g Flow aid.',
      '',
      '1 kit',
      'Base: 4.00 kg',
      'Hardener: 1.00 kg',
      'Thinner: 0.00 kg',
      'Additive (Flow aid): 5 g (rounds to 0.01 kg)',
      'Total: 5.01 kg',
      '',
      'The rest',
      'Base: 1.27 kg',
      'Hardener: 0.32 kg',
      'Thinner: 0.00 kg',
      'Additive (Flow aid): 1.59 g (rounds to 0.00 kg)',
      'Total: 1.60 kg',
      '',
      DISCLAIMER,
    ]);
    expect(text('toast')).toBeNull();
  });

  test('from a record names the job, and keeps its notes back', async () => {
    await openTab('Records');
    await tapRecord('Roof');
    await tap('Share');
    const [{ message }] = phone.shares;
    expect(message).toMatch(
      /^Roof · Grey\n4 Mar 2024, 18:58\nCustom\n2 : 1 by weight\nTotal mode: target total 3 kg\n\nBase: 2.00 kg/,
    );
    expect([message.endsWith(DISCLAIMER), message.includes('Private')]).toEqual([true, false]);
  });
});

describe.each([
  ['Share', () => type({ 'Target total': '3' })],
  ['Export CSV (3)', () => openTab('Records')],
])('%s', (label, prepare) => {
  test.each([
    ['dismisses', null, 2],
    ['hangs', null, 2],
    ['breaks', 'Could not share', 0],
  ])(
    'when the sheet %s, the toast is %j and the button still works',
    async (sheet, toast, opened) => {
      await prepare();
      phone.sheet = sheet;
      await tap(label);
      await tap(label);
      expect([text('toast'), phone.shares.length]).toEqual([toast, opened]);
    },
  );
});

describe('CSV export', () => {
  const exported = () => String(phone.shares.at(-1).contents).match(/Roof|Project \d/g);
  beforeEach(() => openTab('Records'));

  test('takes the listed records, or the chosen ones', async () => {
    type({ 'Search records': 'project' });
    await wait();
    await tap('Export CSV (2)');
    expect(exported()).toEqual(['Project 3', 'Project 2']);

    await tap('Select');
    expect(button('Export CSV')).toBeDisabled();
    await tap(/Project 2/, 'checkbox');
    await tap('Clear search');
    await tap(/Roof/, 'checkbox');
    await tap('Export CSV (2)');
    expect(exported()).toEqual(['Project 2', 'Roof']);
  });

  test('opens no sheet when the file cannot be written', async () => {
    phone.diskIsFull = true;
    await tap('Export CSV (3)');
    expect([text('toast'), phone.shares]).toEqual(['Could not export the CSV file', []]);
  });

  test('keeps each file for a day, and clears it at a later export or start', async () => {
    await tap('Export CSV (3)');
    await tap('Export CSV (3)');
    await wait(23 * HOUR);
    await tap('Export CSV (3)');
    expect(phone.files.size).toBe(3);
    await wait(2 * HOUR);
    await tap('Export CSV (3)');
    expect(phone.files.size).toBe(2);
    await wait(24 * HOUR);
    await launch();
    expect(phone.files.size).toBe(0);
  });
});

test('the screen stays awake only while the calculator is in view', async () => {
  expect(phone.awake).toBe(true);
  phone.awake = false;
  tellAppState('change', 'background');
  tellAppState('change', 'active');
  expect(phone.awake).toBe(true);
  await openTab('Records');
  expect(phone.awake).toBe(false);
  await openTab('Calculator');
  expect(phone.awake).toBe(true);
  await tap('About');
  expect(phone.awake).toBe(false);
});

test('About has the disclaimer, formulas, rounding, privacy and version', async () => {
  await tap('About');
  for (const shown of [
    DISCLAIMER,
    /area × coverage × coats/,
    /area ÷ coverage × coats/,
    /base = hardener × base parts ÷ hardener parts/,
    /^“Scale reads” is/,
    /^“Fill to” is/,
    /^“Per coat” is/,
    /may not add up/,
    /No data leaves this device/,
    `Paint Mix Calculator ${version}`,
  ]) {
    expect(screen.getByText(shown)).toBeVisible();
  }
});
