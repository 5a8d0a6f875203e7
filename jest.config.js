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
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: `${__dirname}/tests/support/babel.config.cjs` },
    ],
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
