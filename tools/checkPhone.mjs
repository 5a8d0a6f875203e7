// Checks as much of the Android and iOS builds as can be checked without their SDKs.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const PLATFORMS = ['android', 'ios'];
const HERMESC_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_FOLDER[process.platform]}/hermesc`;

const read = (file) => readFileSync(file, 'utf8');
const run = (command, ...args) => execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
const reactNative = (...args) => run(process.execPath, 'node_modules/react-native/cli.js', ...args);

const output = mkdtempSync(path.join(tmpdir(), 'paint-mix-phone-'));
after(() => rmSync(output, { recursive: true }));

const { dependencies, version } = JSON.parse(read('package.json'));
const nativeModules = Object.keys(dependencies).filter(
  (name) => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);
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
      (name) => JSON.parse(read(`node_modules/${name}/package.json`)).codegenConfig?.name,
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
      '--entry-file',
      'index.js',
      '--bundle-output',
      bundle,
    );
    assert.match(read(bundle), /Reference values only/);
    assert.doesNotMatch(read(bundle), /navigator\.locks|indexedDB/, 'a browser twin got in');
    run(HERMESC, '-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle);
    assert.ok(statSync(`${bundle}.hbc`).size > 0);
  });
}

test('android: the release manifests ask for no permission', () => {
  const permissionTags = (project) =>
    ['main', 'release']
      .flatMap((variant) =>
        ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((file) =>
          path.join(project, 'src', variant, file),
        ),
      )
      .filter(existsSync)
      .flatMap((file) => read(file).match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag) => /android:name="([^"]+)"/.exec(tag)[1];

  const libraries = Object.values(linked).map(({ platforms }) => platforms.android.sourceDir);
  const tags = ['android/app', 'node_modules/react-native/ReactAndroid', ...libraries].flatMap(
    permissionTags,
  );
  const removed = permissionTags('android/app')
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(nameIn);
  assert.deepEqual(
    tags.map(nameIn).filter((name) => !removed.includes(name)),
    [],
  );
});

test('android: data stays out of backups, and a release never takes the debug key', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules=/);
  assert.equal(read('android/app/build.gradle').match(/signingConfigs\.debug/g).length, 1);
});

test('ios: every font is registered and copied', () => {
  const [plist, project] = ['PaintMix/Info.plist', 'PaintMix.xcodeproj/project.pbxproj'].map(
    (file) => read(`ios/${file}`),
  );
  const fonts = readdirSync('assets/fonts').filter((file) => file.endsWith('.ttf'));
  for (const font of [...fonts, 'MaterialDesignIcons.ttf'])
    assert.ok(plist.includes(`>${font}<`), font);
  for (const font of fonts) assert.ok(project.includes(`${font} in Resources */,`), font);
});

test('both projects carry the version that About shows', () => {
  assert.ok(read('android/app/build.gradle').includes(`versionName "${version}"`));
  const versions = read('ios/PaintMix.xcodeproj/project.pbxproj').match(
    /(?<=MARKETING_VERSION = )[^;]+/g,
  );
  assert.deepEqual(versions, [version, version]);
});
