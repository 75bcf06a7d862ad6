import { randomUUID } from 'node:crypto';

import { inTransaction } from '#server/database/transaction.js';

import { linkToChain, movingHead } from './chain.js';

const CHAIN = 'audit_entries';

const INSERT = movingHead(
  CHAIN,
  `INSERT INTO audit_entries (position, id, actor_id, action, entity, entity_id, at, payload_hash, prev_hash, hash)
   SELECT * FROM json_to_recordset($1) AS entry (
     "position" bigint, id uuid, "actorId" uuid, action text, entity text, "entityId" text, at timestamptz,
     "payloadHash" text, "prevHash" text, hash text
   )`,
);

/** Call it last in a transaction: every other writer waits for the chain from here to the commit. */
export async function appendAudit(db, entries) {
  if (entries.length === 0) return;

  // What is hashed must be exactly what PostgreSQL gives back.
  const hashed = entries.map(({ actorId, action, entity, entityId, at, payloadHash }) => ({
    id: randomUUID(),
    actorId: actorId?.toLowerCase() ?? null,
    action,
    entity,
    entityId: entityId ?? null,
    at: new Date(at).toISOString(),
    payloadHash: payloadHash ?? null,
  }));
  const linked = await linkToChain(db, CHAIN, hashed);

  await db.query({ name: 'append-audit', text: INSERT, values: [JSON.stringify(linked)] });
}

/** An entry for something that happens now. Its entity is the first part of its action, unless one is given. */
export function auditEntry({ clock, keyring }, { payload = {}, ...entry }) {
  return { entity: entry.action.split('.')[0], ...entry, at: clock.now(), payloadHash: keyring.digest(payload) };
}

/** For a read or a refusal, which has no write to share a transaction with. */
export const auditAlone = (context, entry) =>
  inTransaction(context.pool, (db) => appendAudit(db, [auditEntry(context, entry)]));
