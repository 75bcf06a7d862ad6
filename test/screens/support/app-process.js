import { withCutSocket } from '../../../dev/stand-ins/cut-socket.js';

const forever = () => new Promise(() => {});

/**
 * The phone's services as one launch of the app has them. Unmounting leaves the app's session running, so `kill` cuts
 * it off: from then on it writes nothing, sends nothing and hears nothing.
 */
export function startAppProcess(services) {
  const { clock, storage, transport, network, lifecycle } = services;
  let alive = true;

  const whileAlive =
    (task, otherwise) =>
    (...given) =>
      alive ? task(...given) : otherwise?.();
  const signal = (source) => ({ subscribe: (listener) => source.subscribe(whileAlive(listener)) });

  function open(id, key) {
    const store = storage.open(id, key);

    return { ...store, set: whileAlive(store.set), remove: whileAlive(store.remove) };
  }

  return {
    kill: () => (alive = false),
    services: {
      ...services,
      clock: { ...clock, after: (ms, task) => clock.after(ms, whileAlive(task)) },
      storage: { ...storage, open },
      transport: whileAlive(transport, forever),
      openSocket: withCutSocket(services.openSocket, () => !alive),
      network: signal(network),
      lifecycle: signal(lifecycle),
    },
  };
}
