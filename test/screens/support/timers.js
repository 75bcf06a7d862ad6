// The app's own timers are on the test's clock. Those of its libraries, such as the end of a screen's slide, run on the
// real one.
import { configure } from '@testing-library/react-native';

// A query by role walks every screen of the stack, and on a busy machine a few tries use up the default second.
configure({ asyncUtilTimeout: 10_000 });

// So a redraw may fall between any two steps of a test, and is no fault. Each step still runs in `act`, which turns
// this on for as long as it lasts.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const timers = [];
const startTimer = globalThis.setTimeout;

globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));

  return timers.at(-1);
};

// RTK Query keeps an answer for a minute after its screen has gone. Left running, that timer would hold Jest open and
// then fire in an environment that no longer exists.
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
