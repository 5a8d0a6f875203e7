import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE = path.join(__dirname, '../../src');
const PLATFORM = /\.(web|ios|android)\.js$/;

// Read as text: Jest would resolve a plain file to its iOS twin, and a browser twin needs a DOM.
const exportsOf = (file) =>
  [...readFileSync(path.join(SOURCE, file), 'utf8').matchAll(/^export (?:async )?\w+ (\w+)/gm)]
    .map(([, name]) => name)
    .sort();

test.each(readdirSync(SOURCE, { recursive: true }).filter((file) => PLATFORM.test(file)))(
  '%s has its sibling’s exports',
  (twin) => {
    expect(exportsOf(twin)).not.toEqual([]);
    expect(exportsOf(twin)).toEqual(exportsOf(twin.replace(PLATFORM, '.js')));
  },
);

test('src holds the six folders and nothing else', () => {
  expect(
    readdirSync(SOURCE)
      .filter((name) => !name.startsWith('.'))
      .sort(),
  ).toEqual(['api', 'components', 'pages', 'router', 'stores', 'utils']);
});
