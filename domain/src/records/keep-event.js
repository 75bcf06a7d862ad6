/** A record that arrives after its event was deleted brings it back as closed, or nobody could reach the record. */
export function keepEventOf({ eventId }, { ledger }) {
  const event = ledger.get('event', eventId);

  if (event?.deleted) ledger.put('event', { ...event, deleted: false, status: 'closed' });
}

/** A refused record counts for as long as it waits for a decision. */
export const hasRecords = (eventId, { ledger }) =>
  ledger.where('intervention', eventId, 'eventId', eventId).length > 0 ||
  ledger.where('review', eventId, 'entity', 'intervention').some(({ status }) => status === 'open');
