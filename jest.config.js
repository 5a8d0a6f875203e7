// Not UTC, so that a local time written as UTC fails a test.
process.env.TZ = 'Asia/Kolkata';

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
