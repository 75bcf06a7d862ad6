/** Of the given records' revisions, those that are still current. */
export async function findCurrentRevisions(db, records) {
  const { rows } = await db.query('SELECT revision FROM interventions WHERE id = ANY($1) AND revision = ANY($2)', [
    records.map(({ id }) => id),
    records.map(({ revision }) => revision),
  ]);

  return rows.map(({ revision }) => revision);
}

/** Every revision of a record, oldest first, each a whole record. `conflict` marks those that never were current. */
export async function findRevisions({ db, keyring }, interventionId) {
  const { rows } = await db.query(
    'SELECT id, conflict, sealed FROM revisions WHERE intervention_id = $1 ORDER BY position',
    [interventionId],
  );

  return rows.map(({ id, conflict, sealed }) => ({ ...keyring.open(sealed, id).record, conflict }));
}
