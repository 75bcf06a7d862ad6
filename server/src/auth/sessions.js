import { DAY_MS } from '@staffetta/domain/time-units';
import { hash, randomBytes, randomUUID } from 'node:crypto';

import { createAccessTokens } from './access-tokens.js';
import * as queries from './queries.js';

// Longer than any race, so that a phone which found no signal all week is still signed in.
const IDLE_LIMIT_MS = 30 * DAY_MS;

const hashOf = (refreshToken) => hash('sha256', refreshToken);

export function createSessions(context) {
  const accessTokens = createAccessTokens(context);
  const now = () => new Date(context.clock.now());
  const idleLimit = () => new Date(context.clock.now() - IDLE_LIMIT_MS);

  async function issueTokens(db, { userId, sessionId, generation }) {
    const refreshToken = randomBytes(32).toString('base64url');

    await queries.insertRefreshToken(db, { tokenHash: hashOf(refreshToken), sessionId, generation });

    return { accessToken: await accessTokens.issue({ userId, sessionId }), refreshToken };
  }

  return {
    async open(db, { userId, deviceName }) {
      const sessionId = randomUUID();

      await queries.deleteSessions(db, userId, { unusedSince: idleLimit() });
      await queries.insertSession(db, { id: sessionId, userId, deviceName, at: now() });

      return issueTokens(db, { userId, sessionId, generation: 0 });
    },

    /** The token stays good until one issued after it is used, since the answer may never reach the phone. */
    async refresh(db, refreshToken) {
      const used = await queries.touchSession(db, {
        tokenHash: hashOf(refreshToken),
        at: now(),
        usedSince: idleLimit(),
      });

      if (!used) return null;

      return { userId: used.userId, tokens: await issueTokens(db, { ...used, generation: used.generation + 1 }) };
    },

    refusalOf: (db, refreshToken) => queries.findTokenRefusal(db, hashOf(refreshToken)),

    close: (db, refreshToken) => queries.deleteSessionByToken(db, hashOf(refreshToken)),

    list: (db, userId) => queries.listSessions(db, userId, idleLimit()),
  };
}
