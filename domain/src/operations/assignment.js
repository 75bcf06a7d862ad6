import { FIELD_ROLES } from '../accounts/roles.js';
import { uuid } from '../fields.js';
import { clash, invalid } from '../sync/verdicts.js';
import { assignmentOf, requireReferences } from './access.js';
import { setupEntity } from './setup-entity.js';

function approvedRole(ledger, userId) {
  const account = ledger.get('account', userId);

  return account?.status === 'approved' ? account.role : null;
}

export const assignment = setupEntity('assignment', {
  required: { userId: uuid },
  optional: { stationId: uuid, vehicleId: uuid },

  onPut: {
    check({ id, userId }, { ledger }) {
      if ((ledger.get('assignment', id)?.userId ?? userId) !== userId) {
        return invalid([{ path: 'userId', code: 'cannot_change' }]);
      }
    },
    verify(row, context) {
      const { ledger } = context;
      const eligible = ledger.get('assignment', row.id) || FIELD_ROLES.includes(approvedRole(ledger, row.userId));

      if (!eligible) return invalid([{ path: 'userId', code: 'not_field_staff' }]);

      return requireReferences(row, ['station', 'vehicle'], context);
    },
    apply(row, { ledger }) {
      const earlier = assignmentOf(ledger, row.eventId, row.userId);

      // One post for each person: two coordinators can assign the same one offline, and the later stands.
      if (earlier && earlier.id !== row.id) ledger.put('assignment', { ...earlier, deleted: true });
      ledger.put('assignment', row);
    },
  },

  onDelete: {
    verify({ id, eventId }, { ledger }) {
      const roles = ledger
        .where('assignment', eventId, 'eventId', eventId)
        .filter((other) => other.id !== id && !other.deleted)
        .map(({ userId }) => approvedRole(ledger, userId));

      if (!roles.includes('coordinator')) return clash('last_coordinator');
    },
  },
});
