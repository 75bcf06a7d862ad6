import { TABLES } from '#server/sync/tables.js';

/** The event's participants. `has` names something of theirs that another person must not inherit. */
export async function loadRoster(db, eventId) {
  const { rows } = await db.query(
    `SELECT id, bib, name, birth_year AS "birthYear", sex, nfc_uid AS "nfcUid",
            CASE WHEN (SELECT sealed IS NOT NULL FROM participant_histories WHERE id = participants.id) THEN 'history'
                 WHEN id IN (SELECT participant_id FROM interventions WHERE event_id = $1) THEN 'record'
                 WHEN nfc_uid IS NOT NULL THEN 'tag' END AS has
     FROM participants WHERE event_id = $1 AND live`,
    [eventId],
  );

  return rows;
}

/** Lets two participants exchange tags in different statements. */
export const deferTagCheck = (db) => db.query('SET CONSTRAINTS one_participant_per_tag DEFERRED');

const participantsIn = (parameter) =>
  `json_to_recordset(${parameter})
   AS given (id uuid, "eventId" uuid, bib text, name text, "birthYear" integer, sex text, "nfcUid" text)`;

/** Takes three lists as JSON. Unlike an upsert, the update leaves the bib alone, and so holds up no record. */
export async function saveParticipants(db, { created, changed, histories }) {
  await db.query(
    `WITH created AS (
       INSERT INTO participants (id, event_id, bib, name, birth_year, sex, nfc_uid, deleted)
       SELECT given.*, false FROM ${participantsIn('$2')}
     ), changed AS (
       UPDATE participants SET name = given.name, birth_year = "birthYear", sex = given.sex, nfc_uid = "nfcUid"
       FROM ${participantsIn('$3')} WHERE participants.id = given.id
     )
     ${TABLES.history.upsert}`,
    [histories, created, changed],
  );
}

export async function deleteHistories(db, eventId) {
  const { rowCount } = await db.query('DELETE FROM participant_histories WHERE event_id = $1 AND sealed IS NOT NULL', [
    eventId,
  ]);

  return rowCount;
}
