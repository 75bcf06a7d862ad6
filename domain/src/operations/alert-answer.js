import { z } from 'zod';

import { byServerClock } from '../alerts/server-time.js';
import { instant, uuid } from '../fields.js';
import { clash } from '../sync/verdicts.js';
import { requireReferences, requireStaff } from './access.js';

const ANSWERS = ['going', 'seen'];

function rowOf({ payload }, context) {
  const { ledger, actor, receivedAt } = context;
  const earlier = ledger
    .where('alertAnswer', payload.eventId, 'userId', actor.id)
    .filter(({ alertId }) => alertId === payload.alertId);

  return { ...payload, userId: actor.id, at: byServerClock(payload.at, context), receivedAt, seq: earlier.length + 1 };
}

const isStored = ({ payload }, { ledger }) => Boolean(ledger.get('alertAnswer', payload.id));

/** An answer never changes. A person's next one to the same alert has a higher `seq`, and stands in its place. */
export const alertAnswer = {
  create: {
    schema: z.object({ id: uuid, eventId: uuid, alertId: uuid, answer: z.enum(ANSWERS), at: instant }),
    authorize: ({ payload }, context) => requireStaff(payload.eventId, context),
    verify: (item, context) =>
      isStored(item, context) ? clash('id_reused') : requireReferences(item.payload, ['alert'], context),
    apply: (item, context) => context.ledger.put('alertAnswer', rowOf(item, context)),
    preview(item, context) {
      if (!isStored(item, context)) context.ledger.put('alertAnswer', { ...rowOf(item, context), receivedAt: null });
    },
  },
};
