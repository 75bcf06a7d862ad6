import { hashEntry } from '#server/audit/chain.js';
import { readLogPage } from '#server/audit/log-page.js';

const ACCESS_LOG = {
  table: 'access_logs',
  columns: `position, id, user_id AS "userId", participant_id AS "participantId", sealed_reason AS "sealedReason", at,
    expires_at AS "expiresAt", prev_hash AS "prevHash", hash`,
};

const INSERT = `
  WITH moved AS (UPDATE chain_heads SET position = $1, hash = $9 WHERE chain = 'access_logs')
  INSERT INTO access_logs (position, id, user_id, participant_id, sealed_reason, at, expires_at, prev_hash, hash)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)`;

function openReason(keyring, { sealedReason, id }) {
  try {
    return keyring.open(sealedReason, id);
  } catch {
    // One tampered entry must not hide the rest of the log. Without its reason it fails verification, as it should.
    return { reasonCategory: null, justification: null };
  }
}

function entryOf(keyring, row) {
  const { id, userId, participantId, at, expiresAt } = row;

  return { id, userId, participantId, ...openReason(keyring, row), at, expiresAt };
}

export const accessLogChain = (keyring) => ({ ...ACCESS_LOG, entryOf: (row) => entryOf(keyring, row) });

/** Locks the access log until the transaction ends. Only the audit entry comes later. */
export async function appendAccessLog({ db, keyring }, entry) {
  const { rows } = await db.query(`SELECT position, hash FROM chain_heads WHERE chain = 'access_logs' FOR UPDATE`);
  const [head] = rows;
  // Hashed here, since the reason must not reach PostgreSQL unsealed.
  const linked = { ...entry, position: head.position + 1, prevHash: head.hash, hash: hashEntry(head.hash, entry) };
  const { position, id, userId, participantId, reasonCategory, justification, at, expiresAt, prevHash, hash } = linked;
  const sealedReason = keyring.seal({ reasonCategory, justification }, id);

  await db.query(INSERT, [position, id, userId, participantId, sealedReason, at, expiresAt, prevHash, hash]);

  return linked;
}

export async function searchAccessLog({ db, keyring }, { participantId, userId, ...page }) {
  const equals = { participant_id: participantId, user_id: userId };
  const { entries, cursor } = await readLogPage(db, { ...ACCESS_LOG, equals }, page);
  const opened = ({ position, prevHash, hash, ...row }) => ({ ...entryOf(keyring, row), position, prevHash, hash });

  return { entries: entries.map(opened), cursor };
}
