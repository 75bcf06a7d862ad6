/** A participant's records, and those linked to nobody, whose sealed content may name the same bib. */
export async function findPossibleCare(db, { id, eventId }) {
  const { rows } = await db.query(
    'SELECT id FROM interventions WHERE event_id = $1 AND (participant_id = $2 OR participant_id IS NULL)',
    [eventId, id],
  );

  return rows.map((row) => row.id);
}

/** The open reviews that hold a version of a record. Whose record it is, is sealed. */
export async function findOpenRecordReviews(db, eventId) {
  const { rows } = await db.query(
    `SELECT id FROM reviews
     WHERE event_id = $1 AND status = 'open' AND entity = 'intervention' AND kind IN ('conflict', 'refused')`,
    [eventId],
  );

  return rows.map((row) => row.id);
}
