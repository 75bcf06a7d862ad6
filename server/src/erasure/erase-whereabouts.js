import { withoutWhereabouts } from '@staffetta/domain/shifts/zone';
import { changeOf } from '@staffetta/domain/sync/feed';

import { lockTeams } from '#server/sync/locks.js';
import { loadRows, saveRows } from '#server/sync/row-queries.js';

const idsOf = ({ rows }) => rows.map(({ id }) => id);

async function rewrite(store, entity, rows) {
  await saveRows(store, entity, rows);

  return rows.map((row) => changeOf(entity, row));
}

/**
 * Takes a user's coordinates out of their shift records, and out of their shifts and alerts that were held for review.
 * Gives the changes to publish, which replace the copies on the coordinators' phones.
 */
export async function eraseWhereabouts(store, userId) {
  const { db } = store;
  const refused = await db.query(
    `SELECT id, event_id AS "eventId" FROM reviews WHERE author_id = $1 AND kind = 'refused'`,
    [userId],
  );

  // A coordinator's decision holds this lock, and would otherwise write the held item back as it had read it.
  await lockTeams(
    db,
    refused.rows.map(({ eventId }) => eventId),
  );

  const stored = await db.query('SELECT id FROM shifts WHERE user_id = $1', [userId]);
  const shifts = (await loadRows(store, 'shift', idsOf(stored))).map(withoutWhereabouts);
  const reviews = (await loadRows(store, 'review', idsOf(refused)))
    .filter(({ item }) => ['shift', 'alert'].includes(item.entity))
    // Without its fix a clock-in is no longer a valid one, and an alert leads nowhere.
    .map((review) => ({ ...review, acceptable: false, item: withoutWhereabouts(review.item) }));

  return [...(await rewrite(store, 'shift', shifts)), ...(await rewrite(store, 'review', reviews))];
}
