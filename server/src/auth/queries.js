export async function findSignedInUser(db, sessionId) {
  const { rows } = await db.query({
    name: 'find-signed-in-user',
    text: `SELECT users.id, role, locale, full_name AS "fullName", profession, sessions.id AS "sessionId"
           FROM sessions JOIN users ON users.id = user_id
           WHERE sessions.id = $1 AND status = 'approved' AND NOT is_suspended`,
    values: [sessionId],
  });

  return rows[0];
}

/** False when the session has ended. Otherwise nobody can delete it until the transaction is over. */
export async function holdSession(db, sessionId) {
  const { rowCount } = await db.query({
    name: 'hold-session',
    text: 'SELECT FROM sessions WHERE id = $1 AND NOT is_suspended FOR KEY SHARE',
    values: [sessionId],
  });

  return rowCount > 0;
}

export async function insertSession(db, { id, userId, deviceName, at }) {
  await db.query(
    'INSERT INTO sessions (id, user_id, device_name, created_at, refreshed_at) VALUES ($1, $2, $3, $4, $4)',
    [id, userId, deviceName || null, at],
  );
}

/** Marks the token's session as used, which also locks it against being ended meanwhile. */
export async function touchSession(db, { tokenHash, at, usedSince }) {
  const { rows } = await db.query(
    `UPDATE sessions SET refreshed_at = $2
     FROM refresh_tokens, users
     WHERE hash = $1 AND sessions.id = session_id AND users.id = user_id
       AND status = 'approved' AND NOT is_suspended AND refreshed_at > $3
     RETURNING session_id AS "sessionId", user_id AS "userId", generation`,
    [tokenHash, at, usedSince],
  );

  return rows[0];
}

/** Also drops the tokens from before the one that was exchanged for it. */
export async function insertRefreshToken(db, { tokenHash, sessionId, generation }) {
  await db.query(
    `WITH superseded AS (DELETE FROM refresh_tokens WHERE session_id = $2 AND generation < $3 - 1)
     INSERT INTO refresh_tokens (hash, session_id, generation) VALUES ($1, $2, $3)`,
    [tokenHash, sessionId, generation],
  );
}

export async function listSessions(db, userId, usedSince) {
  const { rows } = await db.query(
    `SELECT id, device_name AS "deviceName", created_at AS "signedInAt", refreshed_at AS "lastSeenAt"
     FROM sessions WHERE user_id = $1 AND NOT is_suspended AND refreshed_at > $2 ORDER BY refreshed_at DESC`,
    [userId, usedSince],
  );

  return rows;
}

export async function deleteSessionByToken(db, tokenHash) {
  const { rows } = await db.query(
    `DELETE FROM sessions USING refresh_tokens WHERE hash = $1 AND id = session_id RETURNING user_id AS "userId"`,
    [tokenHash],
  );

  return rows[0];
}

export async function deleteSessions(db, userId, { only, except, unusedSince } = {}) {
  const { rowCount } = await db.query(
    `DELETE FROM sessions
     WHERE user_id = $1 AND id = coalesce($2, id) AND id IS DISTINCT FROM $3 AND refreshed_at <= coalesce($4, refreshed_at)`,
    [userId, only, except, unusedSince],
  );

  return rowCount;
}

export async function suspendSessions(db, userId) {
  await db.query('UPDATE sessions SET is_suspended = true WHERE user_id = $1', [userId]);
}

export async function eraseSessions(db, userId) {
  await db.query(
    `WITH ended AS (DELETE FROM sessions WHERE user_id = $1 RETURNING id)
     INSERT INTO erased_tokens SELECT hash FROM refresh_tokens JOIN ended ON ended.id = session_id`,
    [userId],
  );
}

/** The error code for a refresh token that no longer works. */
export async function findTokenRefusal(db, tokenHash) {
  const { rows } = await db.query(
    `SELECT 'account_suspended' AS code
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id JOIN users ON users.id = user_id
     WHERE hash = $1 AND status = 'suspended'
     UNION ALL
     SELECT 'account_erased' FROM erased_tokens WHERE hash = $1`,
    [tokenHash],
  );

  return rows[0]?.code ?? 'unauthenticated';
}

export async function replaceResetCode(db, { userId, digest, expiresAt }) {
  await db.query(
    `INSERT INTO reset_codes (user_id, digest, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET digest = $2, expires_at = $3`,
    [userId, digest, expiresAt],
  );
}

export async function findResetDigest(db, userId, at) {
  const { rows } = await db.query('SELECT digest FROM reset_codes WHERE user_id = $1 AND expires_at > $2', [
    userId,
    at,
  ]);

  return rows[0]?.digest;
}
