export const systemClock = {
  now: () => Date.now(),
  steady: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);

    return () => clearTimeout(timer);
  },
};
