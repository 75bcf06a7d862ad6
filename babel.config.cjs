const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // Metro cannot bundle zod without it.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro loads a module when it is first used. Jest would load the whole app again for every file.
  env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
};
