import { inTransaction } from '#server/database/transaction.js';
import { requireEventCoordinator } from '#server/events/access.js';
import { lockSetup } from '#server/sync/locks.js';

/** Locks the setup, and checks again that the event is still there and still the user's. */
export const inSetupTransaction = (pool, { user, eventId }, task) =>
  inTransaction(pool, async (db) => {
    await lockSetup(db, eventId);
    await requireEventCoordinator(db, user, eventId);

    return task(db);
  });
