import { screen } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import {
  addMaterial,
  amounts,
  button,
  choose,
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
} from '../support/app';
import { engine } from '../support/memoryEngine';
import { phone } from '../support/phone';
import { material, record } from '../support/sampleData';

const TOPCOAT = {
  Name: 'Topcoat',
  'Base parts': '2',
  'Hardener parts': '1',
  Thinner: '10',
  Additive: '0',
};

async function startWith(fields) {
  await launch();
  await addMaterial(fields);
  await openTab('Calculator');
  await pick('Material', fields.Name);
}

test('check 1: a fresh install has empty states, and Custom works', async () => {
  await launch();
  await openTab('Materials');
  expect(screen.getByText('No materials yet')).toBeVisible();
  await openTab('Records');
  expect(screen.getByText('No saved records')).toBeVisible();
  expect(button('Export CSV')).toBeDisabled();
  await openTab('Calculator');
  expect(picked('Material')).toBe('Custom');
  type({ 'Target total': '3' });
  expect(amounts()).toBe('2.00 1.00 0.00 0.00 3.00');
});

test('check 2: Total mode', async () => {
  await startWith(TOPCOAT);
  type({ 'Target total': '3.3' });
  expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
});

test('check 3: Base mode', async () => {
  await startWith(TOPCOAT);
  await choose('Base');
  type({ 'Base amount': '4' });
  expect(amounts()).toBe('4.00 2.00 0.60 0.00 6.60');
});

test('check 4: Area mode', async () => {
  await startWith({
    Name: 'Epoxy',
    'Base parts': '4',
    'Hardener parts': '1',
    'Coverage per coat': '0.5',
  });
  await choose('Area');
  type({ Area: '20', Coats: '2', 'Extra waste': '10' });
  expect(text('result-total')).toBe('22.00');
  expect(amounts()).toBe('17.60 4.40 0.00 0.00 22.00');
});

test('check 5: the editor refuses invalid values inline', async () => {
  await launch();
  await openTab('Materials');
  await tap('Add material');
  type(TOPCOAT);
  expect(button('Save')).toBeEnabled();
  type({ 'Hardener parts': '-1' });
  expect(text('material-hardener-parts-error')).toBe('Enter 0 to 1000.');
  expect(button('Save')).toBeDisabled();
  type({ 'Hardener parts': '1', Thinner: '150' });
  expect(text('material-thinner-error')).toBe('Enter 0 to 100.');
  expect(screen.getByText('Fix thinner to save.')).toBeVisible();
  expect(button('Save')).toBeDisabled();
});

test('check 6: Area mode is off for a material without coverage', async () => {
  await startWith(TOPCOAT);
  expect(screen.getByRole('radio', { name: 'Area' })).toBeDisabled();
  expect(screen.getByText('Set coverage in the material')).toBeVisible();
});

test('check 7: a duplicate is identical and independent', async () => {
  const original = material(0, {
    name: 'Primer',
    thinnerPct: 5,
    coveragePerCoat: 4,
    coverageUnit: 'm²/kg',
    thinnerCounted: false,
    kitSize: 12,
    notes: 'Stir',
  });
  const copy = async () => (await stored('materials')).find(({ name }) => name === 'Primer (copy)');
  await launch({ materials: [original] });
  await openTab('Materials');
  await tap('Duplicate Primer');
  const { id, name, createdAt, updatedAt } = original;
  expect({ ...(await copy()), id, name, createdAt, updatedAt }).toEqual(original);
  expect(field('Name')).toHaveDisplayValue('Primer (copy)');
  type({ 'Base parts': '7' });
  await tap('Save');
  expect((await copy()).baseParts).toBe(7);
  expect(await stored('materials')).toContainEqual(original);
});

test('check 8: a saved record is confirmed and listed first', async () => {
  await launch({ records: [record(0)] });
  type({ 'Target total': '3.3' });
  await saveRecord({ 'Project name': 'North roof', 'Colour or code': 'RAL 7035' });
  expect(text('toast')).toBe('Record saved');
  await openTab('Records');
  expect(texts('record-row')).toEqual([
    'North roof3.30 kgCustom · RAL 70356 Jan, 09:41',
    expect.stringContaining('Project 0'),
  ]);
});

test('check 9: editing a preset leaves its records unchanged', async () => {
  await startWith(TOPCOAT);
  type({ 'Target total': '3.3' });
  await saveRecord({ 'Project name': 'North roof' });
  await openTab('Materials');
  await tap('Edit Topcoat');
  type({ 'Base parts': '5' });
  await pick('Decimals', '0');
  await tap('Save');
  await launch();
  await openTab('Records');
  await tapRecord('North roof');
  expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
});

test('check 10: the exported CSV has its rows and intact notes', async () => {
  await launch({ records: [record(0, { notes: 'Dry, 14 °C\nSecond coat' }), record(1)] });
  await openTab('Records');
  await tap('Export CSV (2)');
  const [{ url, type: mimeType, contents }] = phone.shares;
  expect([url.split('/').pop(), mimeType]).toEqual(['mix-records-20270106-0941.csv', 'text/csv']);
  expect(parse(contents, { bom: true, columns: true })).toMatchObject([
    { projectName: 'Project 1', notes: '' },
    { projectName: 'Project 0', notes: 'Dry, 14 °C\nSecond coat' },
  ]);
});

test('check 11: a failed write shows a toast and keeps the form', async () => {
  await launch();
  engine.failNextWrite();
  await addMaterial(TOPCOAT);
  expect(text('toast')).toBe('Could not save material');
  expect(field('Name')).toHaveDisplayValue('Topcoat');
  expect(field('Thinner')).toHaveDisplayValue('10');
  expect(engine.values).toEqual({});
  await tap('Save');
  expect(text('toast')).toBe('Material saved');
});

test('check 12: checks 2 and 8 use no network', async () => {
  const offline = jest.fn(() => {
    throw new Error('Network request failed');
  });
  Object.assign(globalThis, { fetch: offline, XMLHttpRequest: offline, WebSocket: offline });
  await startWith(TOPCOAT);
  type({ 'Target total': '3.3' });
  expect(amounts()).toBe('2.00 1.00 0.30 0.00 3.30');
  await saveRecord({ 'Project name': 'North roof', 'Colour or code': 'RAL 7035' });
  expect(text('toast')).toBe('Record saved');
  await openTab('Records');
  expect(texts('record-row')).toEqual([expect.stringContaining('North roof3.30 kgTopcoat')]);
  expect(offline).not.toHaveBeenCalled();
});
