import fc from 'fast-check';
import { nameKey } from '../../src/utils/materials/materialNames';
import { Entry, newestFirst } from '../../src/utils/records/entries';
import { NO_FILTER, narrow } from '../../src/utils/records/narrow';
import { TODAY, YESTERDAY, monthsOf } from '../../src/utils/records/periods';
import { sortInTurns } from '../../src/utils/work/sortInTurns';
import { record, times } from '../support/sampleData';
import { dated } from '../support/sampleSite';

const entriesOf = (records) => [...records].sort(newestFirst).map((row) => new Entry(row));
const narrowed = (records, filter, now = 0, isWanted) =>
  narrow(entriesOf(records), { ...NO_FILTER, ...filter }, now, new Map(), isWanted);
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

  test.each([
    ['plot 1', 'Plot 1', 'Plot1'],
    ['job y', 'Job Y', 'Y job'],
    ['block a', 'Block (A)', 'Block AB'],
    ['muller', 'Müller', 'Mullers'],
  ])('“%s” offers %s before a newer %s', async (query, ...names) => {
    const { projects } = await narrowed(named(...names), { query });
    expect(projects.map(({ name }) => name)).toEqual(names);
  });

  test('all that a search finds are counted, each once', async () => {
    const names = [...times(9, (index) => `Plot ${index}`), 'Hall', 'PLOT  1'];
    expect((await narrowed(named(...names), { query: 'plot' })).projectCount).toBe(9);
  });

  test('no two have the same chip, offered or chosen, wherever their names differ', async () => {
    const stem = fc.constantFrom(
      'Riverside Business Park, north warehouse, level 2, loading dock and ramp',
      'a'.repeat(70),
      'ab '.repeat(23),
      '第二倉庫屋上防水改修工事🏗'.repeat(5),
      'Große Straße ΟΔΟΣΑ Cafe\u0301 '.repeat(3),
    );
    const edit = fc.tuple(fc.nat(72), fc.nat(3), fc.constantFrom('', 'a', 'B', '1', ' ', ' 12 '));
    const edits = fc.array(fc.array(edit, { maxLength: 2 }), { minLength: 2, maxLength: 5 });
    const differ = async (name, editsByProject) => {
      const names = editsByProject.map((changes) => {
        const letters = Array.from(name);
        for (const change of changes) letters.splice(...change);
        return letters.join('').trim();
      });
      const records = named(...names);
      const { projects: offered } = await narrowed(records, {});
      const chosen = [];
      for (const project of offered)
        chosen.push(...(await narrowed(records, { project })).projects);
      for (const chips of [offered, chosen]) {
        const looks = new Set(chips.map(({ label }) => nameKey(label)));
        expect(looks.size).toBe(new Set(names.map(nameKey)).size);
      }
    };
    await fc.assert(fc.asyncProperty(stem, edits, differ));
  });
});

describe('periods are in local time', () => {
  const at = (...moments) => moments.map((date, index) => dated(record(index), +date));
  const idsIn = async (...args) => (await narrowed(...args)).matches.map(({ id }) => id).reverse();
  const dayLength = (day) => new Date(2027, 0, day + 1) - new Date(2027, 0, day);
  const clockChanges = times(365, (day) => day + 1).filter(
    (day) => dayLength(day) !== 24 * 3600000,
  );

  test('today and yesterday run from midnight to midnight, also when the clocks change', async () => {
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
      for (const now of [+end, new Date(2027, 0, day + 2) - 1]) {
        expect(await idsIn(records, { period: YESTERDAY }, now)).toEqual([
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

test('a search that is no longer wanted gives nothing', async () => {
  expect(await narrowed(named('Plot 1'), { query: 'plot' }, 0, () => false)).toBeNull();
});

test.each([0, 1, 1000, 1001, 4321])('sorting %i items in turns is sorting them', async (count) => {
  const items = fc.sample(fc.nat(500), count);
  const ascending = (a, b) => a - b;
  expect(await sortInTurns(items, ascending)).toEqual([...items].sort(ascending));
});
