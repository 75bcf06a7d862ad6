import { FIELD_ROLES } from '../accounts/roles.js';
import { forbidden, invalid } from '../sync/verdicts.js';

/** What a user is in an event: 'coordinator', 'operator', or null for someone who is not on its staff. */
export const standingOf = (user, assignment) => (assignment && FIELD_ROLES.includes(user.role) ? user.role : null);

export const assignmentOf = (ledger, eventId, userId) =>
  ledger.where('assignment', eventId, 'userId', userId).find(({ deleted }) => !deleted);

export function requireStaff(eventId, { ledger, actor }) {
  if (!standingOf(actor, assignmentOf(ledger, eventId, actor.id))) return forbidden('not_assigned');
}

export function requireCoordinator(eventId, context) {
  return context.actor.role === 'coordinator' ? requireStaff(eventId, context) : forbidden('coordinator_only');
}

/** Refuses a payload whose `stationId`, `vehicleId` and so on are not of its event. Deleted things still count. */
export function requireReferences(payload, entities, { ledger }) {
  const issues = entities
    .filter((entity) => payload[`${entity}Id`])
    .filter((entity) => ledger.get(entity, payload[`${entity}Id`])?.eventId !== payload.eventId)
    .map((entity) => ({ path: `${entity}Id`, code: 'unknown_reference' }));

  if (issues.length > 0) return invalid(issues);
}
