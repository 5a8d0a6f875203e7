const PRESET = 'module:@react-native/babel-preset';

// A library's imports load when first used, as in Metro's bundle. That halves what each test file
// has to compile and load. The tests' own imports load at once, as some of them add hooks.
module.exports = {
  overrides: [
    { test: /node_modules/, presets: [[PRESET, { lazyImportExportTransform: () => true }]] },
    { exclude: /node_modules/, presets: [PRESET] },
  ],
};
