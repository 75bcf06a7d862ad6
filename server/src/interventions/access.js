import { canRead, viewerOf } from '@staffetta/domain/sync/feed';

import { requireEventStaff } from '#server/events/access.js';
import { ApiError } from '#server/http/api-error.js';
import { loadRows } from '#server/sync/row-queries.js';

/** The record as it stands; refuses anyone whose phone would not be sent it. */
export async function requireReadableRecord(store, user, id) {
  const [record] = await loadRows(store, 'intervention', [id]);

  if (!record) throw new ApiError(404, 'not_found');

  const assignment = await requireEventStaff(store.db, user, record.eventId);

  if (!canRead(viewerOf(user, assignment), 'intervention', record)) throw new ApiError(403, 'forbidden');

  return record;
}
