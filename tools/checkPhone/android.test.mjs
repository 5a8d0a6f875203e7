import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { FILES, check, code, nativeModules, parseXml, themeColor } from './projects.mjs';

const { manifest, debugManifest, backupRules, activity, gradle, gradleProperties } = FILES;
const RESOURCES = 'android/app/src/main/res';
const STYLES = `${RESOURCES}/values/styles.xml`;
const COLORS = `${RESOURCES}/values/colors.xml`;

const applicationOf = (read) => parseXml(read(manifest)).manifest.application;
const permissionsIn = (text) => parseXml(text).manifest['uses-permission'] ?? [];

check(
  'android: the launcher’s activity exists, and starts the app that JavaScript registers',
  (read) => {
    const { activity: entry, ...application } = applicationOf(read);
    const [, namespace] = /namespace "(.+)"/.exec(code(read(gradle)));
    for (const { 'android:name': name } of [application, entry]) {
      const file = `android/app/src/main/java/${(namespace + name).replaceAll('.', '/')}.kt`;
      assert.match(
        code(read(file)),
        new RegExp(`^package ${namespace}$.*^class ${name.slice(1)} `, 'ms'),
      );
    }
    assert.equal(entry['android:exported'], 'true');
    assert.equal(entry['intent-filter'].action['android:name'], 'android.intent.action.MAIN');
    assert.match(entry['intent-filter'].category['android:name'], /\.LAUNCHER$/);
    const kotlin = code(read(activity));
    assert.ok(kotlin.includes(`String = "${JSON.parse(read('app.json')).name}"`));
    assert.match(kotlin, /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/);
  },
  [
    [manifest, '.MainActivity', '.Main'],
    [manifest, 'android:exported="true"'],
    [manifest, '.LAUNCHER', '.DEFAULT'],
    [manifest, '</activity>'],
    [activity, 'package app.', 'package com.'],
    [activity, '"PaintMix"', '"Other"'],
    [activity, 'supportFragmentManager', '// supportFragmentManager'],
  ],
);

check(
  'android: every resource that the manifest and the theme name exists',
  (read) => {
    const defined = readdirSync(RESOURCES).flatMap((folder) =>
      readdirSync(`${RESOURCES}/${folder}`).flatMap((file) => {
        if (folder !== 'values') return `@${folder.split('-')[0]}/${file.split('.')[0]}`;
        const { resources } = parseXml(read(`${RESOURCES}/values/${file}`));
        return Object.entries(resources).flatMap(([kind, entries]) =>
          [entries].flat().map(({ name }) => `@${kind}/${name}`),
        );
      }),
    );
    for (const name of (read(manifest) + read(STYLES)).match(/@\w+\/\w+/g)) {
      assert.ok(defined.includes(name), name);
    }
  },
  [
    [STYLES, 'name="AppTheme"', 'name="Theme"'],
    [manifest, '@mipmap/ic_launcher', '@mipmap/icon'],
  ],
);

check(
  'android: the app launches on the header’s colour, with light text in the status bar',
  (read) => {
    const valuesOf = (tags) => Object.fromEntries(tags.map((tag) => [tag.name, tag['#text']]));
    const style = valuesOf(parseXml(read(STYLES)).resources.style.item);
    const colors = valuesOf(parseXml(read(COLORS)).resources.color);
    assert.equal(style['android:windowLightStatusBar'], false);
    assert.equal(style['android:windowBackground'], '@color/header');
    for (const [name, color] of Object.entries(colors)) assert.equal(color, themeColor(read, name));
  },
  [
    [STYLES, 'StatusBar">false', 'StatusBar">true'],
    [STYLES, '@color/header', '@color/action'],
    [FILES.theme, /header: '#\w+/, "header: '#ffffff"],
  ],
);

check(
  'android: the activity lives through a change of settings, and makes room for the keyboard',
  (read) => {
    const { activity: entry } = applicationOf(read);
    const handled = entry['android:configChanges'].split('|');
    for (const change of ['fontScale', 'locale', 'layoutDirection', 'orientation', 'screenSize']) {
      assert.ok(handled.includes(change), change);
    }
    assert.equal(entry['android:windowSoftInputMode'], 'adjustResize');
    assert.match(read(gradleProperties), /^edgeToEdgeEnabled=true$/m);
  },
  [
    [manifest, '|fontScale'],
    [manifest, '|layoutDirection'],
    [manifest, 'adjustResize', 'adjustPan'],
    [gradleProperties, 'edgeToEdgeEnabled=true', 'edgeToEdgeEnabled=false'],
  ],
);

check(
  'android: a release asks for no permission, nor does any library in it',
  (read) => {
    const libraries = nativeModules.map((name) => `node_modules/${name}/android`);
    const tags = ['android/app', 'node_modules/react-native/ReactAndroid', ...libraries]
      .flatMap((project) => [`${project}/src/main`, `${project}/src/release`])
      .flatMap((folder) => [`${folder}/AndroidManifest.xml`, `${folder}/AndroidManifestNew.xml`])
      .filter(existsSync)
      .flatMap((file) => permissionsIn(read(file)));
    const namesOf = (list) => list.map((tag) => tag['android:name']);
    const removed = permissionsIn(read(manifest)).filter((tag) => tag['tools:node'] === 'remove');
    for (const name of namesOf(tags)) assert.ok(namesOf(removed).includes(name), name);
    assert.deepEqual(namesOf(permissionsIn(read(debugManifest))), ['android.permission.INTERNET']);
  },
  [
    [manifest, /<uses-permission.*WRITE_EXTERNAL.*/],
    [
      'node_modules/@react-native-documents/picker/android/src/main/AndroidManifest.xml',
      '/>',
      '><uses-permission android:name="android.permission.CAMERA" /></manifest>',
    ],
    [debugManifest, 'INTERNET', 'CAMERA'],
  ],
);

check(
  'android: data stays out of cloud backups, and a release never takes the debug key',
  (read) => {
    const application = applicationOf(read);
    const { exclude } = parseXml(read(backupRules))['data-extraction-rules']['cloud-backup'];
    assert.equal(application['android:allowBackup'], 'false');
    assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
    assert.ok(exclude.some(({ domain, path }) => domain === 'database' && path === '.'));
    assert.equal(code(read(gradle)).match(/signingConfigs\.debug/g).length, 1);
  },
  [
    [manifest, 'allowBackup="false"', 'allowBackup="true"'],
    [manifest, /android:dataExtractionRules.*/],
    [backupRules, /<exclude domain="database".*/],
    [gradle, 'signingConfigs.release', 'signingConfigs.debug'],
  ],
);

check(
  'android: the project carries the version that About shows',
  (read) => {
    const { version } = JSON.parse(read('package.json'));
    assert.ok(code(read(gradle)).includes(`versionName "${version}"`));
  },
  [[gradle, 'versionName "', 'versionName "9']],
);
