import { LIMITS } from '@staffetta/domain/limits';
import axios from 'axios';
import { randomUUID } from 'node:crypto';

/** An outbox item, as a phone would make it now. */
export function outboxItem(entity, op, payload, { id = randomUUID(), createdAt = new Date().toISOString() } = {}) {
  return { id, entity, op, createdAt, payload };
}

/**
 * The API as the demo race and the tests call it. `options` are axios's: `baseURL`, and `adapter` for the fake server.
 * `request` gives any answer as `{ status, body }`; the other calls give the body, and throw on a refusal.
 */
export function createRaceClient(options) {
  const http = axios.create({ proxy: false, validateStatus: () => true, ...options });

  async function request(method, url, data, headers) {
    const response = await http.request({ method, url, data, headers });

    return { status: response.status, body: response.data };
  }

  const insist = (method) => async (url, data) => {
    const { status, body } = await request(method, url, data);

    if (status >= 300) throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  const post = insist('POST');

  return {
    request,
    get: insist('GET'),
    post,

    /** Gives a client that acts as this person. */
    async signIn({ email, password }) {
      const session = await post('/auth/login', { email, password });
      const headers = { ...options.headers, Authorization: `Bearer ${session.accessToken}` };

      return { ...createRaceClient({ ...options, headers }), ...session };
    },

    async send(items) {
      for (let start = 0; start < items.length; start += LIMITS.requestItems) {
        const batch = items.slice(start, start + LIMITS.requestItems);
        const { results } = await post('/sync', { items: batch });
        const refused = results.findIndex(({ status }) => status !== 200);

        if (refused >= 0) throw new Error(`Refused: ${JSON.stringify({ ...batch[refused], ...results[refused] })}`);
      }
    },

    /** Every page from `cursor` on, as one. */
    async pull(eventId, cursor = null) {
      const pages = [];

      do pages.push(await post('/sync', { items: [], pull: { eventId, cursor: pages.at(-1)?.cursor ?? cursor } }));
      while (pages.at(-1).more);

      return { changes: pages.flatMap((page) => page.changes), cursor: pages.at(-1).cursor, reset: pages[0].reset };
    },
  };
}
