import { hash as digest } from 'node:crypto';

import { canonicalJson } from '#server/sealing/canonical-json.js';

export const FIRST_PREV_HASH = '0'.repeat(64);

export const hashEntry = (prevHash, entry) => digest('sha256', prevHash + canonicalJson(entry));

/** Locks the chain until the transaction ends, and gives the entries with their `position`, `prevHash` and `hash`. */
export async function linkToChain(db, chain, entries) {
  const { rows } = await db.query('SELECT position, hash FROM chain_heads WHERE chain = $1 FOR UPDATE', [chain]);
  let [head] = rows;

  return entries.map((entry) => {
    head = { ...entry, position: head.position + 1, prevHash: head.hash, hash: hashEntry(head.hash, entry) };

    return head;
  });
}

/** Wraps an insert into a chain's table, so that the same statement moves the chain's head. */
export const movingHead = (chain, insert) => `
  WITH added AS (${insert} RETURNING position, hash)
  UPDATE chain_heads SET (position, hash) = (SELECT position, hash FROM added ORDER BY position DESC LIMIT 1)
  WHERE chain = '${chain}'`;
