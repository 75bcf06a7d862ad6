/** A participant's records, and those linked to nobody, whose sealed content may name the same bib. */
export async function findPossibleCare(db, { id, eventId }) {
  const { rows } = await db.query(
    'SELECT id FROM interventions WHERE event_id = $1 AND (participant_id = $2 OR participant_id IS NULL)',
    [eventId, id],
  );

  return rows.map((row) => row.id);
}
