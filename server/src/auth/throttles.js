import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '#server/http/api-error.js';

const BY_ACCOUNT = { keyPrefix: 'account', points: 10, duration: 15 * 60 };

// A whole team can be behind one router: this is ten tries each for 300 people.
const BY_ADDRESS = { keyPrefix: 'address', points: 3000, duration: 5 * 60 };

export function createThrottles({ pool, keyring }) {
  const store = { storeClient: pool, storeType: 'pool', tableName: 'throttles', tableCreated: true };
  const accounts = new RateLimiterPostgres({ ...store, ...BY_ACCOUNT });
  const addresses = new RateLimiterPostgres({ ...store, ...BY_ADDRESS });

  async function count(limiter, key) {
    try {
      // Digested, so that the table holds nobody's e-mail or network address.
      await limiter.consume(keyring.digest(key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;

      throw new ApiError(429, 'too_many_attempts', { retryAfterS: Math.ceil(refusal.msBeforeNext / 1000) });
    }
  }

  return {
    /** Call it before checking a secret, so that guesses sent side by side count too. */
    async countAttempt({ ip = '' }, email) {
      await count(addresses, ip);
      await count(accounts, email);
    },

    forgive: (email) => accounts.delete(keyring.digest(email)),
  };
}
