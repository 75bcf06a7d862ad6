import { SEVERITY_CLASSES } from '../clinical/vocabulary.js';
import { isEventClosed } from '../setup/event-phase.js';
import { HOUR_MS } from '../time-units.js';

const SENDING_MS = 3000;

export const ANSWER_WITHIN_MS = 60_000;
const OLD_NEWS_MS = HOUR_MS;

const since = (at, now) => now - Date.parse(at);

/**
 * What the sender of an alert may believe: `sending`, `undelivered` or `refused` until the server has it; then
 * `waiting`, `unanswered` or `answered`; at last `ended`, or `withdrawn` if it ended before it could ring.
 */
export function standingOf(alert, { hasFailed, hasTeam, now }) {
  const { answers, at, deliveredAt, delivery, endedAt } = alert;

  if (endedAt) return delivery === 'delivered' ? 'ended' : 'withdrawn';
  if (delivery === 'refused') return 'refused';
  if (delivery === 'undelivered')
    return hasFailed || Math.abs(since(at, now)) >= SENDING_MS ? 'undelivered' : 'sending';
  if (answers.length > 0) return 'answered';

  return hasTeam && since(deliveredAt, now) < ANSWER_WITHIN_MS ? 'waiting' : 'unanswered';
}

export const goingTo = ({ answers }) => answers.filter(({ answer }) => answer === 'going');

/** An emergency asks for someone to come. A suspension or a resume asks only to be seen. */
export const isHeeded = (alert) => (alert.type === 'emergency' ? goingTo(alert) : alert.answers).length > 0;

export const needsRadio = (standing) => ['undelivered', 'refused', 'unanswered'].includes(standing);

/** Nobody ends a resume, or tidies up the alerts of a finished race, so after an hour these no longer ring. */
export function isOldNews({ receivedAt, type }, event, now) {
  const isOver = isEventClosed(event) || since(event?.endAt, now) > 0;

  return (type === 'resume' || isOver) && since(receivedAt, now) > OLD_NEWS_MS;
}

/** Class III or IV offers the alert, unless a class at least as grave already has. */
export const offersAlert = (severity, offeredAt) =>
  ['II', offeredAt].every((floor) => SEVERITY_CLASSES.indexOf(severity) > SEVERITY_CLASSES.indexOf(floor));
