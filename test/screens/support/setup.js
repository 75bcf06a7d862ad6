// React takes a stack trace for every element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// The provider draws nothing until the native side has measured the screen, so its makers ship this for Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The preset's is a `jest.fn`, which would keep a record of each time that React reads the clock.
performance.now = Date.now;
