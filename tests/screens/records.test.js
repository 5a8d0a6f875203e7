import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import {
  amounts,
  button,
  doubleTap,
  field,
  launch,
  openTab,
  picked,
  saveRecord,
  stored,
  tap,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { engine } from '../support/memoryEngine';
import { material, record, times } from '../support/sampleData';

const primer = material(0, { name: 'Primer', baseParts: 10, additiveName: 'Flow aid' });
const roof = record(1, { projectName: 'North roof', colorCode: 'RAL 7035' }, primer, {
  totalAmount: 0.15,
});

async function openRoof(materials = [primer]) {
  await launch({ materials, records: [roof, record(2)] });
  await openTab('Records');
  await tap(/North roof/);
}

describe('the Save as record sheet', () => {
  beforeEach(async () => {
    await launch();
    type({ 'Target total': '3.3', Thinner: '10' });
    await tap('Save as record');
  });

  test('needs a project name, saves once for a double tap, and leaves the calculator', async () => {
    expect(text('save-obstacle')).toBe('Enter project name to save.');
    expect(button('Save')).toBeDisabled();
    type({ 'Project name': ' Hall ', Notes: 'x'.repeat(1001) });
    expect(text('record-notes-error')).toBe('Use at most 1000 characters. This has 1001.');
    type({ Notes: 'Dry' });
    await doubleTap('Save');
    expect(await stored('records')).toMatchObject([
      { projectName: 'Hall', notes: 'Dry', materialId: null, mode: 'total', base: 2, thinner: 0.3 },
    ]);
    expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
    await wait(4000);
    expect(text('toast')).toBeNull();
  });

  test('asks before dropping what was typed, on hardware back too', async () => {
    type({ Notes: 'Dry' });
    const sheet = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    act(() => sheet.props.onRequestClose());
    await tap('Keep editing');
    expect(field('Notes')).toHaveDisplayValue('Dry');
    await tap('Cancel');
    await tap('Discard');
    expect([text('record-notes'), await stored('records')]).toEqual([null, []]);
  });
});

test('the list is newest first, and searches project and colour', async () => {
  await launch({ records: [...times(20, (index) => record(index + 2)), roof] });
  await openTab('Records');
  expect(texts('record-row').slice(0, 2)).toEqual([
    expect.stringMatching(/^Project 21/),
    expect.stringMatching(/^Project 20/),
  ]);
  type({ 'Search project or colour': 'ral7035' });
  expect(texts('record-row')).toEqual([
    expect.stringMatching(/^North roof0.15 kgPrimer \(deleted\)/),
  ]);
  type({ 'Search project or colour': 'zinc' });
  expect(screen.getByText('No records match')).toBeVisible();
  expect(button('Export CSV')).toBeDisabled();
});

test('a search that still applies is still shown after the list has been empty', async () => {
  await launch({ records: [roof] });
  await openTab('Records');
  type({ 'Search project or colour': 'roof' });
  await tap(/North roof/);
  await tap('Delete record');
  await tap('Delete');
  await openTab('Calculator');
  type({ 'Target total': '3' });
  await saveRecord({ 'Project name': 'Hall' });
  await openTab('Records');
  expect(field('Search project or colour')).toHaveDisplayValue('roof');
});

test('the newest records show while the rest are read, but cannot be exported yet', async () => {
  await launch({ records: times(20, (index) => record(index)) });
  const reading = jest.spyOn(engine, 'getAllKeys');
  let finish;
  reading.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await openTab('Records');
  expect(texts('record-row')[0]).toMatch(/^Project 19/);
  type({ 'Search project or colour': 'Project 0' });
  expect(screen.queryByText('No records match')).toBeNull();
  expect(button('Export CSV')).toBeDisabled();
  finish(Object.keys(engine.values));
  await wait();
  expect(button('Export CSV (1)')).toBeEnabled();
});

test('a record shows its frozen inputs, finer figures and the disclaimer', async () => {
  await openRoof([]);
  expect(amounts()).toBe('0.14 0.01 0.00 0.00 0.15');
  expect(text('result-hardener-fine')).toBe('13.6 g');
  for (const shown of [
    /^Primer \(deleted\)/,
    '10 : 1 by weight',
    /target total 0.15 kg/,
    'Flow aid',
    /^Reference values only/,
  ]) {
    expect(screen.getByText(shown)).toBeVisible();
  }
});

test('editing changes the text and updatedAt, and nothing else', async () => {
  await openRoof();
  expect(button('Save')).toBeDisabled();
  type({ 'Project name': 'South roof ', Notes: 'Second coat' });
  await tap('Save');
  expect(await stored('records')).toContainEqual({
    ...roof,
    projectName: 'South roof',
    notes: 'Second coat',
    updatedAt: expect.stringMatching(/^2027-01-05T23:11/),
  });
  await tap('Back');
  expect(texts('record-row')[1]).toMatch(/^South roof/);
});

test('hardware back and Recalculate ask before dropping an edit', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openRoof();
  type({ Notes: 'Half a thought' });
  act(() => void listen.mock.calls.at(-1)[1]());
  await tap('Keep editing');
  await tap('Recalculate');
  await tap('Keep editing');
  expect(field('Notes')).toHaveDisplayValue('Half a thought');
  await tap('Recalculate');
  await tap('Discard');
  expect(field('Target total')).toHaveDisplayValue('0.15');
});

test('Delete asks once, even with an unsaved edit', async () => {
  await openRoof();
  type({ Notes: 'Half a thought' });
  await tap('Delete record');
  await tap('Delete');
  expect(texts('record-row')).toEqual([expect.stringMatching(/^Project 2/)]);
  expect(await stored('records')).toHaveLength(1);
});

test.each([
  ['a new ratio', [{ ...primer, baseParts: 3 }], 'Primer'],
  ['a new unit', [{ ...primer, unit: 'g' }], 'Custom'],
  ['new decimals', [{ ...primer, decimals: 0 }], 'Primer'],
  ['a new coverage', [{ ...primer, coveragePerCoat: 1 }], 'Primer'],
  ['been deleted', [], 'Custom'],
])(
  'Recalculate gives the record’s amounts when its preset has %s',
  async (_, materials, chosen) => {
    await openRoof(materials);
    await tap('Recalculate');
    expect([picked('Material'), amounts()]).toEqual([chosen, '0.14 0.01 0.00 0.00 0.15']);
    expect(await stored('records')).toContainEqual(roof);
  },
);
