import { MINUTE_MS } from '@staffetta/domain/time-units';

import { createHttp, RequestFailure } from './http.js';

// Half a minute short of the token's ten, so that a backlog is not sent over a thin link only to be turned away.
const TRUSTED_FOR_MS = 9.5 * MINUTE_MS;
const SIGNED_OUT_CODES = ['unauthenticated', 'account_suspended', 'account_erased'];

export const refreshTokenName = (userId) => `refresh-token.${userId}`;

/** Calls `/auth/login` or `/auth/refresh`, and gives `{ accessToken, refreshToken, user }`. */
export async function requestTokens(services, path, body) {
  const { data } = await createHttp(services).post(path, body);

  if (!data?.accessToken || !data.refreshToken || !data.user?.id)
    throw new RequestFailure({ code: 'unexpected_answer' });

  return data;
}

/** One user's access token, kept in memory and refreshed once for however many callers need it. */
export function createTokens(services, { userId, accessToken, onRefreshed, onRevoked }) {
  const { secrets, clock } = services;
  const name = refreshTokenName(userId);
  let held = accessToken ? { accessToken, since: clock.now() } : null;
  let refreshing = null;
  let closed = false;

  async function refresh() {
    const refreshToken = await secrets.read(name).catch(() => null);

    // A locked keychain gives nothing back. That is a reason to try later, never to sign anyone out.
    if (!refreshToken) throw new RequestFailure({ code: 'keychain_unavailable' });

    const granted = await requestTokens(services, '/auth/refresh', { refreshToken }).catch((failure) => {
      if (!closed && failure.status === 401 && SIGNED_OUT_CODES.includes(failure.code)) onRevoked(failure.code);
      throw failure;
    });

    if (closed) throw new RequestFailure({ code: 'signed_out' });

    // A full disk need not keep anyone out: the server takes the old token until it has seen the new one.
    await Promise.allSettled([secrets.write(name, granted.refreshToken), onRefreshed(granted)]);
    held = { accessToken: granted.accessToken, since: clock.now() };

    return granted.accessToken;
  }

  return {
    async get() {
      if (closed) throw new RequestFailure({ code: 'signed_out' });
      if (held && Math.abs(clock.now() - held.since) < TRUSTED_FOR_MS) return held.accessToken;

      return (refreshing ??= refresh().finally(() => (refreshing = null)));
    },

    /** The server turned this token down. The next `get()` refreshes, unless someone else's already has. */
    reject(accessToken) {
      if (held?.accessToken === accessToken) held = null;
    },

    close() {
      closed = true;
    },
  };
}
