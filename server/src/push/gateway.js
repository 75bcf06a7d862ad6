import { FIELD_ROLES } from '@staffetta/domain/accounts/roles';
import { raisedAlerts } from '@staffetta/domain/alerts/news';
import { incompleteRuns } from '@staffetta/domain/checklists/runs';

import { findRecipients } from './queries.js';

/**
 * The PushGateway of a server that has been handed none. A real one has the same two functions:
 *
 * - `send(userIds, payload, tokens)`, where `tokens` are those that these users' signed-in phones have registered;
 * - `registerDevice(token)`, for a vendor that must be told of a token before its first use.
 */
export const NO_PUSH_GATEWAY = { async send() {}, async registerDevice() {} };

async function push({ pool, pushGateway, log }, audience, payload) {
  try {
    const recipients = await findRecipients(pool, payload.eventId, audience);
    const userIds = recipients.map(({ userId }) => userId);
    const tokens = recipients.flatMap((recipient) => recipient.tokens);

    if (userIds.length > 0) await pushGateway.send(userIds, payload, tokens);
  } catch (err) {
    log.warn({ err }, 'Could not send a push');
  }
}

/**
 * Starts the pushes for what a batch has stored, and neither waits nor fails: the socket carries the same whatever the
 * gateway does. A vendor can read a payload, so none has a name or a message, which may well describe a patient.
 */
export function sendPushes(context, writes) {
  for (const { id, eventId, senderId, type, at, lat = null, lon = null } of raisedAlerts(writes)) {
    push(context, { roles: FIELD_ROLES, except: senderId }, { type, eventId, alertId: id, at, lat, lon });
  }

  for (const { id, eventId, userId, at } of incompleteRuns(writes)) {
    const payload = { type: 'checklist_incomplete', eventId, checklistRunId: id, at };

    push(context, { roles: ['coordinator'], except: userId }, payload);
  }
}
