import { uuid } from '@staffetta/domain/fields';

import { readLogPage } from './log-page.js';

export const AUDIT_TRAIL = {
  table: 'audit_entries',
  // PostgreSQL words the time here, since parsing a million dates would take a third of a verification.
  columns: `position, id, actor_id AS "actorId", action, entity, entity_id AS "entityId",
    to_char(at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS at,
    payload_hash AS "payloadHash", prev_hash AS "prevHash", hash`,
  entryOf: ({ action, actorId, at, entity, entityId, id, payloadHash }) => ({
    action,
    actorId,
    at,
    entity,
    entityId,
    id,
    payloadHash,
  }),
};

export function searchAuditTrail(db, { entityId, actorId, action, entity, ...page }) {
  return readLogPage(db, { ...AUDIT_TRAIL, equals: { entity_id: entityId, actor_id: actorId, action, entity } }, page);
}

/**
 * Gives a function from an entity and an id to `{ name, eventName }`. Names are looked up on reading and never stored
 * in a log, so an erasure leaves the chains whole. A participant goes by bib, and a record by its event alone: readers
 * of the logs are not to learn who was treated.
 */
export async function loadNames(db, ids) {
  const { rows } = await db.query(
    `WITH named (entity, id, name) AS (
       SELECT 'user', id, full_name FROM users WHERE id = ANY($1)
       UNION ALL SELECT 'event', id, name FROM events WHERE id = ANY($1)
       UNION ALL SELECT 'station', id, name FROM stations WHERE id = ANY($1)
       UNION ALL SELECT 'vehicle', id, call_sign FROM vehicles WHERE id = ANY($1)
       UNION ALL SELECT 'participant', id, bib FROM participants WHERE id = ANY($1)
       UNION ALL SELECT 'assignment', assignments.id, full_name
         FROM assignments JOIN users ON users.id = user_id WHERE assignments.id = ANY($1)
       UNION ALL SELECT 'erasureRequest', erasure_requests.id, full_name
         FROM erasure_requests JOIN users ON users.id = user_id WHERE erasure_requests.id = ANY($1)
     ), placed (entity, id, "eventName") AS (
       SELECT entity, feed_changes.id, name
       FROM feed_changes JOIN events ON events.id = event_id WHERE feed_changes.id = ANY($1)
     )
     SELECT * FROM named FULL JOIN placed USING (entity, id)`,
    [[...new Set(ids)].filter((id) => uuid.safeParse(id).success)],
  );
  const names = new Map(rows.map(({ entity, id, ...words }) => [entity + id, words]));

  return (entity, id) => names.get(entity + id) ?? { name: null, eventName: null };
}

/** What a log can be searched by. Of the participants, only those whose history has been opened, with `bib` if given. */
export async function listSearchableNames(db, bib) {
  const people = await db.query(
    `SELECT id, full_name AS "fullName", profession, created_at AS "createdAt" FROM users WHERE status <> 'erased'`,
  );
  const participants = await db.query(
    `SELECT participants.id, bib, events.name AS "eventName"
     FROM participants JOIN events ON events.id = event_id
     WHERE ($1::text IS NULL OR upper(bib COLLATE "default") = upper($1)) AND participants.id IN (SELECT participant_id FROM access_logs)
     ORDER BY start_at DESC, length(bib), bib`,
    [bib],
  );

  return { people: people.rows, participants: participants.rows };
}
