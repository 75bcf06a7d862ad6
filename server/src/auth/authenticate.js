import { ApiError } from '#server/http/api-error.js';

import { createAccessTokens } from './access-tokens.js';
import { findSignedInUser } from './queries.js';

/** Gives a function from an access token to its user. It asks the database, so a suspension takes effect at once. */
function createUserLookup(context) {
  const accessTokens = createAccessTokens(context);

  return async (token) => {
    const sessionId = await accessTokens.sessionIdOf(token);

    return sessionId ? findSignedInUser(context.pool, sessionId) : undefined;
  };
}

export function authenticate(context) {
  const userOf = createUserLookup(context);

  return async (request, _response, next) => {
    request.user = await userOf(request.get('Authorization')?.match(/^Bearer (.+)/i)?.[1]);

    if (!request.user) throw new ApiError(401, 'unauthenticated');

    next();
  };
}

export function requireRole(...roles) {
  return (request, _response, next) => {
    if (!roles.includes(request.user.role)) throw new ApiError(403, 'forbidden');

    next();
  };
}
