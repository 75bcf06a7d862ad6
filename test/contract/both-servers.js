import { after, before, describe } from 'node:test';

import { createFakeServer } from '../fake-server/fake-server.js';
import { startTestServer } from '../support/test-server.js';

function startFakeServer() {
  let offset = 0;

  return createFakeServer({ clock: { now: () => Date.now() + offset, advance: (ms) => (offset += ms) } });
}

const SERVERS = { real: startTestServer, fake: startFakeServer };

/** Declares the same tests for each server. `server` is filled in before the first of them runs. */
export function onBothServers(subject, declareTests) {
  for (const [kind, start] of Object.entries(SERVERS)) {
    describe(`${subject}, on the ${kind} server`, () => {
      const server = {};

      before(async () => Object.assign(server, await start()));
      after(() => server.stop?.());
      declareTests(server);
    });
  }
}

/** An answer or an item's result, as `[status, code]`. */
export const verdictOf = ({ status, body, error = body?.error }) => [status, error?.code];
