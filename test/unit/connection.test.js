import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConnection } from '#src/realtime/connection.js';

import { createManualClock, createMemoryDevice } from '../support/memory-device.js';

/** Gives the device, and the second at which each socket was opened. `greet` is what befalls a new one. */
function connectWith(greet) {
  const clock = createManualClock(0);
  const openedAt = [];
  const services = createMemoryDevice({
    clock,
    serverUrl: 'https://staffetta.test/api',
    randomBytes: () => [0],
    openSocket(url) {
      const socket = { close() {} };

      assert.equal(url, 'wss://staffetta.test/api/realtime');
      openedAt.push(clock.now() / 1000);
      clock.after(0, () => greet(socket));

      return socket;
    },
  });

  createConnection({ services }, {}).start();

  return { ...services, openedAt };
}

test('a socket that cannot open backs off to half a minute, and tries at once on a new network', async () => {
  const { clock, network, openedAt } = connectWith((socket) => socket.onerror());

  await clock.advance(100_000);
  network.emit(true);
  assert.deepEqual(openedAt, [0, 1, 3, 7, 15, 31, 61, 91, 100]);
});

test('a socket that hangs while opening is given up, sooner on a new network', async () => {
  const { clock, network, openedAt } = connectWith(() => {});

  network.emit(true);
  await clock.advance(40_000);
  network.emit(true);
  assert.deepEqual(openedAt, [0, 31, 40]);
});
