// Reads the Android and iOS projects as their build tools do.

import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import xcode from '@bacons/xcode/json';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

export const FILES = {
  info: 'ios/PaintMix/Info.plist',
  privacy: 'ios/PaintMix/PrivacyInfo.xcprivacy',
  xcode: 'ios/PaintMix.xcodeproj/project.pbxproj',
  appDelegate: 'ios/PaintMix/AppDelegate.swift',
  sceneDelegate: 'ios/PaintMix/SceneDelegate.swift',
  launchScreen: 'ios/PaintMix/LaunchScreen.storyboard',
  podfile: 'ios/Podfile',
  manifest: 'android/app/src/main/AndroidManifest.xml',
  debugManifest: 'android/app/src/debug/AndroidManifest.xml',
  backupRules: 'android/app/src/main/res/xml/data_extraction_rules.xml',
  activity: 'android/app/src/main/java/app/paintmix/calculator/MainActivity.kt',
  gradle: 'android/app/build.gradle',
  gradleProperties: 'android/gradle.properties',
  theme: 'src/utils/look/theme.js',
};

const xml = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'exclude'].includes(name),
});

/** Throws unless the text is well formed. */
export const parseXml = (text) => xml.parse(text, true);

export function parsePlist(text) {
  parseXml(text);
  return plist.parse(text);
}

/** Swift, Kotlin, Gradle or Ruby without its comment lines, so that none of them passes for code. */
export const code = (text) => text.replace(/^\s*(\/\/|\/?\*|# ).*$/gm, '');

/** The app's target: the files that it compiles and copies, its scripts and its configurations. */
export function parseTarget(text) {
  const { objects } = xcode.parse(text);
  const target = Object.values(objects).find(({ isa }) => isa === 'PBXNativeTarget');
  const phases = target.buildPhases.map((id) => objects[id]);
  const filesOf = (kind) =>
    phases
      .find(({ isa }) => isa === kind)
      .files.map((id) => path.posix.join('ios', objects[objects[id]?.fileRef]?.path ?? id));
  return {
    sources: filesOf('PBXSourcesBuildPhase'),
    resources: filesOf('PBXResourcesBuildPhase'),
    scripts: phases.map(({ shellScript }) => shellScript).join('\n'),
    settings: objects[target.buildConfigurationList].buildConfigurations.map(
      (id) => objects[id].buildSettings,
    ),
  };
}

/** One of the app's colours, as `#rrggbb`. */
export const themeColor = (read, name) =>
  new RegExp(`^  ${name}: '(#\\w{6})'`, 'm').exec(read(FILES.theme))[1];

export const readFile = (file) => readFileSync(file, 'utf8');

export const nativeModules = Object.keys(JSON.parse(readFile('package.json')).dependencies).filter(
  (name) => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);

/**
 * Tests that `verify(read)` passes on the project, and fails after each of `faults`, which are
 * `[file, text, replacement]`. No file is changed.
 */
export function check(name, verify, faults) {
  test(name, () => {
    verify(readFile);
    for (const [file, text, replacement = ''] of faults) {
      const broken = readFile(file).replace(text, replacement);
      assert.notEqual(broken, readFile(file), `${file} has no ${text}`);
      assert.throws(
        () => verify((each) => (each === file ? broken : readFile(each))),
        `still passes without ${text}`,
      );
    }
  });
}
