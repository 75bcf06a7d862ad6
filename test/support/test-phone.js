import { setImmediate, setTimeout } from 'node:timers/promises';
import { WebSocket } from 'ws';

import { createSession } from '#src/session/session.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';
import { selectRows } from '#src/store/view.js';

import { withCutSocket } from '../../dev/stand-ins/cut-socket.js';
import { createFaultyLink } from './faulty-link.js';
import { createMemoryDevice } from './memory-device.js';

/** The device as one launch of the app sees it. Once that launch is killed, it can neither write nor send. */
function servicesOf(phone, launch) {
  const { device, link } = phone;

  const whileAlive =
    (act) =>
    (...values) => {
      if (launch.killed) throw new Error('The app was killed.');

      return act(...values);
    };
  const writing = (write) =>
    whileAlive((name, value) => {
      phone.beforeWrite(name);

      return whileAlive(write)(name, value);
    });

  function openSocket(url) {
    phone.sockets.push(new WebSocket(url));

    return phone.sockets.at(-1);
  }

  return {
    ...device,
    openSocket: phone.isLive ? withCutSocket(openSocket, () => link.offline || launch.killed) : device.openSocket,
    transport: async (config) => whileAlive(link.transport)(config),
    secrets: {
      read: (name) => device.secrets.read(name),
      write: async (name, value) => writing(device.secrets.write)(name, value),
      remove: async (name) => writing(device.secrets.remove)(name),
    },
    storage: {
      exists: device.storage.exists,
      open(id, key) {
        const disk = device.storage.open(id, key);

        return { ...disk, set: writing(disk.set), remove: writing(disk.remove) };
      },
    },
  };
}

/**
 * The app's real session, store and sync, with no screens, on a memory device whose link and disk can fail. Only a
 * `live` one has a socket.
 */
export function createTestPhone(urlOf, { live = false, ...overrides } = {}) {
  const link = createFaultyLink(urlOf);
  let launch = { killed: true };

  const phone = {
    link,
    device: createMemoryDevice({ serverUrl: live ? urlOf() : '', ...overrides }),
    isLive: live,
    /** Every socket that it has opened. */
    sockets: [],
    session: null,
    /** Runs before each write to the disk or the keychain. It may throw, or call `kill()`. */
    beforeWrite() {},

    isKilled: () => launch.killed,
    workspace: () => phone.session.getState().workspace,
    state: () => phone.workspace().store.getState(),
    rows: (entity) => selectRows(phone.state(), entity),
    pending: () => selectPendingCount(phone.state()),

    kill() {
      launch.killed = true;
    },

    /** Starts the app, killing it first if it runs. */
    async launch() {
      phone.kill();
      phone.session?.close();
      launch = { killed: false };
      phone.session = createSession(servicesOf(phone, launch));
      await phone.session.open();
      await phone.rest();
    },

    async signIn({ email, password }, eventId) {
      await phone.session.signIn({ email, password });
      phone.workspace().openEvent(eventId);
      await phone.rest();
    },

    async sync() {
      phone.workspace().sync.pull();
      await phone.rest();
    },

    async wait(ms) {
      await phone.device.clock.advance(ms);
      await phone.rest();
    },

    /** Resolves once nothing more will happen until the clock moves or the link delivers. */
    async rest() {
      do {
        await Promise.allSettled(link.travelling);
        // The runner starts on a timer of its own, which this one is then behind.
        await setImmediate();
        await setTimeout();
      } while (link.travelling.size > 0);
    },
  };

  return phone;
}
