const USER = `id, email, full_name AS "fullName", profession, licence_no AS "licenceNo", role, status,
  reject_reason AS "rejectReason", locale, created_at AS "createdAt"`;

/** Gives nothing when the address is taken. */
export async function insertUser(db, user) {
  const { email, passwordHash, fullName, profession, licenceNo, role, status, locale, createdAt } = user;
  const { rows } = await db.query(
    `INSERT INTO users (id, email, password_hash, full_name, profession, licence_no, role, status, locale, created_at)
     VALUES (gen_random_uuid(), $1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9)
     ON CONFLICT DO NOTHING RETURNING ${USER}`,
    [email, passwordHash, fullName, profession, licenceNo, role, status, locale, createdAt],
  );

  return rows[0];
}

export async function renewApplication(db, id, { fullName, profession, licenceNo, locale }) {
  const { rows } = await db.query(
    `UPDATE users
     SET full_name = $2, profession = $3, licence_no = nullif($4, ''), locale = $5, status = 'pending', reject_reason = NULL
     WHERE id = $1 AND status = 'rejected' RETURNING ${USER}`,
    [id, fullName, profession, licenceNo, locale],
  );

  return rows[0];
}

export async function findUser(db, id) {
  const { rows } = await db.query(`SELECT ${USER} FROM users WHERE id = $1`, [id]);

  return rows[0];
}

export async function findCredentials(db, email) {
  const { rows } = await db.query('SELECT id, status, password_hash AS "passwordHash" FROM users WHERE email = $1', [
    email,
  ]);

  return rows[0];
}

/** Gives nothing when that is no longer the user's password. */
export async function lockUserWithPassword(db, { id, passwordHash }) {
  const { rows } = await db.query(`SELECT ${USER} FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`, [
    id,
    passwordHash,
  ]);

  return rows[0];
}

/** Locks the admins too, so that two of them cannot each remove the other. */
export async function lockUserAndAdmins(db, id) {
  const { rows } = await db.query(
    `SELECT ${USER} FROM users WHERE id = $1 OR (role = 'admin' AND status = 'approved') ORDER BY id FOR NO KEY UPDATE`,
    [id],
  );

  return {
    user: rows.find((user) => user.id === id),
    activeAdmins: rows.filter(({ role, status }) => role === 'admin' && status === 'approved').length,
  };
}

export async function updateStanding(db, id, { status, role, rejectReason }) {
  const { rows } = await db.query(
    `UPDATE users SET status = $2, role = $3, reject_reason = $4 WHERE id = $1 RETURNING ${USER}`,
    [id, status, role, rejectReason],
  );

  return rows[0];
}

export async function updateProfile(db, id, { fullName, locale }) {
  const { rows } = await db.query(
    `UPDATE users SET full_name = coalesce($2, full_name), locale = coalesce($3, locale) WHERE id = $1 RETURNING ${USER}`,
    [id, fullName, locale],
  );

  return rows[0];
}

export async function updatePassword(db, id, passwordHash) {
  await db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [id, passwordHash]);
  await db.query('DELETE FROM reset_codes WHERE user_id = $1', [id]);
}

export async function listUsers(db, { status, role }) {
  const { rows } = await db.query(
    `SELECT ${USER} FROM users
     WHERE status <> 'erased' AND ($1::text IS NULL OR status = $1) AND ($2::text IS NULL OR role = $2)
     ORDER BY id`,
    [status, role],
  );

  return rows;
}
