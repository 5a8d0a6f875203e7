import { act, screen } from '@testing-library/react-native';
import {
  button,
  choose,
  doubleTap,
  field,
  launch,
  openTab,
  pause,
  pick,
  picked,
  stored,
  tap,
  text,
  texts,
  type,
} from '../support/app';
import { backupOf, restoreFrom } from '../support/backups';
import { material } from '../support/sampleData';

const primer = material(0, { name: 'Primer 10', coveragePerCoat: 0.5 });
const RATIO = { 'Base parts': '3', 'Hardener parts': '1' };
const names = () => texts('material-row').map((row) => row.split(/\d : /)[0]);

beforeEach(async () => {
  await launch({
    materials: [primer, material(1, { name: 'Primer 2' }), material(2, { name: 'Époxy' })],
  });
  await openTab('Materials');
});

test('the list is sorted and searchable', () => {
  expect(names()).toEqual(['Époxy', 'Primer 2', 'Primer 10']);
  expect(texts('material-row').join()).toContain('kg, by weight · 0.5 kg/m²');
  type({ 'Search materials': 'EPO XY' });
  expect(names()).toEqual(['Époxy']);
  type({ 'Search materials': 'zinc' });
  expect(screen.getByText('No materials match')).toBeVisible();
});

test('a search that is too long is refused', () => {
  type({ 'Search materials': 'a'.repeat(6000) });
  expect(screen.getByRole('alert')).toHaveTextContent(/at most 200 characters/);
});

test('a search does not outlive the last material, to hide what is restored', async () => {
  const backup = await act(() => backupOf());
  await launch({ materials: [primer] });
  await openTab('Materials');
  type({ 'Search materials': 'primer' });
  await tap('Delete Primer 10');
  await tap('Delete');
  await act(() => restoreFrom(backup));
  expect(names()).toEqual(['Époxy', 'Primer 2', 'Primer 10']);
});

test('every field is saved, once for a double tap, and reopens as typed', async () => {
  await tap('Add material');
  expect(screen.queryByRole('alert')).toBeNull();
  type({ Name: ' Hull ', 'Base parts': '3' });
  expect(text('save-obstacle')).toBe('Enter hardener parts to save.');
  await pick('Unit', 'L');
  await tap('Empty');
  await pick('Decimals', '3');
  await pick('Coverage unit', 'm²/L');
  type({ ...RATIO, Thinner: '2,5', Additive: '0.4', 'Additive name': 'Flow aid' });
  type({ 'Coverage per coat': '3', 'Default coats': '2', 'Default waste': '10', Notes: 'Stir' });
  type({ 'Kit size': '20' });
  await pause();
  expect(text('save-obstacle')).toBe('Is the Flow aid in the coverage? Answer to save.');
  await choose('Yes: it is counted');
  await choose(/^No: on top/);
  expect(text('save-obstacle')).toBe('Is the Flow aid in the kit? Answer to save.');
  await choose(/^No: it is added/);
  await doubleTap('Save');

  expect((await stored('materials')).filter(({ name }) => name === 'Hull')).toEqual([
    {
      id: expect.any(String),
      name: 'Hull',
      baseParts: 3,
      hardenerParts: 1,
      thinnerMeasure: '%',
      thinnerPct: 2.5,
      thinnerParts: null,
      additiveMeasure: '%',
      additiveParts: null,
      kitSize: 20,
      kitUnit: 'L',
      coverageThickness: null,
      thicknessUnit: 'mm',
      additiveName: 'Flow aid',
      additivePct: 0.4,
      unit: 'L',
      decimals: 3,
      coveragePerCoat: 3,
      coverageUnit: 'm²/L',
      thinnerCounted: false,
      additiveCounted: true,
      additiveInKit: false,
      defaultCoats: 2,
      defaultWastePct: 10,
      notes: 'Stir',
      createdAt: expect.stringMatching(/^2027-01-05T23:11/),
      updatedAt: expect.stringMatching(/^2027-01-05T23:11/),
    },
  ]);
  await tap('Edit Hull');
  expect(field('Coverage per coat')).toHaveDisplayValue('3');
  expect(screen.getByText(/That is 0\.333\sL\/m²\.$/)).toBeVisible();
  expect(
    screen.getByText('The coverage counts the Flow aid, with the thinner on top.'),
  ).toBeVisible();
});

test('a taken or too-long name is refused inline', async () => {
  await tap('Edit Primer 2');
  type({ Name: 'PRIMER 2' });
  expect(button('Save')).toBeEnabled();
  type({ Name: ' e\u0301poxy' });
  expect(text('material-name-error')).toBe('Another material has this name.');
  expect(button('Save')).toBeDisabled();
  type({ Name: 'x'.repeat(61) });
  expect(text('material-name-error')).toBe('Use at most 60 characters. This has 61.');
  expect(field('Name')).toHaveDisplayValue('x'.repeat(61));
});

test('a double tap duplicates once, and the next copy is numbered', async () => {
  await doubleTap('Duplicate Époxy');
  await tap('Back');
  await tap('Duplicate Époxy');
  await tap('Back');
  expect(
    names()
      .filter((name) => name.includes('copy'))
      .sort(),
  ).toEqual(['Époxy (copy 2)', 'Époxy (copy)']);
});

test('a tap opens a material in the calculator', async () => {
  await tap(/^Primer 10/);
  expect(picked('Material')).toBe('Primer 10');
});

test('a search is cleared only if it would hide what was just saved', async () => {
  type({ 'Search materials': 'primer' });
  for (const [name, query, listed] of [
    ['Primer 3', 'primer', ['Primer 3', 'Primer 10']],
    ['Sealer', '', ['Époxy', 'Primer 10', 'Sealer']],
  ]) {
    await tap(/^Edit Primer [23]/);
    type({ Name: name });
    await tap('Save');
    expect([field('Search materials').props.value, names()]).toEqual([query, listed]);
  }
});

test('Delete asks first', async () => {
  await tap('Delete Époxy');
  await tap('Cancel');
  expect(names()).toContain('Époxy');
  await tap('Delete Époxy');
  await tap('Delete');
  expect(names()).toEqual(['Primer 2', 'Primer 10']);
});

test('going from weight to volume asks, and takes the coverage away', async () => {
  await tap('Edit Primer 10');
  await pick('Unit', 'g');
  expect(screen.getByText(/That is 500\sg\/m²\.$/)).toBeVisible();
  await pick('Unit', 'L');
  await tap('Cancel');
  expect(picked('Unit')).toBe('g');
  await pick('Unit', 'L');
  expect(screen.getByText(/coverage.* will be emptied/)).toBeVisible();
  await tap('Empty');
  expect(button('Save')).toBeDisabled();
  type(RATIO);
  await tap('Save');
  const saved = (await stored('materials')).find(({ id }) => id === primer.id);
  expect(saved).toMatchObject({ unit: 'L', coveragePerCoat: null, createdAt: primer.createdAt });
});

test('leaving with unsaved changes asks first', async () => {
  await tap('Edit Primer 10');
  type({ Notes: 'Half a thought' });
  await tap('Back');
  await tap('Keep editing');
  expect(field('Notes')).toHaveDisplayValue('Half a thought');
  await tap('Back');
  await tap('Discard');
  expect(names()).toHaveLength(3);
  expect(await stored('materials')).toContainEqual(primer);
});
