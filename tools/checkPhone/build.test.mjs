// The steps of the Android and iOS builds that run without their SDKs.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { nativeModules, readFile } from './projects.mjs';

const PLATFORMS = ['android', 'ios'];
const HERMESC_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER[process.platform]}/hermesc`;

const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

const output = mkdtempSync(path.join(tmpdir(), 'paint-mix-phone-'));
after(() => rmSync(output, { recursive: true }));

const linked = JSON.parse(reactNative('config')).dependencies;

for (const platform of PLATFORMS) {
  test(`${platform}: autolinking lists every native module`, () => {
    assert.ok(nativeModules.includes('react-native-share'));
    assert.deepEqual(
      nativeModules.filter((name) => !linked[name]?.platforms[platform]),
      [],
    );
  });

  test(`${platform}: codegen covers every native module that has a spec`, () => {
    const folder = path.join(output, `codegen-${platform}`);
    reactNative('codegen', '--platform', platform, '--outputPath', folder);
    const generated = readdirSync(folder, { recursive: true }).join('\n');
    const specs = nativeModules.map(
      (name) => JSON.parse(readFile(`node_modules/${name}/package.json`)).codegenConfig?.name,
    );
    assert.deepEqual(
      specs.filter((spec) => spec && !generated.includes(spec)),
      [],
    );
  });

  test(`${platform}: the release bundle builds and compiles for Hermes`, () => {
    const bundle = path.join(output, `${platform}.js`);
    reactNative(
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      // Gradle and Xcode hand Hermes an unminified bundle.
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
      '--sourcemap-output',
      `${bundle}.map`,
    );
    const { sources } = JSON.parse(readFile(`${bundle}.map`));
    const own = sources.filter((file) => file.startsWith(path.resolve('src')));
    assert.ok(own.includes(path.resolve('src/components/MixCard/Disclaimer.js')));
    assert.deepEqual(
      own.filter((file) => file.endsWith('.web.js')),
      [],
    );
    run(HERMESC, '-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle);
    assert.ok(statSync(`${bundle}.hbc`).size > 0);
  });
}
