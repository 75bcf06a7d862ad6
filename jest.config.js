// As in the browser tests, so that a time reads the same on every machine.
process.env.TZ = 'Europe/Rome';

export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  testMatch: ['<rootDir>/test/screens/**/*.test.{js,jsx}'],
  // The preset leaves .jsx and fonts out.
  transform: {
    '\\.(js|jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|@rneui|immer|react-error-boundary|react-redux|standard-navigation))',
    // Already plain CommonJS, and a fifth of all that Babel would read.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  testEnvironment: '<rootDir>/test/screens/support/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/screens/support/lean-react.js',
    '<rootDir>/test/screens/support/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/quiet-console.js', '<rootDir>/test/screens/support/timers.js'],
  // The default leaves a core idle.
  maxWorkers: '100%',
  // React Native loads its modules on first use, so with a cold cache a file's first test also pays for Babel.
  testTimeout: 60_000,
};
