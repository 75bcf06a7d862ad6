// The provider draws nothing until the native side has measured the screen, so its makers ship this for Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { warn } = console;

// The stack navigator trips this notice as it loads, in every test file.
console.warn = (...parts) => /^InteractionManager has been deprecated/.test(parts[0]) || warn(...parts);
