async function selectRequests({ db, keyring }, condition, values) {
  const { rows } = await db.query(
    `SELECT requests.id, user_id AS "userId", full_name AS "fullName", email, requested_at AS "requestedAt",
            requests.status, decided_at AS "decidedAt", sealed_note AS "sealedNote"
     FROM erasure_requests requests JOIN users ON users.id = user_id
     WHERE ${condition}
     ORDER BY requests.status = 'open' DESC, requested_at DESC`,
    values,
  );

  return rows.map(({ sealedNote, ...request }) => ({
    ...request,
    note: sealedNote && keyring.open(sealedNote, request.id),
  }));
}

export const listRequests = (store, status) =>
  selectRequests(store, '$1::text IS NULL OR requests.status = $1', [status]);

export const findRequest = async (store, id) => (await selectRequests(store, 'requests.id = $1', [id]))[0];

export const findLatestRequest = async (store, userId) =>
  (await selectRequests(store, 'user_id = $1', [userId]))[0] ?? null;

/** Gives the new request's id, or nothing when the user already has one open. */
export async function insertRequest(db, userId, at) {
  const { rows } = await db.query(
    `INSERT INTO erasure_requests (id, user_id, requested_at, status) VALUES (gen_random_uuid(), $1, $2, 'open')
     ON CONFLICT DO NOTHING RETURNING id`,
    [userId, at],
  );

  return rows[0]?.id;
}

/** False when it was no longer open. */
export async function decideRequest({ db, keyring }, id, { status, note, decidedBy, at }) {
  const { rowCount } = await db.query(
    `UPDATE erasure_requests SET status = $2, sealed_note = $3, decided_by = $4, decided_at = $5
     WHERE id = $1 AND status = 'open'`,
    [id, status, keyring.seal(note, id), decidedBy, at],
  );

  return rowCount > 0;
}
