export async function findSignedInUser(db, sessionId) {
  const { rows } = await db.query({
    name: 'find-signed-in-user',
    text: `select users.id, role, locale, full_name as "fullName", profession, sessions.id as "sessionId"
           from sessions join users on users.id = user_id
           where sessions.id = $1 and status = 'approved' and not is_suspended`,
    values: [sessionId],
  });

  return rows[0];
}

export async function insertSession(db, { id, userId, deviceName, at }) {
  await db.query(
    'insert into sessions (id, user_id, device_name, created_at, refreshed_at) values ($1, $2, $3, $4, $4)',
    [id, userId, deviceName || null, at],
  );
}

/** Marks the token's session as used, which also locks it against being ended meanwhile. */
export async function touchSession(db, { tokenHash, at, usedSince }) {
  const { rows } = await db.query(
    `update sessions set refreshed_at = $2
     from refresh_tokens, users
     where hash = $1 and sessions.id = session_id and users.id = user_id
       and status = 'approved' and not is_suspended and refreshed_at > $3
     returning session_id as "sessionId", user_id as "userId", generation`,
    [tokenHash, at, usedSince],
  );

  return rows[0];
}

/** Also drops the tokens from before the one that was exchanged for it. */
export async function insertRefreshToken(db, { tokenHash, sessionId, generation }) {
  await db.query(
    `with superseded as (delete from refresh_tokens where session_id = $2 and generation < $3 - 1)
     insert into refresh_tokens (hash, session_id, generation) values ($1, $2, $3)`,
    [tokenHash, sessionId, generation],
  );
}

export async function listSessions(db, userId, usedSince) {
  const { rows } = await db.query(
    `select id, device_name as "deviceName", created_at as "signedInAt", refreshed_at as "lastSeenAt"
     from sessions where user_id = $1 and not is_suspended and refreshed_at > $2 order by refreshed_at desc`,
    [userId, usedSince],
  );

  return rows;
}

export async function deleteSessionByToken(db, tokenHash) {
  const { rows } = await db.query(
    `delete from sessions using refresh_tokens where hash = $1 and id = session_id returning user_id as "userId"`,
    [tokenHash],
  );

  return rows[0];
}

export async function deleteSessions(db, userId, { only, except, unusedSince } = {}) {
  const { rowCount } = await db.query(
    `delete from sessions
     where user_id = $1 and id = coalesce($2, id) and id is distinct from $3 and refreshed_at <= coalesce($4, refreshed_at)`,
    [userId, only, except, unusedSince],
  );

  return rowCount;
}

export async function suspendSessions(db, userId) {
  await db.query('update sessions set is_suspended = true where user_id = $1', [userId]);
}

export async function isTokenOfSuspendedUser(db, tokenHash) {
  const { rowCount } = await db.query(
    `select from refresh_tokens join sessions on sessions.id = session_id join users on users.id = user_id
     where hash = $1 and status = 'suspended'`,
    [tokenHash],
  );

  return rowCount > 0;
}
