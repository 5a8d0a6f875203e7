import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { writeCsv } from '../../src/utils/records/csv';
import { entryMaker, newestFirst } from '../../src/utils/records/entries';
import { NO_FILTER, narrow } from '../../src/utils/records/narrow';
import { TODAY, monthsOf } from '../../src/utils/records/periods';
import { readTotal } from '../../src/utils/records/totals';
import { sortInTurns } from '../../src/utils/work/sortInTurns';
import { record, times, variedMaterial, variedRecord } from '../support/sampleData';
import { dated } from '../support/sampleSite';

const entriesOf = (records) => [...records].sort(newestFirst).map(entryMaker());
const narrowed = (records, filter, now = 0) =>
  narrow(entriesOf(records), { ...NO_FILTER, ...filter }, now);
const named = (...names) => names.map((projectName, index) => record(index, { projectName }));
const namesIn = ({ matches }) => matches.map((entry) => entry.record.projectName);

describe('projects', () => {
  test('one is listed whatever its case and spacing, and no other with it', async () => {
    const records = named('Plot 1', 'Plot 12', 'Plot 1 north', 'Plöt 1', 'PLOT  1', 'Plot 1 2');
    const { projects } = await narrowed(records, { query: 'plot 1' });
    const project = projects.find(({ name }) => name === 'PLOT  1');
    expect(projects).toHaveLength(5);
    expect(namesIn(await narrowed(records, { project }))).toEqual(['PLOT  1', 'Plot 1']);
  });

  test('the one that was typed is offered first, however old', async () => {
    const records = [
      ...named('Plot 1', ...times(10, (index) => `Plot 1${index}`)),
      record(20, { projectName: 'Hall', notes: 'As on plot 1' }),
    ];
    const offered = async (query) =>
      (await narrowed(records, { query })).projects.map(({ name }) => name);
    expect(await offered('plot 1')).toEqual(['Plot 1', 'Plot 19', 'Plot 18', 'Plot 17', 'Plot 16']);
    expect(await offered('as on')).toEqual(['Hall']);
    expect((await offered('')).slice(0, 2)).toEqual(['Hall', 'Plot 19']);
  });
});

describe('periods are in local time', () => {
  const at = (...moments) => moments.map((date, index) => dated(record(index), +date));
  const idsIn = async (...args) => (await narrowed(...args)).matches.map(({ id }) => id).reverse();
  const dayLength = (day) => new Date(2027, 0, day + 1) - new Date(2027, 0, day);
  const clockChanges = times(365, (day) => day + 1).filter(
    (day) => dayLength(day) !== 24 * 3600000,
  );

  test('today runs from midnight to midnight, also when the clocks change', async () => {
    expect(clockChanges).toHaveLength(2);
    for (const day of [6, ...clockChanges]) {
      const [start, end] = [new Date(2027, 0, day), new Date(2027, 0, day + 1)];
      const records = at(start - 1, start, end - 1, end);
      for (const now of [+start, end - 1]) {
        expect(await idsIn(records, { period: TODAY }, now)).toEqual([
          records[1].id,
          records[2].id,
        ]);
      }
    }
  });

  test('a month has its first and last moment, and is offered only if it has records', async () => {
    const [april, may] = [new Date(2027, 3, 1), new Date(2027, 4, 1)];
    const records = at(new Date(2025, 11, 31), april - 1, april, may - 1, may);
    expect(await idsIn(records, { period: '2027-04' })).toEqual([records[2].id, records[3].id]);
    expect(monthsOf(entriesOf(records))).toEqual(['2027-05', '2027-04', '2027-03', '2025-12']);
  });
});

test('there are no totals until the list is narrowed', async () => {
  expect((await narrowed(named('Hall'), { query: ' , ' })).totals).toEqual([]);
});

test('totals equal the sums of the CSV’s column, by material and unit, with Area apart', async () => {
  const anySet = fc.tuple(fc.nat(5000), fc.integer({ min: 1, max: 60 }));
  const sumsAgree = async ([first, count]) => {
    // Some share a name but not a unit or decimals.
    const materials = times(5, (i) => ({ ...variedMaterial(first + i), name: `Paint ${i % 2}` }));
    const records = times(count, (index) => variedRecord(first + index, materials));
    let csv = '';
    await writeCsv(records, '.', (piece) => (csv += piece));
    const sums = {};
    for (const row of parse(csv, { bom: true, columns: true })) {
      const line = [row.materialName, row.unit, row.mode === 'area'];
      sums[line] = new Fraction(row.grandTotal).add(sums[line] ?? 0);
    }
    const totals = (await narrowed(records, { query: 'paint' })).totals.map(readTotal);
    const shown = totals.map((t) => [
      [t.materialName, t.unit, t.byArea].join(),
      new Fraction(t.digits),
    ]);
    expect(Object.fromEntries(shown)).toEqual(sums);
  };
  await fc.assert(fc.asyncProperty(anySet, sumsAgree), { numRuns: 40 });
});

test.each([0, 1, 1000, 1001, 4321])('sorting %i items in turns is sorting them', async (count) => {
  const items = fc.sample(fc.nat(500), count);
  const ascending = (a, b) => a - b;
  expect(await sortInTurns(items, ascending)).toEqual([...items].sort(ascending));
});
