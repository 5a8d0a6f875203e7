import { copyName, nameIsTaken, sortByName } from '../../src/utils/materials/materialNames';
import { material } from '../support/sampleData';

const named = (...names) => names.map((name, index) => material(index, { name }));

test.each([
  ['Primer', ' PRIMER ', true],
  ['Époxy', 'E\u0301poxy', true],
  ['Weiß', 'WEISS', true],
  ['PU 2', 'ＰＵ  ２', true],
  ['Primer', 'Pri\u200bmer\u2060', true],
  ['PU 2', 'PU \u00ad 2', true],
  ['Époxy', 'Epoxy', false],
])('with %j saved, %j is taken: %s', (saved, typed, taken) => {
  expect(nameIsTaken(named(saved))(typed)).toBe(taken);
});

test.each([
  ['Primer', [], 'Primer (copy)'],
  ['Primer', ['primer (COPY)'], 'Primer (copy 2)'],
  ['Primer (copy)', ['Primer (copy 2)'], 'Primer (copy 3)'],
  [`${'x'.repeat(51)} RAL 7035`, [], `${'x'.repeat(26)}…${'x'.repeat(17)} RAL 7035 (copy)`],
  ['🎨'.repeat(60), [], `${'🎨'.repeat(26)}…${'🎨'.repeat(26)} (copy)`],
])('a copy of %j beside %j', (name, others, copy) => {
  expect(copyName(name, named(name, ...others))).toBe(copy);
});

test('names sort naturally', () => {
  const sorted = sortByName(named('Primer 10', 'zinc', 'Époxy', 'primer 2'));
  expect(sorted.map(({ name }) => name)).toEqual(['Époxy', 'primer 2', 'Primer 10', 'zinc']);
});
