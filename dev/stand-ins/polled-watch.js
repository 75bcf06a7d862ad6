const INTERVAL_MS = 5000;

/** A `location.watch` over `read()`, which gives a fix or throws with the code of what prevents one. */
export const polledWatch = (read, clock) => async (onFix) => {
  let cancel;

  function poll() {
    cancel = clock.after(INTERVAL_MS, poll);

    try {
      onFix(read());
    } catch (error) {
      if (!error.code) throw error;

      return error;
    }
  }

  const failure = poll();

  if (failure?.code !== 'denied') return () => cancel();

  cancel();
  throw failure;
};
