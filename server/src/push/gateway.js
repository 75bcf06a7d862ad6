import { findRecipients } from './queries.js';

/**
 * The PushGateway of a server that has been handed none. A real one has the same two functions:
 *
 * - `send(userIds, payload, tokens)`, where `tokens` are those that these users' signed-in phones have registered;
 * - `registerDevice(token)`, for a vendor that must be told of a token before its first use.
 */
export const NO_PUSH_GATEWAY = { async send() {}, async registerDevice() {} };

// A vendor can read this, so it has no name and no message: a message may well describe a patient.
const payloadOf = ({ id, eventId, type, at, lat = null, lon = null }) => ({ type, eventId, alertId: id, at, lat, lon });

/** Never rejects: the alert is stored, and the socket carries it whatever the gateway does. */
export async function pushAlert({ pool, pushGateway, log }, alert) {
  try {
    const recipients = await findRecipients(pool, alert);
    const userIds = recipients.map(({ userId }) => userId);
    const tokens = recipients.flatMap((recipient) => recipient.tokens);

    if (userIds.length > 0) await pushGateway.send(userIds, payloadOf(alert), tokens);
  } catch (err) {
    log.warn({ err }, 'Could not push an alert');
  }
}
