import { hashSync } from '@node-rs/argon2';
import { createAccessTokens } from '@staffetta/server/auth/access-tokens';
import { createSessions } from '@staffetta/server/auth/sessions';
import { createPool } from '@staffetta/server/database/pool';
import { createKeyring } from '@staffetta/server/sealing/keyring';
import { createServer } from '@staffetta/server/server';
import { readSettings } from '@staffetta/server/settings';
import { insertUser } from '@staffetta/server/users/queries';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import { DEMO_HOST } from '../../dev/demo/host.js';
import { createApiClient } from './api-client.js';
import { createScratchDatabase } from './scratch-database.js';

export const TEST_PASSWORD = 'sentiero numero 12';

// A hash names its own costs, so a staged user signs in at no cost. What the server hashes, it hashes in full.
const LEAST_COSTS = { memoryCost: 8, timeCost: 1 };

const failuresOnly = { info() {}, warn() {}, error: ({ err }) => console.error(err) };

export const testEnvironment = (databaseUrl) => ({
  DATABASE_URL: databaseUrl,
  ...DEMO_HOST,
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  DATA_KEY: randomBytes(32).toString('base64'),
});

/** Follows the real time until it is set, and then stands still. */
function createTestClock() {
  let fixed = null;
  let offset = 0;

  return {
    now: () => (fixed ?? Date.now()) + offset,
    advance: (milliseconds) => (offset += milliseconds),
    set(time) {
      fixed = new Date(time).getTime();
      offset = 0;
    },
  };
}

/** The real server on a scratch database. Given another's `env`, it is a second process on that one's database. */
export async function startTestServer({ env: overrides, log = failuresOnly, ...services } = {}) {
  const database = overrides?.DATABASE_URL ? null : await createScratchDatabase();
  const env = { ...testEnvironment(database?.url), ...overrides };
  const settings = readSettings(env);
  const pool = createPool(settings.databaseUrl, log);
  const clock = createTestClock();
  const context = { pool, settings, clock, log, keyring: createKeyring(settings), ...services };
  const server = createServer(context);

  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = `${settings.tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}`;
  const accessTokens = createAccessTokens(context);
  let people = 0;

  /** A new approved user, who has not had to register. */
  function addUser(role, { password = TEST_PASSWORD, ...details } = {}) {
    people += 1;

    return insertUser(pool, {
      email: `${role}.${randomBytes(4).toString('hex')}@example.org`,
      fullName: `Test ${role} ${people}`,
      profession: 'responder',
      locale: 'en',
      passwordHash: hashSync(password, LEAST_COSTS),
      role,
      status: 'approved',
      createdAt: new Date(clock.now()),
      ...details,
    });
  }

  /** One whose `get`, `post` and `send` stay signed in wherever the clock is moved. */
  async function signedIn(role, details) {
    const user = await addUser(role, details);
    const tokens = await createSessions(context).open(pool, { userId: user.id });
    const sessionId = await accessTokens.sessionIdOf(tokens.accessToken);
    const client = createApiClient(url, () => accessTokens.issue({ userId: user.id, sessionId }));

    return { ...user, ...tokens, ...client, sessionId, password: TEST_PASSWORD };
  }

  async function stop() {
    server.close();
    server.closeAllConnections();
    await pool.end();
    await database?.drop();
  }

  return {
    ...context,
    ...createApiClient(url),
    url,
    env,
    addUser,
    signedIn,
    openSocket: (address) => new WebSocket(address),
    withToken: (accessToken) => createApiClient(url, () => accessToken),
    stop,
  };
}
