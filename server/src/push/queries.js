/** A session has one token, and a token follows whoever signed in on its phone last. */
export async function saveDevice(db, { token, sessionId }) {
  await db.query(
    `WITH replaced AS (DELETE FROM devices WHERE session_id = $2 AND token <> $1)
     INSERT INTO devices (token, session_id) SELECT $1, id FROM sessions WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = $2`,
    [token, sessionId],
  );
}

/** The event's staff in these roles who are signed in somewhere, each with the tokens of their phones. */
export async function findRecipients(db, eventId, { roles, except }) {
  const { rows } = await db.query(
    `SELECT users.id AS "userId", array_remove(array_agg(token), NULL) AS tokens
     FROM assignments
     JOIN users ON users.id = assignments.user_id AND status = 'approved' AND role = ANY($3)
     JOIN sessions ON sessions.user_id = users.id AND NOT is_suspended
     LEFT JOIN devices ON session_id = sessions.id
     WHERE event_id = $1 AND live AND users.id <> $2
     GROUP BY users.id`,
    [eventId, except, roles],
  );

  return rows;
}
