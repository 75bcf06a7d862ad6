import { findRows, undamaged } from './row-queries.js';

const keyOf = (entity, eventId, field) => `${entity} ${eventId} ${field}`;

/**
 * A ledger source over PostgreSQL. Rules read synchronously, so a read of something not yet loaded finds nothing and is
 * noted; `load()` then fetches all that was noted, one query for each kind of read, and the rules run again.
 */
export function createBatchSource(store) {
  const lookups = new Map();

  function read(entity, eventId, field, value) {
    const key = keyOf(entity, eventId, field);

    if (!lookups.has(key)) lookups.set(key, { entity, eventId, field, found: new Map(), wanted: new Set() });

    const { found, wanted } = lookups.get(key);

    if (!found.has(value)) wanted.add(value);

    return undamaged(found.get(value) ?? []);
  }

  async function fetch({ entity, eventId, field, found, wanted }) {
    const values = [...wanted];
    const rows = await findRows(store, { entity, eventId, field, values });

    wanted.clear();
    for (const value of values) found.set(value, []);
    for (const row of rows) found.get(row[field]).push(row);
  }

  return {
    get: (entity, id) => read(entity, null, 'id', id)[0],
    where: read,

    /** Whether the row was looked for by its id, and not found. */
    lacks: (entity, id) => lookups.get(keyOf(entity, null, 'id'))?.found.get(id)?.length === 0,

    /** Resolves `false` when every read so far was answered from loaded rows. */
    async load() {
      const open = [...lookups.values()].filter(({ wanted }) => wanted.size > 0);

      await Promise.all(open.map(fetch));

      return open.length > 0;
    },
  };
}
