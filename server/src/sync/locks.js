import { isAlertEntity } from '@staffetta/domain/alerts/news';
import { operationOf } from '@staffetta/domain/operations/index';

// Everyone takes them in this order, so nobody deadlocks, and whoever waits for an import's `setup` holds up no one.
const EVENT_LOCKS = ['event', 'setup', 'work', 'alerts'];

/** Takes each `[name, isExclusive]` in turn, and holds it until the transaction ends. */
async function takeLocks(db, locks) {
  await db.query({
    name: 'take-locks',
    text: `SELECT CASE WHEN exclusive THEN pg_advisory_xact_lock(hashtextextended(name, 0))
                       ELSE pg_advisory_xact_lock_shared(hashtextextended(name, 0)) END
           FROM unnest($1::text[], $2::boolean[]) AS locks (name, exclusive)`,
    values: [locks.map(([name]) => name), locks.map(([, isExclusive]) => isExclusive)],
  });
}

const locksIn = (eventId, { exclusive, shared = [] }) =>
  EVENT_LOCKS.filter((kind) => exclusive.includes(kind) || shared.includes(kind)).map((kind) => [
    `${kind}:${eventId}`,
    exclusive.includes(kind),
  ]);

/**
 * What a batch about one event holds, however long it is: the locks that its operations name, a share of `event` and,
 * but for alerts, of `work`. One sender's batches also take turns, with their alerts in a queue of their own.
 */
export function lockBatch(db, eventId, submissions, actor) {
  const exclusive = submissions.flatMap(({ item }) => (item && operationOf(item).locks?.(item.payload, actor)) ?? []);
  const lanes = new Set(submissions.map(({ entity }) => (isAlertEntity(entity) ? 'alerts' : 'work')));

  return takeLocks(db, [
    ...locksIn(eventId, { exclusive, shared: lanes.has('work') ? ['event', 'work'] : ['event'] }),
    ...locksIn(`${eventId}:${actor.id}`, { exclusive: [...lanes] }),
  ]);
}

/** For an upload, which takes seconds. It keeps out other changes to the setup, and no record or alert. */
export const lockSetup = (db, eventId) => takeLocks(db, locksIn(eventId, { exclusive: ['setup'], shared: ['event'] }));

/** The lock that a coordinator's own changes to these teams take. */
export const lockTeams = (db, eventIds) =>
  takeLocks(
    db,
    eventIds.toSorted().flatMap((eventId) => locksIn(eventId, { exclusive: ['setup'] })),
  );
