import { screen } from '@testing-library/react-native';
import { storage } from '../../src/api/storage';
import {
  button,
  field,
  launch,
  openTab,
  pause,
  stored,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { engine } from '../support/memoryEngine';
import { material } from '../support/sampleData';

const primer = material(0, { name: 'Primer', kitSize: 30 });

/** Keeps the storage busy until the returned function is called. */
function holdStorage() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  storage.transaction(() => held);
  return () => {
    release();
    return wait();
  };
}

describe('the material editor', () => {
  beforeEach(async () => {
    await launch({ materials: [primer] });
    await openTab('Materials');
    await tap('Edit Primer');
    type({ Notes: 'Stir' });
  });

  test('keeps what another tab changed meanwhile', async () => {
    await storage.put('materials', { ...primer, baseParts: 5 });
    await tap('Save');
    expect(await stored('materials')).toMatchObject([{ baseParts: 5, notes: 'Stir' }]);
  });

  test('never stores half of one ratio with half of another', async () => {
    await storage.put('materials', { ...primer, baseParts: 100, hardenerParts: 50 });
    type({ 'Base parts': '3' });
    await tap('Save');
    expect(await stored('materials')).toMatchObject([{ baseParts: 3, hardenerParts: 1 }]);
  });

  test('keeps a kit’s meaning when another tab has changed the unit', async () => {
    await storage.put('materials', { ...primer, unit: 'g', kitSize: 500, kitUnit: 'g' });
    type({ 'Kit size': '25' });
    await tap('Save');
    expect(await stored('materials')).toMatchObject([{ unit: 'g', kitSize: 25, kitUnit: 'kg' }]);
  });

  test('keeps its answer about thinner beside another tab’s about sand', async () => {
    const withSand = {
      additivePct: 100,
      coveragePerCoat: 2,
      additiveCounted: true,
      additiveInKit: false,
    };
    await storage.put('materials', { ...primer, ...withSand });
    type({ Thinner: '5', 'Coverage per coat': '0.3' });
    await pause();
    await tap(/^No:/, 'radio');
    await tap('Save');
    expect(await stored('materials')).toMatchObject([
      {
        thinnerPct: 5,
        additivePct: 100,
        coveragePerCoat: 0.3,
        thinnerCounted: false,
        additiveCounted: true,
      },
    ]);
  });

  test('never stores its kit with an additive that another tab has added', async () => {
    await storage.put('materials', { ...primer, additivePct: 100, additiveInKit: true });
    type({ 'Kit size': '25' });
    await tap('Save');
    expect(await stored('materials')).toMatchObject([
      { kitSize: 25, additivePct: 0, additiveInKit: null },
    ]);
  });

  test('writes nothing when its values are the stored ones', async () => {
    const before = { ...engine.values };
    type({ Notes: '', 'Kit size': '30.0' });
    await tap('Save');
    expect([text('toast'), engine.values]).toEqual(['Material saved', before]);
  });

  test('refuses a figure by weight when another tab has changed to volume', async () => {
    const inLitres = { ...primer, unit: 'L', coverageUnit: 'L/m²', kitSize: 5, kitUnit: 'L' };
    await storage.put('materials', inLitres);
    type({ 'Kit size': '25' });
    await tap('Save');
    expect(text('toast')).toMatch(/^Could not save material. Its unit was changed elsewhere/);
    expect(await stored('materials')).toEqual([inLitres]);
  });

  test('asks before it brings back a deleted material', async () => {
    await storage.remove('materials', primer.id);
    await tap('Save');
    await tap('Not now');
    expect([await stored('materials'), field('Notes').props.value]).toEqual([[], 'Stir']);
    await tap('Save');
    await tap('Save it again');
    expect(await stored('materials')).toMatchObject([{ id: primer.id, notes: 'Stir' }]);
  });

  test('shows a slow save, and takes no correction or discard meanwhile', async () => {
    const release = holdStorage();
    await tap('Save');
    expect(button('Saving…')).toBeDisabled();
    expect(field('Notes').props.readOnly).toBe(true);
    type({ Notes: 'Shake' });
    await tap('Back');
    expect([field('Notes').props.value, screen.queryByText('Discard')]).toEqual(['Stir', null]);
    await release();
    expect([text('toast'), await stored('materials')]).toMatchObject([
      'Material saved',
      [{ notes: 'Stir' }],
    ]);
  });
});

test('a record cannot be discarded while it is being saved', async () => {
  await launch();
  type({ 'Target total': '3' });
  await pause();
  await tap('Save as record');
  type({ 'Project name': 'Hall' });
  const release = holdStorage();
  await tap('Save');
  expect(button('Saving…')).toBeDisabled();
  expect(button('Cancel')).toBeDisabled();
  await release();
  expect([text('toast'), text('record-project')]).toEqual(['Record saved', null]);
});
