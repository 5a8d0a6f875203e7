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

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${shippedAsModules.join('|')})/)`],
  testTimeout: 120000,
};
