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

/** Unlike an upsert, this leaves the bib alone, and so holds up no record. */
export const updateStatement = (participants) => ({
  text: `UPDATE participants SET name = given.name, birth_year = "birthYear", sex = given.sex, nfc_uid = "nfcUid"
         FROM json_to_recordset($1) AS given (id uuid, name text, "birthYear" integer, sex text, "nfcUid" text)
         WHERE participants.id = given.id`,
  values: [JSON.stringify(participants)],
});

export async function deleteHistories(db, eventId) {
  const { rowCount } = await db.query('DELETE FROM participant_histories WHERE event_id = $1 AND sealed IS NOT NULL', [
    eventId,
  ]);

  return rowCount;
}
