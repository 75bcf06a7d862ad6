import { loadRows, loadRowsWhere } from './row-queries.js';

/**
 * A ledger source over PostgreSQL. Rules read synchronously, so a read of something not yet loaded finds nothing and is
 * noted; `load()` then fetches all that was noted, one query for each kind of read, and the rules run again.
 */
export function createBatchSource(store) {
  const lookups = new Map();

  function read(entity, eventId, field, value) {
    const key = `${entity} ${eventId} ${field}`;

    if (!lookups.has(key)) lookups.set(key, { entity, eventId, field, found: new Map(), wanted: new Set() });

    const { found, wanted } = lookups.get(key);

    if (!found.has(value)) wanted.add(value);

    return found.get(value) ?? [];
  }

  async function fetch({ entity, eventId, field, found, wanted }) {
    const values = [...wanted];
    const rows = await (eventId
      ? loadRowsWhere(store, entity, eventId, field, values)
      : loadRows(store, entity, values));

    wanted.clear();
    for (const value of values) found.set(value, []);
    for (const row of rows) found.get(row[field]).push(row);
  }

  return {
    get: (entity, id) => read(entity, null, 'id', id)[0],
    where: read,

    /** Resolves `false` when every read so far was answered from loaded rows. */
    async load() {
      const open = [...lookups.values()].filter(({ wanted }) => wanted.size > 0);

      await Promise.all(open.map(fetch));

      return open.length > 0;
    },
  };
}
