import { z } from 'zod';

import { keepingSuspension } from '../alerts/suspension.js';
import { instant, requiredText, text } from '../fields.js';
import { LIMITS } from '../limits.js';
import { hasRecords } from '../records/keep-event.js';
import { clash, invalid } from '../sync/verdicts.js';
import { setupEntity } from './setup-entity.js';

export const EVENT_PHASES = ['planned', 'active', 'closed'];

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const event = setupEntity('event', {
  required: {
    name: requiredText(LIMITS.name),
    startAt: instant,
    endAt: instant,
    timeZone: requiredText(LIMITS.name).refine(isTimeZone, 'malformed'),
    // A form may send back the 'suspended' that it was shown, which changes nothing.
    status: z.enum([...EVENT_PHASES, 'suspended']),
  },
  optional: { emergencyPhone: text(30).regex(/^\+?[\d\s()./-]{3,}$/), starters: z.int().min(1).max(LIMITS.starters) },

  onPut: {
    auditedAs: ({ status }) => ({ active: 'activate', closed: 'close' })[status],
    check(row, { ledger }) {
      if (row.endAt < row.startAt) return invalid([{ path: 'endAt', code: 'before_start' }]);
      if (!ledger.get('event', row.id) && ledger.get('assignment', row.id)) return clash('wrong_event');
    },
    apply(row, { ledger, actor }) {
      // The creator's assignment takes the event's id, so that their phone knows it before the server answers.
      if (!ledger.get('event', row.id)) {
        const unposted = { stationId: null, vehicleId: null, deleted: false };

        ledger.put('assignment', { id: row.id, eventId: row.id, userId: actor.id, ...unposted });
      }

      ledger.put('event', keepingSuspension(row, ledger.get('event', row.id)));
    },
  },

  onDelete: {
    verify({ id }, context) {
      if (hasRecords(id, context)) return clash('event_has_records');
    },
  },
});
