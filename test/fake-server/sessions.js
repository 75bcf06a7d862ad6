import { randomUUID } from 'node:crypto';

const ACCESS_LIFETIME_S = 10 * 60;

const part = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

export function createSessions({ tables, clock }) {
  const accessGrants = new Map();
  const refreshGrants = new Map();

  function issue(session, generation) {
    const iat = Math.floor(clock.now() / 1000);
    const exp = iat + ACCESS_LIFETIME_S;
    const accessToken = [{ alg: 'HS256' }, { sub: session.userId, iat, exp }, randomUUID()].map(part).join('.');
    const refreshToken = randomUUID();

    accessGrants.set(accessToken, { session, exp });
    refreshGrants.set(refreshToken, { session, generation });

    return { accessToken, refreshToken, user: tables.get('account', session.userId) };
  }

  return {
    open: (userId) => issue(tables.put('session', { id: randomUUID(), userId, lastUsed: 0, refusal: null }), 0),

    /** Gives what signing in gives, or `{ refusal }` with a code. */
    refresh(refreshToken) {
      const { session, generation } = refreshGrants.get(refreshToken) ?? {};

      if (!session || generation < session.lastUsed) return { refusal: 'unauthenticated' };
      if (session.refusal) return { refusal: session.refusal };

      session.lastUsed = generation;
      return issue(session, generation + 1);
    },

    readToken(accessToken) {
      const { session, exp } = accessGrants.get(accessToken) ?? {};

      return clock.now() < exp * 1000 ? { userId: session.userId, sessionId: session.id, expiresAt: exp * 1000 } : null;
    },

    userOf(accessToken) {
      const { session, exp } = accessGrants.get(accessToken) ?? {};

      return clock.now() < exp * 1000 && !session.refusal ? tables.get('account', session.userId) : undefined;
    },

    close(refreshToken) {
      const { session } = refreshGrants.get(refreshToken) ?? {};

      if (session) session.refusal = 'unauthenticated';
    },

    suspend(userId) {
      for (const session of tables.all('session'))
        if (session.userId === userId) session.refusal ??= 'account_suspended';
    },
  };
}
