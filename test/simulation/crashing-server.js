import { createAccessTokens } from '@staffetta/server/auth/access-tokens';

import { createApiClient } from '../support/api-client.js';
import { createScratchDatabase } from '../support/scratch-database.js';
import { startTestServer, testEnvironment } from '../support/test-server.js';

/** The real server, which can lose its database between any two statements and start again with nothing in memory. */
export async function startCrashingServer() {
  const database = await createScratchDatabase();
  const env = testEnvironment(database.url);
  let ahead = 0;
  let statementsLeft = Infinity;

  const clock = { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
  const hasCrashed = () => statementsLeft < 0;
  const log = { info() {}, warn() {}, error: ({ err }) => hasCrashed() || host.errors.push(err) };

  function countStatements(client) {
    const query = client.query.bind(client);
    let ending;

    client.query = (...values) => {
      statementsLeft -= 1;
      if (hasCrashed() && !ending) ending = client.end();

      return query(...values);
    };
  }

  async function start() {
    statementsLeft = Infinity;
    host.server = await startTestServer({ env, clock, log });
    host.server.pool.on('connect', countStatements);
  }

  const host = {
    clock,
    /** What made the server answer 500 when it had not been made to crash. */
    errors: [],
    crashAfter: (statements) => (statementsLeft = statements),

    /** Starts the server again if it has crashed, and otherwise calls the crash off. Gives whether it had. */
    async recover() {
      const crashed = hasCrashed();

      if (crashed) await host.server.stop().then(start);
      statementsLeft = Infinity;

      return crashed;
    },

    clientOf: ({ id: userId, sessionId }) =>
      createApiClient(host.server.url, () => createAccessTokens(host.server).issue({ userId, sessionId })),

    stop: () => host.server.stop().then(database.drop),
  };

  await start();

  return host;
}
