// Spares React's development build two costs that no test reads the results of. Its warnings all remain.

const withoutStackTrace =
  (makeElement) =>
  (...given) => {
    const { stackTraceLimit } = Error;

    Error.stackTraceLimit = 0;

    try {
      return makeElement(...given);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  };

// It takes a stack trace for every element, for the DevTools.
for (const [name, makers] of Object.entries({ react: ['createElement'], 'react/jsx-runtime': ['jsx', 'jsxs'] })) {
  jest.doMock(name, () => {
    const actual = jest.requireActual(name);

    return { ...actual, ...Object.fromEntries(makers.map((maker) => [maker, withoutStackTrace(actual[maker])])) };
  });
}

// It reads the clock for every component, and the preset's is a `jest.fn` that would record each call.
performance.now = Date.now;
