import { randomUUID } from 'node:crypto';

import { JUSTIFICATION } from '../../support/staffed-event.js';
import { CONSOLE, STAFF } from './callers.js';

const nobody = { allowed: [], refusal: 405, prepare: () => ({ params: { rest: randomUUID() } }) };

export const routes = {
  'GET /participants/by-tag/:uid': {
    allowed: STAFF,
    prepare: ({ event, participant }) => ({ params: { uid: participant.nfcUid }, query: { eventId: event.id } }),
  },
  'POST /access-logs': {
    allowed: STAFF,
    prepare: ({ participant }) => ({
      body: { participantId: participant.id, reasonCategory: 'other', justification: JUSTIFICATION },
    }),
  },

  'GET /access-logs': { allowed: CONSOLE, audited: true },
  'GET /audit': { allowed: CONSOLE },
  'GET /audit/names': { allowed: CONSOLE },
  'GET /audit/verify': { allowed: CONSOLE },

  'PUT /access-logs{/*rest}': nobody,
  'PATCH /access-logs{/*rest}': nobody,
  'DELETE /access-logs{/*rest}': nobody,
  'PUT /audit{/*rest}': nobody,
  'PATCH /audit{/*rest}': nobody,
  'DELETE /audit{/*rest}': nobody,
};
