import { phaseOf } from '../setup/event-phase.js';

const alertsOf = (ledger, eventId, type) => ledger.where('alert', eventId, 'type', type);
const isOpen = ({ endedAt }) => !endedAt;
const raisedAt = ({ at, receivedAt }) => (at < receivedAt ? at : receivedAt);

/** Oldest first. Two coordinators can each suspend, and a late arrival must not pass for the newer one. */
const openSuspensions = (ledger, eventId) =>
  alertsOf(ledger, eventId, 'suspend')
    .filter(isOpen)
    .sort((a, b) => raisedAt(a).localeCompare(raisedAt(b)) || a.seq - b.seq);

/** Whether the event stood suspended at an instant. A suspension counts from when the server had it. */
export const wasSuspendedAt = (ledger, eventId, at) =>
  alertsOf(ledger, eventId, 'suspend').some(
    ({ receivedAt, endedAt }) => Boolean(receivedAt) && receivedAt <= at && (!endedAt || at < endedAt),
  );

/** Whether an open alert reached the server before this batch, and so has been announced to the team. */
export const wasAnnounced = (alert, ledger) => Boolean(alert.receivedAt) && !ledger.writes.get('alert')?.has(alert.id);

export const ended = (alert, { actor, receivedAt }) => ({ ...alert, endedAt: receivedAt, endedBy: actor.id });

/** Makes the event row show its newest open suspension, or none. `suspensionSeq` tells which of two copies is later. */
export function restateSuspension(eventId, { ledger }) {
  const event = ledger.get('event', eventId);
  const current = openSuspensions(ledger, eventId).at(-1);

  if (!event) return;

  const phase = phaseOf(event);

  ledger.put('event', {
    ...event,
    status: current ? 'suspended' : phase,
    statusOnResume: current ? phase : null,
    suspensionId: current?.id ?? null,
    suspendReason: current?.message ?? null,
    suspendedAt: current?.receivedAt ?? null,
    suspensionSeq: (event.suspensionSeq ?? 0) + 1,
  });
}

export function suspend(alert, context) {
  const { ledger } = context;
  const { eventId } = alert;

  for (const earlier of alertsOf(ledger, eventId, 'resume').filter(isOpen)) {
    ledger.put('alert', ended(earlier, context));
  }

  ledger.put('alert', { ...alert, seq: alertsOf(ledger, eventId, 'suspend').length + 1 });
  restateSuspension(eventId, context);
}

/** Lifts the suspension that it names, with any older one. Unless the race then runs again, it is stored unannounced. */
export function resume(alert, context) {
  const { ledger } = context;
  const open = openSuspensions(ledger, alert.eventId);
  const index = open.findIndex(({ id }) => id === alert.suspensionId);

  if (index === -1) return ledger.put('alert', ended(alert, context));

  // Whoever suspended and resumed with no signal in between knew of no other suspension.
  const announced = wasAnnounced(open[index], ledger);
  const lifted = announced ? open.slice(0, index + 1) : [open[index]];

  ledger.put('alert', announced && lifted.length === open.length ? alert : ended(alert, context));
  for (const suspension of lifted) ledger.put('alert', ended(suspension, context));
  restateSuspension(alert.eventId, context);
}

/** An edited event with its suspension as it was. A status chosen during one becomes its phase. */
export function keepingSuspension(row, before) {
  const phaseBefore = phaseOf(before) ?? 'active';
  const phase = row.status === 'suspended' ? phaseBefore : row.status;

  return before?.suspensionId ? { ...row, status: 'suspended', statusOnResume: phase } : { ...row, status: phase };
}
