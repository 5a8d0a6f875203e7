import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { storage } from '../../src/api/storage';
import {
  amounts,
  button,
  doubleTap,
  field,
  launch,
  openTab,
  picked,
  stored,
  tap,
  tapRecord,
  text,
  texts,
  type,
  wait,
} from '../support/app';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { material, record, times } from '../support/sampleData';

const primer = material(0, { name: 'Primer', baseParts: 10, additiveName: 'Flow aid' });
const roof = record(1, { projectName: 'North roof', colorCode: 'RAL 7035' }, primer, {
  totalAmount: 0.15,
});

async function openRoof(materials = [primer]) {
  await launch({ materials, records: [roof, record(2)] });
  await openTab('Records');
  await tapRecord('North roof');
}

test('a Save whose values equal the stored record writes nothing', async () => {
  await openRoof();
  type({ 'Project name': 'North roof ' });
  const writes = jest.spyOn(engine, 'setMany');
  await tap('Save');
  expect(writes).not.toHaveBeenCalled();
  expect([text('toast'), screen.queryByText(/^Text edited/)]).toEqual(['Record saved', null]);
  writes.mockRestore();
});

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
  type({ 'Search records': 'ral7035' });
  await wait();
  expect(texts('record-row')).toEqual([
    expect.stringMatching(/^North roof0.15 kgPrimer \(deleted\)/),
  ]);
  type({ 'Search records': 'zinc' });
  await wait();
  expect(screen.getByText('No records match')).toBeVisible();
  expect(button('Export CSV')).toBeDisabled();
});

test('a record shows its frozen inputs, finer figures and the disclaimer', async () => {
  await openRoof([]);
  expect(amounts()).toBe('0.14 0.01 0.00 0.00 0.15');
  expect(text('result-hardener-fine')).toBe('13.6 g');
  expect(texts('record-input')).toEqual([
    'Ratio 10 : 1 by weight',
    'Mode Total',
    'Target total 0.15 kg',
  ]);
  for (const shown of [/^Primer \(deleted\)/, 'Flow aid', /^Reference values only/]) {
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

test('Share sends what the screen shows, unsaved edits included', async () => {
  await openRoof();
  type({ 'Project name': 'South roof', 'Colour or code': 'RAL 9010' });
  await tap('Share');
  expect(phone.shares[0].message).toMatch(/^South roof · RAL 9010\n/);
  expect(await stored('records')).toContainEqual(roof);
});

describe('when another tab has', () => {
  test('changed the colour, an edit of the notes keeps that', async () => {
    await openRoof();
    await storage.put('records', { ...roof, colorCode: 'RAL 9010' });
    type({ Notes: 'Second coat' });
    await tap('Save');
    const saved = (await stored('records')).find(({ id }) => id === roof.id);
    expect(saved).toMatchObject({ colorCode: 'RAL 9010', notes: 'Second coat' });
    expect(field('Colour or code')).toHaveDisplayValue('RAL 9010');
  });

  test('deleted the record, Save asks before bringing it back, and keeps the text', async () => {
    await openRoof();
    await storage.remove('records', roof.id);
    type({ Notes: 'Second coat' });
    await tap('Save');
    expect(screen.getByText('This record has been deleted')).toBeVisible();
    await tap('Cancel');
    expect([text('toast'), (await stored('records')).length]).toEqual([null, 1]);
    expect(field('Notes')).toHaveDisplayValue('Second coat');
    await tap('Save');
    await tap('Save it again');
    expect(await stored('records')).toContainEqual({
      ...roof,
      notes: 'Second coat',
      updatedAt: expect.any(String),
    });
    await tap('Back');
    expect(texts('record-row')[1]).toMatch(/^North roof/);
  });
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
  ['a new unit', [{ ...primer, unit: 'g' }], 'Primer'],
  [
    'gone over to volume',
    [material(0, { name: 'Primer', unit: 'L', coverageUnit: 'L/m²' })],
    'Custom',
  ],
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

test('Recalculate gives the record’s amounts as finer figures when its preset has no decimals', async () => {
  await openRoof([{ ...primer, decimals: 0 }]);
  await tap('Recalculate');
  const finer = ['base', 'hardener', 'total'].map((name) => text(`result-${name}-fine`));
  expect([picked('Material'), finer]).toEqual(['Primer', ['136 g', '13.6 g', '150 g']]);
});
