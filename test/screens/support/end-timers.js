// RTK Query keeps an answer for a minute after its screen has gone. Left running, that timer would hold Jest open and
// then fire in an environment that no longer exists.
const timers = [];
const startTimer = globalThis.setTimeout;

globalThis.setTimeout = (...given) => {
  timers.push(startTimer(...given));

  return timers.at(-1);
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
