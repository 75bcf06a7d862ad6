import { FIRST_PREV_HASH, hashEntry } from '@staffetta/server/audit/chain';
import { randomUUID } from 'node:crypto';

/** The two hash chains, as the tables `auditEntry` and `accessLog`. */
export function createLogs({ tables, keyring, now }) {
  function append(chain, fields) {
    const entry = { id: randomUUID(), at: now(), ...fields };
    const prevHash = tables.all(chain).at(-1)?.hash ?? FIRST_PREV_HASH;

    return tables.put(chain, { ...entry, prevHash, hash: hashEntry(prevHash, entry) });
  }

  return {
    access: (fields) => append('accessLog', fields),
    audit: ({ actorId = null, action, entityId = null, ...fields }) =>
      append('auditEntry', {
        actorId,
        action,
        entity: action.split('.')[0],
        entityId,
        payloadHash: keyring.digest({}),
        ...fields,
      }),
  };
}
