// Ten and a half hours from UTC in January, and nine and a half from April to October, so that a
// local time taken for UTC fails a test, as does a day taken for 24 hours.
process.env.TZ = 'Australia/Adelaide';

const shippedAsModules = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'react-error-boundary',
  'standard-navigation',
  'uuid',
];

/** The main journeys, all that touches the device, and the layout. */
const ALSO_ON_ANDROID =
  '(screens.(acceptance|backup|device|materials|platform|records)|layout.\\w+)';

/** Handed to each module, as a global is slow to look up inside Jest's sandbox. */
const BUILT_INS = 'Array BigInt Boolean JSON Map Math Number Object Set String WeakMap'.split(' ');

const REACT_NATIVE_SYNTAX = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };
const TRANSFORM = { react: { runtime: 'automatic' }, useDefineForClassFields: false };

/** Metro turns `const` into `var`, and Android's picker relies on that. */
const ENV = { targets: { node: 20 }, include: ['transform-block-scoping'] };

/**
 * SWC, as Babel would slow a first run. A library's imports are `lazy`, as in Metro's bundle, which
 * halves what each test file loads. The tests' own are not, as some add hooks.
 */
const compiled = (parser, module) => [
  '@swc/jest',
  { jsc: { parser, transform: TRANSFORM }, env: ENV, module },
];

const project = (platform, files) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/tests'],
  testRegex: `${files}\\.test\\.js$`,
  setupFiles: ['<rootDir>/tests/support/speed.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  sandboxInjectedGlobals: BUILT_INS,
  transform: {
    'node_modules.*\\.tsx?$': compiled({ syntax: 'typescript', tsx: true }, { lazy: true }),
    'node_modules.*\\.js$': compiled(REACT_NATIVE_SYNTAX, { lazy: true }),
    // The rules and the storage go through the compiler that builds them for a phone.
    'src.(utils|api).*\\.js$': 'babel-jest',
    '\\.js$': compiled({ syntax: 'ecmascript', jsx: true }),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${shippedAsModules.join('|')})/)`,
    // React's renderer is the largest file of all, and is compiled already.
    'react-native/Libraries/Renderer/implementations/',
  ],
});

module.exports = {
  projects: [project('ios', ''), project('android', ALSO_ON_ANDROID)],
  // Jest would otherwise leave a core idle. Each worker takes about a gigabyte.
  maxWorkers: Math.min(8, require('node:os').availableParallelism()),
  testSequencer: './tests/support/sequencer.cjs',
  testTimeout: 120000,
};
