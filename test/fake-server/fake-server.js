import { createKeyring } from '@staffetta/server/sealing/keyring';
import { randomBytes, randomUUID } from 'node:crypto';

import { addAccount } from './accounts.js';
import { adapterFor } from './adapter.js';
import { authRoutes } from './auth-routes.js';
import { createFeed } from './feed.js';
import { logRoutes } from './log-routes.js';
import { createLogs } from './logs.js';
import { participantRoutes } from './participant-routes.js';
import { createRouter } from './router.js';
import { createSessions } from './sessions.js';
import { createSockets } from './sockets.js';
import { syncRoutes } from './sync-routes.js';
import { createTables } from './tables.js';
import { userRoutes } from './user-routes.js';

const ROUTES = [authRoutes, userRoutes, syncRoutes, participantRoutes, logRoutes];

/**
 * The server in memory, reached through `adapter` and `openSocket`. It decides by the domain's own rules, and
 * test/contract holds it to the real server's answers. `requests` lists what it was asked.
 */
export function createFakeServer({ clock = Date } = {}) {
  const tables = createTables();
  const keyring = createKeyring({ dataKey: randomBytes(32), oldDataKeys: [] });
  const base = { tables, keyring, clock, now: () => new Date(clock.now()).toISOString() };
  const context = { ...base, feed: createFeed(tables), logs: createLogs(base), sessions: createSessions(base) };
  const app = createRouter();
  const requests = [];
  const sockets = createSockets(context);
  const answer = adapterFor(app, requests);
  const adapter = (config) => answer(config).finally(sockets.announceAccess);

  for (const routes of ROUTES) routes(app, { ...context, sockets });

  const addUser = (role, details) => addAccount(context, { role, status: 'approved', ...details });

  function signedIn(role, details) {
    const login = {
      email: `${randomUUID()}@example.org`,
      password: randomUUID(),
      fullName: `Test ${role}`,
      ...details,
    };
    const { user, ...tokens } = context.sessions.open(addUser(role, login).id);

    return { ...user, ...tokens, password: login.password };
  }

  return {
    url: 'https://staffetta.test',
    adapter,
    openSocket: sockets.open,
    clock,
    tables,
    requests,
    addUser,
    signedIn,
  };
}
