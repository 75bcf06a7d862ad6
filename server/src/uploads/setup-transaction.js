import { inTransaction } from '#server/database/transaction.js';
import { requireEventCoordinator } from '#server/events/access.js';
import { takeLocks } from '#server/sync/row-queries.js';

/** Takes the locks of a setup item, and checks again that the event is still there and still the user's. */
export const inSetupTransaction = (pool, { user, eventId }, task) =>
  inTransaction(pool, async (db) => {
    await takeLocks(db, [`setup:${eventId}`], [`event:${eventId}`]);
    await requireEventCoordinator(db, user, eventId);

    return task(db);
  });
