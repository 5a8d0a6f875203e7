import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { FILES, check, code, parsePlist, parseTarget, parseXml, themeColor } from './projects.mjs';

const { info, privacy, xcode, appDelegate, sceneDelegate, launchScreen, podfile } = FILES;
const FACTORY = 'node_modules/react-native/Libraries/AppDelegate/RCTReactNativeFactory.mm';
const filesIn = (folder, ending) =>
  readdirSync(folder)
    .filter((file) => file.endsWith(ending))
    .map((file) => `${folder}/${file}`);
const phaseLine = (file) => new RegExp(`^.* ${file} in \\w+ \\*/,\\n`, 'm');

check(
  'ios: the target compiles every Swift file, bundles the JavaScript and has a launch screen',
  (read) => {
    const { sources, resources, scripts, settings } = parseTarget(read(xcode));
    assert.deepEqual(sources.sort(), filesIn('ios/PaintMix', '.swift'));
    assert.ok(resources.every(existsSync));
    assert.match(scripts, /react-native-xcode\.sh/);
    for (const { INFOPLIST_FILE } of settings) assert.equal(`ios/${INFOPLIST_FILE}`, info);
    const { UILaunchStoryboardName } = parsePlist(read(info));
    assert.ok(resources.includes(`ios/PaintMix/${UILaunchStoryboardName}.storyboard`));
  },
  [
    [xcode, phaseLine('SceneDelegate.swift')],
    [xcode, 'path = PaintMix/Images.xcassets', 'path = Images.xcassets'],
    [xcode, 'react-native-xcode.sh'],
    [xcode, 'INFOPLIST_FILE = PaintMix/', 'INFOPLIST_FILE = '],
    [info, '>LaunchScreen<', '>Launch<'],
    [info, '</array>'],
  ],
);

check(
  'ios: the scene manifest names a delegate that makes the window and starts the app',
  (read) => {
    const manifest = parsePlist(read(info)).UIApplicationSceneManifest;
    const [scene] = manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [module, name] = scene.UISceneDelegateClassName.split('.');
    const swift = code(read(sceneDelegate));
    assert.equal(manifest.UIApplicationSupportsMultipleScenes, false);
    assert.equal(module, '$(PRODUCT_MODULE_NAME)');
    assert.match(swift, new RegExp(`class ${name}: .*UIWindowSceneDelegate`));
    assert.match(swift, /window = UIWindow\(windowScene:/);
    assert.ok(swift.includes(`withModuleName: "${JSON.parse(read('app.json')).name}"`));
    assert.match(code(read(appDelegate)), /reactNativeFactory = /);
    assert.doesNotMatch(code(read(appDelegate)), /startReactNative/);
  },
  [
    [info, 'UIApplicationSceneManifest', 'Other'],
    [info, '.SceneDelegate', '.Scene'],
    [info, '$(PRODUCT_MODULE_NAME).'],
    [sceneDelegate, 'window = UIWindow(', '// window = UIWindow('],
    ['app.json', '"PaintMix"', '"Other"'],
    [appDelegate, 'reactNativeFactory = factory'],
    [appDelegate, 'return true', 'factory.startReactNative()'],
  ],
);

check(
  'ios: the scene delegate starts React Native by a method that its header declares',
  (read) => {
    const header = read('node_modules/react-native/Libraries/AppDelegate/RCTReactNativeFactory.h');
    const labelsIn = (text) => text.match(/\w+(?=:)/g).join(':');
    const declared = header.match(/startReactNativeWithModuleName[^;]+/g).map(labelsIn);
    // Swift moves a selector's preposition into the label, and drops the name of the type.
    const called = labelsIn(/startReactNative\(([^)]+)/.exec(code(read(sceneDelegate)))[1])
      .replace('with', 'startReactNativeWith')
      .replace(':in:', ':inWindow:');
    assert.ok(declared.includes(called), called);
  },
  [[sceneDelegate, 'launchOptions: nil', 'connectionOptions: connectionOptions']],
);

check(
  'ios: the app and every pod target are built for React Native’s minimum or later',
  (read) => {
    const helpers = read('node_modules/react-native/scripts/cocoapods/helpers.rb');
    const minimum = Number(/min_ios_version_supported\s+return '(.+)'/.exec(helpers)[1]);
    for (const each of parseTarget(read(xcode)).settings) {
      assert.ok(each.IPHONEOS_DEPLOYMENT_TARGET >= minimum);
    }
    assert.match(
      code(read(podfile)),
      /post_install do.*pods_project\.targets.*_DEPLOYMENT_TARGET'\] = min_ios_version_supported/s,
    );
  },
  [
    [xcode, /(?<=IPHONEOS_DEPLOYMENT_TARGET = )[\d.]+/, '13.0'],
    [podfile, /^.*'\] = min_ios.*$/m],
  ],
);

check(
  'ios: every font is registered and copied',
  (read) => {
    const fonts = filesIn('assets/fonts', '.ttf');
    // The icon library's pod copies its own font.
    const names = ['MaterialDesignIcons.ttf', ...fonts.map((font) => path.basename(font))];
    assert.deepEqual(parsePlist(read(info)).UIAppFonts.sort(), names);
    const { resources } = parseTarget(read(xcode));
    for (const font of fonts) assert.ok(resources.includes(font), font);
  },
  [
    [info, '<string>Roboto-Bold.ttf</string>'],
    [xcode, phaseLine('Roboto-Medium.ttf')],
  ],
);

check(
  'ios: the app stays light, asks for nothing, collects nothing and is left out of backups',
  (read) => {
    const settings = parsePlist(read(info));
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = parsePlist(read(privacy));
    assert.equal(settings.UIUserInterfaceStyle, 'Light');
    assert.deepEqual(
      Object.keys(settings).filter((key) => key.endsWith('UsageDescription')),
      // Never shown: the store wants it because react-native-share links Photos.
      ['NSPhotoLibraryUsageDescription'],
    );
    assert.deepEqual([NSPrivacyTracking, NSPrivacyCollectedDataTypes], [false, []]);
    assert.match(code(read(appDelegate)), /^\s*excludeDataFromBackup\(\)/m);
  },
  [
    [info, '>Light<', '>Automatic<'],
    [info, 'NSPhotoLibraryUsage', 'NSCameraUsage'],
    [privacy, '<false/>', '<true/>'],
    [appDelegate, 'excludeDataFromBackup()'],
  ],
);

check(
  'ios: the app launches on the header’s colour, with light text in the status bar',
  (read) => {
    const hex = (share) =>
      Math.round(share * 255)
        .toString(16)
        .padStart(2, '0');
    const colorOf = ({ red, green, blue }) => `#${[red, green, blue].map(hex).join('')}`;
    const { view } = parseXml(read(launchScreen)).document.scenes.scene.objects.viewController;
    const rootView = /UIColor\(red: (?<red>.+), green: (?<green>.+), blue: (?<blue>.+),/;
    const settings = parsePlist(read(info));
    assert.equal(settings.UIStatusBarStyle, 'UIStatusBarStyleLightContent');
    assert.equal(colorOf(view.color), themeColor(read, 'header'));
    assert.equal(colorOf(rootView.exec(code(read(sceneDelegate))).groups), colorOf(view.color));
    for (const { color } of view.subviews.label) assert.equal(colorOf(color), '#ffffff');
  },
  [
    [info, 'StyleLightContent', 'StyleDefault'],
    [FILES.theme, /header: '#\w+/, "header: '#ffffff"],
    [sceneDelegate, 'red: 0.', 'red: 0.9'],
    [launchScreen, /<color key="textColor".*/],
  ],
);

check(
  'ios: the root view controller alone decides the status bar’s style, and keeps it light',
  (read) => {
    const swift = code(read(appDelegate));
    const [, name] = /override func createRootViewController\(\).*\s+(\w+)\(\)/.exec(swift);
    const [controller] = new RegExp(`^class ${name}: UIViewController {.*?^}`, 'ms').exec(swift);
    assert.equal(parsePlist(read(info)).UIViewControllerBasedStatusBarAppearance, true);
    assert.match(controller, /override var preferredStatusBarStyle: \w+ { \.lightContent }/);
    assert.match(controller, /override var childForStatusBarStyle: UIViewController\? { nil }/);
    assert.match(read(FACTORY), /rootViewController = \[_delegate createRootViewController\]/);
  },
  [
    [info, /(?<=StatusBarAppearance<\/key>\s*)<true/, '<false'],
    [appDelegate, ' RootViewController()', ' UIViewController()'],
    [appDelegate, '.lightContent', '.default'],
    [appDelegate, 'override var childFor', '// override var childFor'],
    [FACTORY, '[_delegate createRootViewController]', '[UIViewController new]'],
  ],
);

check(
  'ios: the project carries the version that About shows',
  (read) => {
    const { version } = JSON.parse(read('package.json'));
    for (const each of parseTarget(read(xcode)).settings) {
      assert.equal(each.MARKETING_VERSION, version);
    }
  },
  [[xcode, 'MARKETING_VERSION = ', 'MARKETING_VERSION = 9']],
);
