import { storage } from '../../src/api/storage';
import { changeForm, pickMaterial, useCalculator } from '../../src/stores/calculator';
import { openData, useStartup } from '../../src/stores/startup';
import backup3 from '../fixtures/backup3.json';
import version3 from '../fixtures/version3.json';
import { engine } from '../support/memoryEngine';
import { forgetState } from '../support/restart';
import { idOf, storedValues } from '../support/sampleData';

// What version 3 could hold and its samples do not: every kind of answer, and a record's own kit.

const [settings] = JSON.parse(version3['settings:']);
const { calculation } = settings;
const leveller = calculation.material;
const byKits = backup3.records.find(({ projectName }) => projectName === 'Warehouse B');
const SAND = '["%","Sand"]';

jest.useFakeTimers({ now: calculation.leftAt });

const answersOf = (row) => [row.thinnerCounted, row.additiveCounted, row.additiveInKit];

test('a row’s one answer goes to each component that it has, or else to thinner', async () => {
  const cases = [
    [{ thinnerPct: 5, coverageBasis: 'ready' }, [true, true, false]],
    [{ thinnerPct: 5, coverageBasis: 'unthinned' }, [false, false, false]],
    [{ thinnerPct: 5, coverageBasis: null }, [null, null, false]],
    [{ coverageBasis: 'ready' }, [null, true, false]],
    [{ additivePct: 0, coverageBasis: 'unthinned' }, [false, null, null]],
    [{ kitSize: null, coverageBasis: 'unthinned' }, [null, false, null]],
    [{ coverageBasis: 'maybe' }, undefined],
  ];
  const inputs = { ...byKits.inputs, given: 'base', kits: null, baseAmount: 1 };
  engine.reset(
    storedValues({
      materials: cases.map(([row], i) => ({ ...leveller, ...row, id: idOf(i) })),
      records: cases.map(([row], i) => ({ ...byKits, id: idOf(i), inputs: { ...inputs, ...row } })),
      settings: { schemaVersion: 3 },
    }),
  );
  for (const name of ['materials', 'records']) {
    const { rows } = await storage.getAll(name);
    const read = cases.map((_, i) => rows.find(({ id }) => id === idOf(i)));
    expect(read.map((row) => row && answersOf(row.inputs ?? row))).toEqual(
      cases.map(([, answers]) => answers),
    );
  }
});

describe('a remembered calculation', () => {
  async function reopen(form, others) {
    const changed = { ...calculation, form: { ...calculation.form, ...form }, ...others };
    engine.reset({
      ...version3,
      'settings:': JSON.stringify([{ ...settings, calculation: changed }]),
    });
    forgetState();
    await openData();
    return useCalculator.getState();
  }
  const shown = ({ figures }) =>
    figures &&
    Object.values(figures)
      .map(({ rounded }) => rounded)
      .join(' ');
  const IN_AREA = {
    mode: 'area',
    given: 'base',
    unit: 'kg',
    areaM2: '10',
    thickness: '1',
    thinnerPct: '10',
    additivePct: '100',
  };

  test.each([
    [`thinner\n${SAND}`, 'ready', '19.00'],
    [`thinner\n${SAND}`, 'unthinned', '39.90'],
    [SAND, 'ready', 'thinnerCounted'],
  ])('whose answer for %j was %s gives or asks %s', async (basisFor, coverageBasis, outcome) => {
    const { figures, needs } = await reopen({ ...IN_AREA, basisFor, coverageBasis });
    expect(figures?.grandTotal.rounded ?? needs).toBe(outcome);
  });

  test('has the material’s answer for a component that its own did not name', async () => {
    await reopen({ ...IN_AREA, additivePct: '0', basisFor: 'thinner', coverageBasis: 'unthinned' });
    changeForm({ additivePct: '100' });
    expect(shown(useCalculator.getState())).toBe('7.51 2.00 0.95 9.50 19.95');
  });

  test('gives Custom’s own answer only to what it named', async () => {
    const answered = {
      thinnerPct: '5',
      additivePct: '50',
      coveragePerCoat: '2',
      coverageBasis: 'unthinned',
      basisFor: 'thinner',
    };
    await reopen({}, { ownCustom: { ...calculation.ownCustom, ...answered } });
    pickMaterial(null);
    expect(answersOf(useCalculator.getState().form)).toEqual([false, null, null]);
  });

  test('still asks about a reversed answer that was an hour old', async () => {
    const reversed = { ...IN_AREA, thinnerPct: '0', coverageBasis: 'unthinned' };
    expect((await reopen(reversed, { stale: ['coverageBasis'] })).obstacle).toBe(
      'Confirm additive in the coverage',
    );
  });

  test.each([
    [{ kitSize: '10' }, '790.0 210.0 0.0 700.0 1700.0'],
    [{ kitRatio: '3:1', baseParts: '3', hardenerParts: '1' }, '1500.0 500.0 0.0 1400.0 3400.0'],
    [{ kitRatio: '3:1' }, undefined],
  ])('with a record’s own kit (%j) shows in Base what it showed', async (form, figures) => {
    const state = await reopen(form);
    expect([state.input.given, state.form.kitSize, shown(state)]).toEqual(['base', '20', figures]);
  });

  test.each([
    { kitRatio: 'x:y' },
    { kitRatio: 7 },
    { kitSize: 9 },
    { kitUnit: 'stone' },
    { basisFor: {} },
  ])('that is damaged (%j) does not stop the start', async (damage) => {
    const { material } = await reopen(damage);
    expect([useStartup.getState().status, material.name]).toEqual(['running', 'Self-leveller']);
  });
});
