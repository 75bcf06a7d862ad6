import { randomBytes } from 'node:crypto';

function createSignal() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/**
 * Stands still until it is moved. `advance` runs the timers that fall due, `sleep` passes time that no timer counts,
 * and `set` is the user changing the date.
 */
export function createManualClock(start = Date.now()) {
  const timers = new Set();
  let elapsed = 0;
  let slept = 0;
  let offset = new Date(start).getTime();

  const nextDue = (until) => [...timers].filter(({ due }) => due <= until).sort((a, b) => a.due - b.due)[0];

  return {
    now: () => offset + elapsed,
    steady: () => elapsed + slept,
    set: (time) => (offset = new Date(time).getTime() - elapsed),

    sleep(ms) {
      slept += ms;
      offset += ms;
    },

    after(ms, task) {
      const timer = { due: elapsed + ms, task };

      timers.add(timer);

      return () => timers.delete(timer);
    },

    async advance(ms) {
      const until = elapsed + ms;

      for (let timer = nextDue(until); timer; timer = nextDue(until)) {
        timers.delete(timer);
        elapsed = timer.due;
        timer.task();
        await new Promise((resume) => setTimeout(resume));
      }

      elapsed = until;
    },
  };
}

/** A phone's services in memory. `disks` and `keychain` outlive a session, so a second one over them is a relaunch. */
export function createMemoryDevice(overrides) {
  const disks = new Map();
  const keychain = new Map();
  const clock = overrides?.clock ?? createManualClock();

  return {
    disks,
    keychain,
    clock,
    transport: 'http',
    // Never opens, so that a phone learns of a change only when its test lets it pull.
    openSocket: () => ({ close() {} }),
    randomBytes: (count) => new Uint8Array(randomBytes(count)),
    languages: () => ['en-GB'],
    network: createSignal(),
    lifecycle: createSignal(),
    location: { getFix: async () => ({ lat: 46.5405, lon: 12.1357, accuracyM: 6, at: clock.now() }) },

    secrets: {
      read: async (name) => keychain.get(name) ?? null,
      write: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },

    storage: {
      exists: (id) => disks.has(id),
      open(id, key) {
        if (!disks.has(id)) disks.set(id, { key, values: new Map() });

        const { values, key: rightKey } = disks.get(id);

        if (key !== rightKey) throw new Error(`The store ${id} was opened with another key.`);

        return {
          getString: (name) => values.get(name),
          set: (name, value) => void values.set(name, value),
          remove: (name) => values.delete(name),
          getAllKeys: () => [...values.keys()],
        };
      },
    },

    ...overrides,
  };
}
