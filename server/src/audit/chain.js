import canonicalize from 'canonicalize';
import { hash as digest } from 'node:crypto';

export const FIRST_PREV_HASH = '0'.repeat(64);

export const hashEntry = (prevHash, entry) => digest('sha256', prevHash + canonicalize(entry));

/** Locks the chain until the transaction ends, and gives the entries with their `position`, `prevHash` and `hash`. */
export async function linkToChain(db, chain, entries) {
  const { rows } = await db.query('select position, hash from chain_heads where chain = $1 for update', [chain]);
  let [head] = rows;

  return entries.map((entry) => {
    head = { ...entry, position: head.position + 1, prevHash: head.hash, hash: hashEntry(head.hash, entry) };

    return head;
  });
}

/** Wraps an insert into a chain's table, so that the same statement moves the chain's head. */
export const movingHead = (chain, insert) => `
  with added as (${insert} returning position, hash)
  update chain_heads set (position, hash) = (select position, hash from added order by position desc limit 1)
  where chain = '${chain}'`;
