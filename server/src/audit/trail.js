import { randomUUID } from 'node:crypto';

import { sendAll } from '#server/database/transaction.js';
import { canonicalJson } from '#server/sealing/canonical-json.js';

// The hash is that of `hashEntry`, worked out by PostgreSQL so that the locked chain waits for no round trip.
const APPEND = `
  WITH RECURSIVE head AS (
    SELECT position, hash FROM chain_heads WHERE chain = 'audit_entries' FOR UPDATE
  ), linked (count, position, prev_hash, hash) AS (
    SELECT 0, (SELECT position FROM head), NULL::text, (SELECT hash FROM head)
    UNION ALL
    SELECT count + 1, position + 1, hash, encode(sha256(convert_to(hash || ($1::jsonb ->> count), 'UTF8')), 'hex')
    FROM linked WHERE count < $2
  ), added AS (
    INSERT INTO audit_entries (position, prev_hash, hash, id, actor_id, action, entity, entity_id, at, payload_hash)
    SELECT position, prev_hash, hash, entry.*
    FROM linked, json_to_record(($1 ->> (count - 1))::json) AS entry (
      id uuid, "actorId" uuid, action text, entity text, "entityId" text, at timestamptz, "payloadHash" text
    )
    WHERE count > 0
  )
  UPDATE chain_heads SET (position, hash) = (SELECT position, hash FROM linked WHERE count = $2)
  WHERE chain = 'audit_entries'`;

/** They come last in a transaction: every other writer waits for the chain from here to the commit. */
export function auditStatements(entries) {
  if (entries.length === 0) return [];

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
  const texts = hashed.map((entry) => canonicalJson(entry));

  return [{ name: 'append-audit', text: APPEND, values: [JSON.stringify(texts), texts.length] }];
}

export const appendAudit = (db, entries) => sendAll(db, auditStatements(entries));

/** An entry for something that happens now. Its entity is the first part of its action, unless one is given. */
export function auditEntry({ clock, keyring }, { payload = {}, ...entry }) {
  return { entity: entry.action.split('.')[0], ...entry, at: clock.now(), payloadHash: keyring.digest(payload) };
}

/** For a read or a refusal, which has no write to share a transaction with. */
export const auditAlone = (context, entry) => appendAudit(context.pool, [auditEntry(context, entry)]);
