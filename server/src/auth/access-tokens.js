import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';

const LIFETIME_S = 10 * 60;

export function createAccessTokens({ settings, clock }) {
  // Given bytes, jose would import them again for each request.
  const key = subtle.importKey('raw', Buffer.from(settings.tokenSecret), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);

  /** Null unless the token is ours and still good. */
  async function read(token) {
    try {
      const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()), requiredClaims: ['exp', 'sid'] };
      const { payload } = await jwtVerify(token, await key, options);

      return { userId: payload.sub, sessionId: payload.sid, expiresAt: payload.exp * 1000 };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;

      throw error;
    }
  }

  return {
    async issue({ userId, sessionId }) {
      const issuedAt = Math.floor(clock.now() / 1000);

      return new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setIssuedAt(issuedAt)
        .setExpirationTime(issuedAt + LIFETIME_S)
        .sign(await key);
    },

    read,
    sessionIdOf: async (token) => (await read(token))?.sessionId ?? null,
  };
}
