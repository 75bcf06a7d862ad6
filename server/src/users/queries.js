const USER = `id, email, full_name as "fullName", profession, licence_no as "licenceNo", role, status,
  reject_reason as "rejectReason", locale, created_at as "createdAt"`;

/** Gives nothing when the address is taken. */
export async function insertUser(db, user) {
  const { email, passwordHash, fullName, profession, licenceNo, role, status, locale, createdAt } = user;
  const { rows } = await db.query(
    `insert into users (id, email, password_hash, full_name, profession, licence_no, role, status, locale, created_at)
     values (gen_random_uuid(), $1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9)
     on conflict do nothing returning ${USER}`,
    [email, passwordHash, fullName, profession, licenceNo, role, status, locale, createdAt],
  );

  return rows[0];
}

export async function renewApplication(db, id, { fullName, profession, licenceNo, locale }) {
  const { rows } = await db.query(
    `update users
     set full_name = $2, profession = $3, licence_no = nullif($4, ''), locale = $5, status = 'pending', reject_reason = null
     where id = $1 and status = 'rejected' returning ${USER}`,
    [id, fullName, profession, licenceNo, locale],
  );

  return rows[0];
}

export async function findUser(db, id) {
  const { rows } = await db.query(`select ${USER} from users where id = $1`, [id]);

  return rows[0];
}

export async function findCredentials(db, email) {
  const { rows } = await db.query('select id, status, password_hash as "passwordHash" from users where email = $1', [
    email,
  ]);

  return rows[0];
}

/** Gives nothing when that is no longer the user's password. */
export async function lockUserWithPassword(db, { id, passwordHash }) {
  const { rows } = await db.query(`select ${USER} from users where id = $1 and password_hash = $2 for no key update`, [
    id,
    passwordHash,
  ]);

  return rows[0];
}

/** Locks the admins too, so that two of them cannot each remove the other. */
export async function lockUserAndAdmins(db, id) {
  const { rows } = await db.query(
    `select ${USER} from users where id = $1 or (role = 'admin' and status = 'approved') order by id for no key update`,
    [id],
  );

  return {
    user: rows.find((user) => user.id === id),
    activeAdmins: rows.filter(({ role, status }) => role === 'admin' && status === 'approved').length,
  };
}

export async function updateStanding(db, id, { status, role, rejectReason }) {
  const { rows } = await db.query(
    `update users set status = $2, role = $3, reject_reason = $4 where id = $1 returning ${USER}`,
    [id, status, role, rejectReason],
  );

  return rows[0];
}

export async function listUsers(db, { status }) {
  const { rows } = await db.query(
    `select ${USER} from users where status = coalesce($1, status) order by folded(full_name), id`,
    [status],
  );

  return rows;
}
