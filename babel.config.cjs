const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // Metro cannot bundle zod without it.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro defers no default import, so a launch would run all of the kit's components, of which the app uses none.
  overrides: [
    {
      test: (file) => file?.includes('@rneui'),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
  // Metro loads a module when it is first used. Jest would load the whole app again for every file.
  env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
};
