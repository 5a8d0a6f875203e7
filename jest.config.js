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

const project = (platform, files) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/tests'],
  testRegex: `${files}\\.test\\.js$`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules.join('|')})/)`],
});

module.exports = {
  projects: [project('ios', ''), project('android', ALSO_ON_ANDROID)],
  // Jest would otherwise leave one of two cores idle.
  maxWorkers: 2,
  testTimeout: 120000,
};
