// The provider draws nothing until the native side has measured the screen, so its makers ship this for Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
